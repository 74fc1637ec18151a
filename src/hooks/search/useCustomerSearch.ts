import {
  motorcycleAmong,
  type Customer,
  type MotorcycleWithCustomer,
  type PlateOrTag,
} from '@guaya/domain';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useRuntime } from '@hooks/common/useRuntime';
import {
  useBookRefresh,
  useCustomerBook,
  useKnownCustomers,
} from '@hooks/customers/useCustomerBook';
import { usePages, type PagedRead } from '@hooks/data/useRead';
import { searchCalls } from '@services/search.service';
import { useMemo, useState } from 'react';

const PAGE_SIZE = 20;
const RECENT_COUNT = 5;

/** Those who match, best first; for an empty query, everyone by name. */
export function useCustomerMatches(query: string): PagedRead<Customer> {
  const book = useCustomerBook();
  const known = useKnownCustomers();
  const { error, refetch } = useBookRefresh();
  const fromServer = usePages(searchCalls.list(book ? '' : query), {
    enabled: !book,
    transient: true,
    // Offline no answer follows, and the last one would pass for it.
    keepPrevious: useIsOnline(),
  });

  const [scrolled, setScrolled] = useState({ query, limit: PAGE_SIZE });
  const limit = scrolled.query === query ? scrolled.limit : PAGE_SIZE;
  const matches = useMemo(
    () => (query ? known.search(query, limit) : known.all(limit)),
    [known, query, limit],
  );

  if (!book && (fromServer.data || matches.length === 0)) {
    return fromServer;
  }

  const hasMore = matches.length === limit;
  return {
    data: matches,
    // Once a search has found someone, a notice would only push them out of sight.
    error: query && matches.length > 0 ? null : error,
    refetch,
    hasMore,
    loadMore() {
      if (hasMore) {
        setScrolled({ query, limit: limit * 2 });
      }
    },
  };
}

/** None in a book so short that they would be all of it. */
export function useRecentCustomers(): Customer[] {
  const book = useCustomerBook();
  return useMemo(
    () => (book && book.size > RECENT_COUNT ? book.recent(RECENT_COUNT) : []),
    [book],
  );
}

/** Looks a scanned plate or tag up on the phone or, without a copy yet, on the server. */
export function useLocateMotorcycle(): (
  scanned: PlateOrTag,
) => Promise<MotorcycleWithCustomer | undefined> {
  const { book, client } = useRuntime();
  useBookRefresh();

  return async scanned => {
    await book.open();
    const held =
      'plate' in scanned
        ? book.known.byPlate(scanned.plate)
        : book.known.byTag(scanned.nfcTagId);
    if (held || book.current) {
      return held;
    }
    const { items } = await client.send(searchCalls.byPlateOrTag(scanned));
    return motorcycleAmong(items, scanned);
  };
}
