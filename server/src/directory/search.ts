import {
  areInSameArea,
  bogotaDay,
  idSchema,
  kilometresBetween,
  MIDDLE_OF_COLOMBIA,
  type Coordinates,
  type DirectoryQuery,
  type FoundListing,
  type ItemsPage,
  type PageQuery,
} from '@guaya/domain';
import { z } from 'zod';
import { bindInto, hiddenFromPlanner } from '../database/binding';
import type { Db } from '../database/db';
import { readCursor, toItemsPage } from '../http/paging';
import { nearDays, nextFreeTimes } from '../workshops/calendar';
import { calendarColumns, type Calendar } from '../workshops/calendarQueries';
import { serviceTag } from '../workshops/tags';
import { conditionOf, type Filters } from './filters';
import type { ListedWords } from './ListedWords';
import { PROFILE_COLUMNS, toListing, type ListingRow } from './listings';
import {
  readSearchText,
  serviceFitting,
  tagQueryOf,
  type Reading,
} from './terms';

/** `rank` is the distance on the map. */
type RankedRow = ListingRow & Calendar & { rank: number };

const sortKeySchema = z.tuple([z.number(), idSchema]);

function positionOf({ lat, lon }: DirectoryQuery): Coordinates | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

function readRows(
  db: Db,
  query: PageQuery & Filters,
  { lat, lon }: Coordinates,
  now: Date,
): Promise<RankedRow[]> {
  const values: unknown[] = [];
  const bind = bindInto(values);
  const rank = `spot <-> map_spot(${bind(lat)}, ${bind(lon)})`;
  const last = readCursor(query.cursor, sortKeySchema);
  const count = hiddenFromPlanner(bind(query.limit + 1), 'int');
  const isPastCursor = last
    ? `(${rank}, id) > (${last.map(bind).join(', ')})`
    : 'true';
  // The index cannot break ties by id, so the limit takes every tied row with it.
  return db.all(
    `SELECT ${PROFILE_COLUMNS}, ${calendarColumns(nearDays(now), bind)}, rank
     FROM (
       SELECT *, ${rank} AS rank FROM workshops
       WHERE ${conditionOf(query, now, bind)} AND ${isPastCursor}
       ORDER BY rank FETCH FIRST ${count} ROWS WITH TIES
     ) w ORDER BY rank, id LIMIT ${count}`,
    values,
  );
}

/** The workshop in the area that is called just what was typed, ranked before any other. */
async function findNamesake(
  db: Db,
  listed: ListedWords,
  { phrase = [], town }: Reading,
  filters: Filters,
  centre: Coordinates,
  now: Date,
): Promise<RankedRow | undefined> {
  const terms = [...filters.terms, ...phrase.map(tag => ({ tags: [tag] }))];
  const fitting =
    phrase.length > 0 && (await listed.firstFitting([tagQueryOf(terms)]));
  if (!fitting) {
    return undefined;
  }
  const [nearest] = await readRows(
    db,
    { ...filters, terms, ids: fitting.ids, limit: 1 },
    centre,
    now,
  );
  return nearest && (town || areInSameArea(nearest, centre))
    ? { ...nearest, rank: -1 }
    : undefined;
}

export async function searchDirectory(
  db: Db,
  listed: ListedWords,
  query: DirectoryQuery,
  now: Date,
): Promise<ItemsPage<FoundListing>> {
  const reading = await readSearchText(listed, query.q ?? '');
  if (!reading) {
    return { items: [], nextCursor: null };
  }
  const chosen = query.service ? [{ tags: [serviceTag(query.service)] }] : [];
  const terms = [...reading.terms, ...chosen];
  const position = positionOf(query);
  const centre = position ?? reading.town ?? MIDDLE_OF_COLOMBIA;

  const filters = {
    // Those with these ids are known to fit what was typed.
    terms: reading.ids ? chosen : terms,
    ids: reading.ids,
    openNow: query.openNow,
  };
  const namesake = await findNamesake(
    db,
    listed,
    reading,
    filters,
    centre,
    now,
  );
  const others = await readRows(
    db,
    { ...query, ...filters, exceptId: namesake?.id },
    centre,
    now,
  );
  const rows = namesake && !query.cursor ? [namesake, ...others] : others;
  const page = toItemsPage(rows, query.limit, ({ rank, id }) => [rank, id]);
  const nextFree = await nextFreeTimes(db, page.items, now);
  const today = bogotaDay(now);

  return {
    nextCursor: page.nextCursor,
    items: page.items.map(row => ({
      nextFreeAt: nextFree.get(row.id) ?? null,
      matchedService: serviceFitting(terms, row.services),
      ignoredWords: reading.ignoredWords,
      ...toListing(row, today, position && kilometresBetween(position, row)),
    })),
  };
}
