import {
  historyKmOf,
  isMileageLower,
  isOilKmPlausible,
  MAX_GARAGE_SIZE,
  mileageOf,
  motorcycleFieldsOf,
  odometerCorrected,
  odometerRaised,
  odometerUndone,
  plusDays,
  type Day,
  type MileageCorrection,
  type MotorcycleEdit,
  type NewMotorcycle,
  type Odometer,
  type StoredMotorcycle,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { checkVersion, createOnce } from '../http/writes';
import {
  countMotorcycles,
  deleteMotorcycle,
  findMotorcycle,
  insertMotorcycle,
  readMotorcycle,
  setOdometer,
  setStatedOilKm,
  updateMotorcycle,
} from './queries';

/** Takes days by field. Tomorrow passes, since a phone's clock may run ahead. */
export function refuseFutureDays(
  days: Record<string, Day | null>,
  today: Day,
): void {
  for (const [field, day] of Object.entries(days)) {
    if (day && day > plusDays(today, 1)) {
      throw HttpError.ofField(422, field, 'serviceDayAhead');
    }
  }
}

export function addMotorcycle(
  db: Db,
  ownerId: string,
  fields: NewMotorcycle,
  today: Day,
): Promise<StoredMotorcycle> {
  const { lastOilDate, lastInspectionDate } = fields;
  refuseFutureDays({ lastOilDate, lastInspectionDate }, today);
  return createOnce(db, {
    id: fields.id,
    find: id => findMotorcycle(db, ownerId, id),
    async insert(id) {
      if ((await countMotorcycles(db, ownerId)) >= MAX_GARAGE_SIZE) {
        throw new HttpError(422, 'garageFull', {
          details: { limit: MAX_GARAGE_SIZE },
        });
      }
      await insertMotorcycle(db, ownerId, id, fields);
    },
  });
}

export async function updateMileage(
  db: Db,
  motorcycle: StoredMotorcycle,
  km: number,
): Promise<void> {
  if (isMileageLower(mileageOf(motorcycle).currentKm, km)) {
    throw HttpError.ofField(422, 'km', 'mileageLower');
  }
  await setOdometer(db, motorcycle.id, odometerRaised(motorcycle.odometer, km));
}

function unlessChanged(odometer: Odometer | null): Odometer {
  if (!odometer) {
    throw new HttpError(409, 'mileageChangedSince');
  }
  return odometer;
}

/** `km` is the reading to withdraw. */
export async function undoMileage(
  db: Db,
  motorcycle: StoredMotorcycle,
  km: number,
): Promise<void> {
  await setOdometer(
    db,
    motorcycle.id,
    unlessChanged(odometerUndone(motorcycle, km)),
  );
}

export async function correctMileage(
  db: Db,
  motorcycle: StoredMotorcycle,
  correction: MileageCorrection,
): Promise<void> {
  if (isMileageLower(historyKmOf(motorcycle), correction.currentKm)) {
    throw HttpError.ofField(422, 'currentKm', 'mileageInHistory');
  }
  await setOdometer(
    db,
    motorcycle.id,
    unlessChanged(odometerCorrected(motorcycle, correction)),
  );
  await setStatedOilKm(db, motorcycle.id, correction.lastOilKm);
}

export async function editMotorcycle(
  db: Db,
  motorcycle: StoredMotorcycle,
  edit: MotorcycleEdit,
  today: Day,
): Promise<void> {
  const fields = { ...motorcycleFieldsOf(motorcycle), ...edit };
  const { lastOilKm, lastOilDate, lastInspectionDate } = fields;
  const { currentKm } = mileageOf(motorcycle);
  checkVersion(motorcycle, edit.version);
  refuseFutureDays({ lastOilDate, lastInspectionDate }, today);
  if (!isOilKmPlausible({ lastOilKm, currentKm })) {
    throw HttpError.ofField(422, 'lastOilKm', 'oilKmAhead');
  }
  await updateMotorcycle(db, motorcycle.id, fields);
}

export async function removeMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
): Promise<void> {
  await readMotorcycle(db, ownerId, id);

  await deleteMotorcycle(db, id);
}
