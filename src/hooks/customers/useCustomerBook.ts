import { useRuntime } from '@hooks/common/useRuntime';
import type { Read } from '@hooks/data/useRead';
import { useIsFocused } from '@react-navigation/native';
import type { CustomerBook } from '@runtime/book/customerBook';
import type { LocalBook } from '@runtime/book/LocalBook';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

/**
 * Catching up is a query, so it runs whenever reads do: after a write to customers, when
 * the signal returns and when the app comes to the foreground.
 */
function catchingUp(book: LocalBook): UseQueryOptions<null> {
  return {
    queryKey: ['customers', 'book'],
    queryFn: () => book.catchUp().then(() => null),
    // A query without data would not run again for a write during its first run.
    initialData: null,
    staleTime: 0,
    meta: { transient: true },
  };
}

/** Keeps the phone's copy of the book current while the app is open. */
export function useBookSync(): void {
  const { book } = useRuntime();
  useEffect(() => {
    book.open();
  }, [book]);
  useQuery(catchingUp(book));
}

/** Catches up whenever the screen comes forward, and says how that went. */
export function useBookRefresh(): Pick<Read<unknown>, 'error' | 'refetch'> {
  const { error, refetch } = useQuery({
    ...catchingUp(useRuntime().book),
    subscribed: useIsFocused(),
  });
  return { error, refetch: () => refetch() };
}

/** Null until the phone has the whole book. */
export function useCustomerBook(): CustomerBook | null {
  const { book } = useRuntime();
  return useSyncExternalStore(book.subscribe, () => book.current);
}

/** As much of the book as the phone has, which is enough to warn of a duplicate. */
export function useKnownCustomers(): CustomerBook {
  const { book } = useRuntime();
  return useSyncExternalStore(book.subscribe, () => book.known);
}
