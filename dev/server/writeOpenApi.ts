import { writeFile } from 'node:fs/promises';
import { buildApp } from '../../server/src/app';
import { systemClock } from '../../server/src/clock';
import { createPool } from '../../server/src/database/pool';
import { exitWith } from '../../server/src/serve';
import { devSettings } from './settings';

/** Builds the server without listening, so no database is needed. */
async function main(): Promise<void> {
  const settings = devSettings({});
  const app = await buildApp({
    settings,
    pool: createPool(settings.DATABASE_URL),
    clock: systemClock,
    advisorModel: null,
  });
  await app.ready();
  await writeFile('docs/openapi.yaml', app.swagger({ yaml: true }));
  await app.close();
}

main().catch(exitWith);
