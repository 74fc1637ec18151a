import type {
  Customer,
  CustomerConsent,
  CustomerEdit,
  CustomerRegistration,
} from '@guaya/domain';
import { expectedCustomer, withUnsentMotorcycles } from '@runtime/book/unsent';
import { customerCalls } from '@services/customers.service';
import { asFailure } from '@services/failure';
import type { Draft } from '@store/outbox.slice';
import { useCustomerBook } from './customerBook';
import { useDuplicateGuard } from './duplicateGuard';
import { useRead, useRemember, type Read } from './reads';
import { useStoreState } from './runtime';
import { useIsUnsent, useUnsentBook } from './unsentCustomers';
import { useSave, useSend, type SaveForm } from './writes';

/**
 * The server's record or, until it answers, the phone's. It includes the
 * motorcycles that wait in the outbox, so that an order can name one.
 */
export function useCustomer(id: string): Read<Customer> {
  const changes = useStoreState(state => state.outbox);
  const unsent = useUnsentBook().byId(id);
  const onPhone = useCustomerBook()?.byId(id) ?? unsent;
  const read = useRead(customerCalls.one(id), { enabled: !useIsUnsent(id) });
  const isGone = read.error && asFailure(read.error).isRefusal;
  const customer = read.data ?? (isGone ? undefined : onPhone);
  return {
    ...read,
    data: customer && withUnsentMotorcycles(customer, changes),
  };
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
