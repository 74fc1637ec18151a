import path from 'node:path';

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
}
