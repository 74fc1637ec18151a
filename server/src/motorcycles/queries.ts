import type {
  CareIntervals,
  MileageCorrection,
  Motorcycle,
  MotorcycleEdit,
  NewMotorcycle,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { onViolation } from '../database/failures';
import { Refusal } from '../http/refusal';

/** A motorcycle without what depends on today's date. */
export type MotorcycleRow = Omit<Motorcycle, 'health' | 'reminders'>;

// The last oil change and inspection are looked up on each read, so editing or
// deleting a record cannot leave a reminder behind. An oil change beyond the
// mileage holds a mistyped km that was taken back, and would silence the reminder.
const OWNERS_MOTORCYCLES = `
  SELECT m.id, m.plate, m.brand, m.model, m.year, m.current_km, m.previous_km, m.version,
    m.oil_interval_km, m.oil_interval_days, m.inspection_interval_days,
    oil.km AS last_oil_km, oil.date AS last_oil_date,
    greatest(m.last_inspection_date, (
      SELECT max(date) FROM service_records WHERE motorcycle_id = m.id AND type = 'inspection'
    )) AS last_inspection_date,
    json_build_object(
      'lastOilKm', m.last_oil_km, 'lastOilDate', m.last_oil_date,
      'lastInspectionDate', m.last_inspection_date
    ) AS stated
  FROM motorcycles m, LATERAL (
    (SELECT date, km FROM service_records
     WHERE motorcycle_id = m.id AND type = 'oil' AND km <= m.current_km
     ORDER BY date DESC, km DESC LIMIT 1)
    UNION ALL SELECT m.last_oil_date, m.last_oil_km
    ORDER BY date DESC, km DESC LIMIT 1
  ) oil
  WHERE m.owner_user_id = $1`;

const ONE_MOTORCYCLE = `${OWNERS_MOTORCYCLES} AND m.id = $2`;

const refuseRepeatedPlate = onViolation('one_plate_an_owner', () =>
  Refusal.ofField(409, 'plate', 'plateInGarage'),
);

export function listMotorcycles(
  db: Db,
  ownerId: string,
  count: number,
  afterPlate: string = '',
): Promise<MotorcycleRow[]> {
  return db.all(
    `${OWNERS_MOTORCYCLES} AND m.plate > $2 ORDER BY m.plate LIMIT $3`,
    [ownerId, afterPlate, count],
  );
}

export function findMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
): Promise<MotorcycleRow | undefined> {
  return db.first(ONE_MOTORCYCLE, [ownerId, id]);
}

export function readMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
): Promise<MotorcycleRow> {
  return db.one(ONE_MOTORCYCLE, [ownerId, id]);
}

/** Changes to one motorcycle and its records then run one at a time. */
export function lockMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
): Promise<MotorcycleRow> {
  return db.one(`${ONE_MOTORCYCLE} FOR NO KEY UPDATE OF m`, [ownerId, id]);
}

export async function countMotorcycles(
  db: Db,
  ownerId: string,
): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    'SELECT count(*) FROM motorcycles WHERE owner_user_id = $1',
    [ownerId],
  );
  return count;
}

function statedValues(fields: NewMotorcycle | MotorcycleEdit): unknown[] {
  return [
    fields.plate,
    fields.brand,
    fields.model,
    fields.year,
    fields.lastOilKm,
    fields.lastOilDate,
    fields.lastInspectionDate,
  ];
}

export async function insertMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
  fields: NewMotorcycle,
): Promise<void> {
  await db
    .run(
      `INSERT INTO motorcycles (id, owner_user_id, current_km, plate, brand, model, year,
         last_oil_km, last_oil_date, last_inspection_date)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
      [id, ownerId, fields.currentKm, ...statedValues(fields)],
    )
    .catch(refuseRepeatedPlate);
}

export async function updateMotorcycle(
  db: Db,
  id: string,
  fields: MotorcycleEdit,
): Promise<void> {
  await db
    .run(
      `UPDATE motorcycles SET plate = $2, brand = $3, model = $4, year = $5, last_oil_km = $6,
         last_oil_date = $7, last_inspection_date = $8, version = version + 1
       WHERE id = $1`,
      [id, ...statedValues(fields)],
    )
    .catch(refuseRepeatedPlate);
}

export async function updateIntervals(
  db: Db,
  id: string,
  { oilIntervalKm, oilIntervalDays, inspectionIntervalDays }: CareIntervals,
): Promise<void> {
  await db.run(
    `UPDATE motorcycles
     SET oil_interval_km = $2, oil_interval_days = $3, inspection_interval_days = $4
     WHERE id = $1`,
    [id, oilIntervalKm, oilIntervalDays, inspectionIntervalDays],
  );
}

/** Leaves `version` alone, or a new mileage would conflict with an edit under way. */
export async function raiseMileageIfHigher(
  db: Db,
  id: string,
  km: number,
): Promise<void> {
  await db.run(
    `UPDATE motorcycles SET previous_km = current_km, current_km = $2
     WHERE id = $1 AND current_km < $2`,
    [id, km],
  );
}

export async function restorePreviousMileage(
  db: Db,
  id: string,
): Promise<void> {
  await db.run(
    'UPDATE motorcycles SET current_km = previous_km, previous_km = NULL WHERE id = $1',
    [id],
  );
}

/** The edit form holds the oil change's km, so only a change of that raises `version`. */
export async function replaceMileage(
  db: Db,
  id: string,
  { currentKm, lastOilKm }: MileageCorrection,
): Promise<void> {
  await db.run(
    `UPDATE motorcycles SET current_km = $2, previous_km = NULL, last_oil_km = $3,
       version = CASE WHEN last_oil_km = $3 THEN version ELSE version + 1 END
     WHERE id = $1`,
    [id, currentKm, lastOilKm],
  );
}

/** In a fixed order, so that locking their books cannot deadlock. */
export function listLinkedWorkshops(
  db: Db,
  ownerId: string,
): Promise<{ workshopId: string }[]> {
  return db.all(
    `SELECT DISTINCT c.workshop_id
     FROM motorcycles m JOIN customer_motorcycles c ON c.linked_motorcycle_id = m.id
     WHERE m.owner_user_id = $1 ORDER BY c.workshop_id`,
    [ownerId],
  );
}

export async function deleteMotorcycle(db: Db, id: string): Promise<void> {
  await db.run('DELETE FROM motorcycles WHERE id = $1', [id]);
}
