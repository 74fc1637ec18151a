import { colors, corners, gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** How much of the file has been sent, from 0 to 1. */
export function ProgressMeter({ share }: { share: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('imports.sending')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.sent, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: corners.round,
    backgroundColor: colors.brandWash,
  },
  sent: { height: gaps.small, backgroundColor: colors.brand },
});
