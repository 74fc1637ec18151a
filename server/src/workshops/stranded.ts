import {
  bogotaInstant,
  instantSchema,
  type Appointment,
  type ItemsPage,
  type PageQuery,
} from '@guaya/domain';
import { APPOINTMENTS_OF } from '../appointments/sqlFragments';
import type { Db } from '../database/db';
import { readCursor, toItemsPage } from '../http/paging';
import { bookableDays, hasSlotAt } from './calendar';
import { readCalendar } from './calendarQueries';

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
  const calendar = await readCalendar(db, workshopId, bookableDays(now));
  const starts = Object.keys(calendar.held)
    .map(slot => bogotaInstant(slot.slice(0, 10), slot.slice(11)))
    .filter(start => !hasSlotAt(calendar, start));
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
