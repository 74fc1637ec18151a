import type {
  BookChanges,
  Customer,
  CustomerMotorcycle,
  FleetPlace,
  ItemsPage,
  MotorcycleSign,
  TagLink,
} from '@guaya/domain';
import { get, put, remove, type ReadCall, type WriteCall } from './calls';

export const searchCalls = {
  list: (query: string): ReadCall<ItemsPage<Customer>> =>
    get('customers', '/customers', { q: query }),
  bySign: (sign: MotorcycleSign): ReadCall<ItemsPage<Customer>> =>
    get(
      'customers',
      '/customers',
      'plate' in sign ? { q: sign.plate } : { tag: sign.nfcTagId },
    ),
  changesSince: (revision: string | null): ReadCall<BookChanges> =>
    get('customers', '/customers/changes', { since: revision ?? undefined }),
};

function tagPath({ customerId, motorcycleId }: FleetPlace): string {
  return `/customers/${customerId}/motorcycles/${motorcycleId}/tag`;
}

export const tagCalls = {
  link: (place: FleetPlace, link: TagLink): WriteCall<CustomerMotorcycle> =>
    put(['customers'], tagPath(place), link),
  unlink: (place: FleetPlace): WriteCall<void> =>
    remove(['customers'], tagPath(place)),
};
