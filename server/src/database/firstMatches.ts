const ROWS_TO_WALK = 1_000;

/** Each part is SQL. */
interface Search {
  table: string;
  alias: string;
  /** Which rows the list holds when nothing is searched for. */
  listed: string;
  matches: string;
  sorting: string;
  limit: string;
}

/**
 * A condition that keeps a list's first matches. A common word fills the page
 * from the list's first rows; any other is looked up in its index and sorted.
 * A prepared statement, left to itself, takes one of these ways for every word.
 */
export function firstMatches({
  table,
  alias,
  listed,
  matches,
  sorting,
  limit,
}: Search): string {
  const rows = `SELECT * FROM ${table} ${alias} WHERE ${listed}`;
  const walked = `
    SELECT id FROM (${rows} ORDER BY ${sorting} LIMIT ${ROWS_TO_WALK}) ${alias}
    WHERE ${matches} ORDER BY ${sorting} LIMIT ${limit}`;
  // OFFSET 0 hides the order from the planner, which would walk the whole list for it.
  const lookedUp = `
    SELECT id FROM (${rows} AND ${matches} OFFSET 0) ${alias}
    ORDER BY ${sorting} LIMIT ${limit}`;
  return `${alias}.id = ANY(coalesce(
    (SELECT array_agg(id) FROM (${walked}) page HAVING count(*) = ${limit}),
    ARRAY(${lookedUp})
  ))`;
}
