import { distance } from 'fastest-levenshtein';
import { z } from 'zod';
import {
  customerSchema,
  type Customer,
  type CustomerMotorcycle,
} from './records';

export const LINK_CODE_MINUTES = 10;

export const linkCodeSchema = z.object({
  code: z.string(),
  expiresAt: z.string(),
});
export type LinkCode = z.output<typeof linkCodeSchema>;

/** What a workshop gets for an owner's code: their details, and leave to link. */
const linkClaimSchema = z.object({
  id: z.string(),
  owner: z.object({ name: z.string(), phone: z.string() }),
  motorcycle: z.object({
    plate: z.string(),
    brand: z.string(),
    model: z.string(),
    year: z.number().nullable(),
    currentKm: z.number().nullable(),
  }),
});
export type LinkClaim = z.output<typeof linkClaimSchema>;

export const redeemedLinkCodeSchema = z.object({
  claim: linkClaimSchema,
  /** Customers with that plate or phone. Staff say whether one is the owner. */
  candidates: z.array(customerSchema),
});
export type RedeemedLinkCode = z.output<typeof redeemedLinkCodeSchema>;

export const linkedWorkshopSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
});
export type LinkedWorkshop = z.output<typeof linkedWorkshopSchema>;

/** A motorcycle of theirs whose plate may be this one, mistyped. */
export function mistypedMotorcycle(
  { motorcycles }: Customer,
  plate: string,
): CustomerMotorcycle | undefined {
  return motorcycles.find(
    theirs => !theirs.linked && distance(theirs.plate, plate) === 1,
  );
}
