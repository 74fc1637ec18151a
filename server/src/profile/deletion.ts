import type { User } from '@guaya/domain';
import {
  cancelUpcomingOfOwner,
  cancelUpcomingOfWorkshop,
  eraseReasonsOutsideBooks,
} from '../appointments/bulkCancellation';
import { eraseAllCustomers } from '../customers/erasure';
import type { Db } from '../database/db';

const EMPTIED_ON_CLOSING = [
  'blocked_hours',
  'blocked_owners',
  'customer_imports',
  'inquiries',
  'inventory_items',
  'invites',
  'link_codes',
  'media',
  'saved_replies',
  'suppliers',
];

/** The workshop's row and its orders stay, because owners' records point to them. */
async function closeWorkshop(db: Db, id: string, now: Date): Promise<void> {
  // A workshop's phone is often the admin's own.
  await db.run(
    `UPDATE workshops SET listed = false, phone = '', closed_at = $2, version = version + 1
     WHERE id = $1`,
    [id, now],
  );

  await db.run('UPDATE users SET active = false WHERE workshop_id = $1', [id]);
  await cancelUpcomingOfWorkshop(db, id, now);
  await eraseAllCustomers(db, id);
  for (const table of EMPTIED_ON_CLOSING) {
    await db.run(`DELETE FROM ${table} WHERE workshop_id = $1`, [id]);
  }
}

/** Their name is in what these workshops' phones have cached. */
async function countErasureOfOwner(db: Db, ownerId: string): Promise<void> {
  await db.run(
    `UPDATE workshops SET erasures = erasures + 1 WHERE id IN (
       SELECT workshop_id FROM appointments WHERE owner_user_id = $1
       UNION SELECT workshop_id FROM inquiries WHERE owner_user_id = $1)`,
    [ownerId],
  );
}

/** Foreign keys remove what is the user's, and cut the links that others hold to it. */
export async function deleteAccount(
  db: Db,
  user: Pick<User, 'id' | 'role' | 'workshopId'>,
  now: Date,
): Promise<void> {
  if (user.workshopId && user.role === 'admin') {
    await closeWorkshop(db, user.workshopId, now);
  }
  if (user.role === 'owner') {
    await countErasureOfOwner(db, user.id);
    await cancelUpcomingOfOwner(db, user.id, now);
    await eraseReasonsOutsideBooks(db, user.id);
    // An appointment points to these and to the user. In one cascade, PostgreSQL
    // would check one of its keys before it had cleared the others.
    await db.run('DELETE FROM inquiries WHERE owner_user_id = $1', [user.id]);
    await db.run('DELETE FROM motorcycles WHERE owner_user_id = $1', [user.id]);
  }
  await db.run(
    `INSERT INTO deleted_account_sessions
     SELECT refresh_token_hash, expires_at FROM sessions WHERE user_id = $1
     ON CONFLICT DO NOTHING`,
    [user.id],
  );
  await db.run('DELETE FROM users WHERE id = $1', [user.id]);
  await db.run('DELETE FROM changes WHERE audience = $1', [user.id]);
}
