import { setTimeout as pause } from 'node:timers/promises';
import type { Database, Db } from './db';
import { LockTimeout } from './errors';

const MAX_TRIES = 30;
const PAUSE_MS = 200;

/** Whose rows a transaction changes. */
export interface Parties {
  userIds?: string[];
  workshopIds?: string[];
}

/** Every workshop whose rows point to users `$1`, or to their motorcycles. */
const WORKSHOPS_OF_USERS = `
  SELECT workshop_id FROM users WHERE id = ANY($1)
  UNION SELECT workshop_id FROM appointments WHERE owner_user_id = ANY($1)
  UNION SELECT workshop_id FROM inquiries WHERE owner_user_id = ANY($1)
  UNION SELECT tie.workshop_id FROM motorcycles m, LATERAL (
    SELECT workshop_id FROM customer_motorcycles WHERE linked_motorcycle_id = m.id
    UNION ALL SELECT workshop_id FROM link_codes WHERE motorcycle_id = m.id
  ) tie WHERE m.owner_user_id = ANY($1)`;

/**
 * The one order of locks: the users by id, then by id the workshops that are
 * named or that those users deal with. A write that first ties a user to a
 * workshop names both, so the second list cannot grow once the first is locked.
 */
async function lock(
  db: Db,
  { userIds = [], workshopIds = [] }: Parties,
): Promise<void> {
  await db.run(
    'SELECT lock_account(id) FROM unnest($1::uuid[]) id ORDER BY id',
    [userIds],
  );
  await db.run(
    `SELECT lock_account(id)
     FROM (${WORKSHOPS_OF_USERS} UNION SELECT unnest($2::uuid[])) workshop(id)
     WHERE id IS NOT NULL ORDER BY id`,
    [userIds, workshopIds],
  );
}

/**
 * A transaction that has the parties' rows to itself, and so needs no other
 * lock. While one of them is busy, it lets go of everything and tries again.
 */
export async function lockedTransaction<Result>(
  database: Database,
  parties: Parties,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await database.transaction(async db => {
        await lock(db, parties);
        return work(db);
      });
    } catch (error) {
      if (!(error instanceof LockTimeout) || tries === MAX_TRIES) {
        throw error;
      }
      await pause(PAUSE_MS);
    }
  }
}
