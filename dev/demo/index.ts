import { bogotaDay, type Customer } from '@guaya/domain';
import { hashPassword } from '../../server/src/accounts/passwords';
import { buildApp } from '../../server/src/app';
import { createPool } from '../../server/src/database/pool';
import type { Settings } from '../../server/src/settings';
import { errorsOnly } from '../server/errorLog';
import { addAgenda } from './agenda';
import { addOrders } from './orders';
import { addOwners } from './owners';
import { inventCustomers } from './people';
import type { Scene } from './scene';
import { SeededRandom } from './SeededRandom';
import { addWorkshops } from './workshops';

const SEED = 2027;

async function addEverything(
  url: string,
  travelTo: Scene['travelTo'],
): Promise<void> {
  const random = new SeededRandom(SEED);
  const { id, admin } = await addWorkshops(url, random);
  const book: Customer[] = [];
  for (const customer of inventCustomers(300, SEED)) {
    const phone = `${customer.phone.slice(0, 6)}555${customer.phone.slice(-4)}`;
    book.push(await admin.post('/customers', { ...customer, phone }));
  }
  const scene: Scene = {
    workshopId: id,
    admin,
    customers: book.filter(({ motorcycles }) => motorcycles.length > 0),
    random,
    today: bogotaDay(new Date()),
    travelTo,
  };
  await addOrders(scene);
  await addAgenda(scene);
  await addOwners(scene);
}

/**
 * Fills a database that has no users yet. It goes through the real routes, on a
 * server of its own whose clock can be set back.
 */
export async function addDemoDataOnce(settings: Settings): Promise<void> {
  let pastInstant: string | undefined;
  const pool = createPool(settings.DATABASE_URL);
  const app = await buildApp({
    settings,
    pool,
    clock: () => new Date(pastInstant ?? Date.now()),
    hashPassword,
    advisorModel: null,
    logStream: errorsOnly,
  });
  if (!(await app.db.first('SELECT id FROM users LIMIT 1'))) {
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    await addEverything(url, instant => (pastInstant = instant));
  }
  await app.close();
  await pool.end();
}
