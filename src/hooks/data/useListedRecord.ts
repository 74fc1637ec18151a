import type { ItemsPage } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useWithPending } from '@hooks/outbox/usePending';
import type { RecordKind } from '@outbox/records';
import { toApiError } from '@services/ApiError';
import type { ReadCall } from '@services/calls';
import type { InfiniteData } from '@tanstack/react-query';
import { useRead, type Read } from './useRead';

interface Sources<Item> {
  kind: RecordKind;
  one: ReadCall<Item>;
  /** Its pages hold whole records. They are looked in under every filter. */
  list: ReadCall<ItemsPage<Item>>;
}

/**
 * Reads one record, starting from the newest copy on the phone. A record that
 * was only ever seen in a list therefore opens at once, and offline.
 */
export function useListedRecord<Item extends { id: string }>(
  id: string,
  { kind, one, list }: Sources<Item>,
): Read<Item> {
  const cache = useRuntime().queryClient.getQueryCache();
  const read = useRead(one, { shows: { kind, id } });

  const statesOf = ({ area, path }: ReadCall) =>
    cache.findAll({ queryKey: [area, path] }).map(query => query.state);
  const readAt = statesOf(one)[0]?.dataUpdatedAt ?? 0;
  const listed = statesOf(list)
    .filter(({ data, dataUpdatedAt }) => data && dataUpdatedAt > readAt)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .flatMap(({ data }) => (data as InfiniteData<ItemsPage<Item>>).pages)
    .flatMap(page => page.items)
    .find(item => item.id === id);
  const shown = useWithPending({ kind }, listed && [listed])?.find(
    item => item.id === id,
  );

  const isRefused = read.error && toApiError(read.error).isRefusal;
  return isRefused || !listed ? read : { ...read, data: shown };
}
