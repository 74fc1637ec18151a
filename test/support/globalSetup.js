import { createScratchDatabase } from '../../dev/server/databases';
import { startServerProcess } from '../../dev/server/serverProcess';

/** Migrates the database that route tests copy, and starts the server that screens call. */
export default async function globalSetup() {
  const databases = [
    await createScratchDatabase(),
    await createScratchDatabase(),
  ];
  const [migrator, server] = await Promise.all(
    databases.map(startServerProcess),
  );
  await migrator.kill();

  process.env.TEMPLATE_DATABASE_URL = databases[0];
  process.env.SHARED_SERVER_URL = server.url;
  globalThis.testRun = { databases, server };
}
