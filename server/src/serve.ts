import { buildApp, type AppParts } from './app';
import { systemClock } from './clock';
import { createPool } from './database/pool';
import type { App } from './http/types';
import { migrate } from './migrate';

const CUT_CONNECTIONS_AFTER_MS = 10_000;
const EXIT_AFTER_MS = 13_000;

/** Finishes the requests under way. A write that is cut off rolls back, and its phone sends it again. */
async function stop(app: App): Promise<void> {
  // Closing drops only the connections that are idle now.
  app.server.keepAliveTimeout = 1;
  setTimeout(
    () => app.server.closeAllConnections(),
    CUT_CONNECTIONS_AFTER_MS,
  ).unref();
  setTimeout(() => process.exit(), EXIT_AFTER_MS).unref();
  await app.close();
}

/** Migrates and listens, until a signal stops it. */
export async function serve(
  parts: Omit<AppParts, 'pool' | 'clock'>,
): Promise<App> {
  const { DATABASE_URL, HOST, PORT } = parts.settings;
  await migrate(DATABASE_URL);

  const pool = createPool(DATABASE_URL);
  const app = await buildApp({ ...parts, pool, clock: systemClock });
  app.addHook('onClose', () => pool.end());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Not `once`: under npm, a signal to the process group arrives twice.
    process.on(signal, () => stop(app));
  }

  await app.listen({ host: HOST, port: PORT });
  return app;
}

export function exitWith(error: NodeJS.ErrnoException): never {
  // A refused connection has a code but no message.
  console.error(error.message || error.code);
  process.exit(1);
}
