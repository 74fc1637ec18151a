import type {
  Customer,
  CustomerFilter,
  CustomerMotorcycle,
  CustomerMotorcycleRef,
  CustomerResults,
  ItemsPage,
  PackedChanges,
  PlateOrTag,
  TagLink,
} from '@guaya/domain';
import { get, put, remove, type ReadCall, type WriteCall } from './calls';

export const searchCalls = {
  list: (query: string, filter?: CustomerFilter): ReadCall<CustomerResults> =>
    get('customers', '/customers', { q: query, filter }),
  byPlateOrTag: (scanned: PlateOrTag): ReadCall<ItemsPage<Customer>> =>
    get(
      'customers',
      '/customers',
      'plate' in scanned ? { q: scanned.plate } : { tag: scanned.nfcTagId },
    ),
  changesSince: (revision: string | null): ReadCall<PackedChanges> =>
    get('customers', '/customers/changes', {
      since: revision ?? undefined,
      layout: 'packed',
    }),
};

function tagPath({ customerId, motorcycleId }: CustomerMotorcycleRef): string {
  return `/customers/${customerId}/motorcycles/${motorcycleId}/tag`;
}

export const tagCalls = {
  link: (
    motorcycleRef: CustomerMotorcycleRef,
    link: TagLink,
  ): WriteCall<CustomerMotorcycle> =>
    put(['customers'], tagPath(motorcycleRef), link),
  unlink: (motorcycleRef: CustomerMotorcycleRef): WriteCall<void> =>
    remove(['customers'], tagPath(motorcycleRef)),
};
