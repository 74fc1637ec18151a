import { z } from 'zod';
import {
  anyText,
  daySchema,
  idSchema,
  kmSchema,
  pesosSchema,
  requiredText,
  versionSchema,
} from '../common';
import { changesOf, orZero } from '../common/records';

/** The types that the app offers and translates. A record may hold any other. */
export const RECORD_TYPES = [
  'oil',
  'service',
  'inspection',
  'brakes',
  'tyres',
  'chain',
  'repair',
  'other',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const serviceRecordSchema = z.object({
  id: z.string(),
  motorcycleId: z.string(),
  date: z.string(),
  km: z.number(),
  type: z.string(),
  notes: z.string(),
  cost: z.number(),
  source: z.enum(['manual', 'workshop']),
  workshopId: z.string().nullable(),
  workshopName: z.string().nullable(),
  orderId: z.string().nullable(),
  version: z.number(),
});
export type ServiceRecord = z.output<typeof serviceRecordSchema>;

/** As much of a record as the mileage and the reminders count from. */
export const careRecordSchema = serviceRecordSchema
  .pick({ id: true, type: true, date: true, km: true })
  .extend({
    /** A workshop's does not: it raises the odometer once, which the owner can undo. */
    countsAsMileage: z.boolean().default(true),
  });
export type CareRecord = z.output<typeof careRecordSchema>;

export const serviceRecordFieldsSchema = z.object({
  date: daySchema,
  km: kmSchema,
  type: requiredText(60),
  notes: anyText(2_000).default(''),
  cost: orZero(pesosSchema),
});
export type ServiceRecordFields = z.output<typeof serviceRecordFieldsSchema>;

export const newServiceRecordSchema = serviceRecordFieldsSchema.extend({
  id: idSchema.optional(),
});
export type NewServiceRecord = z.output<typeof newServiceRecordSchema>;

export const serviceRecordEditSchema = changesOf(
  serviceRecordFieldsSchema,
).extend({
  version: versionSchema,
});
export type ServiceRecordEdit = z.output<typeof serviceRecordEditSchema>;

type Reading = Pick<ServiceRecord, 'date' | 'km'>;

export function newestFirst(one: Reading, other: Reading): number {
  return other.date.localeCompare(one.date) || other.km - one.km;
}

/** A record that is older and has more km, or newer and has fewer. */
export function recordOutOfOrderWith(
  { date, km }: Reading,
  others: Reading[],
): Reading | undefined {
  return others.find(
    other =>
      (other.date < date && other.km > km) ||
      (other.date > date && other.km < km),
  );
}
