import {
  anyText,
  idSchema,
  type InventoryItem,
  type InventoryQuery,
  type ItemEdit,
  type ItemFields,
  type ItemsPage,
  type ItemUse,
} from '@guaya/domain';
import { z } from 'zod';
import { bindInto } from '../database/binding';
import type { Db } from '../database/db';
import { violates } from '../database/errors';
import { HttpError } from '../http/HttpError';
import { readCursor, toItemsPage } from '../http/paging';
import { checkVersion } from '../http/writes';
import { IS_OPEN } from '../orders/scope';

const ITEM_COLUMNS = `
  i.id, i.workshop_id, i.sku, i.name, i.qty, i.min_qty, i.cost, i.price, i.supplier_id, i.version,
  i.qty <= i.min_qty AS low,
  (SELECT name FROM suppliers WHERE id = i.supplier_id) AS supplier_name`;

const ONE_ITEM = `SELECT ${ITEM_COLUMNS} FROM inventory_items i WHERE i.workshop_id = $1 AND i.id = $2`;

const sortKeySchema = z.tuple([anyText(1000), idSchema]);
const BEFORE_ALL = ['', '00000000-0000-0000-0000-000000000000'];
const HAS_TRIGRAM = /[\p{L}\d]{3}/u;

function patternsOf(q: string): string[] {
  const words = q.match(/\S+/g) ?? [];
  return words.map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

export async function listItems(
  db: Db,
  workshopId: string,
  { q, low, limit, cursor }: InventoryQuery,
): Promise<ItemsPage<InventoryItem>> {
  const after = readCursor(cursor, sortKeySchema) ?? BEFORE_ALL;
  const values = [workshopId, ...after, limit + 1];
  const bind = bindInto(values);
  // A condition for each word, since the trigram index cannot serve LIKE ALL.
  // The subquery folds the word once, and not for every row.
  const hasEveryWord = patternsOf(q)
    .map(
      pattern =>
        `AND search_text LIKE (SELECT inventory_fold(${bind(pattern)}))`,
    )
    .join(' ');
  // Given an index in name order, PostgreSQL walks the alphabet up to "válvula".
  // An order that no index holds makes it find the matches first.
  const name = HAS_TRIGRAM.test(q) ? `search_text || ''` : 'search_text';
  const rows = await db.all<InventoryItem & { searchText: string }>(
    `SELECT ${ITEM_COLUMNS}, i.search_text FROM inventory_items i
     WHERE workshop_id = $1 AND (search_text, id) > ($2, $3)
       ${low ? 'AND qty <= min_qty' : ''} ${hasEveryWord}
     ORDER BY ${name}, id LIMIT $4`,
    values,
  );
  return toItemsPage(rows, limit, last => [last.searchText, last.id]);
}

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
  const item = await db.one<Required<InventoryItem>>(
    `${ONE_ITEM} FOR NO KEY UPDATE`,
    [workshopId, id],
  );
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
