import {
  instantSchema,
  type Appointment,
  type ItemsPage,
  type PageQuery,
} from '@guaya/domain';
import { APPOINTMENTS_OF } from '../appointments/sqlFragments';
import type { Db } from '../database/db';
import { readCursor, toItemsPage } from '../http/paging';
import { heldOutsideHours } from './calendar';

/**
 * Worked out on each read, so an appointment stays here until it is moved or
 * cancelled, or the workshop opens at its time again.
 */
export async function listStranded(
  db: Db,
  workshopId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<ItemsPage<Appointment>> {
  const after = readCursor(cursor, instantSchema) ?? now;
  const starts = await heldOutsideHours(db, workshopId, now);
  if (starts.length === 0) {
    return { items: [], nextCursor: null };
  }
  const rows = await db.all<Appointment>(
    `${APPOINTMENTS_OF.workshop}
       AND a.status = 'confirmed' AND a.start = ANY($3) AND a.start > $4
     ORDER BY a.start LIMIT $5`,
    [workshopId, now, starts, after, limit + 1],
  );
  return toItemsPage(rows, limit, ({ start }) => start);
}
