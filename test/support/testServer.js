import {
  createScratchDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import { errorsOnly } from '../../dev/server/errorLog';
import { quickHash } from '../../dev/server/quickHash';
import { devSettings } from '../../dev/server/settings';
import { buildApp } from '../../server/src/app';
import { createPool } from '../../server/src/database/pool';

/** Tuesday 2 February 2027, 10:00 in Bogotá. */
const TEST_MORNING = '2027-02-02T15:00:00Z';

/**
 * Gives a test file the real server on a database of its own. Set `server.now`
 * to move its clock; `server.another()` starts a second one on that database.
 */
export function setUpServer(parts = {}) {
  const server = { now: new Date(TEST_MORNING), another: start };
  const apps = [];

  async function start({ env, ...otherParts } = parts) {
    const pool = createPool(server.databaseUrl);
    const app = await buildApp({
      settings: devSettings(env),
      pool,
      clock: () => server.now,
      hashPassword: quickHash,
      advisorModel: null,
      logStream: errorsOnly,
      ...otherParts,
    });
    app.addHook('onClose', () => pool.end());
    apps.push(app);
    return {
      app,
      db: app.db,
      url: await app.listen({ host: '127.0.0.1', port: 0 }),
    };
  }

  beforeAll(async () => {
    server.databaseUrl = await createScratchDatabase(
      process.env.TEMPLATE_DATABASE_URL,
    );
    Object.assign(server, await start());
  });
  afterEach(() => {
    server.now = new Date(TEST_MORNING);
  });
  afterAll(async () => {
    await Promise.all(apps.map(app => app.close()));
    await dropDatabase(server.databaseUrl);
  });

  return server;
}
