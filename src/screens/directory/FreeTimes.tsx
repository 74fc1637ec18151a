import { AppText, Labelled, Tappable } from '@components';
import { bogotaInstant, type WorkshopDay } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { colors, corners, gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const PARTS_OF_DAY = [
  { name: 'morning', from: '00:00', to: '12:00' },
  { name: 'afternoon', from: '12:00', to: '19:00' },
  { name: 'night', from: '19:00', to: '24:00' },
] as const;

export interface SlotChoice {
  /** The chosen slot's ISO instant, or an empty string. */
  value: string;
  onChange(start: string): void;
}

function TimeButton({
  start,
  value,
  onChange,
}: SlotChoice & { start: string }): ReactNode {
  const dates = useDateFormat();
  const isChosen = start === value;
  return (
    <View style={styles.cell}>
      <Tappable
        aria-selected={isChosen}
        onPress={() => onChange(start)}
        style={[styles.time, isChosen && styles.chosen]}
      >
        <AppText variant="strong" color={isChosen ? 'onBrand' : 'text'}>
          {dates.time(start)}
        </AppText>
      </Tappable>
    </View>
  );
}

/** One day's free slots, three to a row. */
export function FreeTimes({
  shown: { day, freeTimes },
  ...choice
}: SlotChoice & { shown: WorkshopDay }): ReactNode {
  const { t } = useTranslation();
  return PARTS_OF_DAY.map(({ name, from, to }) => {
    const times = freeTimes.filter(time => from <= time && time < to);
    return (
      times.length > 0 && (
        <Labelled key={name} label={t(`directory.slots.${name}`)}>
          <View style={styles.grid}>
            {times.map(time => (
              <TimeButton
                key={time}
                start={bogotaInstant(day, time)}
                {...choice}
              />
            ))}
          </View>
        </Labelled>
      )
    );
  });
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -gaps.tiny,
  },
  cell: { minWidth: '33.3%', padding: gaps.tiny },
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gaps.tiny,
    borderRadius: corners.button,
    backgroundColor: colors.brandWash,
  },
  chosen: { backgroundColor: colors.brand },
});
