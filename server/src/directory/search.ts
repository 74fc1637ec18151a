import {
  anyText,
  bogotaDay,
  idSchema,
  type Coordinates,
  type DirectoryQuery,
  type ListPage,
  type Listing,
} from '@guaya/domain';
import { z } from 'zod';
import type { Db } from '../database/db';
import { readCursor, toListPage } from '../http/paging';
import { conditionOf, type Bind } from './filters';
import { LISTING_COLUMNS, toListing, type ListingRow } from './listings';

/** How many workshops are tried in order before the filters' index takes over. */
const FIRST_IN_LINE = 200;
const EARTH_RADIUS_KM = 6371;

/** `rank` is the distance on the map, or the name when there is no position. */
type RankedRow = ListingRow & { rank: number | string };

const DISTANCE_KEY = z.tuple([z.number(), idSchema]);
const NAME_KEY = z.tuple([anyText(120), idSchema]);

interface Clauses {
  rank: string;
  isPastCursor: string;
  matches: string;
  count: string;
}

// An index cannot break ties by id, so each limit takes every tied row with it.

/** Quick when many workshops match: it stops as soon as the page is full. */
function amongFirstInLine({
  rank,
  isPastCursor,
  matches,
  count,
}: Clauses): string {
  return `
    SELECT ${LISTING_COLUMNS}, rank FROM (
      SELECT *, ${rank} AS rank FROM workshops WHERE listed AND ${isPastCursor}
      ORDER BY rank FETCH FIRST ${FIRST_IN_LINE} ROWS WITH TIES) first_in_line
    WHERE ${matches} ORDER BY rank FETCH FIRST ${count} ROWS WITH TIES`;
}

/** Quick when few match: it never looks at the rest. */
function amongAllMatches({
  rank,
  isPastCursor,
  matches,
  count,
}: Clauses): string {
  return `
    WITH matches AS MATERIALIZED (
      SELECT id, ${rank} AS rank FROM workshops WHERE ${matches} AND ${isPastCursor})
    SELECT ${LISTING_COLUMNS}, rank
    FROM (SELECT * FROM matches ORDER BY rank, id LIMIT ${count}) best JOIN workshops USING (id)`;
}

function positionOf({ lat, lon }: DirectoryQuery): Coordinates | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

function readRows(
  db: Db,
  query: DirectoryQuery,
  now: Date,
  select: (clauses: Clauses) => string,
): Promise<RankedRow[]> {
  const values: unknown[] = [];
  const bind: Bind = value => `$${values.push(value)}`;
  const position = positionOf(query);
  const rank = position
    ? `spot <-> map_spot(${bind(position.lat)}, ${bind(position.lon)})`
    : 'name';
  const last = readCursor<unknown[]>(
    query.cursor,
    position ? DISTANCE_KEY : NAME_KEY,
  );
  const count = bind(query.limit + 1);
  const rows = select({
    rank,
    isPastCursor: last
      ? `(${rank}, id) > (${last.map(bind).join(', ')})`
      : 'true',
    matches: conditionOf(query, now, bind),
    count,
  });
  return db.all(
    `SELECT * FROM (${rows}) page ORDER BY rank, id LIMIT ${count}`,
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
): Promise<ListPage<Listing>> {
  const first = await readRows(db, query, now, amongFirstInLine);
  const isFiltered = query.q || query.service || query.openNow;
  const rows =
    isFiltered && first.length <= query.limit
      ? await readRows(db, query, now, amongAllMatches)
      : first;

  const page = toListPage(rows, query.limit, ({ rank, id }) => [rank, id]);
  const position = positionOf(query);
  const today = bogotaDay(now);
  return {
    ...page,
    items: page.items.map(row =>
      toListing(row, today, position && kilometresBetween(position, row)),
    ),
  };
}
