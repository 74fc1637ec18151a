import type { Customer, CustomerMotorcycle } from '@guaya/domain';
import { cancelUpcomingOfCustomer } from '../appointments/bulkCancellation';
import type { Db } from '../database/db';
import { getCustomer, type WorkshopContext } from './context';

/** Drawn as a plate with its characters struck out. */
const ERASED_PLATE = '------';

/** The SQL that erases each field, or null where it says nothing of the person. */
type Erasure<Erased> = Record<keyof Erased, string | null>;

const CUSTOMER_ERASURE: Erasure<Customer> = {
  id: null,
  name: `name = ''`,
  phone: 'phone = NULL',
  otherPhones: `other_phones = '{}'`,
  documentType: 'document_type = NULL',
  nationalId: 'national_id = NULL',
  email: 'email = NULL',
  address: 'address = NULL',
  notes: 'notes = NULL',
  // They have rows of their own.
  motorcycles: null,
  appointmentTimes: null,
  lastVisitAt: 'last_visit_at = NULL',
  createdAt: null,
  version: null,
};

const MOTORCYCLE_ERASURE: Erasure<CustomerMotorcycle> = {
  id: null,
  orderStatus: null,
  // `blankMotorcycles` decides whether it can go.
  plate: null,
  brand: null,
  model: null,
  year: 'year = NULL',
  color: 'color = NULL',
  currentKm: 'current_km = NULL',
  nfcTagId: 'nfc_tag_id = NULL',
  linked: 'linked_motorcycle_id = NULL',
  version: null,
};

function assignmentsOf(erasure: Record<string, string | null>): string {
  return Object.values(erasure).filter(Boolean).join(', ');
}

export async function blankCustomers(
  db: Db,
  workshopId: string,
  ids: string[],
): Promise<void> {
  await db.run(
    `UPDATE customers SET ${assignmentsOf(CUSTOMER_ERASURE)}, consent_recorded_by = NULL, removed_at = now()
     WHERE workshop_id = $1 AND id = ANY($2)`,
    [workshopId, ids],
  );
}

/** Free text may hold a name or a phone. An order's lines stay, being its amounts. */
async function blankHistory(
  db: Db,
  workshopId: string,
  ids: string[],
): Promise<void> {
  await db.run(
    `UPDATE appointments SET reason = '', closing_reason = NULL, customer_motorcycle_id = NULL
     WHERE workshop_id = $1 AND customer_id = ANY($2)`,
    [workshopId, ids],
  );
  await db.run(
    `UPDATE orders SET complaint = '', version = version + 1
     WHERE workshop_id = $1 AND customer_id = ANY($2)`,
    [workshopId, ids],
  );
  await db.run(
    `DELETE FROM media WHERE order_id IN
       (SELECT id FROM orders WHERE workshop_id = $1 AND customer_id = ANY($2))`,
    [workshopId, ids],
  );
}

/**
 * A motorcycle that changed hands is on two people's orders. The erased one's
 * get a blank of their own, so that the plate leads to none of them.
 */
async function detachSharedMotorcycles(
  db: Db,
  workshopId: string,
  ids: string[],
): Promise<void> {
  await db.run(
    `WITH shared AS (
       SELECT o.id AS order_id, gen_random_uuid() AS id, o.customer_id, m.brand, m.model
       FROM orders o JOIN customer_motorcycles m ON m.id = o.motorcycle_id
       WHERE o.workshop_id = $1 AND o.customer_id = ANY($2) AND m.plate <> $3
     ), blanks AS (
       INSERT INTO customer_motorcycles (id, workshop_id, customer_id, brand, model, plate, removed_at)
       SELECT id, $1, customer_id, brand, model, $3, now() FROM shared
     )
     UPDATE orders o SET motorcycle_id = shared.id FROM shared WHERE o.id = shared.order_id`,
    [workshopId, ids, ERASED_PLATE],
  );
}

/**
 * The rows stay for the orders that point to them. A plate leads to its owner,
 * so it goes too, unless it is also on an order of someone still in the book.
 */
async function blankMotorcycles(
  db: Db,
  workshopId: string,
  ids: string[],
): Promise<void> {
  await db.run(
    `UPDATE customer_motorcycles SET ${assignmentsOf(MOTORCYCLE_ERASURE)}, removed_at = now()
     WHERE workshop_id = $1 AND customer_id = ANY($2)`,
    [workshopId, ids],
  );
  await db.run(
    `UPDATE customer_motorcycles m SET plate = $2
     FROM customers holder
     WHERE holder.workshop_id = $1 AND holder.removed_at IS NOT NULL
       AND m.customer_id = holder.id AND m.plate <> $2
       AND NOT EXISTS (
         SELECT FROM orders o JOIN customers c ON c.id = o.customer_id
         WHERE o.workshop_id = $1 AND o.motorcycle_id = m.id AND c.removed_at IS NULL)`,
    [workshopId, ERASED_PLATE],
  );
}

/** Takes the same few statements however many there are. */
export async function eraseCustomers(
  db: Db,
  workshopId: string,
  ids: string[],
): Promise<void> {
  await blankCustomers(db, workshopId, ids);
  await blankHistory(db, workshopId, ids);
  await blankMotorcycles(db, workshopId, ids);
  await detachSharedMotorcycles(db, workshopId, ids);
  await db.run('UPDATE workshops SET erasures = erasures + 1 WHERE id = $1', [
    workshopId,
  ]);
}

/** The accounts that customer `$2` has linked or booked from. */
const OWNERS_OF_CUSTOMER = `
  SELECT owner_user_id FROM appointments WHERE customer_id = $2
  UNION SELECT owned.owner_user_id FROM customer_motorcycles m
  JOIN motorcycles owned ON owned.id = m.linked_motorcycle_id WHERE m.customer_id = $2`;

/** What they sent from their app shows the name and phone of their account. */
async function dropWhatTheySent(
  { db, workshopId }: WorkshopContext,
  customerId: string,
): Promise<void> {
  // Once filed under the customer, a request is cancelled and blanked with the rest.
  await db.run(
    `UPDATE appointments SET customer_id = $2
     WHERE workshop_id = $1 AND customer_id IS NULL AND owner_user_id IN (${OWNERS_OF_CUSTOMER})`,
    [workshopId, customerId],
  );
  await db.run(
    `DELETE FROM inquiries WHERE workshop_id = $1 AND owner_user_id IN (${OWNERS_OF_CUSTOMER})`,
    [workshopId, customerId],
  );
  await db.run(
    `DELETE FROM blocked_owners WHERE workshop_id = $1 AND owner_user_id IN (${OWNERS_OF_CUSTOMER})`,
    [workshopId, customerId],
  );
  await db.run(
    `DELETE FROM link_codes l USING motorcycles claimed
     WHERE l.workshop_id = $1 AND claimed.id = l.motorcycle_id
       AND claimed.owner_user_id IN (${OWNERS_OF_CUSTOMER})`,
    [workshopId, customerId],
  );
}

export async function eraseCustomer(
  context: WorkshopContext,
  id: string,
): Promise<void> {
  await getCustomer(context, id);
  await dropWhatTheySent(context, id);
  await cancelUpcomingOfCustomer(context.db, id, context.now);
  await eraseCustomers(context.db, context.workshopId, [id]);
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
