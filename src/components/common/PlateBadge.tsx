import { colors, gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface PlateBadgeProps {
  plate: string;
  large?: boolean;
  /** Rings the plate that a search matched. */
  marked?: boolean;
}

export function PlateBadge({
  plate,
  large,
  marked,
}: PlateBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.holder}>
      <View
        accessible
        role="img"
        aria-label={t('common.plate', { plate })}
        aria-selected={marked}
        style={[styles.plate, marked && styles.marked]}
      >
        <AppText
          variant={large ? 'headline' : 'title'}
          color="plateInk"
          style={styles.letters}
        >
          {`${plate.slice(0, 3)}\u00a0${plate.slice(3)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the plate its own width, in a row or a column.
  holder: { flexDirection: 'row' },
  plate: {
    paddingHorizontal: gaps.small,
    paddingBottom: 1,
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: colors.plateInk,
    backgroundColor: colors.plate,
  },
  marked: {
    boxShadow: `0 0 0 2px ${colors.surface}, 0 0 0 5px ${colors.action}`,
  },
  letters: { letterSpacing: 1 },
});
