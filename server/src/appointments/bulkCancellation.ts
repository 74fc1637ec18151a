import { isStillToCome } from '@guaya/domain';
import type { Db } from '../database/db';
import { notifyAdmin, notifyOwner } from './notifications';
import { ROW_COLUMNS, setEnded, type AppointmentRow } from './queries';
import { hasOpenProposal } from './sqlFragments';

const CANCELLED_FOR = {
  owner: { column: 'owner_user_id', by: 'byOwner', notify: notifyAdmin },
  workshop: { column: 'workshop_id', by: 'byWorkshop', notify: notifyOwner },
  customer: { column: 'customer_id', by: 'byWorkshop', notify: notifyOwner },
} as const;

/** Expired requests end too, quietly: nobody is left to propose a time to. */
async function cancelUpcoming(
  db: Db,
  party: keyof typeof CANCELLED_FOR,
  id: string,
  now: Date,
): Promise<void> {
  const { column, by, notify } = CANCELLED_FOR[party];
  const open = await db.all<AppointmentRow>(
    `SELECT ${ROW_COLUMNS} FROM appointments
     WHERE ${column} = $1 AND (status = 'requested'
       OR (status = 'confirmed' AND (start > $2 OR ${hasOpenProposal('appointments')})))`,
    [id, now],
  );
  for (const appointment of open) {
    await setEnded(db, appointment.id, {
      status: 'cancelled',
      cancellation: by,
    });
    if (isStillToCome(appointment, now)) {
      await notify(db, appointment, 'appointmentCancelled');
    }
  }
}

/** For an owner who deletes their account. Each workshop is told. */
export function cancelUpcomingOfOwner(
  db: Db,
  ownerUserId: string,
  now: Date,
): Promise<void> {
  return cancelUpcoming(db, 'owner', ownerUserId, now);
}

/** What an owner wrote to workshops that never filed them goes with their account. */
export async function eraseReasonsOutsideBooks(
  db: Db,
  ownerUserId: string,
): Promise<void> {
  await db.run(
    `UPDATE appointments SET reason = '', closing_reason = NULL
     WHERE owner_user_id = $1 AND customer_id IS NULL`,
    [ownerUserId],
  );
}

/** For a workshop that closes for good. Each owner is told. */
export function cancelUpcomingOfWorkshop(
  db: Db,
  workshopId: string,
  now: Date,
): Promise<void> {
  return cancelUpcoming(db, 'workshop', workshopId, now);
}

/** For a customer who is erased from the book, and is told if they have the app. */
export function cancelUpcomingOfCustomer(
  db: Db,
  customerId: string,
  now: Date,
): Promise<void> {
  return cancelUpcoming(db, 'customer', customerId, now);
}
