import type { Customer, CustomerMotorcycle } from './records';

export type MissingDetail =
  | { what: 'phone' | 'motorcycle' }
  | { what: 'brandAndLine'; of: CustomerMotorcycle };

/** What was left for later when they were registered or imported. */
export function missingDetails({
  phone,
  motorcycles,
}: Customer): MissingDetail[] {
  const missing: MissingDetail[] = [];
  if (!phone) {
    missing.push({ what: 'phone' });
  }
  if (motorcycles.length === 0) {
    missing.push({ what: 'motorcycle' });
  }
  for (const motorcycle of motorcycles) {
    if (!motorcycle.brand || !motorcycle.model) {
      missing.push({ what: 'brandAndLine', of: motorcycle });
    }
  }
  return missing;
}

export function isIncomplete(customer: Customer): boolean {
  return missingDetails(customer).length > 0;
}
