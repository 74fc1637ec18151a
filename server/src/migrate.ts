import path from 'node:path';
import { databaseOn } from './database/db';
import { createPool } from './database/pool';
import { indexNewWorkshops } from './workshops/indexing';

/** Safe beside other server processes: each waits its turn on a lock. */
export async function migrate(databaseUrl: string): Promise<void> {
  // The library is an ES module, and the server is built as CommonJS.
  const { runner } = await import('node-pg-migrate');
  await runner({
    databaseUrl,
    dir: path.join(__dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });

  // SQL cannot work out what the directory searches, so a migration leaves it null.
  const pool = createPool(databaseUrl);
  await indexNewWorkshops(databaseOn(pool)).finally(() => pool.end());
}
