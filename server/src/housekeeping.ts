import { MINUTE } from './clock';
import type { Db } from './database/db';
import type { App } from './http/types';

/** A row of any table is dropped once its `expires_at` has passed. */
export async function deleteExpiredRows(db: Db, now: Date): Promise<void> {
  const tables = await db.all<{ name: string }>(
    `SELECT quote_ident(table_name) AS name FROM information_schema.columns
     WHERE table_schema = current_schema() AND column_name = 'expires_at'`,
  );
  for (const { name } of tables) {
    await db.run(`DELETE FROM ${name} WHERE expires_at < $1`, [now]);
  }
}

export function keepHouseHourly(app: App): void {
  const timer = setInterval(() => {
    deleteExpiredRows(app.db, app.clock()).catch((error: Error) =>
      app.log.warn({ stack: error.stack }, 'housekeeping failed'),
    );
  }, 60 * MINUTE);
  app.addHook('onClose', async () => clearInterval(timer));
}
