import type { ItemsPage } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useWithPending } from '@hooks/outbox/usePending';
import { listedUnder, type RecordView } from '@outbox/pending';
import type { RecordKind, Records } from '@outbox/records';
import type { ReadCall } from '@services/calls';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

/** The newest copy of each record that a list has brought since that time, under any filter. */
export function cachedItems<Item extends { id: string }>(
  queryClient: QueryClient,
  { area, path }: ReadCall<ItemsPage<Item>>,
  since: number = 0,
): Item[] {
  const oldestFirst = queryClient
    .getQueryCache()
    .findAll({ queryKey: [area, path] })
    .map(query => query.state)
    .filter(({ data, dataUpdatedAt }) => data && dataUpdatedAt > since)
    .sort((one, other) => one.dataUpdatedAt - other.dataUpdatedAt)
    .flatMap(({ data }) => (data as InfiniteData<ItemsPage<Item>>).pages)
    .flatMap(page => page.items);
  return [...new Map(oldestFirst.map(item => [item.id, item])).values()];
}

/** The records of a view that are on the phone already. Undefined without a view. */
export function useCachedList<Kind extends RecordKind>(
  list: ReadCall<ItemsPage<Records[Kind]>>,
  view: RecordView<Kind> | undefined,
): Records[Kind][] | undefined {
  const { queryClient } = useRuntime();
  return useWithPending(
    view,
    view && listedUnder(view, cachedItems(queryClient, list)),
  );
}
