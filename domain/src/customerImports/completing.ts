import { asCustomerPhones, phonesOf } from '../customers/records';
import {
  MAX_CUSTOMER_NOTES,
  MAX_FLEET_SIZE,
  MAX_OTHER_PHONES,
} from '../customers/schemas';
import type { ImportedCustomer, ImportedMotorcycle } from './records';

/** The lines of `added` that the notes do not have yet. */
export function missingNotes(
  notes: string | null,
  added: string | null,
): string {
  if (!notes || !added) {
    return added ?? '';
  }
  const known = new Set(notes.split('\n').map(line => line.trim()));
  return added
    .split('\n')
    .filter(line => !known.has(line.trim()))
    .join('\n')
    .trim();
}

function completedNotes(
  notes: string | null,
  added: string | null,
): string | null {
  const joined = [notes, missingNotes(notes, added)].filter(Boolean).join('\n');
  return joined && joined.length <= MAX_CUSTOMER_NOTES ? joined : notes;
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
  known: ImportedMotorcycle[],
  read: ImportedMotorcycle[],
): ImportedMotorcycle[] {
  const byPlate = new Map<string, ImportedMotorcycle>();
  for (const motorcycle of [...known, ...read]) {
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
  read: ImportedCustomer,
): Known {
  const documented = known.nationalId ? known : read;
  const { phone, otherPhones } = asCustomerPhones([
    ...phonesOf(known),
    ...phonesOf(read),
  ]);
  const visitedLast =
    (read.lastVisitAt ?? '') > (known.lastVisitAt ?? '') ? read : known;
  return {
    ...known,
    phone,
    otherPhones: otherPhones.slice(0, MAX_OTHER_PHONES),
    documentType: documented.documentType,
    nationalId: documented.nationalId,
    email: known.email ?? read.email,
    address: known.address ?? read.address,
    notes: completedNotes(known.notes, read.notes),
    motorcycles: completedFleet(known.motorcycles, read.motorcycles),
    lastVisitAt: visitedLast.lastVisitAt,
    createdAt: known.createdAt ?? read.createdAt,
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
