import {
  Banner,
  Column,
  EmptyState,
  Loaded,
  ScrollBody,
  SectionHeading,
} from '@components';
import type { AgendaDay, Day } from '@guaya/domain';
import { useAgendaDay } from '@hooks/appointments/useAgenda';
import { useClosureLabel } from '@hooks/workshops/useWorkshopLabels';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayTally } from './DayTally';
import { EntryRow, FreeSlot } from './rows';

function Slots({ agendaDay }: { agendaDay: AgendaDay }): ReactNode {
  const { t } = useTranslation();
  const closureLabel = useClosureLabel();
  const { slots, closure } = agendaDay;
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
      {closure && <Banner tone="attention" message={closureLabel(closure)} />}
      <DayTally agendaDay={agendaDay} />
      <Column gap="small">
        {slots.flatMap(({ start, entries }) =>
          entries.length === 0 ? (
            <FreeSlot key={start} start={start} />
          ) : (
            entries.map(entry => <EntryRow key={entry.id} entry={entry} />)
          ),
        )}
      </Column>
    </>
  );
}

export function DayAgenda({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const read = useAgendaDay(day);
  return (
    <ScrollBody onRefresh={read.refetch}>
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
