import {
  CUSTOMER_FILTERS,
  FEW_MATCHES,
  motorcycleAmong,
  testOfFilter,
  type Customer,
  type CustomerFilter,
  type CustomerResults,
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
import { usePages, useRead, type PagedRead } from '@hooks/data/useRead';
import type { ReadCall } from '@services/calls';
import { searchCalls } from '@services/search.service';
import { useMemo, useState } from 'react';

const PAGE_SIZE = 20;
const RECENT_COUNT = 5;

export interface CustomerMatches extends PagedRead<Customer> {
  /** The closest others, when few match. */
  similar: Customer[];
}

/** Someone who may be the person about to be registered. */
export interface Candidate {
  customer: Customer;
  /** The query does not quite fit them. */
  isSimilar: boolean;
}

function customersOf(ranked: { customer: Customer }[]): Customer[] {
  return ranked.map(({ customer }) => customer);
}

function useMatchesFromServer(
  call: ReadCall<CustomerResults>,
  enabled: boolean,
): CustomerMatches {
  const matches = usePages(call, {
    enabled,
    transient: true,
    // Offline no answer follows, and the last one would pass for it.
    keepPrevious: useIsOnline(),
  });
  const areFew = (matches.data?.length ?? Infinity) < FEW_MATCHES;
  const firstPage = useRead(call, {
    enabled: enabled && areFew,
    transient: true,
  });
  return { ...matches, similar: firstPage.data?.similar ?? [] };
}

/** Those who match, best first; for an empty query, everyone by name. */
export function useCustomerMatches(
  query: string,
  filter?: CustomerFilter,
): CustomerMatches {
  const book = useCustomerBook();
  const known = useKnownCustomers();
  const { error, refetch } = useBookRefresh();
  const fromServer = useMatchesFromServer(
    searchCalls.list(book ? '' : query, filter),
    !book,
  );

  const [scrolled, setScrolled] = useState({ query, limit: PAGE_SIZE });
  const limit = scrolled.query === query ? scrolled.limit : PAGE_SIZE;
  const { matches, similar } = useMemo(() => {
    const only = filter && testOfFilter(filter, new Date());
    if (!query) {
      return { matches: known.all(limit, only), similar: [] };
    }
    const answer = known.search(query, limit, only);
    return {
      matches: customersOf(answer.matches),
      similar: customersOf(answer.similar),
    };
  }, [known, query, filter, limit]);

  if (!book && (fromServer.data || matches.length === 0)) {
    return fromServer;
  }

  const hasMore = matches.length === limit;
  return {
    data: matches,
    similar,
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

/** Those whom a name or a plate fits, and then those who are close to it. */
export function useCandidates(
  query: string,
  limit: number,
  exceptId?: string,
): Candidate[] {
  const known = useKnownCustomers();
  return useMemo(() => {
    const { matches, similar } = known.search(
      query,
      limit,
      ({ id }) => id !== exceptId,
    );
    return [
      ...matches.map(({ customer }) => ({ customer, isSimilar: false })),
      ...similar
        .filter(({ isClose }) => isClose)
        .map(({ customer }) => ({ customer, isSimilar: true })),
    ].slice(0, limit);
  }, [known, query, limit, exceptId]);
}

/** How many pass each filter, once the phone has the whole book. */
export function useFilterCounts(): Partial<Record<CustomerFilter, number>> {
  const book = useCustomerBook();
  return useMemo(
    () =>
      Object.fromEntries(
        CUSTOMER_FILTERS.map(filter => [
          filter,
          book?.count(testOfFilter(filter, new Date())),
        ]),
      ),
    [book],
  );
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
