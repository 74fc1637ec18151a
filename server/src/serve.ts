import { buildApp, type AppParts } from './app';
import { systemClock } from './clock';
import { createPool } from './database/pool';
import type { App } from './http/types';
import { migrate } from './migrate';

/** Migrates and listens. On a signal it finishes the requests under way. */
export async function serve(
  parts: Omit<AppParts, 'pool' | 'clock'>,
): Promise<App> {
  const { DATABASE_URL, HOST, PORT } = parts.settings;
  await migrate(DATABASE_URL);

  const pool = createPool(DATABASE_URL);
  const app = await buildApp({ ...parts, pool, clock: systemClock });
  app.addHook('onClose', () => pool.end());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close());
  }

  await app.listen({ host: HOST, port: PORT });
  return app;
}

export function exitWith(error: NodeJS.ErrnoException): never {
  // A refused connection has a code but no message.
  console.error(error.message || error.code);
  process.exit(1);
}
