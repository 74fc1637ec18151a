import type { BookChanges, Customer } from '@guaya/domain';
import { CUSTOMER_COLUMNS } from '../customers/queries';
import type { Db } from '../database/db';

/** Cuts short a page of customers who all have large fleets. */
const MAX_MOTORCYCLES_A_PAGE = 5_000;

type ChangedCustomer = Customer & {
  revision: string;
  isRemoved: boolean;
  place: number;
  motorcyclesSoFar: number;
};

async function currentRevision(
  db: Db,
  workshopId: string,
): Promise<string | null> {
  const revision = await db.first<{ id: string }>(
    `SELECT id FROM book_revisions
     WHERE number = (SELECT max(revision) FROM customers WHERE workshop_id = $1)`,
    [workshopId],
  );
  return revision?.id ?? null;
}

/** The next changes after a revision. One that the database does not know starts over. */
export async function listBookChanges(
  db: Db,
  workshopId: string,
  since: string | null,
  limit: number,
): Promise<BookChanges> {
  if (since === (await currentRevision(db, workshopId))) {
    return {
      startsOver: false,
      customers: [],
      removedIds: [],
      revision: since,
      hasMore: false,
    };
  }
  const known = await db.first<{ number: number }>(
    'SELECT number FROM book_revisions WHERE id = $1',
    [since],
  );
  const rows = await db.all<ChangedCustomer>(
    `SELECT * FROM (
       SELECT *, sum(json_array_length(motorcycles)) OVER (ORDER BY place) AS motorcycles_so_far
       FROM (
         SELECT ${CUSTOMER_COLUMNS}, c.removed_at IS NOT NULL AS is_removed,
           row_number() OVER (ORDER BY c.revision) AS place,
           (SELECT id FROM book_revisions WHERE number = c.revision) AS revision
         FROM customers c WHERE c.workshop_id = $1 AND c.revision > $2
         ORDER BY c.revision LIMIT $3) changed
     ) counted
     WHERE motorcycles_so_far - json_array_length(motorcycles) < ${MAX_MOTORCYCLES_A_PAGE} ORDER BY place`,
    [workshopId, known?.number ?? 0, limit],
  );

  const changes: BookChanges = {
    startsOver: !known,
    customers: [],
    removedIds: [],
    revision: known ? since : null,
    hasMore: false,
  };
  for (const {
    revision,
    isRemoved,
    motorcyclesSoFar,
    place,
    ...customer
  } of rows) {
    changes.hasMore =
      place === limit || motorcyclesSoFar >= MAX_MOTORCYCLES_A_PAGE;
    changes.revision = revision;
    if (isRemoved) {
      changes.removedIds.push(customer.id);
    } else {
      changes.customers.push(customer);
    }
  }
  return changes;
}

/** One at most. */
export function listCustomersWithTag(
  db: Db,
  workshopId: string,
  nfcTagId: string,
): Promise<Customer[]> {
  return db.all(
    `SELECT ${CUSTOMER_COLUMNS} FROM customers c WHERE c.id =
       (SELECT customer_id FROM customer_motorcycles WHERE workshop_id = $1 AND nfc_tag_id = $2)`,
    [workshopId, nfcTagId],
  );
}

/** No form edits the tag, so the version stays and an open edit still saves. */
export async function setTag(
  db: Db,
  workshopId: string,
  motorcycleId: string,
  nfcTagId: string | null,
): Promise<void> {
  await db.run(
    'UPDATE customer_motorcycles SET nfc_tag_id = $3 WHERE workshop_id = $1 AND id = $2',
    [workshopId, motorcycleId, nfcTagId],
  );
}
