import {
  daySchema,
  idSchema,
  type NewServiceRecord,
  type ServiceRecord,
  type ServiceRecordFields,
} from '@guaya/domain';
import { z } from 'zod';
import type { Db } from '../database/db';

/** A record's place in the history: its date, km and id. */
export const recordKeySchema = z.tuple([daySchema, z.int32(), idSchema]);
type RecordKey = z.output<typeof recordKeySchema>;

const END_OF_TIME: RecordKey = [
  'infinity',
  0,
  '00000000-0000-0000-0000-000000000000',
];

const MOTORCYCLES_RECORDS = `
  SELECT r.id, r.motorcycle_id, r.date, r.km, r.type, r.notes, r.cost, r.source,
    r.workshop_id, r.order_id, r.version,
    (SELECT name FROM workshops WHERE id = r.workshop_id) AS workshop_name
  FROM service_records r WHERE r.motorcycle_id = $1`;

const ONE_RECORD = `${MOTORCYCLES_RECORDS} AND r.id = $2`;

/** Newest first. */
export function listRecords(
  db: Db,
  motorcycleId: string,
  count: number,
  before: RecordKey = END_OF_TIME,
): Promise<ServiceRecord[]> {
  return db.all(
    `${MOTORCYCLES_RECORDS} AND (r.date, r.km, r.id) < ($3, $4, $5)
     ORDER BY r.date DESC, r.km DESC, r.id DESC LIMIT $2`,
    [motorcycleId, count, ...before],
  );
}

export function findRecord(
  db: Db,
  motorcycleId: string,
  id: string,
): Promise<ServiceRecord | undefined> {
  return db.first(ONE_RECORD, [motorcycleId, id]);
}

export function readRecord(
  db: Db,
  motorcycleId: string,
  id: string,
): Promise<ServiceRecord> {
  return db.one(ONE_RECORD, [motorcycleId, id]);
}

export async function insertManualRecord(
  db: Db,
  motorcycleId: string,
  id: string,
  { date, km, type, notes, cost }: NewServiceRecord,
): Promise<void> {
  await db.run(
    `INSERT INTO service_records (id, motorcycle_id, date, km, type, notes, cost, source, counts_as_mileage)
     VALUES ($1, $2, $3, $4, $5, $6, $7, 'manual', true)`,
    [id, motorcycleId, date, km, type, notes, cost],
  );
}

export async function updateRecord(
  db: Db,
  id: string,
  { date, km, type, notes, cost }: ServiceRecordFields,
): Promise<void> {
  await db.run(
    `UPDATE service_records
     SET date = $2, km = $3, type = $4, notes = $5, cost = $6,
       counts_as_mileage = counts_as_mileage OR km <> $3, version = version + 1
     WHERE id = $1`,
    [id, date, km, type, notes, cost],
  );
}

export async function deleteRecord(db: Db, id: string): Promise<void> {
  await db.run('DELETE FROM service_records WHERE id = $1', [id]);
}
