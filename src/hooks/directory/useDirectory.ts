import type {
  DirectorySearch,
  ItemsPage,
  Listing,
  Place,
  WorkshopDay,
} from '@guaya/domain';
import { useIsOnline } from '@hooks/common/useIsOnline';
import {
  usePages,
  useRead,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { useNavigation } from '@react-navigation/native';
import { directoryCalls } from '@services/directory.service';

export function useDirectory(
  search: DirectorySearch,
  { enabled }: { enabled: boolean },
): PagedRead<Listing> {
  return usePages(directoryCalls.search(search), {
    enabled,
    // Offline, the last answer would pass for the answer to the new search.
    keepPrevious: useIsOnline(),
    transient: Boolean(search.q || search.openNow),
  });
}

export function usePlaces(text: string): Place[] {
  const { data } = useRead(directoryCalls.geocode(text), {
    enabled: text !== '',
    keepPrevious: useIsOnline() && text !== '',
    transient: true,
  });
  return data?.items ?? [];
}

export function useListing(workshopId: string): Read<Listing> {
  return useRead(directoryCalls.listing(workshopId));
}

/** Every day that can be booked, from today, in one answer. */
export function useBookableDays(
  workshopId: string,
): Read<ItemsPage<WorkshopDay>> {
  return useRead(directoryCalls.days(workshopId), {
    transient: true,
    staleTime: 0,
  });
}

/** Closes whatever covers the tabs, and shows the directory. */
export function useOpenDirectory(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true });
}
