import type { Day } from '../common/dates';
import { careRemindersOn, mostPressingCare } from './reminders';
import type { Motorcycle } from './schemas';

type LastCare = Motorcycle['stated'];

/** A motorcycle without what follows from its history and today's date. */
export type StoredMotorcycle = Omit<
  Motorcycle,
  keyof LastCare | 'health' | 'reminders'
>;

interface Dated {
  date: Day;
  km: number;
}

export function newestFirst(one: Dated, other: Dated): number {
  return other.date.localeCompare(one.date) || other.km - one.km;
}

function lastCareOf({
  stated,
  careRecords,
  currentKm,
}: StoredMotorcycle): LastCare {
  const statedOil = { date: stated.lastOilDate, km: stated.lastOilKm };
  // An oil change beyond the mileage holds a mistyped km that was taken back,
  // and would silence the reminder.
  const oilChanges = careRecords.filter(
    ({ type, km }) => type === 'oil' && km <= currentKm,
  );
  const [oil = statedOil] = [statedOil, ...oilChanges].sort(newestFirst);
  const inspections = careRecords
    .filter(({ type }) => type === 'inspection')
    .map(({ date }) => date);
  return {
    lastOilKm: oil.km,
    lastOilDate: oil.date,
    lastInspectionDate:
      [stated.lastInspectionDate, ...inspections]
        .filter(Boolean)
        .sort()
        .pop() ?? null,
  };
}

/** Worked out on each read, so that editing or deleting a record cannot leave a reminder behind. */
export function withCare(motorcycle: StoredMotorcycle, today: Day): Motorcycle {
  const facts = { ...motorcycle, ...lastCareOf(motorcycle) };
  const reminders = careRemindersOn(facts, today);
  return { ...facts, reminders, health: mostPressingCare(reminders).state };
}
