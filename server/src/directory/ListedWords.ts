import type { Db } from '../database/db';

/** Up to this many workshops are quicker to sort by distance than to walk the map for. */
const FEW_WORKSHOPS = 100;

/**
 * The words of `size` listed workshops that have a tag, or any of `a | b`, for each
 * such query. One that no workshop fits is left out.
 */
export async function sampleWords(
  db: Db,
  queries: string[],
  size: number,
): Promise<Map<string, string[]>> {
  if (queries.length === 0) {
    return new Map();
  }
  const rows = await db.all<{ query: string; words: string[] }>(
    `SELECT query, words
     FROM json_array_elements_text($1) query, sample_words(query::tsquery, $2) words
     WHERE words IS NOT NULL`,
    [JSON.stringify(queries), size],
  );
  return new Map(rows.map(({ query, words }) => [query, words]));
}

/** The first of some queries that a listed workshop fits, with all that do if they are few. */
export function firstFitting(
  db: Db,
  queries: string[],
): Promise<{ index: number; ids: string[] | null } | undefined> {
  // MATERIALIZED keeps the limit from tempting the planner to scan the table.
  return db.first(
    `SELECT place - 1 AS index, CASE WHEN cardinality(ids) <= ${FEW_WORKSHOPS} THEN ids END AS ids
     FROM json_array_elements_text($1) WITH ORDINALITY queries (query, place), LATERAL (
       WITH matches AS MATERIALIZED (
         SELECT id FROM workshops WHERE listed AND spellings @@ query::tsquery)
       SELECT array_agg(id) AS ids FROM (SELECT id FROM matches LIMIT ${FEW_WORKSHOPS + 1}) few
     ) fitting
     WHERE ids IS NOT NULL ORDER BY place LIMIT 1`,
    [JSON.stringify(queries)],
  );
}
