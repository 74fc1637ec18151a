import { AppText, Tappable } from '@components';
import type { Day, WorkshopDay } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { colors, corners, gaps } from '@theme';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

const DAY_WIDTH = 58;

interface DayButtonProps {
  day: Day;
  isToday: boolean;
  hasRoom: boolean;
  isSelected: boolean;
  onPress(day: Day): void;
}

function DayButton({
  day,
  isToday,
  hasRoom,
  isSelected,
  onPress,
}: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const [weekday, number, month] = dates.day(day, 'brief').split(' ');
  const name = dates.day(day, 'withWeekday');
  const restingInk = hasRoom ? 'text' : 'placeholder';
  const ink = isSelected ? 'onBrand' : restingInk;
  return (
    <Tappable
      aria-label={hasRoom ? name : t('appointments.slots.dayWithout', { name })}
      aria-selected={isSelected}
      onPress={() => onPress(day)}
      style={[
        styles.day,
        hasRoom && styles.open,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="caption" color={ink} numberOfLines={1}>
        {isToday ? t('appointments.slots.today') : weekday}
      </AppText>
      <AppText variant="heading" color={ink} style={!hasRoom && styles.struck}>
        {number}
      </AppText>
      <AppText variant="caption" color={ink} numberOfLines={1}>
        {month}
      </AppText>
    </Tappable>
  );
}

// Choosing a day redraws two buttons, not all sixty.
const SteadyDayButton = memo(DayButton);

interface DayStripProps {
  /** From today on. */
  days: WorkshopDay[];
  selected: Day;
  onSelect(day: Day): void;
}

export function DayStrip({
  days,
  selected,
  onSelect,
}: DayStripProps): ReactNode {
  const strip = useRef<ScrollView>(null);
  const position = days.findIndex(({ day }) => day === selected);
  // The day before stays in sight, to show that the strip goes both ways.
  const x = Math.max(0, position - 1) * (DAY_WIDTH + gaps.small);

  useEffect(() => strip.current?.scrollTo({ x }), [x]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() =>
        strip.current?.scrollTo({ x, animated: false })
      }
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map(({ day, freeTimes }, index) => (
        <SteadyDayButton
          key={day}
          day={day}
          isToday={index === 0}
          hasRoom={freeTimes.length > 0}
          isSelected={day === selected}
          onPress={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -gaps.gutter },
  days: { gap: gaps.small, paddingHorizontal: gaps.gutter },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    paddingVertical: gaps.tiny,
    borderRadius: corners.button,
    borderWidth: 1,
    borderColor: colors.brandWash,
  },
  open: { backgroundColor: colors.brandWash },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  struck: { textDecorationLine: 'line-through' },
});
