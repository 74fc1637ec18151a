import {
  bogotaInstant,
  plusDays,
  type Appointment,
  type Day,
} from '@guaya/domain';
import type { Db } from '../database/db';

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
>;

export const ROW_COLUMNS =
  'id, workshop_id, owner_user_id, motorcycle_id, customer_id, start, status, proposed_start';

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
