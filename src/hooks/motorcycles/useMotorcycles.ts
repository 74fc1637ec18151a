import {
  bogotaDay,
  careRemindersOn,
  type CareReminder,
  type Motorcycle,
} from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { usePages, type PagedRead, type Read } from '@hooks/data/useRead';
import { ApiError } from '@services/ApiError';
import { motorcycleCalls } from '@services/motorcycles.service';

/** One item of a list that is on the phone already, so it opens offline too. */
export function itemOfList<Item extends { id: string }>(
  list: Read<Item[]>,
  id: string,
): Read<Item> {
  const data = list.data?.find(item => item.id === id);
  const isGone = list.data && !data;
  const error = isGone ? new ApiError({ code: 'notFound' }) : list.error;
  return { data, error, refetch: list.refetch };
}

/** All of the owner's motorcycles. */
export function useMotorcycles(): PagedRead<Motorcycle> {
  return usePages(motorcycleCalls.list(), { shows: { kind: 'motorcycles' } });
}

export function useMotorcycle(id: string): Read<Motorcycle> {
  return itemOfList(useMotorcycles(), id);
}

/** Worked out for today, since the server's answer may be weeks old. */
export function useRemindersToday(motorcycle: Motorcycle): CareReminder[] {
  return careRemindersOn(motorcycle, bogotaDay(useCurrentTime()));
}
