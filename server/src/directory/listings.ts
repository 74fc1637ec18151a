import {
  bogotaDay,
  listingDay,
  type Day,
  type Listing,
  type User,
} from '@guaya/domain';
import type { Db } from '../database/db';
import type { BookingSettings } from '../workshops/calendarQueries';
import { holidayOn } from '../workshops/holidays';

export const LISTING_COLUMNS = `
  id, name, address, city, lat, lon, phone, services, prices, hours, logo_key,
  opens_on_holidays, closed_dates, capacity, min_notice_minutes`;

export type ListingRow = Omit<Listing, 'today' | 'distanceKm'> &
  BookingSettings;

/** An unlisted workshop exists for its own staff only. */
const VISIBLE_WORKSHOP = 'workshops WHERE id = $1 AND (listed OR id = $2)';

export function toListing(
  row: ListingRow,
  today: Day,
  distanceKm: number | null,
): Listing {
  return {
    ...row,
    closedDates: row.closedDates.filter(({ to }) => to >= today),
    today: listingDay(row, today, holidayOn),
    distanceKm,
  };
}

export async function checkVisible(
  db: Db,
  viewer: User,
  id: string,
): Promise<void> {
  await db.one(`SELECT FROM ${VISIBLE_WORKSHOP}`, [id, viewer.workshopId]);
}

export async function getListing(
  db: Db,
  viewer: User,
  id: string,
  now: Date,
): Promise<Listing> {
  const row = await db.one<ListingRow>(
    `SELECT ${LISTING_COLUMNS} FROM ${VISIBLE_WORKSHOP}`,
    [id, viewer.workshopId],
  );
  return toListing(row, bogotaDay(now), null);
}
