import { workDone, type Day, type Order } from '@guaya/domain';
import type { Db } from '../database/db';
import { addWorkshopRecord } from '../motorcycles/workshopRecords';
import { notifyUser } from '../notices/queries';

interface LinkedMotorcycle {
  id: string;
  ownerUserId: string;
}

/** The customer has to match: after a sale, the link is the buyer's. */
const LINKED_MOTORCYCLE = `
  SELECT owned.id, owned.owner_user_id
  FROM customer_motorcycles m JOIN motorcycles owned ON owned.id = m.linked_motorcycle_id
  WHERE m.id = $1 AND m.customer_id = $2`;

export async function tellOwnerItIsReady(db: Db, order: Order): Promise<void> {
  const linked = await db.first<LinkedMotorcycle>(LINKED_MOTORCYCLE, [
    order.motorcycleId,
    order.customerId,
  ]);
  if (linked) {
    await notifyUser(db, linked.ownerUserId, {
      kind: 'orderReady',
      orderId: order.id,
      motorcycleId: linked.id,
    });
  }
}

export async function recordForOwner(
  db: Db,
  order: Order,
  date: Day,
): Promise<void> {
  // Another workshop may be delivering the same motorcycle.
  const linked = await db.first<LinkedMotorcycle>(
    `${LINKED_MOTORCYCLE} FOR NO KEY UPDATE OF owned`,
    [order.motorcycleId, order.customerId],
  );
  if (linked) {
    await addWorkshopRecord(db, {
      motorcycleId: linked.id,
      workshopId: order.workshopId,
      orderId: order.id,
      date,
      km: order.kmIn,
      notes: workDone(order),
      cost: order.total,
      isOilChange: order.isOilChange,
    });
  }
}
