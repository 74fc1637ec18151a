import { AppText, Tappable, toggled } from '@components';
import { WEEK, type Weekday } from '@guaya/domain';
import { colors, corners, gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface WeekdayTogglesProps {
  days: Weekday[];
  onChange(days: Weekday[]): void;
}

/** The whole week in one row. Chips would leave Sunday off a small screen. */
export function WeekdayToggles({
  days,
  onChange,
}: WeekdayTogglesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.week}>
      {WEEK.map(day => {
        const name = t(`workshops.weekdays.${day}`);
        const isChosen = days.includes(day);
        return (
          <Tappable
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={isChosen}
            onPress={() => onChange(toggled(days, day))}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <AppText variant="strong" color={isChosen ? 'onBrand' : 'text'}>
              {name.slice(0, 3)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -gaps.tiny,
  },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    // The gap between days is drawn inside them, so each stays a full-size target.
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brandWash,
  },
  chosen: { backgroundColor: colors.brand },
});
