import { cancelUpcomingOfCustomer } from '../appointments/leaving';
import type { Db } from '../database/db';
import { customerIn, type Book } from './book';

export async function blankCustomers(
  db: Db,
  workshopId: string,
  ids: string[],
): Promise<void> {
  await db.run(
    `UPDATE customers SET name = '', phone = '', document_type = NULL, national_id = NULL,
       email = NULL, address = NULL, notes = NULL, last_visit_at = NULL, removed_at = now()
     WHERE workshop_id = $1 AND id = ANY($2)`,
    [workshopId, ids],
  );
}

/** Their motorcycles stay as removed rows, which orders name by plate. */
async function eraseCustomers(
  db: Db,
  workshopId: string,
  ids: string[],
): Promise<void> {
  await blankCustomers(db, workshopId, ids);
  await db.run(
    `UPDATE customer_motorcycles SET removed_at = now(), nfc_tag_id = NULL, linked_motorcycle_id = NULL
     WHERE workshop_id = $1 AND customer_id = ANY($2)`,
    [workshopId, ids],
  );
  await db.run(
    `DELETE FROM media WHERE order_id IN
       (SELECT id FROM orders WHERE workshop_id = $1 AND customer_id = ANY($2))`,
    [workshopId, ids],
  );
}

export async function eraseCustomer(book: Book, id: string): Promise<void> {
  await customerIn(book, id);
  await cancelUpcomingOfCustomer(book.db, id, book.now);
  await eraseCustomers(book.db, book.workshopId, [id]);
}

export async function eraseAllCustomers(
  db: Db,
  workshopId: string,
): Promise<void> {
  const customers = await db.all<{ id: string }>(
    'SELECT id FROM customers WHERE workshop_id = $1 AND removed_at IS NULL',
    [workshopId],
  );
  await eraseCustomers(
    db,
    workshopId,
    customers.map(({ id }) => id),
  );
}
