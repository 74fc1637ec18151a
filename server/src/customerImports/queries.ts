import type { PastImport } from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';

const MOST_LISTED = 5;

const IMPORT_COLUMNS =
  'id, cardinality(created_ids) AS created, updated_count AS updated, created_at';

export function findImport(
  { db, workshopId }: WorkshopContext,
  id: string,
): Promise<PastImport | undefined> {
  return db.first(
    `SELECT ${IMPORT_COLUMNS} FROM customer_imports WHERE workshop_id = $1 AND id = $2`,
    [workshopId, id],
  );
}

export function listUndoableImports({
  db,
  workshopId,
}: WorkshopContext): Promise<PastImport[]> {
  return db.all(
    `SELECT ${IMPORT_COLUMNS} FROM customer_imports
     WHERE workshop_id = $1 AND undone_at IS NULL AND created_ids <> '{}'
     ORDER BY revision DESC LIMIT $2`,
    [workshopId, MOST_LISTED],
  );
}

/** Comes after the import's own changes to the book. */
export async function recordImport(
  { db, workshopId, now }: WorkshopContext,
  id: string,
  createdIds: string[],
  updatedCount: number,
): Promise<void> {
  await db.run(
    `INSERT INTO customer_imports (workshop_id, id, created_ids, updated_count, created_at, revision)
     SELECT $1, $2, $3, $4, $5, coalesce(max(revision), 0) FROM customers WHERE workshop_id = $1`,
    [workshopId, id, createdIds, updatedCount, now],
  );
}

export function markUndone(
  { db, workshopId, now }: WorkshopContext,
  id: string,
): Promise<{ createdIds: string[]; revision: number }> {
  return db.one(
    `UPDATE customer_imports SET undone_at = $3 WHERE workshop_id = $1 AND id = $2
     RETURNING created_ids, revision`,
    [workshopId, id, now],
  );
}

/**
 * Those still in the book. One is used once they have an order or an appointment,
 * or anything of theirs has changed after `revision`.
 */
export function listUse(
  db: Db,
  ids: string[],
  revision: number,
): Promise<{ id: string; isUsed: boolean }[]> {
  return db.all(
    `SELECT c.id, c.revision > $2
       OR EXISTS (SELECT FROM orders WHERE workshop_id = c.workshop_id AND customer_id = c.id)
       OR EXISTS (SELECT FROM appointments WHERE workshop_id = c.workshop_id AND customer_id = c.id)
       AS is_used
     FROM customers c WHERE c.id = ANY ($1) AND c.removed_at IS NULL`,
    [ids, revision],
  );
}
