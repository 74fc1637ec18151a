import type {
  BookChanges,
  Customer,
  CustomerMotorcycle,
  FleetPlace,
  ItemsPage,
  MotorcycleSign,
  TagLink,
} from '@guaya/domain';
import { get, put, remove, type Call } from './calls';

export const searchCalls = {
  list: (query: string): Call<ItemsPage<Customer>> =>
    get('/customers', { q: query }),
  bySign: (sign: MotorcycleSign): Call<ItemsPage<Customer>> =>
    get(
      '/customers',
      'plate' in sign ? { q: sign.plate } : { tag: sign.nfcTagId },
    ),
  changesSince: (revision: string | null): Call<BookChanges> =>
    get('/customers/changes', { since: revision ?? undefined }),
};

function tagPath({ customerId, motorcycleId }: FleetPlace): string {
  return `/customers/${customerId}/motorcycles/${motorcycleId}/tag`;
}

export const tagCalls = {
  link: (place: FleetPlace, link: TagLink): Call<CustomerMotorcycle> =>
    put(tagPath(place), link),
  unlink: (place: FleetPlace): Call<void> => remove(tagPath(place)),
};
