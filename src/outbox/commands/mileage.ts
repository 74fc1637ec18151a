import {
  formatMileage,
  idSchema,
  mileageCorrectionSchema,
  mileageSchema,
  odometerCorrected,
  odometerRaised,
  odometerUndone,
} from '@guaya/domain';
import { motorcycleCalls } from '@services/motorcycles.service';
import { z } from 'zod';
import { defineCommand } from '../defineCommand';
import { labelled, type Detail, type Formatters } from '../details';
import { updatingMotorcycle } from './motorcycles';

const readingSchema = mileageSchema.extend({ motorcycleId: idSchema });

function mileageDetails(
  { t }: Formatters,
  km: number | null,
  before?: number,
): Detail[] {
  return labelled(t('motorcycles.mileage.current'), formatMileage)(km, before);
}

export const mileageCommands = {
  updateMileage: defineCommand({
    schema: readingSchema,
    request: ({ motorcycleId, km }) =>
      motorcycleCalls.updateMileage(motorcycleId, { km }),
    ids: ({ motorcycleId }) => ({ changes: [motorcycleId] }),
    pending: ({ motorcycleId, km }) => ({
      motorcycles: updatingMotorcycle(motorcycleId, ({ odometer }) => ({
        odometer: odometerRaised(odometer, km),
      })),
    }),
    details: ({ km }, formatters) => mileageDetails(formatters, km),
    form: ({ motorcycleId }) => ['Mileage', { motorcycleId }],
  }),

  undoMileage: defineCommand({
    schema: readingSchema,
    request: ({ motorcycleId, km }) =>
      motorcycleCalls.undoMileage(motorcycleId, { km }),
    ids: ({ motorcycleId }) => ({ changes: [motorcycleId] }),
    pending: ({ motorcycleId, km }) => ({
      motorcycles: updatingMotorcycle(motorcycleId, motorcycle => ({
        odometer: odometerUndone(motorcycle, km) ?? motorcycle.odometer,
      })),
    }),
    details: ({ km }, formatters) => mileageDetails(formatters, null, km),
  }),

  correctMileage: defineCommand({
    schema: z.object({
      motorcycleId: idSchema,
      correction: mileageCorrectionSchema,
    }),
    request: ({ motorcycleId, correction }) =>
      motorcycleCalls.correctMileage(motorcycleId, correction),
    ids: ({ motorcycleId }) => ({ changes: [motorcycleId] }),
    pending: ({ motorcycleId, correction }) => ({
      motorcycles: updatingMotorcycle(motorcycleId, motorcycle => ({
        odometer:
          odometerCorrected(motorcycle, correction) ?? motorcycle.odometer,
        stated: { ...motorcycle.stated, lastOilKm: correction.lastOilKm },
      })),
    }),
    details: ({ correction }, formatters) => [
      ...mileageDetails(
        formatters,
        correction.currentKm,
        correction.mistypedKm,
      ),
      ...labelled(
        formatters.t('motorcycles.correction.oilKm'),
        formatMileage,
      )(correction.lastOilKm),
    ],
    form: ({ motorcycleId, correction }) => [
      'MileageCorrection',
      { motorcycleId, typedKm: String(correction.currentKm) },
    ],
  }),
};
