import {
  isSameDocument,
  MAX_FLEET_SIZE,
  type Customer,
  type CustomerAnswer,
  type CustomerConsent,
  type CustomerFields,
  type CustomerMotorcycleFields,
  type IdentityDocument,
  type NamedMotorcycle,
} from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';

type CustomerToInsert = Pick<CustomerFields, 'name' | 'phone'> &
  Partial<CustomerFields & { id: string }>;

type MotorcycleToInsert = NamedMotorcycle &
  Partial<CustomerMotorcycleFields & { id: string }>;

/** Who has a document or a plate already. The app offers to open their record. */
type Holder = { customerId: string; name: string };
type PlateHolder = Holder & { motorcycleId: string; plate: string };

/** A `Customer`, from `customers c`. */
export const CUSTOMER_COLUMNS = `
  c.id, c.name, c.phone, c.other_phones, c.document_type, c.national_id, c.email, c.address, c.notes,
    c.last_visit_at, c.created_at, c.version,
  ARRAY(SELECT to_char(a.start AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
        FROM appointments a WHERE a.customer_id = c.id AND a.status = 'confirmed'
        ORDER BY a.start) AS appointment_times,
  (SELECT coalesce(json_agg(json_build_object(
      'id', m.id, 'plate', m.plate, 'brand', m.brand, 'model', m.model, 'year', m.year,
      'color', m.color, 'currentKm', m.current_km, 'nfcTagId', m.nfc_tag_id,
      'linked', m.linked_motorcycle_id IS NOT NULL, 'version', m.version,
      'orderStatus', (SELECT o.status FROM orders o
                      WHERE o.motorcycle_id = m.id AND o.status NOT IN ('delivered', 'cancelled')
                      ORDER BY o.number DESC LIMIT 1)
    ) ORDER BY m.created_at), '[]')
   FROM customer_motorcycles m
   WHERE m.customer_id = c.id AND m.removed_at IS NULL) AS motorcycles`;

export function answerOf(
  workshopId: string,
  customer: Customer,
): CustomerAnswer {
  const motorcycles = customer.motorcycles.map(motorcycle => ({
    ...motorcycle,
    customerId: customer.id,
  }));
  return { ...customer, workshopId, motorcycles };
}

export async function findCustomer(
  db: Db,
  workshopId: string,
  id: string,
): Promise<CustomerAnswer | undefined> {
  const customer = await db.first<Customer>(
    `SELECT ${CUSTOMER_COLUMNS} FROM customers c
     WHERE c.workshop_id = $1 AND c.id = $2 AND c.removed_at IS NULL`,
    [workshopId, id],
  );
  return customer && answerOf(workshopId, customer);
}

export function getConsent(
  db: Db,
  workshopId: string,
  id: string,
): Promise<CustomerConsent> {
  return db.one(
    `SELECT u.name AS recorded_by, c.consent_recorded_at AS recorded_at
     FROM customers c LEFT JOIN users u ON u.id = c.consent_recorded_by
     WHERE c.workshop_id = $1 AND c.id = $2 AND c.removed_at IS NULL`,
    [workshopId, id],
  );
}

export async function findDocumentHolder(
  db: Db,
  workshopId: string,
  document: IdentityDocument,
): Promise<Holder | undefined> {
  const sameNumber = await db.all<Holder & IdentityDocument>(
    `SELECT id AS customer_id, name, document_type, national_id
     FROM customers WHERE workshop_id = $1 AND national_id = $2`,
    [workshopId, document.nationalId],
  );
  const holder = sameNumber.find(theirs => isSameDocument(theirs, document));
  return holder && { customerId: holder.customerId, name: holder.name };
}

export function findMergedInto(
  db: Db,
  workshopId: string,
  id: string,
): Promise<Holder | undefined> {
  return db.first(
    `SELECT kept.id AS customer_id, kept.name
     FROM customers merged JOIN customers kept ON kept.id = merged.merged_into
     WHERE merged.workshop_id = $1 AND merged.id = $2 AND kept.removed_at IS NULL`,
    [workshopId, id],
  );
}

export function findPlateHolder(
  db: Db,
  workshopId: string,
  plate: string,
): Promise<PlateHolder | undefined> {
  return db.first(
    `SELECT m.customer_id, c.name, m.id AS motorcycle_id, m.plate
     FROM customer_motorcycles m JOIN customers c ON c.id = m.customer_id
     WHERE m.workshop_id = $1 AND m.plate = $2 AND m.removed_at IS NULL`,
    [workshopId, plate],
  );
}

function customerValues(fields: CustomerToInsert): unknown[] {
  const { name, phone, documentType, nationalId, email, address, notes } =
    fields;
  return [
    name,
    phone,
    documentType,
    nationalId,
    email,
    address,
    notes,
    fields.otherPhones ?? [],
  ];
}

/** `recordedBy` is the user who took the customer's consent. */
export async function insertCustomer(
  db: Db,
  workshopId: string,
  recordedBy: string,
  { id = randomUUID(), ...fields }: CustomerToInsert,
): Promise<string> {
  await db.run(
    `INSERT INTO customers (workshop_id, id, consent_recorded_by,
       name, phone, document_type, national_id, email, address, notes, other_phones)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    [workshopId, id, recordedBy, ...customerValues(fields)],
  );
  return id;
}

export async function updateCustomer(
  db: Db,
  workshopId: string,
  id: string,
  fields: CustomerFields,
): Promise<void> {
  await db.run(
    `UPDATE customers SET name = $3, phone = $4, document_type = $5, national_id = $6,
       email = $7, address = $8, notes = $9, other_phones = $10, version = version + 1
     WHERE workshop_id = $1 AND id = $2`,
    [workshopId, id, ...customerValues(fields)],
  );
}

/** Follows whatever gives a customer more motorcycles, in its transaction. */
export async function checkFleetSize(
  db: Db,
  customerId: string,
): Promise<void> {
  const { count } = await db.one<{ count: number }>(
    'SELECT count(*) FROM customer_motorcycles WHERE customer_id = $1 AND removed_at IS NULL',
    [customerId],
  );
  if (count > MAX_FLEET_SIZE) {
    throw new HttpError(422, 'fleetTooLarge', {
      details: { limit: MAX_FLEET_SIZE },
    });
  }
}

function motorcycleValues(fields: MotorcycleToInsert): unknown[] {
  const { plate, brand, model, year, color, currentKm } = fields;
  return [plate, brand, model, year, color, currentKm];
}

export async function insertCustomerMotorcycle(
  db: Db,
  workshopId: string,
  customerId: string,
  { id = randomUUID(), ...fields }: MotorcycleToInsert,
): Promise<string> {
  await db.run(
    `INSERT INTO customer_motorcycles (workshop_id, id, customer_id,
       plate, brand, model, year, color, current_km)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [workshopId, id, customerId, ...motorcycleValues(fields)],
  );
  await checkFleetSize(db, customerId);
  return id;
}

export async function updateCustomerMotorcycle(
  db: Db,
  workshopId: string,
  id: string,
  fields: CustomerMotorcycleFields,
): Promise<void> {
  await db.run(
    `UPDATE customer_motorcycles SET plate = $3, brand = $4, model = $5, year = $6,
       color = $7, current_km = $8, version = version + 1,
       -- The owner agreed to link one plate, so another plate ends the link.
       linked_motorcycle_id = CASE WHEN plate = $3 THEN linked_motorcycle_id END
     WHERE workshop_id = $1 AND id = $2`,
    [workshopId, id, ...motorcycleValues(fields)],
  );
}

/** The row stays for the orders that name it. Its plate and tag are free again. */
export async function removeCustomerMotorcycle(
  db: Db,
  workshopId: string,
  id: string,
): Promise<void> {
  await db.run(
    `UPDATE customer_motorcycles
     SET removed_at = now(), nfc_tag_id = NULL, linked_motorcycle_id = NULL
     WHERE workshop_id = $1 AND id = $2`,
    [workshopId, id],
  );
}

/** Past orders keep the seller, whose app hears no more of the motorcycle. */
export async function transferMotorcycle(
  db: Db,
  workshopId: string,
  motorcycleId: string,
  toCustomerId: string,
): Promise<void> {
  await db.run(
    `UPDATE customer_motorcycles
     SET customer_id = $3, linked_motorcycle_id = NULL, version = version + 1
     WHERE workshop_id = $1 AND id = $2`,
    [workshopId, motorcycleId, toCustomerId],
  );
  await checkFleetSize(db, toCustomerId);
}

/** Answers whether the workshop had a link to that motorcycle. */
export async function unlinkOwnerMotorcycle(
  db: Db,
  workshopId: string,
  ownerMotorcycleId: string,
): Promise<boolean> {
  const unlinked = await db.run(
    `UPDATE customer_motorcycles SET linked_motorcycle_id = NULL
     WHERE workshop_id = $1 AND linked_motorcycle_id = $2`,
    [workshopId, ownerMotorcycleId],
  );
  return unlinked > 0;
}

/** A record made in a hurry gets the phone, brand and line that the owner's app has. */
async function completeFromOwner(
  db: Db,
  customerMotorcycleId: string,
): Promise<void> {
  await db.run(
    `UPDATE customer_motorcycles m
     SET brand = coalesce(m.brand, theirs.brand), model = coalesce(m.model, theirs.model),
       version = m.version + 1
     FROM motorcycles theirs
     WHERE m.id = $1 AND theirs.id = m.linked_motorcycle_id AND (m.brand IS NULL OR m.model IS NULL)`,
    [customerMotorcycleId],
  );
  await db.run(
    `UPDATE customers c SET phone = u.phone, version = c.version + 1
     FROM customer_motorcycles m
     JOIN motorcycles theirs ON theirs.id = m.linked_motorcycle_id
     JOIN users u ON u.id = theirs.owner_user_id
     WHERE m.id = $1 AND c.id = m.customer_id AND c.phone IS NULL`,
    [customerMotorcycleId],
  );
}

/** Replaces any link that either motorcycle had in this workshop. Null unlinks. */
export async function linkMotorcycle(
  db: Db,
  workshopId: string,
  customerMotorcycleId: string,
  ownerMotorcycleId: string | null,
): Promise<void> {
  if (ownerMotorcycleId) {
    await unlinkOwnerMotorcycle(db, workshopId, ownerMotorcycleId);
  }
  await db.run(
    'UPDATE customer_motorcycles SET linked_motorcycle_id = $3 WHERE workshop_id = $1 AND id = $2',
    [workshopId, customerMotorcycleId, ownerMotorcycleId],
  );
  await completeFromOwner(db, customerMotorcycleId);
}
