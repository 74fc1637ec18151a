import {
  AppText,
  Column,
  Loaded,
  Panel,
  ScrollBody,
  Tappable,
} from '@components';
import type { Day, DayLoad } from '@guaya/domain';
import { useWeekLoad } from '@hooks/appointments/useAgenda';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { colors, corners, gaps, sizes } from '@theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoadBar } from './LoadBar';

interface DayRowProps {
  load: DayLoad;
  isToday: boolean;
  onOpen(day: Day): void;
}

function DayRow({ load, isToday, onOpen }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { day } = load;
  return (
    <Tappable
      onPress={() => onOpen(day)}
      style={[styles.row, isToday && styles.today]}
    >
      <Column style={styles.date}>
        <AppText variant="label">
          {isToday ? t('appointments.agenda.today') : dates.day(day, 'weekday')}
        </AppText>
        <AppText variant="heading">{Number(day.slice(-2))}</AppText>
      </Column>
      <LoadBar load={load} />
      <ChevronRight size={sizes.icon} color={colors.outline} />
    </Tappable>
  );
}

interface WeekAgendaProps {
  day: Day;
  today: Day;
  onOpenDay(day: Day): void;
}

export function WeekAgenda({
  day,
  today,
  onOpenDay,
}: WeekAgendaProps): ReactNode {
  const read = useWeekLoad(day);
  return (
    <ScrollBody onRefresh={read.refetch}>
      <Loaded read={read}>
        {({ items }) => (
          <Panel style={styles.week}>
            {items.map(load => (
              <DayRow
                key={load.day}
                load={load}
                isToday={load.day === today}
                onOpen={onOpenDay}
              />
            ))}
          </Panel>
        )}
      </Loaded>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  week: { gap: 0, padding: gaps.tiny },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.cards,
    paddingHorizontal: gaps.small,
    borderRadius: corners.input,
  },
  today: { backgroundColor: colors.actionWash },
  date: { minWidth: sizes.disc, alignItems: 'center' },
});
