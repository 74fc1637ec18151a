import {
  bogotaInstant,
  instantSchema,
  orderSearchTerms,
  type ItemsPage,
  type Order,
  type OrderQuery,
} from '@guaya/domain';
import { z } from 'zod';
import { bindInto } from '../database/binding';
import type { Db } from '../database/db';
import { firstMatches } from '../database/firstMatches';
import { readCursor, toItemsPage } from '../http/paging';
import { ORDER_COLUMNS, ORDER_JOINS } from './queries';
import { IS_OPEN, type OrderScope } from './scope';

const sortKeySchema = z.object({
  number: z.int32(),
  deliveredAt: instantSchema.nullable(),
});

/** The words hold only letters and digits, so none can be read as an operator. */
function tsQueryOf(q: string): string {
  return orderSearchTerms(q)
    .map(({ word, isPrefix }) => (isPrefix ? `${word}:*` : word))
    .join(' & ');
}

/** Newest first. A list of delivered orders goes by when they were delivered. */
export async function listOrders(
  db: Db,
  scope: OrderScope,
  { limit, cursor, ...filter }: OrderQuery,
): Promise<ItemsPage<Order>> {
  const { status, customerId, motorcycleId, deliveredSince, q } = filter;
  const isByDelivery = status === 'delivered' || deliveredSince !== undefined;
  const last = readCursor(cursor, sortKeySchema);

  // Only the filters in use go into the statement, so each gets its own index.
  const values: unknown[] = [];
  const bind = bindInto(values);
  const conditions = [`o.workshop_id = ${bind(scope.workshopId)}`];
  if (scope.mechanicId) {
    conditions.push(`o.mechanic_id = ${bind(scope.mechanicId)}`);
  }
  if (customerId) {
    conditions.push(`o.customer_id = ${bind(customerId)}`);
  }
  if (motorcycleId) {
    conditions.push(`o.motorcycle_id = ${bind(motorcycleId)}`);
  }

  if (status === 'open') {
    conditions.push(IS_OPEN);
  } else if (status === 'delivered') {
    conditions.push('o.delivered_at IS NOT NULL');
  } else if (status) {
    conditions.push(`o.status = ${bind(status)}`);
  }
  if (deliveredSince) {
    conditions.push(`o.delivered_at >= ${bind(bogotaInstant(deliveredSince))}`);
  }
  if (last && isByDelivery) {
    conditions.push(
      `(o.delivered_at, o.number) < (${bind(last.deliveredAt)}, ${bind(last.number)})`,
    );
  } else if (last) {
    conditions.push(`o.number < ${bind(last.number)}`);
  }

  const sorting = isByDelivery
    ? 'o.delivered_at DESC, o.number DESC'
    : 'o.number DESC';
  const list = {
    listed: conditions.join(' AND '),
    sorting,
    limit: bind(limit + 1),
  };
  const onPage = q
    ? firstMatches({
        ...list,
        table: 'orders',
        alias: 'o',
        matches: `o.search_words @@ ${bind(tsQueryOf(q))}::tsquery`,
      })
    : list.listed;
  const rows = await db.all<Order>(
    `SELECT ${ORDER_COLUMNS} FROM orders o ${ORDER_JOINS}
     WHERE ${onPage} ORDER BY ${sorting} LIMIT ${list.limit}`,
    values,
  );
  return toItemsPage(rows, limit, ({ number, deliveredAt }) => ({
    number,
    deliveredAt,
  }));
}
