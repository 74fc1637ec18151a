import { bogotaInstant } from '../common/dates';
import type {
  CustomerFields,
  CustomerMotorcycleFields,
} from '../customers/schemas';
import type { CustomerRow } from './schemas';

export interface ImportedMotorcycle extends CustomerMotorcycleFields {
  /** Absent until it is saved. */
  id?: string;
}

/** As much of a customer as an import reads and writes. */
export interface ImportedCustomer extends CustomerFields {
  motorcycles: ImportedMotorcycle[];
  lastVisitAt: string | null;
  createdAt: string | null;
}

export function customerOfRow(row: CustomerRow): ImportedCustomer {
  const { plate, brand, model, year, color, currentKm, lastVisit, since } = row;
  const first = plate ? [{ plate, brand, model, year, color, currentKm }] : [];
  return {
    name: row.name,
    phone: row.phone,
    otherPhones: row.otherPhones,
    documentType: row.documentType,
    nationalId: row.nationalId,
    email: row.email,
    address: row.address,
    notes: row.notes,
    motorcycles: [...first, ...row.otherMotorcycles],
    lastVisitAt: lastVisit && bogotaInstant(lastVisit),
    createdAt: since && bogotaInstant(since),
  };
}

export function platesOf({ motorcycles }: ImportedCustomer): string[] {
  return motorcycles.map(({ plate }) => plate);
}
