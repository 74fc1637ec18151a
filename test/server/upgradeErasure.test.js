import { dropDatabase } from '../../dev/server/databases';
import { startServerProcess } from '../../dev/server/serverProcess';
import { databaseOn } from '../../server/src/database/db';
import { createPool } from '../../server/src/database/pool';
import { release1Database } from '../support/release1';

const SELL_KDT40F_AND_ERASE_THE_SELLER = `
  SET search_path = public;
  UPDATE customer_motorcycles
  SET customer_id = (SELECT id FROM customers WHERE name = 'Camila Torres')
  WHERE plate = 'KDT40F';
  UPDATE customers SET removed_at = now() WHERE name LIKE 'José%'`;

let databaseUrl, pool, db;

beforeAll(async () => {
  databaseUrl = await release1Database(SELL_KDT40F_AND_ERASE_THE_SELLER);
  const upgraded = await startServerProcess(databaseUrl);
  await upgraded.kill();
  pool = createPool(databaseUrl);
  db = databaseOn(pool);
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseUrl);
});

test('the orders of a seller erased under 1.0.0 lose the plate, and keep the rest', async () => {
  const orders = await db.all(
    `SELECT plate, model, total FROM orders
     JOIN customer_motorcycles m ON m.id = motorcycle_id ORDER BY number`,
  );

  expect(orders).toEqual([
    { plate: '------', model: 'Boxer CT 100', total: 72_000 },
    { plate: '------', model: 'Boxer CT 100', total: 40_000 },
  ]);
});

test('the buyer keeps the motorcycle', async () => {
  const holders = await db.all(
    `SELECT name FROM customers c JOIN customer_motorcycles m ON m.customer_id = c.id
     WHERE plate = 'KDT40F' AND m.removed_at IS NULL`,
  );

  expect(holders).toEqual([{ name: 'Camila Torres' }]);
});
