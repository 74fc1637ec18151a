import {
  bogotaInstant,
  plusDays,
  type Appointment,
  type AppointmentRequest,
  type Day,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { violates } from '../database/errors';
import type { Viewer } from '../http/viewer';
import { slotTaken } from '../workshops/calendar';
import { BELONGS_TO, hasOpenProposal, WANTED_START } from './sqlFragments';

/** An appointment as it is stored. */
export type AppointmentRow = Pick<
  Appointment,
  | 'id'
  | 'workshopId'
  | 'ownerUserId'
  | 'motorcycleId'
  | 'customerId'
  | 'start'
  | 'status'
  | 'proposedStart'
  | 'cancellation'
>;

export const ROW_COLUMNS =
  'id, workshop_id, owner_user_id, motorcycle_id, customer_id, start, status, proposed_start, cancellation';

/** Who comes and with what: in the owner's account, in the book, or in both. */
export interface Visitor {
  ownerUserId?: string;
  motorcycleId?: string | null;
  customerId?: string;
  customerMotorcycleId?: string | null;
  /** The conversation in which they asked. */
  inquiryId?: string;
}

type NewRow = Visitor &
  Pick<Appointment, 'id' | 'workshopId' | 'start' | 'reason' | 'status'>;

type Ending = Pick<Appointment, 'status'> &
  Partial<Pick<Appointment, 'cancellation' | 'closingReason'>>;

function refuseTakenSlot(error: unknown): never {
  const isTaken =
    violates(error, 'confirmed_has_a_place') ||
    violates(error, 'one_appointment_a_place');
  throw isTaken ? slotTaken() : error;
}

/** Answers 404 unless the appointment is the viewer's. */
export function getRow(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<AppointmentRow> {
  return db.one(
    `SELECT ${ROW_COLUMNS} FROM appointments a WHERE ${BELONGS_TO[viewer.side]} AND id = $2`,
    [viewer.id, id],
  );
}

export function lockRow(db: Db, id: string): Promise<AppointmentRow> {
  return db.one(
    `SELECT ${ROW_COLUMNS} FROM appointments WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );
}

export function insertRow(db: Db, row: NewRow): Promise<AppointmentRow> {
  return db
    .one<AppointmentRow>(
      `INSERT INTO appointments (id, workshop_id, start, reason, status,
         owner_user_id, motorcycle_id, customer_id, customer_motorcycle_id, inquiry_id, place)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10,
         CASE WHEN $5 = 'confirmed' THEN free_place($2, $3) END) RETURNING ${ROW_COLUMNS}`,
      [
        row.id,
        row.workshopId,
        row.start,
        row.reason,
        row.status,
        row.ownerUserId,
        row.motorcycleId,
        row.customerId,
        row.customerMotorcycleId,
        row.inquiryId,
      ],
    )
    .catch(refuseTakenSlot);
}

export function setConfirmed(
  db: Db,
  id: string,
  start: string,
): Promise<AppointmentRow> {
  return db
    .one<AppointmentRow>(
      `UPDATE appointments SET status = 'confirmed', start = $2, proposed_start = NULL,
         place = free_place(workshop_id, $2)
       WHERE id = $1 RETURNING ${ROW_COLUMNS}`,
      [id, start],
    )
    .catch(refuseTakenSlot);
}

export async function setProposal(
  db: Db,
  id: string,
  start: string | null,
): Promise<void> {
  await db.run('UPDATE appointments SET proposed_start = $2 WHERE id = $1', [
    id,
    start,
  ]);
}

export async function setEnded(
  db: Db,
  id: string,
  { status, cancellation, closingReason }: Ending,
): Promise<void> {
  await db.run(
    `UPDATE appointments
     SET status = $2, cancellation = $3, closing_reason = $4, proposed_start = NULL WHERE id = $1`,
    [id, status, cancellation, closingReason],
  );
}

/** Answers 404 unless the workshop is listed and the motorcycle is the owner's. */
export async function checkRequestable(
  db: Db,
  ownerId: string,
  { workshopId, motorcycleId }: AppointmentRequest,
): Promise<void> {
  await db.one(
    `SELECT FROM workshops w, motorcycles m
     WHERE w.id = $1 AND w.listed AND m.id = $2 AND m.owner_user_id = $3 FOR KEY SHARE OF m`,
    [workshopId, motorcycleId, ownerId],
  );
}

/** Those that are after a time that they do not hold yet, oldest first. */
export function listPending(
  db: Db,
  viewer: Viewer,
): Promise<(AppointmentRow & { wantedStart: string })[]> {
  return db.all(
    `SELECT ${ROW_COLUMNS}, ${WANTED_START} AS wanted_start FROM appointments a
     WHERE ${BELONGS_TO[viewer.side]}
       AND (${hasOpenProposal('a')} OR (status = 'requested' AND start > $2))
     ORDER BY created_at`,
    [viewer.id, viewer.now],
  );
}

/** How many are confirmed or done on a day. */
export async function countAppointmentsOn(
  db: Db,
  workshopId: string,
  day: Day,
): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    `SELECT count(*) FROM appointments
     WHERE workshop_id = $1 AND status IN ('confirmed', 'done') AND start >= $2 AND start < $3`,
    [workshopId, bogotaInstant(day), bogotaInstant(plusDays(day, 1))],
  );
  return count;
}

/** An order was opened for it, which completes a confirmed appointment. */
export async function markArrived(
  db: Db,
  workshopId: string,
  id: string,
): Promise<void> {
  await db.one('SELECT FROM appointments WHERE workshop_id = $1 AND id = $2', [
    workshopId,
    id,
  ]);
  await db.run(
    `UPDATE appointments SET status = 'done', proposed_start = NULL
     WHERE id = $1 AND status = 'confirmed'`,
    [id],
  );
}
