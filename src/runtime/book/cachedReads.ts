import type { Customer } from '@guaya/domain';
import { customerCalls } from '@services/customers.service';
import type { Query, QueryClient } from '@tanstack/react-query';

/** Keeps a profile that was opened before from being older than the book. */
export function updateCachedProfiles(
  queryClient: QueryClient,
  changed: Customer[],
): void {
  const byPath = new Map<unknown, Customer>(
    changed.map(customer => [customerCalls.one(customer.id).path, customer]),
  );
  for (const { queryKey } of queryClient.getQueryCache().getAll()) {
    const customer = byPath.get(queryKey[0]);
    if (customer) {
      queryClient.setQueryData(queryKey, customer);
    }
  }
}

/** Drops every cached answer that holds one of these texts. What is on screen is read again. */
export function forgetReadsHolding(
  queryClient: QueryClient,
  texts: string[],
): void {
  function predicate({ queryKey, state }: Query): boolean {
    const cached = JSON.stringify([queryKey, state.data]);
    return texts.some(text => cached.includes(text));
  }
  queryClient.removeQueries({ type: 'inactive', predicate });
  queryClient.invalidateQueries({ predicate });
}
