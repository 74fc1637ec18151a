import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { createScratchDatabase } from '../../dev/server/databases';

// The fixtures are a database and two phones as release 1.0.0 wrote them, with
// an unsent change of every kind typed into its screens. Never regenerate them.
const DUMP = path.join(__dirname, '../fixtures/release1/database.sql');

/** The address of a copy of that database, with `sql` run on it. */
export async function release1Database(sql) {
  const url = await createScratchDatabase();
  execFileSync('psql', ['-v', 'ON_ERROR_STOP=1', '-f', DUMP, '-c', sql, url]);
  return url;
}
