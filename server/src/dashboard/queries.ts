import { firstOfMonth, type Dashboard, type Day } from '@guaya/domain';
import type { Db } from '../database/db';
import { IN_SCOPE, IS_OPEN, type OrderScope } from '../orders/scope';

export function getFigures(
  db: Db,
  { workshopId, mechanicId }: OrderScope,
  today: Day,
): Promise<Dashboard> {
  return db.one(
    `SELECT $3::date AS day, coalesce(sum(count), 0) AS open_orders,
       coalesce(json_object_agg(status, count), '{}') AS open_by_status,
       (SELECT max(number) FROM orders WHERE workshop_id = $1) IS NOT NULL AS has_orders,
       (SELECT count(*) FROM inventory_items
        WHERE workshop_id = $1 AND qty <= min_qty) AS critical_stock,
       (SELECT coalesce(sum(total), 0) FROM daily_income
        WHERE workshop_id = $1 AND day = $3) AS income_today,
       (SELECT coalesce(sum(total), 0) FROM daily_income
        WHERE workshop_id = $1 AND day BETWEEN $4 AND $3) AS income_this_month
     FROM (
       SELECT status, count(*) FROM orders o WHERE ${IN_SCOPE} AND ${IS_OPEN} GROUP BY status
     ) by_status`,
    [workshopId, mechanicId, today, firstOfMonth(today)],
  );
}
