import {
  ActionButton,
  AppText,
  Column,
  Loaded,
  Panel,
  PlateBadge,
  ScrollBody,
  Tappable,
} from '@components';
import {
  holdsSlot,
  mondayOf,
  type AgendaDay,
  type AgendaEntry,
  type AgendaSlot,
  type Day,
} from '@guaya/domain';
import { useAgendaWeek } from '@hooks/appointments/useAgenda';
import { useDayTitle } from '@hooks/appointments/useAppointmentLabels';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useClosureLabel } from '@hooks/workshops/useWorkshopLabels';
import { useNavigation } from '@react-navigation/native';
import { colors, corners, gaps, sizes } from '@theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DayTally } from './DayTally';
import { FreeSlot } from './rows';

function EntryCell({ entry }: { entry: AgendaEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { id, start, plate, name } = entry;
  const isBooked = holdsSlot(entry);
  const ink = isBooked ? 'onBrand' : 'actionText';
  return (
    <Tappable
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
      style={[styles.cell, isBooked ? styles.booked : styles.requested]}
    >
      <AppText variant="strong" color={ink}>
        {dates.time(start)}
      </AppText>
      {isBooked && plate ? (
        <PlateBadge plate={plate} />
      ) : (
        <AppText variant="caption" color={ink} numberOfLines={1}>
          {isBooked ? name : t('appointments.stages.requested')}
        </AppText>
      )}
    </Tappable>
  );
}

function SlotStrip({ slots }: { slots: AgendaSlot[] }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cells}
    >
      {slots.flatMap(({ start, entries }) =>
        entries.length === 0 ? (
          <FreeSlot key={start} start={start} compact />
        ) : (
          entries.map(entry => <EntryCell key={entry.id} entry={entry} />)
        ),
      )}
    </ScrollView>
  );
}

function DayPanel({
  agendaDay,
  onOpen,
}: {
  agendaDay: AgendaDay;
  onOpen(day: Day): void;
}): ReactNode {
  const dayTitle = useDayTitle();
  const closureLabel = useClosureLabel();
  const { day, closure, slots } = agendaDay;
  return (
    <Panel>
      <Tappable onPress={() => onOpen(day)} style={styles.heading}>
        <Column fill>
          <AppText variant="title">{dayTitle(day, 'withWeekday')}</AppText>
          {closure ? (
            <AppText variant="caption">{closureLabel(closure)}</AppText>
          ) : (
            <DayTally agendaDay={agendaDay} />
          )}
        </Column>
        <ChevronRight size={sizes.icon} color={colors.outline} />
      </Tappable>
      {slots.length > 0 && <SlotStrip slots={slots} />}
    </Panel>
  );
}

interface WeekAgendaProps {
  day: Day;
  today: Day;
  onOpenDay(day: Day): void;
}

/** The present week opens on today, with the days that are over folded away. */
export function WeekAgenda({
  day,
  today,
  onOpenDay,
}: WeekAgendaProps): ReactNode {
  const { t } = useTranslation();
  const read = useAgendaWeek(day);
  const monday = mondayOf(day);
  const [firstDay, setFirstDay] = useState(
    monday === mondayOf(today) ? today : monday,
  );
  return (
    <ScrollBody onRefresh={read.refetch}>
      {read.data && firstDay > monday && (
        <ActionButton
          look="outline"
          label={t('appointments.agenda.week.fromMonday')}
          onPress={() => setFirstDay(monday)}
        />
      )}
      <Loaded read={read}>
        {days =>
          days
            .filter(agendaDay => agendaDay.day >= firstDay)
            .map(agendaDay => (
              <DayPanel
                key={agendaDay.day}
                agendaDay={agendaDay}
                onOpen={onOpenDay}
              />
            ))
        }
      </Loaded>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: gaps.cards },
  strip: { marginHorizontal: -gaps.gutter },
  cells: { gap: gaps.small, paddingHorizontal: gaps.gutter },
  cell: {
    maxWidth: 170,
    alignItems: 'center',
    justifyContent: 'center',
    padding: gaps.small,
    borderRadius: corners.button,
  },
  booked: { backgroundColor: colors.brand },
  requested: { backgroundColor: colors.actionWash },
});
