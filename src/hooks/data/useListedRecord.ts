import type { ItemsPage } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useWithPending } from '@hooks/outbox/usePending';
import type { RecordKind } from '@outbox/records';
import { toApiError } from '@services/ApiError';
import type { ReadCall } from '@services/calls';
import { cachedItems } from './useCachedList';
import { queryKeyOf, useRead, type Read } from './useRead';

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
  const { queryClient } = useRuntime();
  const read = useRead(one, { shows: { kind, id } });
  const readAt = queryClient.getQueryState(queryKeyOf(one))?.dataUpdatedAt;
  const listed = cachedItems(queryClient, list, readAt).find(
    item => item.id === id,
  );
  const shown = useWithPending({ kind }, listed && [listed])?.find(
    item => item.id === id,
  );

  const isRefused = read.error && toApiError(read.error).isRefusal;
  return isRefused || !listed ? read : { ...read, data: shown };
}
