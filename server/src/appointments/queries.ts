import { bogotaDay, type Appointment, type Side } from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';
import { onViolation, violates } from '../database/errors';
import { HttpError } from '../http/HttpError';
import type { Viewer } from '../http/viewer';
import { slotTaken } from '../workshops/calendar';
import { BELONGS_TO } from './sqlFragments';

/** An appointment as it is stored. */
export type AppointmentRow = Pick<
  Appointment,
  | 'id'
  | 'workshopId'
  | 'ownerUserId'
  | 'motorcycleId'
  | 'customerId'
  | 'start'
  | 'reason'
  | 'status'
  | 'proposedStart'
  | 'proposedBy'
  | 'cancellation'
>;

export const ROW_COLUMNS =
  'id, workshop_id, owner_user_id, motorcycle_id, customer_id, start, reason, status, proposed_start, proposed_by, cancellation';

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
         turned_down_start = NULL, place = free_place(workshop_id, $2)
       WHERE id = $1 RETURNING ${ROW_COLUMNS}`,
      [id, start],
    )
    .catch(refuseTakenSlot);
}

/** A request holds no place, so it simply moves. */
export async function setRequestedStart(
  db: Db,
  id: string,
  start: string,
): Promise<void> {
  await db.run(
    'UPDATE appointments SET start = $2, proposed_start = NULL, turned_down_start = NULL WHERE id = $1',
    [id, start],
  );
}

export async function setProposal(
  db: Db,
  id: string,
  start: string,
  by: Side,
): Promise<void> {
  await db.run(
    'UPDATE appointments SET proposed_start = $2, proposed_by = $3, turned_down_start = NULL WHERE id = $1',
    [id, start, by],
  );
}

export async function dropProposal(
  db: Db,
  id: string,
  turnedDownStart: string | null = null,
): Promise<void> {
  await db.run(
    'UPDATE appointments SET proposed_start = NULL, turned_down_start = $2 WHERE id = $1',
    [id, turnedDownStart],
  );
}

export async function setReason(
  db: Db,
  id: string,
  reason: string,
): Promise<void> {
  await db.run('UPDATE appointments SET reason = $2 WHERE id = $1', [
    id,
    reason,
  ]);
}

export async function setInquiry(
  db: Db,
  id: string,
  inquiryId: string,
): Promise<void> {
  await db.run('UPDATE appointments SET inquiry_id = $2 WHERE id = $1', [
    id,
    inquiryId,
  ]);
}

/** Does nothing once it has moved: the message named the old time. */
export async function setReminded(
  db: Db,
  id: string,
  start: string,
): Promise<void> {
  await db.run(
    'UPDATE appointments SET reminded_start = start WHERE id = $1 AND start = $2',
    [id, start],
  );
}

/**
 * Someone who comes on an earlier day gives their place up. After a no-show
 * they get it back if it is still free, and are received either way.
 */
export async function setArrived(
  db: Db,
  { id, start }: AppointmentRow,
  now: Date,
): Promise<void> {
  await db.run(
    `UPDATE appointments SET status = 'done', cancellation = NULL, proposed_start = NULL,
       place = CASE WHEN NOT $2 THEN coalesce(place, free_place(workshop_id, start)) END
     WHERE id = $1`,
    [id, bogotaDay(start) > bogotaDay(now)],
  );
}

export async function setAwaitedAgain(db: Db, id: string): Promise<void> {
  await db
    .run(
      `UPDATE appointments SET status = 'confirmed', cancellation = NULL,
         place = coalesce(place, free_place(workshop_id, start))
       WHERE id = $1`,
      [id],
    )
    .catch(
      onViolation(
        'confirmed_has_a_place',
        () => new HttpError(409, 'placeGivenAway'),
      ),
    );
}

export async function setEnded(
  db: Db,
  id: string,
  { status, cancellation, closingReason }: Ending,
): Promise<void> {
  await db.run(
    `UPDATE appointments
     SET status = $2, cancellation = $3, closing_reason = $4,
       proposed_start = NULL, place = NULL WHERE id = $1`,
    [id, status, cancellation, closingReason],
  );
}

export function asViewer({ workshopId, now }: WorkshopContext): Viewer {
  return { side: 'workshop', id: workshopId, now };
}
