import type { LineFields, NewOrder } from '@guaya/domain';
import { getCustomer, type WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';

export async function checkMotorcycle(
  context: WorkshopContext,
  { customerId, motorcycleId }: NewOrder,
): Promise<void> {
  await getCustomer(context, customerId);
  const motorcycle = await context.db.one<{ customerId: string }>(
    `SELECT customer_id FROM customer_motorcycles
     WHERE workshop_id = $1 AND id = $2 AND removed_at IS NULL`,
    [context.workshopId, motorcycleId],
  );
  if (motorcycle.customerId !== customerId) {
    throw new HttpError(422, 'motorcycleChangedHands');
  }
}

export async function checkMechanic(
  db: Db,
  workshopId: string,
  mechanicId: string | null,
): Promise<void> {
  if (!mechanicId) {
    return;
  }
  const mechanic = await db.first<{ active: boolean }>(
    `SELECT active FROM users WHERE workshop_id = $1 AND id = $2 AND role = 'mechanic'`,
    [workshopId, mechanicId],
  );
  if (!mechanic) {
    throw HttpError.ofField(404, 'mechanicId', 'notFound');
  }
  if (!mechanic.active) {
    throw HttpError.ofField(422, 'mechanicId', 'mechanicInactive');
  }
}

export async function checkItems(
  { db, workshopId }: WorkshopContext,
  lines: LineFields[],
): Promise<void> {
  const items = await db.all<{ id: string }>(
    'SELECT id FROM inventory_items WHERE workshop_id = $1 AND id = ANY($2)',
    [workshopId, lines.map(line => line.itemId)],
  );
  const ownIds = new Set(items.map(item => item.id));
  const stray = lines.findIndex(({ itemId }) => itemId && !ownIds.has(itemId));
  if (stray >= 0) {
    throw HttpError.ofField(404, `lines.${stray}.itemId`, 'itemGone');
  }
}
