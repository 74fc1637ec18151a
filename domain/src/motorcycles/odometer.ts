import type { MileageCorrection, Motorcycle } from './schemas';

export type Odometer = Motorcycle['odometer'];

type Readings = Pick<Motorcycle, 'odometer' | 'careRecords'>;

/** The highest km among the owner's own records. */
export function historyKmOf({ careRecords }: Readings): number | null {
  const kms = careRecords
    .filter(record => record.countsAsMileage)
    .map(({ km }) => km);
  return kms.length > 0 ? Math.max(...kms) : null;
}

/** The odometer, unless a record reads higher. Such a reading is changed in its record, and has no undo. */
export function mileageOf(readings: Readings): Odometer {
  const { currentKm, previousKm } = readings.odometer;
  const historyKm = historyKmOf(readings);
  if (historyKm === null) {
    return { currentKm, previousKm };
  }
  return currentKm === null || currentKm <= historyKm
    ? { currentKm: historyKm, previousKm: null }
    : {
        currentKm,
        previousKm:
          previousKm === null ? null : Math.max(previousKm, historyKm),
      };
}

/** After a reading or a delivery. It only rises. */
export function odometerRaised(
  { currentKm, previousKm }: Odometer,
  km: number,
): Odometer {
  return currentKm === null || km > currentKm
    ? { currentKm: km, previousKm: currentKm }
    : { currentKm, previousKm };
}

/** Null unless the mileage is still `km`, so that an undo sent late spares a newer reading. */
export function odometerUndone(
  readings: Readings,
  km: number,
): Odometer | null {
  const { currentKm, previousKm } = mileageOf(readings);
  return previousKm !== null && currentKm === km
    ? { currentKm: readings.odometer.previousKm, previousKm: null }
    : null;
}

/** Null unless the mileage is still the mistyped one. */
export function odometerCorrected(
  readings: Readings,
  { mistypedKm, currentKm }: MileageCorrection,
): Odometer | null {
  return mileageOf(readings).currentKm === mistypedKm
    ? { currentKm, previousKm: null }
    : null;
}
