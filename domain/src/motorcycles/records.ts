import { z } from 'zod';
import {
  anyText,
  daySchema,
  idSchema,
  kmSchema,
  orNull,
  pesosSchema,
  requiredText,
  versionSchema,
} from '../common';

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

const recordFieldsSchema = z.object({
  date: daySchema,
  km: kmSchema,
  type: requiredText(60),
  notes: anyText(2_000).default(''),
  cost: orNull(pesosSchema).transform(cost => cost ?? 0),
});

export const newServiceRecordSchema = recordFieldsSchema.extend({
  id: idSchema.optional(),
});
export type NewServiceRecord = z.output<typeof newServiceRecordSchema>;

export const serviceRecordEditSchema = recordFieldsSchema.extend({
  version: versionSchema,
});
export type ServiceRecordEdit = z.output<typeof serviceRecordEditSchema>;
