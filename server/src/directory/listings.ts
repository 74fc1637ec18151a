import {
  bogotaDay,
  listingDay,
  type Day,
  type Listing,
  type User,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { holidayOn } from '../workshops/holidays';

/** A listing's columns that are not also its calendar's. */
export const PROFILE_COLUMNS =
  'name, address, city, lat, lon, phone, to_json(services) AS services, prices, logo_key';

export type ListingRow = Omit<Listing, 'today' | 'distanceKm'>;

/** An unlisted workshop exists for its own staff only. */
const VISIBLE_WORKSHOP = 'workshops WHERE id = $1 AND (listed OR id = $2)';

export function toListing(
  row: ListingRow,
  today: Day,
  distanceKm: number | null,
): Listing {
  return {
    id: row.id,
    name: row.name,
    address: row.address,
    city: row.city,
    lat: row.lat,
    lon: row.lon,
    phone: row.phone,
    services: row.services,
    prices: row.prices,
    hours: row.hours,
    logoKey: row.logoKey,
    opensOnHolidays: row.opensOnHolidays,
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
    `SELECT id, hours, opens_on_holidays, closed_dates, ${PROFILE_COLUMNS}
     FROM ${VISIBLE_WORKSHOP}`,
    [id, viewer.workshopId],
  );
  return toListing(row, bogotaDay(now), null);
}
