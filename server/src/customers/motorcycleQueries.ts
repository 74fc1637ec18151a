import {
  MAX_FLEET_SIZE,
  type CustomerMotorcycleFields,
  type NamedMotorcycle,
} from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';

type MotorcycleToInsert = NamedMotorcycle &
  Partial<CustomerMotorcycleFields & { id: string }>;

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
