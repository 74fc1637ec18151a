import { foldText, type ImportRow } from '@guaya/domain';
import type { Db } from '../database/db';

export interface ItemMatch {
  /** The item that the row updates, or null when it adds one. */
  id: string | null;
  /** The row has no SKU, and several items have its name. */
  isAmbiguous?: boolean;
}

interface NamedItem {
  id: string;
  name: string;
  sku: string | null;
}

/** For each row, the item with its SKU or, if neither has one, with its name. */
function matchExactly(
  db: Db,
  workshopId: string,
  rows: ImportRow[],
): Promise<ItemMatch[]> {
  return db.all(
    `SELECT CASE WHEN r.sku IS NULL
       THEN (SELECT id FROM inventory_items
             WHERE workshop_id = $1 AND search_text = inventory_fold(r.name) AND sku IS NULL
             ORDER BY id LIMIT 1)
       ELSE (SELECT id FROM inventory_items
             WHERE workshop_id = $1 AND inventory_fold(sku) = inventory_fold(r.sku))
       END AS id
     FROM unnest($2::text[], $3::text[]) WITH ORDINALITY AS r(sku, name, place)
     ORDER BY place`,
    [workshopId, rows.map(row => row.sku), rows.map(row => row.name)],
  );
}

function namesakeKey(name: string, hasSku: boolean): string {
  return `${hasSku} ${foldText(name)}`;
}

/** The ids of the items that no row has matched, by `namesakeKey`. */
async function listUnmatched(
  db: Db,
  workshopId: string,
  matches: ItemMatch[],
): Promise<Map<string, string[]>> {
  const matchedIds = new Set(matches.map(({ id }) => id));
  const items = await db.all<NamedItem>(
    'SELECT id, name, sku FROM inventory_items WHERE workshop_id = $1 ORDER BY id',
    [workshopId],
  );
  const unmatched = new Map<string, string[]>();
  for (const { id, name, sku } of items.filter(
    item => !matchedIds.has(item.id),
  )) {
    const key = namesakeKey(name, sku !== null);
    const ids = unmatched.get(key) ?? [];
    ids.push(id);
    unmatched.set(key, ids);
  }
  return unmatched;
}

/** A row with no exact match is the item of its name, when only one of the two has a SKU. */
export async function matchItems(
  db: Db,
  workshopId: string,
  rows: ImportRow[],
): Promise<ItemMatch[]> {
  const matches = await matchExactly(db, workshopId, rows);
  if (matches.every(({ id }) => id)) {
    return matches;
  }
  const unmatched = await listUnmatched(db, workshopId, matches);
  return rows.map(({ name, sku }, place) => {
    const exact = matches[place];
    if (exact?.id) {
      return exact;
    }
    const namesakes = unmatched.get(namesakeKey(name, sku === null)) ?? [];
    return sku === null && namesakes.length > 1
      ? { id: null, isAmbiguous: true }
      : { id: namesakes.shift() ?? null };
  });
}
