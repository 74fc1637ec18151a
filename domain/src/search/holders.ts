import type { Customer, CustomerMotorcycle } from '../customers';

/** What a scan reads. Each names at most one motorcycle in a workshop. */
export type PlateOrTag = { plate: string } | { nfcTagId: string };

export interface MotorcycleWithCustomer {
  customer: Customer;
  motorcycle: CustomerMotorcycle;
}

export function motorcycleAmong(
  customers: Customer[],
  scanned: PlateOrTag,
): MotorcycleWithCustomer | undefined {
  const isScanned = ({ plate, nfcTagId }: CustomerMotorcycle): boolean =>
    'plate' in scanned
      ? plate === scanned.plate
      : nfcTagId === scanned.nfcTagId;
  for (const customer of customers) {
    const motorcycle = customer.motorcycles.find(isScanned);
    if (motorcycle) {
      return { customer, motorcycle };
    }
  }
  return undefined;
}
