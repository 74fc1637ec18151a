import type { Customer, LinkClaim, LinkedWorkshop } from '@guaya/domain';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { CUSTOMER_COLUMNS, findPlateHolder } from './queries';

/** Replaces the motorcycle's last code. False if another has this very code. */
export async function storeLinkCode(
  db: Db,
  motorcycleId: string,
  codeHash: string,
  expiresAt: Date,
): Promise<boolean> {
  await db.run(
    'DELETE FROM link_codes WHERE motorcycle_id = $1 AND workshop_id IS NULL',
    [motorcycleId],
  );
  const stored = await db.run(
    `INSERT INTO link_codes (motorcycle_id, code_hash, expires_at)
     VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
    [motorcycleId, codeHash, expiresAt],
  );
  return stored > 0;
}

/** Uses the code up, leaving a claim that only this workshop can spend. */
export function claimLinkCode(
  db: Db,
  workshopId: string,
  codeHash: string,
  now: Date,
  claimExpiresAt: Date,
): Promise<LinkClaim | undefined> {
  return db.first(
    `UPDATE link_codes l SET code_hash = NULL, workshop_id = $1, expires_at = $4
     FROM motorcycles m JOIN users u ON u.id = m.owner_user_id
     WHERE m.id = l.motorcycle_id AND l.code_hash = $2 AND l.expires_at > $3
     RETURNING l.id, json_build_object('name', u.name, 'phone', u.phone) AS owner,
       json_build_object('plate', m.plate, 'brand', m.brand, 'model', m.model,
         'year', m.year, 'currentKm', greatest(m.current_km, (
           SELECT max(km) FROM service_records WHERE motorcycle_id = m.id AND counts_as_mileage
         ))) AS motorcycle`,
    [workshopId, codeHash, now, claimExpiresAt],
  );
}

/** The owner's motorcycle that the claim was for. */
export function spendClaim(
  db: Db,
  workshopId: string,
  claimId: string,
  now: Date,
): Promise<{ id: string; plate: string } | undefined> {
  return db.first(
    `DELETE FROM link_codes l USING motorcycles m
     WHERE m.id = l.motorcycle_id AND l.workshop_id = $1 AND l.id = $2 AND l.expires_at > $3
     RETURNING m.id, m.plate`,
    [workshopId, claimId, now],
  );
}

export async function deleteClaims(
  db: Db,
  workshopId: string,
  motorcycleId: string,
): Promise<void> {
  await db.run(
    'DELETE FROM link_codes WHERE workshop_id = $1 AND motorcycle_id = $2',
    [workshopId, motorcycleId],
  );
}

export async function correctPlate(
  db: Db,
  workshopId: string,
  motorcycleId: string,
  plate: string,
): Promise<void> {
  const details = await findPlateHolder(db, workshopId, plate);
  if (details) {
    throw new HttpError(409, 'plateInBook', { details });
  }
  await db.run(
    `UPDATE customer_motorcycles SET plate = $3, version = version + 1
     WHERE workshop_id = $1 AND id = $2`,
    [workshopId, motorcycleId, plate],
  );
}

/** Whoever has the motorcycle's plate, and a few who share its owner's phone. */
export function listCandidates(
  db: Db,
  workshopId: string,
  {
    motorcycle,
    owner,
  }: { motorcycle: { plate: string }; owner: { phone: string } },
): Promise<Customer[]> {
  // MATERIALIZED keeps the limit from tempting the planner to scan the book.
  return db.all(
    `WITH with_phone AS MATERIALIZED (
       SELECT id FROM customers
       WHERE workshop_id = $1 AND (phone = $3 OR other_phones @> ARRAY[$3]))
     SELECT ${CUSTOMER_COLUMNS} FROM customers c WHERE c.id IN (
       SELECT customer_id FROM customer_motorcycles
       WHERE workshop_id = $1 AND plate = $2 AND removed_at IS NULL
              UNION (SELECT id FROM with_phone LIMIT 5)
     ) ORDER BY c.name`,
    [workshopId, motorcycle.plate, owner.phone],
  );
}

export function listLinkedWorkshops(
  db: Db,
  motorcycleId: string,
  afterId: string | undefined,
  count: number,
): Promise<LinkedWorkshop[]> {
  return db.all(
    `SELECT w.id, w.name, w.city
     FROM customer_motorcycles m JOIN workshops w ON w.id = m.workshop_id
     WHERE m.linked_motorcycle_id = $1 AND ($2::uuid IS NULL OR w.id > $2)
     ORDER BY w.id LIMIT $3`,
    [motorcycleId, afterId, count],
  );
}
