import {
  careRemindersOn,
  isMileageLower,
  isOilKmPlausible,
  MAX_GARAGE_SIZE,
  mostPressingCare,
  plusDays,
  type Day,
  type MileageCorrection,
  type Motorcycle,
  type MotorcycleEdit,
  type NewMotorcycle,
} from '@guaya/domain';
import { lockBook } from '../customers/queries';
import type { Db } from '../database/db';
import { Refusal } from '../http/refusal';
import { checkVersion, createOnce, takeTurn } from '../http/writes';
import {
  countMotorcycles,
  deleteMotorcycle,
  findMotorcycle,
  insertMotorcycle,
  listLinkedWorkshops,
  raiseMileageIfHigher,
  readMotorcycle,
  replaceMileage,
  restorePreviousMileage,
  updateMotorcycle,
  type MotorcycleRow,
} from './queries';

export function withHealth(row: MotorcycleRow, today: Day): Motorcycle {
  const reminders = careRemindersOn(row, today);
  return { ...row, reminders, health: mostPressingCare(reminders).state };
}

/** Takes days by field. Tomorrow passes, since a phone's clock may run ahead. */
export function refuseFutureDays(
  days: Record<string, Day | null>,
  today: Day,
): void {
  for (const [field, day] of Object.entries(days)) {
    if (day && day > plusDays(today, 1)) {
      throw Refusal.ofField(422, field, 'serviceDayAhead');
    }
  }
}

export function addMotorcycle(
  db: Db,
  ownerId: string,
  fields: NewMotorcycle,
  today: Day,
): Promise<MotorcycleRow> {
  const { lastOilDate, lastInspectionDate } = fields;
  refuseFutureDays({ lastOilDate, lastInspectionDate }, today);
  return createOnce(db, {
    id: fields.id,
    find: id => findMotorcycle(db, ownerId, id),
    async insert(id) {
      await takeTurn(db, `garage ${ownerId}`);
      if ((await countMotorcycles(db, ownerId)) >= MAX_GARAGE_SIZE) {
        throw new Refusal(422, 'garageFull', {
          details: { limit: MAX_GARAGE_SIZE },
        });
      }
      await insertMotorcycle(db, ownerId, id, fields);
    },
  });
}

export async function updateMileage(
  db: Db,
  motorcycle: MotorcycleRow,
  km: number,
): Promise<void> {
  if (isMileageLower(motorcycle.currentKm, km)) {
    throw Refusal.ofField(422, 'km', 'mileageLower');
  }
  await raiseMileageIfHigher(db, motorcycle.id, km);
}

/** `km` is the reading to withdraw, so that an undo sent late spares a newer one. */
export async function undoMileage(
  db: Db,
  motorcycle: MotorcycleRow,
  km: number,
): Promise<void> {
  if (motorcycle.previousKm === null || motorcycle.currentKm !== km) {
    throw new Refusal(409, 'mileageChangedSince');
  }
  await restorePreviousMileage(db, motorcycle.id);
}

export async function correctMileage(
  db: Db,
  motorcycle: MotorcycleRow,
  correction: MileageCorrection,
): Promise<void> {
  if (motorcycle.currentKm !== correction.mistypedKm) {
    throw new Refusal(409, 'mileageChangedSince');
  }
  await replaceMileage(db, motorcycle.id, correction);
}

export async function editMotorcycle(
  db: Db,
  motorcycle: MotorcycleRow,
  edit: MotorcycleEdit,
  today: Day,
): Promise<void> {
  const { lastOilKm, lastOilDate, lastInspectionDate } = edit;
  const { currentKm } = motorcycle;
  checkVersion(motorcycle, edit.version);
  refuseFutureDays({ lastOilDate, lastInspectionDate }, today);
  if (!isOilKmPlausible({ lastOilKm, currentKm })) {
    throw Refusal.ofField(422, 'lastOilKm', 'oilKmAhead');
  }
  await updateMotorcycle(db, motorcycle.id, edit);
}

/** Deleting a motorcycle unlinks it in these books, and a book is locked before its rows. */
export async function lockLinkedBooks(db: Db, ownerId: string): Promise<void> {
  for (const { workshopId } of await listLinkedWorkshops(db, ownerId)) {
    await lockBook(db, workshopId);
  }
}

export async function removeMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
): Promise<void> {
  await readMotorcycle(db, ownerId, id);
  await lockLinkedBooks(db, ownerId);
  await deleteMotorcycle(db, id);
}
