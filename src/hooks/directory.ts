import type { ListPage, Listing, WorkshopDay } from '@guaya/domain';
import { directoryCalls } from '@services/directory.service';
import { useRead, type Read } from './reads';

export function useListing(workshopId: string): Read<Listing> {
  return useRead(directoryCalls.listing(workshopId));
}

/** Every day that can be booked, from today, in one answer. */
export function useBookableDays(
  workshopId: string,
): Read<ListPage<WorkshopDay>> {
  return useRead(directoryCalls.days(workshopId), {
    transient: true,
    staleTime: 0,
  });
}
