import { customerSchema } from '@guaya/domain';
import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { hashPassword } from '../../server/src/accounts/passwords';
import { buildApp } from '../../server/src/app';
import { systemClock } from '../../server/src/clock';
import { createPool } from '../../server/src/database/pool';
import type { App } from '../../server/src/http/types';
import { exitWith } from '../../server/src/serve';
import { devSettings } from './settings';

function shapeOf(description: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(description))
    .digest('hex')
    .slice(0, 12);
}

/** A phone drops the caches that were stored under other shapes. */
function cacheShapes(app: App): object {
  const paths = Object.entries(app.swagger().paths ?? {});
  return {
    answers: shapeOf(
      paths.flatMap(([path, route]) =>
        route?.get ? [path, route.get.responses] : [],
      ),
    ),
    book: shapeOf(z.toJSONSchema(customerSchema)),
  };
}

/** Builds the server without listening, so no database is needed. */
async function main(): Promise<void> {
  const settings = devSettings({});
  const app = await buildApp({
    settings,
    pool: createPool(settings.DATABASE_URL),
    clock: systemClock,
    hashPassword,
    advisorModel: null,
  });
  await app.ready();
  await writeFile('docs/openapi.yaml', app.swagger({ yaml: true }));
  await writeFile(
    'src/runtime/cacheShapes.json',
    `${JSON.stringify(cacheShapes(app), null, 2)}\n`,
  );
  await app.close();
}

main().catch(exitWith);
