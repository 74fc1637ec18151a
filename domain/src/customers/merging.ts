import type { Customer } from './records';

/** The kept record wins, the duplicate fills its blanks, and both notes stay. */
export function mergedCustomer(kept: Customer, duplicate: Customer): Customer {
  const { documentType, nationalId } = kept.nationalId ? kept : duplicate;
  const notes = new Set([kept.notes, duplicate.notes].filter(Boolean));
  const visits = [kept.lastVisitAt, duplicate.lastVisitAt].filter(Boolean);
  return {
    ...kept,
    documentType,
    nationalId,
    email: kept.email ?? duplicate.email,
    address: kept.address ?? duplicate.address,
    notes: [...notes].join('\n') || null,
    motorcycles: [...kept.motorcycles, ...duplicate.motorcycles],
    lastVisitAt: visits.sort().pop() ?? null,
  };
}
