import { MINUTE } from './clock';
import type { Db } from './database/db';
import type { App } from './http/types';

/** A row of these is dropped once its `expires_at` has passed. */
const EXPIRING_TABLES = [
  'applied_changes',
  'attempts',
  'blocked_hours',
  'changes',
  'chat_messages',
  'deleted_account_sessions',
  'invites',
  'link_codes',
  'media',
  'notices',
  'sessions',
];

export async function deleteExpiredRows(db: Db, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    // It holds no account's lock, so it must never wait for a write's rows.
    await db.run(
      `DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
         SELECT ctid FROM ${table} WHERE expires_at < $1 FOR UPDATE SKIP LOCKED))`,
      [now],
    );
  }
}

export function scheduleHousekeeping(app: App): void {
  const timer = setInterval(() => {
    deleteExpiredRows(app.db, app.clock()).catch((error: Error) =>
      app.log.warn({ stack: error.stack }, 'housekeeping failed'),
    );
  }, 60 * MINUTE);
  app.addHook('onClose', async () => clearInterval(timer));
}
