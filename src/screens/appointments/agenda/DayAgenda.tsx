import {
  ActionButton,
  Column,
  EmptyState,
  Loaded,
  Row,
  ScrollBody,
  SectionHeading,
  ShiftGuard,
} from '@components';
import {
  plusDays,
  type AgendaDay,
  type AgendaSlot,
  type Day,
} from '@guaya/domain';
import { useAgendaDay } from '@hooks/appointments/useAgenda';
import { useClosureLabel } from '@hooks/workshops/useWorkshopLabels';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemindTomorrowRow } from '../RemindTomorrowRow';
import { LoadBar } from './LoadBar';
import { BlockRow, EntryRow, FreeSlot } from './rows';

function SlotRows({
  slot,
  capacity,
}: {
  slot: AgendaSlot;
  capacity: number;
}): ReactNode {
  const { block, entries, isClosed, freePlaces } = slot;
  return (
    <>
      {block && <BlockRow block={block} />}
      {entries.map(entry => (
        <EntryRow key={entry.id} entry={entry} isClosedThen={isClosed} />
      ))}
      {freePlaces > 0 && <FreeSlot slot={slot} capacity={capacity} />}
    </>
  );
}

function Slots({ agendaDay }: { agendaDay: AgendaDay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closureLabel = useClosureLabel();
  const { day, slots, closure, capacity, load, timesLeft } = agendaDay;

  if (slots.length === 0) {
    return (
      <EmptyState
        icon={CalendarOff}
        title={
          closure ? closureLabel(closure) : t('appointments.agenda.emptyTitle')
        }
        body={t('appointments.agenda.emptyBody')}
      />
    );
  }
  return (
    <>
      <Row gap="cards">
        <LoadBar load={load} />
        {timesLeft.length > 0 && (
          <ActionButton
            look="outline"
            label={t('appointments.agenda.block.title')}
            onPress={() => navigation.navigate('BlockHours', { day })}
          />
        )}
      </Row>
      <ShiftGuard keys={slots.map(({ start, block }) => block?.id ?? start)}>
        <Column gap="small">
          {slots.map(slot => (
            <SlotRows key={slot.start} slot={slot} capacity={capacity} />
          ))}
        </Column>
      </ShiftGuard>
    </>
  );
}

export function DayAgenda({ day, today }: { day: Day; today: Day }): ReactNode {
  const { t } = useTranslation();
  const read = useAgendaDay(day);
  return (
    <ScrollBody onRefresh={read.refetch}>
      {day === plusDays(today, 1) && <RemindTomorrowRow />}
      <Loaded read={read}>
        {agendaDay => (
          <>
            <Slots agendaDay={agendaDay} />
            {agendaDay.cancelled.length > 0 && (
              <SectionHeading title={t('appointments.agenda.cancelled')} />
            )}
            {agendaDay.cancelled.map(entry => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
