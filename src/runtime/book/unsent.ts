import {
  CustomerIndex,
  customerMotorcycleSchema,
  customerSchema,
  type Customer,
  type CustomerMotorcycle,
  type CustomerRegistration,
  type NewCustomerMotorcycle,
} from '@guaya/domain';
import { additionIn, registrationIn } from '@services/customers.service';
import type { Change } from '@store/outbox.slice';
import { customerBookOver, type CustomerBook } from './customerBook';

/** The record that the server will make of a new motorcycle. */
export function expectedMotorcycle(
  added: NewCustomerMotorcycle,
): CustomerMotorcycle {
  return customerMotorcycleSchema.parse({
    ...added,
    id: added.takesOver?.motorcycleId ?? added.id,
    nfcTagId: null,
    linked: added.claimId !== null,
    version: 1,
  });
}

export function expectedCustomer(registration: CustomerRegistration): Customer {
  return customerSchema.parse({
    ...registration,
    motorcycles: registration.motorcycles.map(expectedMotorcycle),
    lastVisitAt: null,
    createdAt: new Date().toISOString(),
    version: 1,
  });
}

/** Adds the motorcycles that wait in the outbox for this customer. */
export function withUnsentMotorcycles(
  customer: Customer,
  changes: Change[],
): Customer {
  const unsent = changes
    .flatMap(({ call, refusal }) => (refusal ? [] : (additionIn(call) ?? [])))
    .filter(({ customerId }) => customerId === customer.id)
    .map(({ motorcycle }) => expectedMotorcycle(motorcycle))
    // After a lost reply, the server has one that still waits.
    .filter(({ id }) => !customer.motorcycles.some(saved => saved.id === id));
  return unsent.length > 0
    ? { ...customer, motorcycles: [...customer.motorcycles, ...unsent] }
    : customer;
}

/** Those who have a registration or a new motorcycle waiting, as they will be once it is sent. */
export function unsentBook(
  changes: Change[],
  saved: CustomerBook | null,
): CustomerBook {
  const index = new CustomerIndex();
  // Newest first, so that a plate which changed hands twice finds its last buyer.
  for (const { call } of changes.filter(({ refusal }) => !refusal).reverse()) {
    const registration = registrationIn(call);
    const id = registration?.id ?? additionIn(call)?.customerId;
    const inBook = id ? saved?.byId(id) : undefined;
    const known = inBook ?? (registration && expectedCustomer(registration));
    const customer = known && withUnsentMotorcycles(known, changes);
    if (customer && customer !== inBook) {
      index.put(customer);
    }
  }
  return customerBookOver(index);
}
