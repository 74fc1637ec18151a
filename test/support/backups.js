import { execFileSync } from 'node:child_process';

export function backUp({ databaseUrl }) {
  return execFileSync('pg_dump', ['--format=custom', databaseUrl]);
}

export async function restoreBackup({ db, databaseUrl }, dump) {
  await db.run('DROP SCHEMA public CASCADE');
  await db.run('CREATE SCHEMA public');
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', '--dbname', databaseUrl],
    { input: dump },
  );
}
