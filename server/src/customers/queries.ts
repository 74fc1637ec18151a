import type { Customer } from '@guaya/domain';
import type { Db } from '../database/db';

/** A `Customer`, from `customers c`. */
export const CUSTOMER_COLUMNS = `
  c.id, c.name, c.phone, c.document_type, c.national_id, c.email, c.address, c.notes,
  c.last_visit_at, c.created_at, c.version,
  (SELECT coalesce(json_agg(json_build_object(
      'id', m.id, 'plate', m.plate, 'brand', m.brand, 'model', m.model, 'year', m.year,
      'color', m.color, 'currentKm', m.current_km, 'nfcTagId', m.nfc_tag_id,
      'linked', m.linked_motorcycle_id IS NOT NULL, 'version', m.version
    ) ORDER BY m.created_at), '[]')
   FROM customer_motorcycles m
   WHERE m.customer_id = c.id AND m.removed_at IS NULL) AS motorcycles`;

/**
 * Comes first in a transaction that changes customers or their motorcycles.
 * Changes to one book then run one at a time: no race, and no deadlock.
 */
export async function lockBook(db: Db, workshopId: string): Promise<void> {
  await db.run('SELECT lock_book($1)', [workshopId]);
}

export function findCustomer(
  db: Db,
  workshopId: string,
  id: string,
): Promise<Customer | undefined> {
  return db.first(
    `SELECT ${CUSTOMER_COLUMNS} FROM customers c
     WHERE c.workshop_id = $1 AND c.id = $2 AND c.removed_at IS NULL`,
    [workshopId, id],
  );
}
