import { z } from 'zod';
import {
  daySchema,
  idSchema,
  kmSchema,
  orNull,
  typedNumber,
  versionSchema,
  yearSchema,
} from '../common';
import { changesOf } from '../common/records';
import { motorcycleIdentitySchema } from '../customers';
import { OPEN_STATUSES } from '../orders/status';
import { careRecordSchema } from './records';
import { CARE_STATES, careFactsSchema, careReminderSchema } from './reminders';

/** An owner's whole garage fits one page of the list. */
export const MAX_GARAGE_SIZE = 100;

export const motorcycleSchema = z.object({
  id: z.string(),
  plate: z.string(),
  brand: z.string(),
  model: z.string(),
  year: z.number().nullable(),
  ...careFactsSchema.shape,
  /** What undoing the last rise in mileage goes back to. */
  previousKm: z.number().nullable(),
  /** The last readings given. The two fields above follow any higher service record. */
  odometer: z.object({
    currentKm: z.number().nullable(),
    previousKm: z.number().nullable(),
  }),
  /** As given on the form. The fields above follow any newer service record. */
  stated: careFactsSchema.pick({
    lastOilKm: true,
    lastOilDate: true,
    lastInspectionDate: true,
  }),
  /** The records that the mileage and the reminders may count from. */
  careRecords: z.array(careRecordSchema),
  /** Its open order at a linked workshop. */
  inService: z
    .object({
      workshopName: z.string(),
      status: z.enum(OPEN_STATUSES),
      promisedOn: z.string().optional(),
    })
    .nullable(),
  health: z.enum(CARE_STATES).nullable(),
  reminders: z.array(careReminderSchema),
  version: z.number(),
});
export type Motorcycle = z.output<typeof motorcycleSchema>;

export const motorcycleFieldsSchema = motorcycleIdentitySchema.extend({
  year: orNull(yearSchema),
  lastOilKm: orNull(kmSchema),
  lastOilDate: orNull(daySchema),
  lastInspectionDate: orNull(daySchema),
});
export type MotorcycleFields = z.output<typeof motorcycleFieldsSchema>;

export function motorcycleFieldsOf({
  plate,
  brand,
  model,
  year,
  stated,
  version,
}: Pick<
  Motorcycle,
  'plate' | 'brand' | 'model' | 'year' | 'stated' | 'version'
>): MotorcycleFields & { version: number } {
  return { plate, brand, model, year, ...stated, version };
}

export function isOilKmPlausible({
  lastOilKm,
  currentKm,
}: Pick<Motorcycle, 'lastOilKm' | 'currentKm'>): boolean {
  return lastOilKm === null || currentKm === null || lastOilKm <= currentKm;
}

export const OIL_KM_AHEAD = { path: ['lastOilKm'], error: 'oilKmAhead' };

export const newMotorcycleSchema = motorcycleFieldsSchema
  .extend({ id: idSchema.optional(), currentKm: orNull(kmSchema) })
  .refine(isOilKmPlausible, OIL_KM_AHEAD);
export type NewMotorcycle = z.output<typeof newMotorcycleSchema>;

/** The mileage is updated on its own, where it can be confirmed and undone. */
export const motorcycleEditSchema = changesOf(motorcycleFieldsSchema).extend({
  version: versionSchema,
});
export type MotorcycleEdit = z.output<typeof motorcycleEditSchema>;

export const mileageSchema = z.object({ km: kmSchema });
export type Mileage = z.output<typeof mileageSchema>;

/** Puts right a mileage that no undo reaches, such as a motorcycle's first. */
export const mileageCorrectionSchema = z
  .object({
    mistypedKm: kmSchema,
    currentKm: kmSchema,
    lastOilKm: orNull(kmSchema),
  })
  .refine(isOilKmPlausible, OIL_KM_AHEAD);
export type MileageCorrection = z.output<typeof mileageCorrectionSchema>;

export function isMileageLower(fromKm: number | null, toKm: number): boolean {
  return fromKm !== null && toKm < fromKm;
}

/** The form's side of the rule, which then holds offline too. */
export function mileageSchemaFrom(
  currentKm: number | null,
): z.ZodType<Mileage> {
  return mileageSchema.refine(({ km }) => !isMileageLower(currentKm, km), {
    path: ['km'],
    error: 'mileageLower',
  });
}

const MAX_LIKELY_JUMP_KM = 3_000;

/** A rise so large that it may be a digit too many. */
export function isMileageJump(fromKm: number, toKm: number): boolean {
  return toKm - fromKm > MAX_LIKELY_JUMP_KM;
}

function wholeBetween(
  min: number,
  max: number,
  error: string,
): z.ZodType<number, number | string> {
  return typedNumber(z.number().min(min, error).max(max, error).int(error));
}

const intervalDaysSchema = wholeBetween(15, 1_095, 'intervalDaysOutOfRange');

export const careIntervalsSchema = z.object({
  oilIntervalKm: wholeBetween(500, 30_000, 'intervalKmOutOfRange'),
  oilIntervalDays: intervalDaysSchema,
  inspectionIntervalDays: intervalDaysSchema,
});
export type CareIntervals = z.output<typeof careIntervalsSchema>;

export const careIntervalsEditSchema = changesOf(careIntervalsSchema);

export const USUAL_INTERVALS: CareIntervals = {
  oilIntervalKm: 3_000,
  oilIntervalDays: 90,
  inspectionIntervalDays: 365,
};
