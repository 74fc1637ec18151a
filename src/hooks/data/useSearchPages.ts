import type { ItemsPage } from '@guaya/domain';
import { useIsOnline } from '@hooks/common/useIsOnline';
import type { RecordView } from '@outbox/pending';
import type { RecordKind, Records } from '@outbox/records';
import { toApiError } from '@services/ApiError';
import type { ReadCall } from '@services/calls';
import { useCachedList } from './useCachedList';
import { usePages, type PagedRead } from './useRead';

/** A list with a search box. While the server cannot answer, the search looks in the cache. */
export function useSearchPages<Kind extends RecordKind>(
  list: ReadCall<ItemsPage<Records[Kind]>>,
  view: RecordView<Kind> & { q: string },
): PagedRead<Records[Kind]> {
  const isOnline = useIsOnline();
  const isSearch = view.q !== '';
  const read = usePages(list, {
    shows: view,
    transient: isSearch,
    keepPrevious: isOnline,
  });
  const isUnanswered =
    !isOnline || (read.error !== null && !toApiError(read.error).isRefusal);
  const cached = useCachedList(
    list,
    isSearch && isUnanswered ? view : undefined,
  );
  return cached ? { ...read, data: cached, hasMore: false } : read;
}
