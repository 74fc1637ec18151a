import type { Day } from '../common/dates';
import { mileageOf, type Odometer } from './odometer';
import { careRemindersOn, healthOf } from './reminders';
import type { Motorcycle } from './schemas';

type LastCare = Motorcycle['stated'];

/** A motorcycle without what follows from its history and today's date. */
export type StoredMotorcycle = Omit<
  Motorcycle,
  keyof LastCare | keyof Odometer | 'health' | 'reminders'
>;

function lastCareOf(
  { stated, careRecords }: StoredMotorcycle,
  currentKm: number | null,
): LastCare {
  // An oil change beyond the mileage holds a mistyped km that was taken back,
  // and would silence the reminder.
  const oilChanges = careRecords
    .filter(({ type, km }) => type === 'oil' && km <= (currentKm ?? 0))
    .map(({ km, date }) => ({ lastOilKm: km, lastOilDate: date }));
  // The highest km is the latest, since a date is often an estimate.
  const [{ lastOilKm, lastOilDate } = stated] = [stated, ...oilChanges].sort(
    (one, other) =>
      (other.lastOilKm ?? -1) - (one.lastOilKm ?? -1) ||
      (other.lastOilDate ?? '').localeCompare(one.lastOilDate ?? ''),
  );
  const inspections = careRecords
    .filter(({ type }) => type === 'inspection')
    .map(({ date }) => date);
  const lastInspectionDate =
    [stated.lastInspectionDate, ...inspections].filter(Boolean).sort().pop() ??
    null;
  return { lastOilKm, lastOilDate, lastInspectionDate };
}

/** Worked out on each read, so that editing or deleting a record leaves no mileage or reminder behind. */
export function withCare(motorcycle: StoredMotorcycle, today: Day): Motorcycle {
  const mileage = mileageOf(motorcycle);
  const facts = {
    ...motorcycle,
    ...mileage,
    ...lastCareOf(motorcycle, mileage.currentKm),
  };
  const reminders = careRemindersOn(facts, today);
  return { ...facts, reminders, health: healthOf(reminders) };
}
