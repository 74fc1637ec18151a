import { useAsyncAction } from '@hooks/common/useAsyncAction';
import { colors, corners, sizes } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Tappable } from './Tappable';

const LOOKS = {
  onBrand: { fill: colors.onBrandVeil, ink: colors.onBrand },
  soft: { fill: colors.brandWash, ink: colors.text },
  main: { fill: colors.action, ink: colors.text },
  bare: { fill: 'transparent', ink: colors.secondaryText },
};

export interface IconAction {
  icon: LucideIcon;
  /** Read aloud in place of the icon. */
  label: string;
  onPress(): unknown;
}

interface IconButtonProps extends IconAction {
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  look = 'soft',
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const { run, isRunning } = useAsyncAction(onPress);
  const { fill, ink } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      disabled={disabled || isRunning}
      onPress={run}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {isRunning ? (
        <ActivityIndicator color={ink} />
      ) : (
        <Glyph size={sizes.icon + 2} color={ink} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
});
