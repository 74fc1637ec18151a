import {
  agendaDays,
  mondayOf,
  plusDays,
  WEEK,
  type AgendaDay,
  type Block,
  type Day,
  type DayLoad,
  type ItemsPage,
  type NewBlock,
} from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useRuntime } from '@hooks/common/useRuntime';
import { queryKeyOf, useRead, type Read } from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import { useWithPending } from '@hooks/outbox/usePending';
import { useFocusEffect } from '@react-navigation/native';
import { appointmentCalls } from '@services/appointments.service';
import { useCallback, useMemo } from 'react';

/** How full each day is, from Monday to Sunday around `day`. */
export function useWeekLoad(day: Day): Read<ItemsPage<DayLoad>> {
  return useRead(appointmentCalls.week(mondayOf(day)));
}

export function useAgendaDay(day: Day): Read<AgendaDay> {
  const now = useCurrentTime();
  const read = useRead(appointmentCalls.day(day));
  const agenda = read.data;
  const entries = useWithPending({ kind: 'appointments' }, agenda?.entries);
  const data = useMemo(
    () => agenda && entries && agendaDays({ ...agenda, entries }, now)[0],
    [agenda, entries, now],
  );
  return { ...read, data };
}

/** Reads the rest of the coming week, so that its days open at once, offline too. */
export function useReadDaysAhead(today: Day): void {
  const { client, queryClient } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      for (let ahead = 1; ahead < WEEK.length; ahead++) {
        const call = appointmentCalls.day(plusDays(today, ahead));
        queryClient.prefetchQuery({
          queryKey: queryKeyOf(call),
          queryFn: () => client.send(call),
          // Any change to an appointment still makes it stale.
          staleTime: Infinity,
        });
      }
    }, [client, queryClient, today]),
  );
}

export function useBlockHours(): (block: NewBlock) => Promise<Block> {
  const send = useSend();
  return block => send(appointmentCalls.block(block));
}

export function useUnblockHours(): (id: string) => Promise<void> {
  const send = useSend();
  return id => send(appointmentCalls.unblock(id));
}
