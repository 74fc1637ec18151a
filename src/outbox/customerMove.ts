import {
  combinedMotorcycle,
  editBetween,
  mergedCustomer,
  type Customer,
  type CustomerMotorcycleRef,
} from '@guaya/domain';
import type { Change } from './change';
import type { Command } from './commands';
import {
  idOnceAdded,
  type AddedMotorcycle,
} from './commands/customerMotorcycles';
import {
  expectedCustomer,
  type QueuedRegistration,
} from './commands/customers';

/** Who a refused change turns out to be about, and whom it named instead. */
export function existingCustomerOf(
  change: Change,
): { fromId: string; toId: string } | undefined {
  const toId = change.error?.details?.customerId;
  const fromId = customerIdOf(change);
  const isSamePerson =
    change.type === 'registerCustomer' ||
    change.error?.code === 'customerMerged';
  return isSamePerson && fromId && typeof toId === 'string'
    ? { fromId, toId }
    : undefined;
}

export function customerIdOf({ type, payload }: Command): string | undefined {
  switch (type) {
    case 'registerCustomer':
      return payload.id;
    case 'editCustomer':
      return payload.target;
    case 'editCustomerMotorcycle':
      return payload.target.customerId;
    case 'addCustomerMotorcycle':
    case 'openOrder':
      return payload.customerId;
    default:
      return undefined;
  }
}

/** Rewrites one customer's waiting commands, oldest first, for a customer who is in the book. */
export class CustomerMove {
  /** For each waiting motorcycle whose plate they have already, the id of theirs. */
  private readonly motorcycleIds = new Map<string, string>();

  constructor(private readonly customer: Customer) {}

  rewrite({ type, payload, savedAt }: Change): Command[] {
    switch (type) {
      case 'registerCustomer':
        return this.registered(payload, savedAt);
      case 'editCustomer':
        return [
          {
            type,
            payload: { ...payload, target: this.customer.id, version: null },
          },
        ];
      case 'addCustomerMotorcycle':
        return [this.added(payload.motorcycle)];
      case 'editCustomerMotorcycle':
        return [
          {
            type,
            payload: {
              ...payload,
              target: this.moved(payload.target),
              version: null,
            },
          },
        ];
      case 'openOrder':
        return [{ type, payload: { ...payload, ...this.moved(payload) } }];
      default:
        throw new Error(`${type} names no customer.`);
    }
  }

  /** What adds to their record all that was typed for a new one. */
  registered(registration: QueuedRegistration, savedAt: string): Command[] {
    return [
      this.completed(expectedCustomer(registration, savedAt)),
      ...registration.motorcycles.map(motorcycle => this.added(motorcycle)),
    ];
  }

  /** What was typed fills their blanks, as in a merge. */
  private completed(typed: Customer): Command {
    const { customer } = this;
    const edit = editBetween(customer, mergedCustomer(customer, typed));
    return {
      type: 'editCustomer',
      payload: { target: customer.id, edit, version: null },
    };
  }

  private added(motorcycle: AddedMotorcycle): Command {
    const { id: customerId, motorcycles } = this.customer;
    const theirs = motorcycles.find(({ plate }) => plate === motorcycle.plate);
    if (!theirs) {
      return {
        type: 'addCustomerMotorcycle',
        payload: { customerId, motorcycle },
      };
    }
    this.motorcycleIds.set(idOnceAdded(motorcycle), theirs.id);
    const edit = editBetween(theirs, combinedMotorcycle(theirs, motorcycle));
    const target = { customerId, motorcycleId: theirs.id };
    return {
      type: 'editCustomerMotorcycle',
      payload: { target, edit, version: null },
    };
  }

  private moved({
    motorcycleId,
  }: CustomerMotorcycleRef): CustomerMotorcycleRef {
    return {
      customerId: this.customer.id,
      motorcycleId: this.motorcycleIds.get(motorcycleId) ?? motorcycleId,
    };
  }
}
