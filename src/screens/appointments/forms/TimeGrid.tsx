import { AppText, Labelled, Tappable } from '@components';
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

interface TimeChoice {
  isChosen(time: string): boolean;
  onPress(time: string): void;
}

function TimeButton({
  time,
  isChosen,
  onPress,
}: TimeChoice & { time: string }): ReactNode {
  const dates = useDateFormat();
  const isSelected = isChosen(time);
  return (
    <View style={styles.cell}>
      <Tappable
        aria-selected={isSelected}
        onPress={() => onPress(time)}
        style={[styles.time, isSelected && styles.chosen]}
      >
        <AppText variant="strong" color={isSelected ? 'onBrand' : 'text'}>
          {dates.time(time)}
        </AppText>
      </Tappable>
    </View>
  );
}

/** Some of one day's slots (`HH:mm`), three to a row. */
export function TimeGrid({
  times,
  ...choice
}: TimeChoice & { times: string[] }): ReactNode {
  const { t } = useTranslation();
  return PARTS_OF_DAY.map(({ name, from, to }) => {
    const ofPart = times.filter(time => from <= time && time < to);
    return (
      ofPart.length > 0 && (
        <Labelled key={name} label={t(`appointments.slots.${name}`)}>
          <View style={styles.grid}>
            {ofPart.map(time => (
              <TimeButton key={time} time={time} {...choice} />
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
