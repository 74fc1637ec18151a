import { z } from 'zod';
import {
  WEEK,
  coordinatesSchema,
  phoneSchema,
  requiredText,
  versionSchema,
} from '../common';
import { weeklyHoursSchema } from './hours';

const MAX_SERVICES = 30;

export const workshopProfileSchema = coordinatesSchema.extend({
  name: requiredText(120),
  address: requiredText(200),
  city: requiredText(80),
  phone: phoneSchema,
  services: z.array(requiredText(60)).max(MAX_SERVICES),
  listed: z.boolean(),
  hours: weeklyHoursSchema,
  version: versionSchema.optional(),
});
export type WorkshopProfile = z.output<typeof workshopProfileSchema>;

export const workshopSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  lat: z.number(),
  lon: z.number(),
  phone: z.string(),
  services: z.array(z.string()),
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
  version: z.number(),
});
export type Workshop = z.output<typeof workshopSchema>;
