import { formatPhone } from '../common/phones';
import { formatNationalId, isSameDocument } from './documents';
import { asCustomerPhones, phonesOf, type Customer } from './records';
import { MAX_OTHER_PHONES } from './schemas';

/** As the tax office abbreviates it, since notes are not translated. */
const PASSPORT = 'PA';

/** The duplicate's values for fields that the kept record has filled differently. */
function displacedValues(
  kept: Customer,
  duplicate: Customer,
): (string | null)[] {
  const values = (['email', 'address'] as const)
    .filter(field => kept[field] && kept[field] !== duplicate[field])
    .map(field => duplicate[field]);
  if (
    kept.nationalId &&
    duplicate.nationalId &&
    !isSameDocument(kept, duplicate)
  ) {
    const type =
      duplicate.documentType === 'passport' ? PASSPORT : duplicate.documentType;
    values.push(`${type} ${formatNationalId(duplicate)}`);
  }
  return values;
}

function withAdded(
  notes: string | null,
  additions: (string | null)[],
): string | null {
  const isNew = (addition: string | null): boolean =>
    !`\n${notes}\n`.includes(`\n${addition}\n`);
  return [notes, ...additions.filter(isNew)].filter(Boolean).join('\n') || null;
}

/**
 * The kept record wins, the duplicate fills its blanks, and the rest goes to the notes.
 * Every field is named, so that a new one does not compile until it has a rule.
 */
export function mergedCustomer(
  kept: Customer,
  duplicate: Customer,
): Required<Customer> {
  const documented = kept.nationalId ? kept : duplicate;
  const { phone, otherPhones } = asCustomerPhones(
    [kept, duplicate].flatMap(phonesOf),
  );
  const visits = [kept.lastVisitAt, duplicate.lastVisitAt].filter(Boolean);
  return {
    id: kept.id,
    name: kept.name,
    phone,
    otherPhones: otherPhones.slice(0, MAX_OTHER_PHONES),
    documentType: documented.documentType,
    nationalId: documented.nationalId,
    email: kept.email ?? duplicate.email,
    address: kept.address ?? duplicate.address,
    notes: withAdded(kept.notes, [
      duplicate.notes,
      ...displacedValues(kept, duplicate),
      ...otherPhones.slice(MAX_OTHER_PHONES).map(formatPhone),
    ]),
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
