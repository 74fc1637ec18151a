import { useAsyncAction } from '@hooks/common/useAsyncAction';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { colors, corners, gaps, sizes } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';
import { Tappable } from './Tappable';

const LOOKS = {
  main: { fill: 'action', edge: 'action', ink: 'text' },
  brand: { fill: 'brand', edge: 'brand', ink: 'onBrand' },
  danger: { fill: 'danger', edge: 'danger', ink: 'onBrand' },
  outline: { fill: 'surface', edge: 'outline', ink: 'text' },
  dangerOutline: { fill: 'surface', edge: 'danger', ink: 'dangerText' },
} as const;

export interface ActionButtonProps {
  label: string;
  /** While a returned promise runs the button is busy; a failure is announced. */
  onPress(): unknown;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Disables it offline, and says why. */
  needsConnection?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export function ActionButton({
  label,
  onPress,
  look = 'main',
  icon: Glyph,
  busy,
  disabled,
  needsConnection,
  fill,
}: ActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning } = useAsyncAction(onPress);
  const lacksConnection = !useIsOnline() && needsConnection;
  const isBusy = busy || isRunning;
  const paint = LOOKS[look];

  return (
    <Column gap="tiny" fill={fill}>
      <Tappable
        aria-label={label}
        aria-busy={isBusy}
        disabled={disabled || isBusy || lacksConnection}
        onPress={run}
        style={[
          styles.button,
          {
            backgroundColor: colors[paint.fill],
            borderColor: colors[paint.edge],
          },
        ]}
      >
        {isBusy && <ActivityIndicator color={colors[paint.ink]} />}
        {Glyph && !isBusy && (
          <Glyph size={sizes.icon} color={colors[paint.ink]} />
        )}
        <AppText variant="heading" color={paint.ink} centered>
          {label}
        </AppText>
      </Tappable>
      {lacksConnection && (
        <AppText variant="caption" centered>
          {t('common.needsConnection')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.small,
    paddingHorizontal: gaps.cards,
    paddingVertical: gaps.tiny,
    borderRadius: corners.button,
    borderWidth: 1,
  },
});
