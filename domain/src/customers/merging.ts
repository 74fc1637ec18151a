import { phonesOf, type Customer } from './records';

/**
 * The kept record wins, the duplicate fills its blanks, and both notes stay.
 * Every field is named, so that a new one does not compile until it has a rule.
 */
export function mergedCustomer(
  kept: Customer,
  duplicate: Customer,
): Required<Customer> {
  const documented = kept.nationalId ? kept : duplicate;
  const [phone = null, ...otherPhones] = new Set(
    [kept, duplicate].flatMap(phonesOf),
  );
  const notes = new Set([kept.notes, duplicate.notes].filter(Boolean));
  const visits = [kept.lastVisitAt, duplicate.lastVisitAt].filter(Boolean);
  return {
    id: kept.id,
    name: kept.name,
    phone,
    otherPhones,
    documentType: documented.documentType,
    nationalId: documented.nationalId,
    email: kept.email ?? duplicate.email,
    address: kept.address ?? duplicate.address,
    notes: [...notes].join('\n') || null,
    motorcycles: [...kept.motorcycles, ...duplicate.motorcycles],
    lastVisitAt: visits.sort().pop() ?? null,
    appointmentTimes: [
      ...kept.appointmentTimes,
      ...duplicate.appointmentTimes,
    ].sort(),
    createdAt: kept.createdAt,
    version: kept.version,
  };
}
