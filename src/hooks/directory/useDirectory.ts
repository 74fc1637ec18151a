import {
  isOpenAt,
  MINUTES_A_SLOT,
  type DirectorySearch,
  type FoundListing,
  type Listing,
  type Place,
} from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import {
  usePages,
  useRead,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { useNavigation } from '@react-navigation/native';
import { directoryCalls } from '@services/directory.service';
import { useEffect, useRef } from 'react';

/** Workshops open, close and lose a free time on the hour and the half hour. */
function useOnNewSlot(now: Date, onNewSlot: () => void): void {
  const slot = Math.floor(now.getTime() / (MINUTES_A_SLOT * 60_000));
  const lastSlot = useRef(slot);
  useEffect(() => {
    if (slot !== lastSlot.current) {
      lastSlot.current = slot;
      onNewSlot();
    }
  });
}

/** A search's workshops, kept in step with the clock. */
export function useDirectory(
  search: DirectorySearch,
  { enabled }: { enabled: boolean },
): PagedRead<FoundListing> {
  const now = useCurrentTime();
  const read = usePages(directoryCalls.search(search), {
    enabled,
    transient: Boolean(search.q || search.openNow),
  });
  useOnNewSlot(now, read.refetch);
  return search.openNow
    ? { ...read, data: read.data?.filter(listing => isOpenAt(listing, now)) }
    : read;
}

/** The place that a text most likely names. */
export function usePlace(text: string): Place | undefined {
  const { data } = useRead(directoryCalls.geocode(text), {
    enabled: text !== '',
    transient: true,
  });
  return data?.items[0];
}

export function useListing(workshopId: string): Read<Listing> {
  return useRead(directoryCalls.listing(workshopId));
}

/** Closes whatever covers the tabs, and shows the directory. */
export function useOpenDirectory(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true });
}
