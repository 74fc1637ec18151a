import {
  MIDDLE_OF_COLOMBIA,
  bogotaDay,
  idSchema,
  type Coordinates,
  type DirectoryQuery,
  type ItemsPage,
  type Listing,
} from '@guaya/domain';
import { z } from 'zod';
import { bindInto } from '../database/binding';
import type { Db } from '../database/db';
import { readCursor, toItemsPage } from '../http/paging';
import { conditionOf } from './filters';
import { LISTING_COLUMNS, toListing, type ListingRow } from './listings';

const EARTH_RADIUS_KM = 6371;

/** `rank` is the distance on the map. */
type RankedRow = ListingRow & { rank: number };

const sortKeySchema = z.tuple([z.number(), idSchema]);

function positionOf({ lat, lon }: DirectoryQuery): Coordinates | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

function readRows(
  db: Db,
  query: DirectoryQuery,
  now: Date,
): Promise<RankedRow[]> {
  const values: unknown[] = [];
  const bind = bindInto(values);
  const { lat, lon } = positionOf(query) ?? MIDDLE_OF_COLOMBIA;
  const rank = `spot <-> map_spot(${bind(lat)}, ${bind(lon)})`;
  const last = readCursor(query.cursor, sortKeySchema);
  const count = bind(query.limit + 1);
  const isPastCursor = last
    ? `(${rank}, id) > (${last.map(bind).join(', ')})`
    : 'true';
  // The index cannot break ties by id, so the limit takes every tied row with it.
  return db.all(
    `SELECT * FROM (
       SELECT ${LISTING_COLUMNS}, ${rank} AS rank FROM workshops
       WHERE ${conditionOf(query, now, bind)} AND ${isPastCursor}
       ORDER BY rank FETCH FIRST ${count} ROWS WITH TIES
     ) page ORDER BY rank, id LIMIT ${count}`,
    values,
  );
}

function kilometresBetween(one: Coordinates, other: Coordinates): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(radians(other.lat - one.lat) / 2) ** 2 +
    Math.sin(radians(other.lon - one.lon) / 2) ** 2 *
      Math.cos(radians(one.lat)) *
      Math.cos(radians(other.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export async function searchDirectory(
  db: Db,
  query: DirectoryQuery,
  now: Date,
): Promise<ItemsPage<Listing>> {
  const rows = await readRows(db, query, now);
  const page = toItemsPage(rows, query.limit, ({ rank, id }) => [rank, id]);
  const position = positionOf(query);
  const today = bogotaDay(now);
  return {
    ...page,
    items: page.items.map(row =>
      toListing(row, today, position && kilometresBetween(position, row)),
    ),
  };
}
