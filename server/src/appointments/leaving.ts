import type { Db } from '../database/db';
import { ROW_COLUMNS, type AppointmentRow } from './queries';
import { tellAdmin, tellOwner } from './telling';

const STILL_TO_COME = `status IN ('requested', 'confirmed') AND (start > $2 OR proposed_start > $2)`;

/** For an owner who deletes their account. Each workshop is told. */
export async function cancelUpcomingOfOwner(
  db: Db,
  ownerUserId: string,
  now: Date,
): Promise<void> {
  const cancelled = await db.all<AppointmentRow>(
    `UPDATE appointments SET status = 'cancelled', cancellation = 'byOwner', proposed_start = NULL
     WHERE owner_user_id = $1 AND ${STILL_TO_COME} RETURNING ${ROW_COLUMNS}`,
    [ownerUserId, now],
  );
  for (const appointment of cancelled) {
    await tellAdmin(db, appointment, 'appointmentCancelled');
  }
}

/** For a workshop that closes for good. Each owner is told. */
export async function cancelUpcomingOfWorkshop(
  db: Db,
  workshopId: string,
  now: Date,
): Promise<void> {
  const cancelled = await db.all<AppointmentRow>(
    `UPDATE appointments SET status = 'cancelled', cancellation = 'byWorkshop', proposed_start = NULL
     WHERE workshop_id = $1 AND ${STILL_TO_COME} RETURNING ${ROW_COLUMNS}`,
    [workshopId, now],
  );
  for (const appointment of cancelled) {
    await tellOwner(db, appointment, 'appointmentCancelled');
  }
}
