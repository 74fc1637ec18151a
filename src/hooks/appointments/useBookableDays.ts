import {
  bogotaDay,
  bookableAfter,
  freeAfter,
  type BookableDays,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useRead, type Read } from '@hooks/data/useRead';
import { directoryCalls } from '@services/directory.service';
import { useMemo } from 'react';

/** Every day that can be booked, from today. Times drop out as the clock reaches them. */
export function useBookableDays(workshopId: string): Read<BookableDays> {
  const { mine } = useViewerSide();
  const now = useCurrentTime();
  const read = useRead(directoryCalls.days(workshopId), {
    transient: true,
    staleTime: 0,
  });
  const answer = read.data;

  const data = useMemo(
    () =>
      answer && {
        ...answer,
        items: freeAfter(
          answer.items.filter(({ day }) => day >= bogotaDay(now)),
          bookableAfter(mine, answer.minNoticeMinutes, now),
        ),
      },
    [answer, mine, now],
  );
  return { ...read, data };
}
