import { agendaDays, mondayOf, type AgendaDay, type Day } from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useRead, type Read } from '@hooks/data/useRead';
import { useWithPending } from '@hooks/outbox/usePending';
import { appointmentCalls } from '@services/appointments.service';
import { useMemo } from 'react';

/** Monday to Sunday around `day`. */
export function useAgendaWeek(day: Day): Read<AgendaDay[]> {
  const now = useCurrentTime();
  const read = useRead(appointmentCalls.week(mondayOf(day)));
  const week = read.data;
  const entries = useWithPending({ kind: 'appointments' }, week?.entries);
  const data = useMemo(
    () => week && entries && agendaDays({ ...week, entries }, now),
    [week, entries, now],
  );
  return { ...read, data };
}

/** Reads the whole week, so that its other days open at once, offline too. */
export function useAgendaDay(day: Day): Read<AgendaDay> {
  const read = useAgendaWeek(day);
  return { ...read, data: read.data?.find(other => other.day === day) };
}
