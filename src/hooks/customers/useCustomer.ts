import type { Customer, CustomerConsent } from '@guaya/domain';
import { useRead, type Read } from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import { useIsOnlyOnPhone } from '@hooks/outbox/usePending';
import { customerCalls } from '@services/customers.service';
import { useBookRefresh, useKnownCustomers } from './useCustomerBook';

/** From the book. The server is asked only for someone who has not reached it yet. */
export function useCustomer(id: string): Read<Customer> {
  const inBook = useKnownCustomers().byId(id);
  const refresh = useBookRefresh();
  const fromServer = useRead(customerCalls.one(id), {
    enabled: !inBook,
    transient: true,
    shows: { kind: 'customers', id },
  });
  return inBook ? { ...refresh, data: inBook } : fromServer;
}

export function useConsent(customerId: string): Read<CustomerConsent> {
  return useRead(customerCalls.consent(customerId), {
    enabled: !useIsOnlyOnPhone(customerId),
  });
}

/** Refused if either record has changed since the preview showed it. */
export function useMergeCustomers(): (
  kept: Customer,
  duplicate: Customer,
) => Promise<void> {
  const send = useSend();
  return (kept, duplicate) =>
    send(
      customerCalls.merge(kept.id, {
        duplicateId: duplicate.id,
        version: kept.version,
        duplicateVersion: duplicate.version,
      }),
    );
}

export function useEraseCustomer(id: string): () => Promise<void> {
  const send = useSend();
  return () => send(customerCalls.erase(id));
}
