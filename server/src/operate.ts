import { databaseOn } from './database/db';
import { createPool } from './database/pool';
import { runOperatorCommand } from './profile/operator';
import { exitWith } from './serve';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const pool = createPool(readSettings(process.env).DATABASE_URL);
  console.log(
    await runOperatorCommand(databaseOn(pool), process.argv.slice(2)),
  );
  await pool.end();
}

main().catch(exitWith);
