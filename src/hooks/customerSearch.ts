import {
  motorcycleAmong,
  type Customer,
  type HeldMotorcycle,
  type MotorcycleSign,
} from '@guaya/domain';
import { searchCalls } from '@services/search.service';
import { useMemo, useState } from 'react';
import { useBookRefresh, useCustomerBook } from './customerBook';
import { usePages, type PagedRead } from './reads';
import { useIsOnline, useRuntime } from './runtime';
import { useUnsentBook } from './unsentCustomers';

const PAGE_SIZE = 20;
const RECENT_COUNT = 5;

/** Those who match, best first; for an empty query, everyone by name. */
export function useCustomerMatches(query: string): PagedRead<Customer> {
  const book = useCustomerBook();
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
    () => (query ? book?.search(query, limit) : book?.all(limit)),
    [book, query, limit],
  );
  if (!matches) {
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

/** Like `useCustomerMatches`, among those that the server has yet to hear of. */
export function useUnsentMatches(query: string): Customer[] {
  const unsent = useUnsentBook();
  return query ? unsent.search(query, unsent.size) : unsent.all();
}

/** Looks a scanned plate or tag up on the phone or, without a copy yet, on the server. */
export function useLocateMotorcycle(): (
  sign: MotorcycleSign,
) => Promise<HeldMotorcycle | undefined> {
  const { book, client } = useRuntime();
  const unsent = useUnsentBook();
  useBookRefresh();

  async function amongSaved(
    sign: MotorcycleSign,
  ): Promise<HeldMotorcycle | undefined> {
    await book.open();
    if (book.current) {
      return 'plate' in sign
        ? book.current.byPlate(sign.plate)
        : book.current.byTag(sign.nfcTagId);
    }
    const { items } = await client.send(searchCalls.bySign(sign));
    return motorcycleAmong(items, sign);
  }

  return async sign => {
    if ('plate' in sign) {
      return unsent.byPlate(sign.plate) ?? amongSaved(sign);
    }
    // A tag follows its motorcycle to a buyer who is not sent yet.
    const held = await amongSaved(sign);
    return held && (unsent.byPlate(held.motorcycle.plate) ?? held);
  };
}
