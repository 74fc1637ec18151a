import { colors, gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from './AppText';

interface PlateBadgeProps {
  plate: string;
  large?: boolean;
  /** Rings the plate that a search matched. */
  marked?: boolean;
  /** Underlines the characters that are not as they were typed. */
  differing?: { start: number; end: number };
}

const LETTERS = 3;

export function PlateBadge({
  plate,
  large,
  marked,
  differing: { start, end } = { start: 0, end: 0 },
}: PlateBadgeProps): ReactNode {
  const { t } = useTranslation();
  const spaced = `${plate.slice(0, LETTERS)}\u00a0${plate.slice(LETTERS)}`;
  const from = start < LETTERS ? start : start + 1;
  const to = end <= LETTERS ? end : end + 1;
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
          {start < end ? (
            <>
              {spaced.slice(0, from)}
              <Text style={styles.differing}>{spaced.slice(from, to)}</Text>
              {spaced.slice(to)}
            </>
          ) : (
            spaced
          )}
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
  differing: {
    color: colors.dangerText,
    backgroundColor: colors.dangerWash,
    textDecorationLine: 'underline',
  },
});
