import type { MileageCorrection, Motorcycle } from './schemas';

export type Odometer = Pick<Motorcycle, 'currentKm' | 'previousKm'>;

/** After a reading, a service record or a delivery. It only rises. */
export function odometerRaised(
  { currentKm, previousKm }: Odometer,
  km: number,
): Odometer {
  return km > currentKm
    ? { currentKm: km, previousKm: currentKm }
    : { currentKm, previousKm };
}

/** Null unless it still reads `km`, so that an undo sent late spares a newer reading. */
export function odometerUndone(
  { currentKm, previousKm }: Odometer,
  km: number,
): Odometer | null {
  return previousKm !== null && currentKm === km
    ? { currentKm: previousKm, previousKm: null }
    : null;
}

/** Null unless it still holds the mistyped reading. */
export function odometerCorrected(
  odometer: Odometer,
  { mistypedKm, currentKm }: MileageCorrection,
): Odometer | null {
  return odometer.currentKm === mistypedKm
    ? { currentKm, previousKm: null }
    : null;
}
