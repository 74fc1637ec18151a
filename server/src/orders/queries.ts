import {
  bookMileageAfter,
  isOpenStatus,
  orderTotal,
  type LineFields,
  type NewOrder,
  type Order,
  type OrderFields,
  type OrderStatus,
} from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import type { WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';
import { onViolation } from '../database/errors';
import { HttpError, orNotFound } from '../http/HttpError';
import { IN_SCOPE, type OrderScope } from './scope';

/** An `Order`, from `orders o` and `ORDER_JOINS`. Erasure blanks a name and a phone. */
export const ORDER_COLUMNS = `
  o.id, o.workshop_id, o.number, o.status, o.customer_id, o.motorcycle_id, o.mechanic_id,
  o.km_in, o.complaint, o.is_oil_change, o.total, o.deposit, o.promised_on, o.created_at,
  o.delivered_at, o.receipt_key, o.version,
  o.receipt_is_current, c.other_phones AS customer_other_phones, m.plate, m.brand, m.model,
  nullif(c.name, '') AS customer_name, nullif(c.phone, '') AS customer_phone,
  c.address AS customer_address,
  (SELECT name FROM users WHERE id = o.mechanic_id) AS mechanic_name,
  (SELECT active FROM users WHERE id = o.mechanic_id) IS FALSE AS is_mechanic_deactivated,
  CASE
    -- Not EXISTS, for which a list's plan reads every workshop's records.
    WHEN (SELECT true FROM service_records WHERE order_id = o.id) THEN 'linked'
    WHEN m.customer_id <> o.customer_id OR m.removed_at IS NOT NULL THEN 'gone'
    WHEN m.linked_motorcycle_id IS NOT NULL AND o.delivered_at IS NULL THEN 'linked'
    ELSE 'unlinked'
  END AS link,
  (SELECT coalesce(json_agg(line), '[]') FROM (
     SELECT id, kind, item_id AS "itemId", description, qty, unit_price AS "unitPrice",
       (SELECT qty FROM inventory_items WHERE id = item_id) AS "inStock"
     FROM order_lines WHERE order_id = o.id ORDER BY position
   ) line) AS lines`;

export const ORDER_JOINS = `
  JOIN customers c ON c.id = o.customer_id
  JOIN customer_motorcycles m ON m.id = o.motorcycle_id`;

export function findOrder(
  db: Db,
  { workshopId, mechanicId }: OrderScope,
  id: string,
): Promise<Order | undefined> {
  return db.first(
    `SELECT ${ORDER_COLUMNS} FROM orders o ${ORDER_JOINS} WHERE ${IN_SCOPE} AND o.id = $3`,
    [workshopId, mechanicId, id],
  );
}

export async function getOrder(
  db: Db,
  scope: OrderScope,
  id: string,
): Promise<Order> {
  return orNotFound(await findOrder(db, scope, id));
}

async function insertLines(
  db: Db,
  orderId: string,
  lines: LineFields[],
): Promise<void> {
  await db.run(
    `INSERT INTO order_lines (order_id, kind, item_id, description, qty, unit_price, id, position)
     SELECT $1, * FROM unnest($2::text[], $3::uuid[], $4::text[], $5::numeric[], $6::bigint[], $7::uuid[])
       WITH ORDINALITY`,
    [
      orderId,
      lines.map(line => line.kind),
      lines.map(line => line.itemId),
      lines.map(line => line.description),
      lines.map(line => line.qty),
      lines.map(line => line.unitPrice),
      lines.map(line => line.id ?? randomUUID()),
    ],
  );
}

/** The workshop's lock keeps two orders from taking the same number. */
export async function insertOrder(
  { db, workshopId, now }: WorkshopContext,
  id: string,
  order: NewOrder,
): Promise<void> {
  await db
    .run(
      `INSERT INTO orders (workshop_id, id, created_at, customer_id, motorcycle_id, mechanic_id,
         appointment_id, km_in, complaint, is_oil_change, total, deposit, promised_on, number)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13,
         (SELECT coalesce(max(number), 0) + 1 FROM orders WHERE workshop_id = $1))`,
      [
        workshopId,
        id,
        now,
        order.customerId,
        order.motorcycleId,
        order.mechanicId,
        order.appointmentId,
        order.kmIn,
        order.complaint,
        order.isOilChange,
        orderTotal(order.lines),
        order.deposit,
        order.promisedOn,
      ],
    )
    .catch(
      onViolation(
        'one_order_an_appointment',
        () => new HttpError(409, 'appointmentHasOrder'),
      ),
    );
  await insertLines(db, id, order.lines);
}

export async function updateOrder(
  db: Db,
  id: string,
  { kmIn, complaint, isOilChange, lines, deposit, promisedOn }: OrderFields,
): Promise<void> {
  await db.run(
    `UPDATE orders SET km_in = $2, complaint = $3, is_oil_change = $4, total = $5,
       deposit = $6, promised_on = $7, receipt_is_current = false, version = version + 1
     WHERE id = $1`,
    [id, kmIn, complaint, isOilChange, orderTotal(lines), deposit, promisedOn],
  );
  await db.run('DELETE FROM order_lines WHERE order_id = $1', [id]);
  await insertLines(db, id, lines);
}

export async function setStatus(
  db: Db,
  id: string,
  status: OrderStatus,
  now: Date,
): Promise<void> {
  await db.run(
    `UPDATE orders SET status = $2, delivered_at = $3,
       receipt_is_current = receipt_is_current AND $4
     WHERE id = $1`,
    [id, status, status === 'delivered' ? now : null, isOpenStatus(status)],
  );
}

export async function setMechanic(
  db: Db,
  id: string,
  mechanicId: string | null,
): Promise<void> {
  await db.run('UPDATE orders SET mechanic_id = $2 WHERE id = $1', [
    id,
    mechanicId,
  ]);
}

export async function noteVisit(
  { db, workshopId, now }: WorkshopContext,
  customerId: string,
): Promise<void> {
  await db.run(
    'UPDATE customers SET last_visit_at = $3 WHERE workshop_id = $1 AND id = $2',
    [workshopId, customerId, now],
  );
}

export async function noteMileage(
  { db, workshopId }: WorkshopContext,
  motorcycleId: string,
  km: number,
  mistyped?: number,
): Promise<void> {
  const { currentKm } = await db.one<{ currentKm: number | null }>(
    'SELECT current_km FROM customer_motorcycles WHERE workshop_id = $1 AND id = $2',
    [workshopId, motorcycleId],
  );
  await db.run(
    `UPDATE customer_motorcycles SET current_km = $2, version = version + 1
     WHERE id = $1 AND current_km IS DISTINCT FROM $2`,
    [motorcycleId, bookMileageAfter(currentKm, km, mistyped)],
  );
}
