import type { ImportResult, ImportRow } from '@guaya/domain';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { matchItems } from './importMatching';

interface MatchedRow extends ImportRow {
  id: string | null;
  supplierId: string | undefined;
}

/** The `MatchedRow`s in `$2`, as the table `r`. */
const MATCHED_ROWS = `json_to_recordset($2) AS r(
  id uuid, sku text, name text, qty numeric, "minQty" numeric,
  cost bigint, price bigint, "supplierId" uuid
)`;

/** Adds the suppliers that are new, and gives every name's id. */
async function ensureSuppliers(
  db: Db,
  workshopId: string,
  rows: ImportRow[],
): Promise<Map<string | undefined, string>> {
  const names = [...new Set(rows.flatMap(row => row.supplier ?? []))];
  await db.run(
    `INSERT INTO suppliers (workshop_id, name) SELECT $1, unnest($2::text[])
     ON CONFLICT ON CONSTRAINT one_supplier_a_name DO NOTHING`,
    [workshopId, names],
  );
  const suppliers = await db.all<{ written: string; id: string }>(
    `SELECT written,
       (SELECT id FROM suppliers WHERE workshop_id = $1 AND search_text = inventory_fold(written))
     FROM unnest($2::text[]) AS written`,
    [workshopId, names],
  );
  return new Map(suppliers.map(({ written, id }) => [written, id]));
}

/** An item that the file leaves as it is keeps its version. */
async function updateItems(
  db: Db,
  workshopId: string,
  rows: MatchedRow[],
): Promise<void> {
  const newValues = `(
        coalesce(i.sku, r.sku), r.name, coalesce(r.qty, i.qty), coalesce(r."minQty", i.min_qty),
    coalesce(r.cost, i.cost), coalesce(r.price, i.price), coalesce(r."supplierId", i.supplier_id)
  )`;
  await db.run(
    `UPDATE inventory_items i
     SET (sku, name, qty, min_qty, cost, price, supplier_id) = ${newValues}, version = version + 1
     FROM ${MATCHED_ROWS}
     WHERE i.workshop_id = $1 AND i.id = r.id
       AND (i.sku, i.name, i.qty, i.min_qty, i.cost, i.price, i.supplier_id) IS DISTINCT FROM ${newValues}`,
    [workshopId, JSON.stringify(rows)],
  );
}

async function insertItems(
  db: Db,
  workshopId: string,
  rows: MatchedRow[],
): Promise<void> {
  await db.run(
    `INSERT INTO inventory_items (workshop_id, sku, name, qty, min_qty, cost, price, supplier_id)
     SELECT $1, sku, name, coalesce(qty, 0), coalesce("minQty", 0), coalesce(cost, 0),
       coalesce(price, 0), "supplierId"
     FROM ${MATCHED_ROWS}`,
    [workshopId, JSON.stringify(rows)],
  );
}

/** Takes the same few statements however many rows there are. */
export async function importItems(
  db: Db,
  workshopId: string,
  rows: ImportRow[],
): Promise<ImportResult> {
  const supplierIds = await ensureSuppliers(db, workshopId, rows);
  const matches = await matchItems(db, workshopId, rows);
  const ambiguous = rows.find((_, index) => matches[index]?.isAmbiguous);
  if (ambiguous) {
    throw new HttpError(409, 'importNeedsSku', {
      details: { name: ambiguous.name },
    });
  }
  const matched = rows.map((row, index) => ({
    ...row,
    id: matches[index]?.id ?? null,
    supplierId: supplierIds.get(row.supplier),
  }));
  const known = matched.filter(row => row.id !== null);
  const fresh = matched.filter(row => row.id === null);
  await updateItems(db, workshopId, known);
  await insertItems(db, workshopId, fresh);
  return { created: fresh.length, updated: known.length };
}
