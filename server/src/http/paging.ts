import type { ItemsPage } from '@guaya/domain';
import type { z } from 'zod';
import { HttpError } from './HttpError';

/**
 * One page from up to `limit + 1` rows. The cursor holds the last item's sort
 * key, so the next page costs the same however deep it is.
 */
export function toItemsPage<Item>(
  rows: Item[],
  limit: number,
  sortKeyOf: (item: Item) => unknown,
): ItemsPage<Item> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last
    ? Buffer.from(JSON.stringify(sortKeyOf(last))).toString('base64url')
    : null;
  return { items, nextCursor };
}

/** The sort key inside a cursor; undefined for the first page. */
export function readCursor<Key>(
  cursor: string | undefined,
  sortKey: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return sortKey.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new HttpError(400, 'malformed', { fields: { cursor: 'invalid' } });
  }
}
