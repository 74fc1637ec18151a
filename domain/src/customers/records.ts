import { z } from 'zod';
import { OPEN_STATUSES } from '../orders/status';

export const DOCUMENT_TYPES = [
  'CC',
  'NIT',
  'CE',
  'PPT',
  'TI',
  'passport',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** A workshop's own record of a motorcycle. */
export const customerMotorcycleSchema = z.object({
  id: z.string(),
  plate: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  year: z.number().nullable(),
  color: z.string().nullable(),
  currentKm: z.number().nullable(),
  nfcTagId: z.string().nullable(),
  /** Whether deliveries reach an owner's history in the app. */
  linked: z.boolean(),
  /** That of its latest open order. Null while it is not in the workshop. */
  orderStatus: z.enum(OPEN_STATUSES).nullable(),
  version: z.number(),
});
export type CustomerMotorcycle = z.output<typeof customerMotorcycleSchema>;

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  otherPhones: z.array(z.string()),
  documentType: z.enum(DOCUMENT_TYPES).nullable(),
  /** Letters and digits only; a NIT is held without its check digit. */
  nationalId: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string().nullable(),
  notes: z.string().nullable(),
  motorcycles: z.array(customerMotorcycleSchema),
  /** When their latest order was opened. */
  lastVisitAt: z.string().nullable(),
  /** When their confirmed appointments start, earliest first. Some may be past. */
  appointmentTimes: z.array(z.string()),
  createdAt: z.string(),
  version: z.number(),
});
export type Customer = z.output<typeof customerSchema>;

/** As the routes give a customer. Copies of the book omit these two ids, to stay small. */
export const customerAnswerSchema = customerSchema.extend({
  workshopId: z.string(),
  motorcycles: z.array(
    customerMotorcycleSchema.extend({ customerId: z.string() }),
  ),
});
export type CustomerAnswer = z.output<typeof customerAnswerSchema>;

/** The proof that a customer agreed to be in the book. */
export const customerConsentSchema = z.object({
  /** Null once that user has deleted their account. */
  recordedBy: z.string().nullable(),
  recordedAt: z.string(),
});
export type CustomerConsent = z.output<typeof customerConsentSchema>;

export type NamedMotorcycle = Pick<
  CustomerMotorcycle,
  'plate' | 'brand' | 'model'
>;

/** `Bajaj Boxer CT 100`, or as much of that as is known. */
export function motorcycleName({
  brand,
  model,
}: Pick<CustomerMotorcycle, 'brand' | 'model'>): string {
  return [brand, model].filter(Boolean).join(' ');
}

export type CustomerPhones = Pick<Customer, 'phone' | 'otherPhones'>;

export function phonesOf({ phone, otherPhones }: CustomerPhones): string[] {
  return phone ? [phone, ...otherPhones] : otherPhones;
}

/** The first is the main one, and none is repeated. */
export function asCustomerPhones(phones: string[]): CustomerPhones {
  const [phone = null, ...otherPhones] = new Set(phones);
  return { phone, otherPhones };
}

export function withTidyPhones<Fields extends CustomerPhones>(
  fields: Fields,
): Fields {
  return { ...fields, ...asCustomerPhones(phonesOf(fields)) };
}

/** A name alone does not tell one customer from another. */
export function hasPhoneOrPlate(
  customer: CustomerPhones & { motorcycles: unknown[] },
): boolean {
  return phonesOf(customer).length > 0 || customer.motorcycles.length > 0;
}
