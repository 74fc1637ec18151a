import type { Db } from '../database/db';
import { ROW_COLUMNS, type AppointmentRow } from './queries';
import { tellAdmin, tellOwner } from './telling';

const LEAVERS = {
  owner: { column: 'owner_user_id', by: 'byOwner', tell: tellAdmin },
  workshop: { column: 'workshop_id', by: 'byWorkshop', tell: tellOwner },
  customer: { column: 'customer_id', by: 'byWorkshop', tell: tellOwner },
};

async function cancelUpcoming(
  db: Db,
  leaver: keyof typeof LEAVERS,
  id: string,
  now: Date,
): Promise<void> {
  const { column, by, tell } = LEAVERS[leaver];
  const cancelled = await db.all<AppointmentRow>(
    `UPDATE appointments SET status = 'cancelled', cancellation = $3, proposed_start = NULL
     WHERE ${column} = $1 AND status IN ('requested', 'confirmed')
       AND (start > $2 OR proposed_start > $2)
     RETURNING ${ROW_COLUMNS}`,
    [id, now, by],
  );
  for (const appointment of cancelled) {
    await tell(db, appointment, 'appointmentCancelled');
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
