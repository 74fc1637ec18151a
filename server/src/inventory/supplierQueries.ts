import {
  anyText,
  type ItemsPage,
  type Supplier,
  type SupplierEdit,
  type SupplierFields,
  type SupplierQuery,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { onViolation } from '../database/errors';
import { HttpError } from '../http/HttpError';
import { readCursor, toItemsPage } from '../http/paging';
import { checkVersion } from '../http/writes';

const SUPPLIER_COLUMNS = 'id, workshop_id, name, phone, contact, version';

const ONE_SUPPLIER = `SELECT ${SUPPLIER_COLUMNS} FROM suppliers WHERE workshop_id = $1 AND id = $2`;

const refuseTakenName = onViolation('one_supplier_a_name', () =>
  HttpError.ofField(409, 'name', 'supplierNameTaken'),
);

export async function listSuppliers(
  db: Db,
  workshopId: string,
  { q, limit, cursor }: SupplierQuery,
): Promise<ItemsPage<Supplier>> {
  const rows = await db.all<Supplier>(
    `SELECT ${SUPPLIER_COLUMNS} FROM suppliers
     WHERE workshop_id = $1 AND strpos(search_text, inventory_fold($2)) > 0
       AND search_text > inventory_fold($3)
     ORDER BY search_text LIMIT $4`,
    [workshopId, q, readCursor(cursor, anyText(120)) ?? '', limit + 1],
  );
  return toItemsPage(rows, limit, last => last.name);
}

export function findSupplier(
  db: Db,
  workshopId: string,
  id: string,
): Promise<Supplier | undefined> {
  return db.first(ONE_SUPPLIER, [workshopId, id]);
}

export function getSupplier(
  db: Db,
  workshopId: string,
  id: string,
): Promise<Supplier> {
  return db.one(ONE_SUPPLIER, [workshopId, id]);
}

export async function insertSupplier(
  db: Db,
  workshopId: string,
  id: string,
  { name, phone, contact }: SupplierFields,
): Promise<void> {
  await db
    .run(
      'INSERT INTO suppliers (workshop_id, id, name, phone, contact) VALUES ($1, $2, $3, $4, $5)',
      [workshopId, id, name, phone, contact],
    )
    .catch(refuseTakenName);
}

export async function updateSupplier(
  db: Db,
  workshopId: string,
  id: string,
  edit: SupplierEdit,
): Promise<Supplier> {
  const supplier = await getSupplier(db, workshopId, id);
  checkVersion(supplier, edit.version);
  const { name, phone, contact } = { ...supplier, ...edit };
  return db
    .one<Supplier>(
      `UPDATE suppliers SET name = $2, phone = $3, contact = $4, version = version + 1
       WHERE id = $1 RETURNING ${SUPPLIER_COLUMNS}`,
      [id, name, phone, contact],
    )
    .catch(refuseTakenName);
}

/** Their items stay, with no supplier. */
export async function deleteSupplier(
  db: Db,
  workshopId: string,
  id: string,
): Promise<void> {
  await db.run(
    `UPDATE inventory_items SET supplier_id = NULL, version = version + 1
     WHERE workshop_id = $1 AND supplier_id = $2`,
    [workshopId, id],
  );
  await db.one(
    'DELETE FROM suppliers WHERE workshop_id = $1 AND id = $2 RETURNING id',
    [workshopId, id],
  );
}
