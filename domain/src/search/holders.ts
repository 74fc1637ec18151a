import type { Customer, CustomerMotorcycle } from '../customers';

/** What a scan reads. Each names at most one motorcycle in a workshop. */
export type MotorcycleSign = { plate: string } | { nfcTagId: string };

export interface HeldMotorcycle {
  customer: Customer;
  motorcycle: CustomerMotorcycle;
}

export function motorcycleAmong(
  customers: Customer[],
  sign: MotorcycleSign,
): HeldMotorcycle | undefined {
  const bearsSign = ({ plate, nfcTagId }: CustomerMotorcycle): boolean =>
    'plate' in sign ? plate === sign.plate : nfcTagId === sign.nfcTagId;
  for (const customer of customers) {
    const motorcycle = customer.motorcycles.find(bearsSign);
    if (motorcycle) {
      return { customer, motorcycle };
    }
  }
  return undefined;
}
