import { z } from 'zod';
import {
  coordinatesSchema,
  daySchema,
  orNull,
  phoneSchema,
  requiredText,
  versionSchema,
  WEEK,
} from '../common';
import { pesosSchema } from '../common/numbers';
import { changesOf } from '../common/records';
import { weeklyHoursSchema } from './hours';
import { servicePriceSchema, type ServicePrice } from './prices';

const MAX_SERVICES = 30;
const MAX_CLOSED_DATES = 50;
const MAX_NOTICE_MINUTES = 7 * 24 * 60;
export const MAX_CAPACITY = 20;

export const workshopServiceSchema = requiredText(60);

/** A service whose price is left blank has none. */
const pricesSchema = z
  .array(
    z.object({ service: workshopServiceSchema, price: orNull(pesosSchema) }),
  )
  .max(MAX_SERVICES)
  .transform(rows =>
    rows.filter((row): row is ServicePrice => row.price !== null),
  );

export const workshopProfileSchema = coordinatesSchema.extend({
  lat: z.number('locationMissing').pipe(coordinatesSchema.shape.lat),
  name: requiredText(120),
  address: requiredText(200),
  city: requiredText(80),
  phone: phoneSchema,
  services: z
    .array(workshopServiceSchema)
    .max(MAX_SERVICES)
    .overwrite(services => [...new Set(services)]),
  prices: pricesSchema.default([]),
  listed: z.boolean(),
  hours: weeklyHoursSchema,
});
export type WorkshopProfile = z.output<typeof workshopProfileSchema>;

/** How a workshop takes appointments. */
export const bookingRulesSchema = z.object({
  /** How many motorcycles it receives in one slot. */
  capacity: z.int().min(1).max(MAX_CAPACITY).default(1),
  /** Whether an owner's request for a free slot is confirmed at once. */
  autoConfirm: z.boolean().default(false),
  /** How long before a slot an owner must ask for it. */
  minNoticeMinutes: z.int().min(0).max(MAX_NOTICE_MINUTES).default(0),
});
export type BookingRules = z.output<typeof bookingRulesSchema>;

/** Everything that `PUT /workshop` sets. */
export const workshopSettingsSchema = workshopProfileSchema.extend(
  bookingRulesSchema.shape,
);
export type WorkshopSettings = z.output<typeof workshopSettingsSchema>;

/** Creating the workshop takes the whole profile. */
export const workshopEditSchema = changesOf(workshopSettingsSchema).extend({
  version: versionSchema.optional(),
});
export type WorkshopEdit = z.output<typeof workshopEditSchema>;

/** A run of days, both ends included. Owners read the note. */
const closedDatesSchema = z
  .object({ from: daySchema, to: daySchema, note: orNull(requiredText(80)) })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'closedDatesBackwards',
  });
export type ClosedDates = z.output<typeof closedDatesSchema>;

export const workshopClosuresSchema = z.object({
  opensOnHolidays: z.boolean(),
  closedDates: z
    .array(closedDatesSchema)
    .max(MAX_CLOSED_DATES)
    .overwrite(runs =>
      [...runs].sort((one, other) => one.from.localeCompare(other.from)),
    ),
});
export type WorkshopClosures = z.output<typeof workshopClosuresSchema>;

export const closuresEditSchema = changesOf(workshopClosuresSchema).extend({
  /** The workshop's `closuresVersion`. */
  version: versionSchema.optional(),
});
export type ClosuresEdit = z.output<typeof closuresEditSchema>;

export const workshopSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  lat: z.number(),
  lon: z.number(),
  phone: z.string(),
  services: z.array(z.string()),
  prices: z.array(servicePriceSchema),
  hours: z.record(
    z.enum(WEEK),
    z.array(z.object({ from: z.string(), to: z.string() })),
  ),
  logoKey: z.string().nullable(),
  signatureKey: z.string().nullable(),
  listed: z.boolean(),
  opensOnHolidays: z.boolean(),
  closedDates: z.array(
    z.object({ from: z.string(), to: z.string(), note: z.string().nullable() }),
  ),
  capacity: z.number(),
  autoConfirm: z.boolean(),
  minNoticeMinutes: z.number(),
  version: z.number(),
  /** Counted apart, so that edits of profile and closures never conflict. */
  closuresVersion: z.number(),
});
export type Workshop = z.output<typeof workshopSchema>;

export function closuresOf({
  opensOnHolidays,
  closedDates,
  closuresVersion,
}: Workshop): WorkshopClosures & { version: number } {
  return { opensOnHolidays, closedDates, version: closuresVersion };
}
