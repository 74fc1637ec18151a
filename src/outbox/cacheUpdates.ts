import type { ItemsPage } from '@guaya/domain';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { Change } from './change';
import { withChanges, type RecordView, type Viewpoint } from './pending';
import type { RecordKind, Records } from './records';

type AnyRecord = Records[RecordKind];
type Pages = InfiniteData<ItemsPage<AnyRecord>>;
type Apply = (records: AnyRecord[]) => AnyRecord[];

/** Keeps every page and its cursor, so that the list reloads to the same length. */
function pagesAfter(
  cached: Pages | undefined,
  apply: Apply,
): Pages | undefined {
  const before = cached?.pages.flatMap(({ items }) => items) ?? [];
  const after = apply(before);
  if (!cached || after === before) {
    return cached;
  }
  const pages = cached.pages.map((page, index) => ({
    ...page,
    items: index === 0 ? after : [],
  }));
  return { ...cached, pages };
}

/** Puts an accepted change into the cached answers, since the signal may drop before they are read again. */
export function applyToCache(
  queryClient: QueryClient,
  change: Change,
  viewpoint: Viewpoint,
): void {
  for (const { queryKey, meta, state } of queryClient
    .getQueryCache()
    .getAll()) {
    const view = meta?.shows as RecordView | undefined;
    if (!view) {
      continue;
    }
    const apply: Apply = records =>
      withChanges(view, records, [change], viewpoint);
    const data = view.id
      ? apply(state.data ? [state.data as AnyRecord] : []).find(
          ({ id }) => id === view.id,
        )
      : pagesAfter(state.data as Pages | undefined, apply);
    if (data !== state.data) {
      queryClient.setQueryData(queryKey, data, {
        updatedAt: state.dataUpdatedAt,
      });
    }
  }
}
