import { colors, corners, gaps } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { AppText } from '../common/AppText';
import { BrandBackdrop } from '../common/BrandBackdrop';
import { IconSquare } from '../common/IconSquare';
import { ScrollBody } from '../pages/ScrollBody';
import { Overlay } from './Overlay';

interface ConfirmationProps {
  title: string;
  /** What will happen, in a sentence. */
  consequence: string;
  confirm: ActionButtonProps;
  onCancel(): void;
  cancelLabel?: string;
  icon?: LucideIcon;
}

/** Open for as long as it is mounted. */
export function Confirmation({
  title,
  consequence,
  confirm,
  onCancel,
  cancelLabel,
  icon = TriangleAlert,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay position="center" onClose={onCancel}>
      <View style={styles.dialog}>
        <View style={styles.cap}>
          <BrandBackdrop />
          <IconSquare
            icon={icon}
            tone={confirm.look === 'danger' ? 'danger' : 'attention'}
          />
          <AppText role="heading" variant="heading" color="onBrand" centered>
            {title}
          </AppText>
        </View>
        <ScrollBody>
          <AppText centered>{consequence}</AppText>
          <ActionButton {...confirm} />
          <ActionButton
            look="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </ScrollBody>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    margin: gaps.gutter * 1.5,
    borderRadius: corners.hero,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  cap: { alignItems: 'center', gap: gaps.small, padding: gaps.sections },
});
