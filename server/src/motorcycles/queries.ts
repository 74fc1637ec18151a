import {
  odometerRaised,
  type CareIntervals,
  type MotorcycleFields,
  type NewMotorcycle,
  type Odometer,
  type StoredMotorcycle,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { onViolation } from '../database/errors';
import { HttpError } from '../http/HttpError';
import { IS_OPEN } from '../orders/scope';

// Ten of each kind let a phone work out the rest after some are deleted offline.
function topRecords(condition: string, order: string): string {
  return `(SELECT id, type, date, km, counts_as_mileage AS "countsAsMileage" FROM service_records
    WHERE motorcycle_id = m.id AND ${condition} ORDER BY ${order} LIMIT 10)`;
}

const CARE_RECORDS = `
  SELECT coalesce(json_agg(record ORDER BY id), '[]') FROM (
    ${topRecords(`type = 'oil'`, 'km DESC, date DESC')}
    UNION ${topRecords(`type = 'inspection'`, 'date DESC')}
    UNION ${topRecords('counts_as_mileage', 'km DESC')}
  ) record`;

// The customer has to match: after a sale, the link is the buyer's.
const IN_SERVICE = `
  SELECT json_strip_nulls(json_build_object(
    'workshopName', w.name, 'status', o.status, 'promisedOn', o.promised_on))
  FROM customer_motorcycles linked
    JOIN orders o ON o.motorcycle_id = linked.id AND o.customer_id = linked.customer_id
    JOIN workshops w ON w.id = o.workshop_id
  WHERE linked.linked_motorcycle_id = m.id AND ${IS_OPEN}
  ORDER BY o.created_at DESC, o.number DESC LIMIT 1`;

const OWNERS_MOTORCYCLES = `
  SELECT m.id, m.plate, m.brand, m.model, m.year, m.version,
    json_build_object('currentKm', m.current_km, 'previousKm', m.previous_km) AS odometer,
    (${IN_SERVICE}) AS in_service,
    m.oil_interval_km, m.oil_interval_days, m.inspection_interval_days,
    (${CARE_RECORDS}) AS care_records,
    json_build_object(
      'lastOilKm', m.last_oil_km,
      'lastOilDate', m.last_oil_date,
      'lastInspectionDate', m.last_inspection_date
    ) AS stated
  FROM motorcycles m
  WHERE m.owner_user_id = $1`;

const ONE_MOTORCYCLE = `${OWNERS_MOTORCYCLES} AND m.id = $2`;

const refuseRepeatedPlate = onViolation('one_plate_an_owner', () =>
  HttpError.ofField(409, 'plate', 'plateInGarage'),
);

export function listMotorcycles(
  db: Db,
  ownerId: string,
  count: number,
  afterPlate: string = '',
): Promise<StoredMotorcycle[]> {
  return db.all(
    `${OWNERS_MOTORCYCLES} AND m.plate > $2 ORDER BY m.plate LIMIT $3`,
    [ownerId, afterPlate, count],
  );
}

export function findMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
): Promise<StoredMotorcycle | undefined> {
  return db.first(ONE_MOTORCYCLE, [ownerId, id]);
}

export function readMotorcycle(
  db: Db,
  ownerId: string,
  id: string,
): Promise<StoredMotorcycle> {
  return db.one(ONE_MOTORCYCLE, [ownerId, id]);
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

function statedValues(fields: MotorcycleFields): unknown[] {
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
  fields: MotorcycleFields,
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
export async function setOdometer(
  db: Db,
  id: string,
  { currentKm, previousKm }: Odometer,
): Promise<void> {
  await db.run(
    'UPDATE motorcycles SET current_km = $2, previous_km = $3 WHERE id = $1',
    [id, currentKm, previousKm],
  );
}

/** The motorcycle is locked already. */
export async function raiseMileageIfHigher(
  db: Db,
  id: string,
  km: number,
): Promise<void> {
  const odometer = await db.one<Odometer>(
    'SELECT current_km, previous_km FROM motorcycles WHERE id = $1',
    [id],
  );
  await setOdometer(db, id, odometerRaised(odometer, km));
}

/** The edit form holds this km too, so a change of it raises `version`. */
export async function setStatedOilKm(
  db: Db,
  id: string,
  km: number | null,
): Promise<void> {
  await db.run(
    'UPDATE motorcycles SET last_oil_km = $2, version = version + 1 WHERE id = $1 AND last_oil_km IS DISTINCT FROM $2',
    [id, km],
  );
}

export async function deleteMotorcycle(db: Db, id: string): Promise<void> {
  await db.run('DELETE FROM motorcycles WHERE id = $1', [id]);
}
