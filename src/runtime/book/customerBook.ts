import {
  isSameDocument,
  motorcycleAmong,
  phonesOf,
  type Customer,
  type CustomerIndex,
  type CustomerTest,
  type IdentityDocument,
  type MotorcycleWithCustomer,
  type SearchAnswer,
} from '@guaya/domain';

/** The workshop's whole book, read without the network. Each change makes a new one. */
export interface CustomerBook {
  size: number;
  byId(id: string): Customer | undefined;
  byDocument(document: IdentityDocument): Customer | undefined;
  byPhone(phone: string): Customer[];
  byPlate(plate: string): MotorcycleWithCustomer | undefined;
  byTag(nfcTagId: string): MotorcycleWithCustomer | undefined;
  /** In alphabetical order. */
  all(limit?: number, only?: CustomerTest): Customer[];
  count(only: CustomerTest): number;
  recent(limit: number): Customer[];
  search(query: string, limit: number, only?: CustomerTest): SearchAnswer;
}

export function customerBookOver(index: CustomerIndex): CustomerBook {
  return {
    size: index.size,
    byId: id => index.get(id),
    byDocument: document =>
      index.customers().find(customer => isSameDocument(customer, document)),
    byPhone: phone =>
      index.customers().filter(customer => phonesOf(customer).includes(phone)),
    byPlate: plate => motorcycleAmong(index.customers(), { plate }),
    byTag: nfcTagId => motorcycleAmong(index.customers(), { nfcTagId }),
    all: (limit = Infinity, only = undefined) =>
      index.alphabetical(limit, undefined, only),
    count: only => index.customers().filter(only).length,
    recent: limit => index.recent(limit),
    search: (query, limit, only) => index.answer(query, { limit, only }),
  };
}
