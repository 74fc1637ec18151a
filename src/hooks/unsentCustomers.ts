import {
  customerMotorcycleSchema,
  customerSchema,
  type Customer,
  type CustomerMotorcycle,
  type CustomerRegistration,
  type NewCustomerMotorcycle,
} from '@guaya/domain';
import { fleetPath } from '@services/customers.service';
import { useStoreState } from './runtime';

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

/** Whether the customer's registration still waits in the outbox. */
export function useIsUnsent(customerId: string): boolean {
  return useStoreState(state =>
    state.outbox.some(
      ({ call: { body } }) => body && 'id' in body && body.id === customerId,
    ),
  );
}

/** Adds the motorcycles that wait in the outbox, so that an order can name one. */
export function useWithUnsentMotorcycles(
  customer: Customer | undefined,
): Customer | undefined {
  const changes = useStoreState(state => state.outbox);
  if (!customer) {
    return undefined;
  }
  const unsent = changes
    .filter(
      ({ call, refusal }) => call.path === fleetPath(customer.id) && !refusal,
    )
    .map(({ call }) => expectedMotorcycle(call.body as NewCustomerMotorcycle))
    // After a lost reply, the server has one that still waits.
    .filter(({ id }) => !customer.motorcycles.some(saved => saved.id === id));
  return unsent.length > 0
    ? { ...customer, motorcycles: [...customer.motorcycles, ...unsent] }
    : customer;
}
