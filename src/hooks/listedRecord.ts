import type { ItemsPage } from '@guaya/domain';
import type { Call } from '@services/calls';
import { asFailure } from '@services/failure';
import type { InfiniteData } from '@tanstack/react-query';
import { useRead, type Read } from './reads';
import { useRuntime } from './runtime';

interface Sources<Item> {
  one: Call<Item>;
  /** Its pages hold whole records. They are looked in under every filter. */
  list: Call<ItemsPage<Item>>;
}

/**
 * Reads one record, starting from the newest copy on the phone. A record that
 * was only ever seen in a list therefore opens at once, and offline.
 */
export function useListedRecord<Item extends { id: string }>(
  id: string,
  { one, list }: Sources<Item>,
): Read<Item> {
  const cache = useRuntime().queryClient.getQueryCache();
  const read = useRead(one);
  if (read.error && asFailure(read.error).isRefusal) {
    return read;
  }

  const statesOf = ({ path }: Call) =>
    cache.findAll({ queryKey: [path] }).map(query => query.state);
  const readAt = statesOf(one)[0]?.dataUpdatedAt ?? 0;
  const listed = statesOf(list)
    .filter(({ data, dataUpdatedAt }) => data && dataUpdatedAt > readAt)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .flatMap(({ data }) => (data as InfiniteData<ItemsPage<Item>>).pages)
    .flatMap(page => page.items)
    .find(item => item.id === id);
  return { ...read, data: listed ?? read.data };
}
