import {
  bogotaInstant,
  plusDays,
  type AppointmentRequest,
  type Day,
} from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';
import type { Viewer } from '../http/viewer';
import { ROW_COLUMNS, type AppointmentRow } from './queries';
import {
  BELONGS_TO,
  hasOpenProposal,
  ofMotorcycle,
  STILL_TO_COME,
  WANTED_START,
} from './sqlFragments';

/** Answers 404 unless the workshop is listed, and the motorcycle and the inquiry are the owner's. */
export async function checkRequestable(
  db: Db,
  ownerId: string,
  { workshopId, motorcycleId, inquiryId }: AppointmentRequest,
): Promise<void> {
  await db.one(
    `SELECT FROM workshops w, motorcycles m
     WHERE w.id = $1 AND w.listed AND m.id = $2 AND m.owner_user_id = $3
       AND ($4::uuid IS NULL OR EXISTS (
         SELECT FROM inquiries WHERE id = $4 AND workshop_id = $1 AND owner_user_id = $3))`,
    [workshopId, motorcycleId, ownerId, inquiryId],
  );
}

export function listOwnersToCome(
  db: Db,
  owner: Viewer,
  workshopId: string,
): Promise<AppointmentRow[]> {
  return db.all(
    `SELECT ${ROW_COLUMNS} FROM appointments a
     WHERE ${BELONGS_TO.owner} AND ${STILL_TO_COME} AND workshop_id = $3`,
    [owner.id, owner.now, workshopId],
  );
}

/** Those that are after a time that they do not hold yet, oldest first. */
export function listPending({
  db,
  workshopId,
  now,
}: WorkshopContext): Promise<(AppointmentRow & { wantedStart: string })[]> {
  return db.all(
    `SELECT ${ROW_COLUMNS}, ${WANTED_START} AS wanted_start FROM appointments a
     WHERE ${BELONGS_TO.workshop} AND (${hasOpenProposal('a')} OR status = 'requested' AND start > $2)
     ORDER BY created_at`,
    [workshopId, now],
  );
}

/** An owner's request or appointment, with what a workshop would know them by. */
export type OwnersVisit = AppointmentRow & {
  phone: string;
  plate: string | null;
};

/** The owners who have asked for a time, been offered it or hold it. */
export function listOwnersAt(
  db: Db,
  workshopId: string,
  start: string,
): Promise<OwnersVisit[]> {
  return db.all(
    `SELECT ${ROW_COLUMNS}, ${ofMotorcycle('plate')} AS plate,
       (SELECT phone FROM users WHERE id = a.owner_user_id) AS phone
     FROM appointments a
     WHERE workshop_id = $1 AND (start = $2 OR proposed_start = $2)
       AND status IN ('requested', 'confirmed') AND owner_user_id IS NOT NULL
     ORDER BY created_at`,
    [workshopId, start],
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

/** Its order, unless that was cancelled. */
export function findOrderOf(
  db: Db,
  id: string,
): Promise<{ id: string; mechanicId: string | null } | undefined> {
  return db.first(
    `SELECT id, mechanic_id FROM orders WHERE appointment_id = $1 AND status <> 'cancelled'`,
    [id],
  );
}
