import { bogotaDay, formatNumber, type Order } from '@guaya/domain';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { recordForOwner } from './linkedOwner';

/** One row an item, however many of order `$1`'s lines name it. */
const PARTS_USED = `
  (SELECT item_id, sum(qty) AS qty FROM order_lines WHERE order_id = $1 GROUP BY item_id) used`;

async function deductParts(db: Db, orderId: string): Promise<void> {
  const parts = await db.all<{
    name: string;
    needed: number;
    available: number;
  }>(
    `SELECT i.name, used.qty AS needed, i.qty AS available
     FROM inventory_items i JOIN ${PARTS_USED} ON used.item_id = i.id
     ORDER BY i.name`,
    [orderId],
  );
  const short = parts.find(part => part.needed > part.available);
  if (short) {
    throw new HttpError(422, 'stockShort', {
      details: {
        name: short.name,
        needed: formatNumber(short.needed),
        available: formatNumber(short.available),
      },
    });
  }
  // The new version refuses an item form that still holds the old stock.
  await db.run(
    `UPDATE inventory_items i SET qty = i.qty - used.qty, version = version + 1
     FROM ${PARTS_USED} WHERE used.item_id = i.id`,
    [orderId],
  );
}

/** What follows from delivering an order: stock, history and income. */
export async function settleDelivery(
  db: Db,
  workshopId: string,
  order: Order,
  now: Date,
): Promise<void> {
  const today = bogotaDay(now);
  await deductParts(db, order.id);
  await recordForOwner(db, order, today);
  await db.run(
    `INSERT INTO daily_income AS d VALUES ($1, $2, $3)
     ON CONFLICT (workshop_id, day) DO UPDATE SET total = d.total + excluded.total`,
    [workshopId, today, order.total],
  );
}
