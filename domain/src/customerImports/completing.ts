import { asCustomerPhones, phonesOf } from '../customers/records';
import {
  MAX_CUSTOMER_NOTES,
  MAX_FLEET_SIZE,
  MAX_OTHER_PHONES,
} from '../customers/schemas';
import type { ImportedCustomer, ImportedMotorcycle } from './records';

export function linesOf(notes: string | null): Set<string> {
  return new Set(notes?.split('\n').map(line => line.trim()));
}

/** The lines of `added` that are not among the known ones. */
export function missingNotes(known: Set<string>, added: string | null): string {
  return (added ?? '')
    .split('\n')
    .filter(line => !known.has(line.trim()))
    .join('\n')
    .trim();
}

function completedNotes(
  original: string | null,
  additions: (string | null)[],
): string | null {
  let notes = original;
  let known = linesOf(notes);
  for (const added of additions) {
    const missing = missingNotes(known, added);
    const joined = notes ? `${notes}\n${missing}` : missing;
    if (missing && joined.length <= MAX_CUSTOMER_NOTES) {
      notes = joined;
      known = linesOf(notes);
    }
  }
  return notes;
}

function completedMotorcycle(
  known: ImportedMotorcycle,
  read: ImportedMotorcycle,
): ImportedMotorcycle {
  return {
    ...known,
    brand: known.brand ?? read.brand,
    model: known.model ?? read.model,
    year: known.year ?? read.year,
    color: known.color ?? read.color,
    currentKm: known.currentKm ?? read.currentKm,
  };
}

function completedFleet(
  motorcycles: ImportedMotorcycle[],
): ImportedMotorcycle[] {
  const byPlate = new Map<string, ImportedMotorcycle>();
  for (const motorcycle of motorcycles) {
    const earlier = byPlate.get(motorcycle.plate);
    byPlate.set(
      motorcycle.plate,
      earlier ? completedMotorcycle(earlier, motorcycle) : motorcycle,
    );
  }
  return [...byPlate.values()].slice(0, MAX_FLEET_SIZE);
}

/** A customer gains what they lack, as far as there is room. Nothing filled is overwritten. */
export function completed<Known extends ImportedCustomer>(
  known: Known,
  read: ImportedCustomer[],
): Known {
  const all = [known, ...read];
  const firstWith = (field: keyof ImportedCustomer): ImportedCustomer =>
    all.find(customer => customer[field]) ?? known;
  const { documentType, nationalId } = firstWith('nationalId');
  const { phone, otherPhones } = asCustomerPhones(all.flatMap(phonesOf));
  const visits = all.flatMap(({ lastVisitAt }) => lastVisitAt ?? []);
  return {
    ...known,
    phone,
    otherPhones: otherPhones.slice(0, MAX_OTHER_PHONES),
    documentType,
    nationalId,
    email: firstWith('email').email,
    address: firstWith('address').address,
    notes: completedNotes(
      known.notes,
      read.map(({ notes }) => notes),
    ),
    motorcycles: completedFleet(all.flatMap(({ motorcycles }) => motorcycles)),
    lastVisitAt: visits.sort().pop() ?? null,
    createdAt: firstWith('createdAt').createdAt,
  };
}

export function onlyNamed(name: string): ImportedCustomer {
  return {
    name,
    phone: null,
    otherPhones: [],
    documentType: null,
    nationalId: null,
    email: null,
    address: null,
    notes: null,
    motorcycles: [],
    lastVisitAt: null,
    createdAt: null,
  };
}
