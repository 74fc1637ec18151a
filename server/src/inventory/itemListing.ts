import {
  anyText,
  idSchema,
  type InventoryItem,
  type InventoryQuery,
  type ItemsPage,
} from '@guaya/domain';
import { z } from 'zod';
import { bindInto, type Bind } from '../database/binding';
import type { Db } from '../database/db';
import { firstMatches } from '../database/firstMatches';
import { readCursor, toItemsPage } from '../http/paging';
import { ITEM_COLUMNS } from './itemQueries';

type ListedItem = InventoryItem & {
  searchText: string;
  startsWithQuery: boolean;
};

/** The last item's name and id, and whether it starts with the query. */
const sortKeySchema = z.tuple([
  anyText(1000),
  idSchema,
  z.boolean().optional(),
]);
type SortKey = z.output<typeof sortKeySchema>;

const BEFORE_ALL: SortKey = ['', '00000000-0000-0000-0000-000000000000'];

// A subquery folds the text once, and not for every row.
const QUERY = '(SELECT inventory_fold($5))';
const STARTS_WITH_QUERY = `starts_with(search_text, ${QUERY})`;

/** The same names from the cursor on, as one range that the index can seek. */
const STARTING_RANGE = `(search_text, id) > (greatest($2 COLLATE "C", ${QUERY}), $3)
  AND search_text < ${QUERY} || U&'\\+10FFFF'`;

const SORTING = 'search_text, id';

/** A condition for each word, since the trigram index cannot serve LIKE ALL. */
function hasEveryWord(q: string, bind: Bind): string {
  return q
    .split(/\s+/)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
    .map(
      pattern => `search_text LIKE (SELECT inventory_fold(${bind(pattern)}))`,
    )
    .join(' AND ');
}

function listGroup(
  db: Db,
  workshopId: string,
  { q, low, limit }: InventoryQuery,
  group: 'starting' | 'others',
  [afterText, afterId]: SortKey,
): Promise<ListedItem[]> {
  const values = [workshopId, afterText, afterId, limit + 1, q];
  const listed = `workshop_id = $1 ${low ? 'AND qty <= min_qty' : ''}`;
  const onPage =
    group === 'starting'
      ? `${listed} AND ${STARTING_RANGE}`
      : firstMatches({
          table: 'inventory_items',
          alias: 'i',
          listed: `${listed} AND (search_text, id) > ($2, $3)`,
          matches: `${hasEveryWord(q, bindInto(values))} AND NOT ${STARTS_WITH_QUERY}`,
          sorting: SORTING,
          limit: '$4',
        });
  return db.all(
    `SELECT ${ITEM_COLUMNS}, search_text, ${STARTS_WITH_QUERY} AS starts_with_query
     FROM inventory_items i WHERE ${onPage} ORDER BY ${SORTING} LIMIT $4`,
    values,
  );
}

/** By name, those that start with the query first: "filtro" puts the filters before their caps. */
export async function listItems(
  db: Db,
  workshopId: string,
  query: InventoryQuery,
): Promise<ItemsPage<InventoryItem>> {
  const last = readCursor(query.cursor, sortKeySchema) ?? BEFORE_ALL;
  const [, , isAmongStarting = true] = last;
  const rows = isAmongStarting
    ? await listGroup(db, workshopId, query, 'starting', last)
    : [];
  if (query.q !== '' && rows.length <= query.limit) {
    const after = isAmongStarting ? BEFORE_ALL : last;
    rows.push(...(await listGroup(db, workshopId, query, 'others', after)));
  }
  return toItemsPage(rows, query.limit, item => [
    item.searchText,
    item.id,
    item.startsWithQuery,
  ]);
}
