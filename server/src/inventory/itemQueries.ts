import type {
  InventoryItem,
  ItemEdit,
  ItemFields,
  ItemUse,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { violates } from '../database/errors';
import { HttpError } from '../http/HttpError';
import { checkVersion } from '../http/writes';
import { IS_OPEN } from '../orders/scope';

export const ITEM_COLUMNS = `
  i.id, i.workshop_id, i.sku, i.name, i.qty, i.min_qty, i.cost, i.price, i.supplier_id, i.version,
  i.qty <= i.min_qty AS low,
  (SELECT name FROM suppliers WHERE id = i.supplier_id) AS supplier_name`;

const ONE_ITEM = `SELECT ${ITEM_COLUMNS} FROM inventory_items i WHERE i.workshop_id = $1 AND i.id = $2`;

export function findItem(
  db: Db,
  workshopId: string,
  id: string,
): Promise<InventoryItem | undefined> {
  return db.first(ONE_ITEM, [workshopId, id]);
}

export function getItem(
  db: Db,
  workshopId: string,
  id: string,
): Promise<InventoryItem> {
  return db.one(ONE_ITEM, [workshopId, id]);
}

export function getItemUse(
  db: Db,
  workshopId: string,
  id: string,
): Promise<ItemUse> {
  return db.one(
    `SELECT ARRAY(
       SELECT number FROM orders o
       WHERE o.workshop_id = $1 AND ${IS_OPEN}
         AND o.id IN (SELECT order_id FROM order_lines WHERE item_id = $2)
       ORDER BY number
     ) AS order_numbers
     FROM inventory_items WHERE workshop_id = $1 AND id = $2`,
    [workshopId, id],
  );
}

function valuesOf(item: ItemFields): unknown[] {
  const { sku, name, qty, minQty, cost, price, supplierId } = item;
  return [sku, name, qty, minQty, cost, price, supplierId];
}

function refuseOnField(error: unknown): never {
  if (violates(error, 'one_sku_a_workshop')) {
    throw HttpError.ofField(409, 'sku', 'skuTaken');
  }
  if (violates(error, 'own_supplier')) {
    throw HttpError.ofField(404, 'supplierId', 'notFound');
  }
  throw error;
}

export async function insertItem(
  db: Db,
  workshopId: string,
  id: string,
  item: ItemFields,
): Promise<void> {
  await db
    .run(
      `INSERT INTO inventory_items (workshop_id, id, sku, name, qty, min_qty, cost, price, supplier_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [workshopId, id, ...valuesOf(item)],
    )
    .catch(refuseOnField);
}

export async function updateItem(
  db: Db,
  workshopId: string,
  id: string,
  edit: ItemEdit,
): Promise<InventoryItem> {
  const item = await db.one<Required<InventoryItem>>(ONE_ITEM, [
    workshopId,
    id,
  ]);
  checkVersion(item, edit.version);
  return db
    .one<InventoryItem>(
      `UPDATE inventory_items i SET sku = $2, name = $3, qty = $4, min_qty = $5, cost = $6,
         price = $7, supplier_id = $8, version = version + 1
       WHERE id = $1 RETURNING ${ITEM_COLUMNS}`,
      [id, ...valuesOf({ ...item, ...edit })],
    )
    .catch(refuseOnField);
}

export async function deleteItem(
  db: Db,
  workshopId: string,
  id: string,
): Promise<void> {
  await db.one(
    'DELETE FROM inventory_items WHERE workshop_id = $1 AND id = $2 RETURNING id',
    [workshopId, id],
  );
}
