import {
  isSameDocument,
  type Customer,
  type CustomerAnswer,
  type CustomerConsent,
  type CustomerFields,
  type IdentityDocument,
} from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import type { Db } from '../database/db';

type CustomerToInsert = Pick<CustomerFields, 'name' | 'phone'> &
  Partial<CustomerFields & { id: string }>;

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
