import type { CustomerBook } from '@runtime/book/customerBook';
import { unsentBook } from '@runtime/book/unsent';
import { registrationIn } from '@services/customers.service';
import { useMemo } from 'react';
import { useCustomerBook } from './customerBook';
import { useStoreState } from './runtime';

/** Whether the customer's registration is still in the outbox. */
export function useIsUnsent(customerId: string): boolean {
  return useStoreState(state =>
    state.outbox.some(({ call }) => registrationIn(call)?.id === customerId),
  );
}

/** A small book of its own, so that the server's stays as it was given. */
export function useUnsentBook(): CustomerBook {
  const changes = useStoreState(state => state.outbox);
  const saved = useCustomerBook();
  return useMemo(() => unsentBook(changes, saved), [changes, saved]);
}

type Holders = Pick<CustomerBook, 'byNationalId' | 'byPhone' | 'byPlate'>;

/** Who has a document, a phone or a plate, among the sent and the unsent alike. */
export function useHolders(): Holders {
  const saved = useCustomerBook();
  const unsent = useUnsentBook();
  return useMemo(
    () => ({
      byNationalId: nationalId =>
        saved?.byNationalId(nationalId) ?? unsent.byNationalId(nationalId),
      byPhone: phone => [
        ...unsent.byPhone(phone),
        ...(saved?.byPhone(phone) ?? []).filter(({ id }) => !unsent.byId(id)),
      ],
      // An unsent buyer comes before the seller whom the server still names.
      byPlate: plate => unsent.byPlate(plate) ?? saved?.byPlate(plate),
    }),
    [saved, unsent],
  );
}
