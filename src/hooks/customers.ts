import type {
  Customer,
  CustomerConsent,
  CustomerEdit,
  CustomerRegistration,
} from '@guaya/domain';
import { customerCalls } from '@services/customers.service';
import { asFailure } from '@services/failure';
import type { Draft } from '@store/outbox.slice';
import { useCustomerBook } from './customerBook';
import { useDuplicateGuard } from './duplicateGuard';
import { useRead, useRemember, type Read } from './reads';
import { useIsOnline } from './runtime';
import {
  expectedCustomer,
  useIsUnsent,
  useWithUnsentMotorcycles,
} from './unsentCustomers';
import { useSave, useSend, type SaveForm } from './writes';

/** The server's record. Until it answers, or when it cannot, the phone's copy. */
function useSavedCustomer(id: string): Read<Customer> {
  const isOnline = useIsOnline();
  const inBook = useCustomerBook()?.byId(id);
  const read = useRead(customerCalls.one(id), { enabled: !useIsUnsent(id) });
  const { data, error } = read;

  if (!inBook || (error && asFailure(error).isRefusal)) {
    return read;
  }
  // An answer that cannot be refreshed may be weeks older than the book.
  const isAnswerBetter =
    data && ((isOnline && !error) || data.version > inBook.version);
  return isAnswerBetter ? read : { ...read, data: inBook };
}

export function useCustomer(id: string): Read<Customer> {
  const read = useSavedCustomer(id);
  return { ...read, data: useWithUnsentMotorcycles(read.data) };
}

export function useConsent(customerId: string): Read<CustomerConsent> {
  return useRead(customerCalls.consent(customerId), {
    enabled: !useIsUnsent(customerId),
  });
}

/** Gives the customer even offline, so that their order can follow at once. */
export function useRegisterCustomer(): (
  registration: CustomerRegistration,
  draft: Draft,
) => Promise<Customer> {
  const save = useSave();
  const remember = useRemember();
  const guard = useDuplicateGuard();
  return async (registration, draft) => {
    guard.checkDocument(registration);
    registration.motorcycles.forEach(guard.checkPlate);
    const answer = await save({
      kind: 'customer',
      title: registration.name,
      call: customerCalls.register(registration),
      draft,
    });
    const customer = answer ?? expectedCustomer(registration);
    remember(customerCalls.one(customer.id), customer);
    return customer;
  };
}

export function useEditCustomer(id: string): SaveForm<CustomerEdit, Customer> {
  const save = useSave();
  const remember = useRemember();
  const guard = useDuplicateGuard();
  return async (edit, draft) => {
    guard.checkDocument({ ...edit, id });
    const customer = await save({
      kind: 'customer',
      title: edit.name,
      call: customerCalls.edit(id, edit),
      draft,
    });
    if (customer) {
      remember(customerCalls.one(id), customer);
    }
    return customer;
  };
}

/** Refused if either record has changed since the preview showed it. */
export function useMergeCustomers(): (
  kept: Customer,
  duplicate: Customer,
) => Promise<void> {
  const send = useSend();
  const remember = useRemember();
  return async (kept, duplicate) => {
    const merged = await send(
      customerCalls.merge(kept.id, {
        duplicateId: duplicate.id,
        version: kept.version,
        duplicateVersion: duplicate.version,
      }),
    );
    remember(customerCalls.one(kept.id), merged);
  };
}

export function useEraseCustomer(id: string): () => Promise<void> {
  const send = useSend();
  return () => send(customerCalls.erase(id));
}
