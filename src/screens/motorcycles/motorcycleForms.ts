import {
  daySchema,
  idSchema,
  isOilKmPlausible,
  kmSchema,
  motorcycleFieldsSchema,
  OIL_KM_AHEAD,
  yearSchema,
  type NewMotorcycle,
} from '@guaya/domain';
import { z } from 'zod';

/** What a form shows for a motorcycle. What is not known is blank. */
export function ownMotorcycleValues(
  motorcycle: Partial<NewMotorcycle>,
): object {
  return {
    id: motorcycle.id,
    plate: motorcycle.plate ?? '',
    brand: motorcycle.brand ?? '',
    model: motorcycle.model ?? '',
    year: String(motorcycle.year ?? ''),
    currentKm: String(motorcycle.currentKm ?? ''),
    isOilUnknown: motorcycle.lastOilDate === null,
    lastOilKm: String(motorcycle.lastOilKm ?? ''),
    lastOilDate: motorcycle.lastOilDate ?? '',
    lastInspectionDate: motorcycle.lastInspectionDate ?? '',
  };
}

/** The server takes a motorcycle without its oil change. A form wants it, or "I don't know". */
const OIL_ASKED = {
  lastOilKm: kmSchema.nullable(),
  lastOilDate: daySchema.nullable(),
};

function withoutUnknownOil(values: { isOilUnknown: boolean }): object {
  return values.isOilUnknown
    ? { ...values, lastOilKm: null, lastOilDate: null }
    : values;
}

export const fullMotorcycleFormSchema = z.preprocess(
  withoutUnknownOil,
  motorcycleFieldsSchema
    .extend({
      ...OIL_ASKED,
      id: idSchema,
      year: yearSchema,
      currentKm: kmSchema,
    })
    .refine(isOilKmPlausible, OIL_KM_AHEAD),
);

export const motorcycleEditFormSchema = z.preprocess(
  withoutUnknownOil,
  motorcycleFieldsSchema.extend(OIL_ASKED),
);

export const careSetUpFormSchema = z.preprocess(
  withoutUnknownOil,
  z
    .object({ ...OIL_ASKED, currentKm: kmSchema })
    .refine(isOilKmPlausible, OIL_KM_AHEAD),
);
