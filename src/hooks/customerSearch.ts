import type { Customer } from '@guaya/domain';
import { searchCalls } from '@services/search.service';
import { useMemo, useState } from 'react';
import { useBookRefresh, useCustomerBook } from './customerBook';
import { usePages, type PagedRead } from './reads';
import { useIsOnline } from './runtime';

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
