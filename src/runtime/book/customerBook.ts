import {
  motorcycleAmong,
  type Customer,
  type CustomerIndex,
  type MotorcycleWithCustomer,
} from '@guaya/domain';

/** The workshop's whole book, read without the network. Each change makes a new one. */
export interface CustomerBook {
  size: number;
  byId(id: string): Customer | undefined;
  byNationalId(nationalId: string): Customer | undefined;
  byPhone(phone: string): Customer[];
  byPlate(plate: string): MotorcycleWithCustomer | undefined;
  byTag(nfcTagId: string): MotorcycleWithCustomer | undefined;
  /** In alphabetical order. */
  all(limit?: number): Customer[];
  recent(limit: number): Customer[];
  search(query: string, limit: number): Customer[];
}

export function customerBookOver(index: CustomerIndex): CustomerBook {
  return {
    size: index.size,
    byId: id => index.get(id),
    byNationalId: nationalId =>
      index.customers().find(customer => customer.nationalId === nationalId),
    byPhone: phone =>
      index.customers().filter(customer => customer.phone === phone),
    byPlate: plate => motorcycleAmong(index.customers(), { plate }),
    byTag: nfcTagId => motorcycleAmong(index.customers(), { nfcTagId }),
    all: (limit = Infinity) => index.alphabetical(limit),
    recent: limit => index.recent(limit),
    search: (query, limit) =>
      index.search(query, limit).map(({ customer }) => customer),
  };
}
