import type { ItemsPage } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useIsOnlyOnPhone, useWithPending } from '@hooks/outbox/usePending';
import type { RecordView } from '@outbox/pending';
import { useIsFocused } from '@react-navigation/native';
import type { ReadCall } from '@services/calls';
import {
  hashKey,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';

/** Something being read. `Loaded` and `PagedList` draw its states. */
export interface Read<Data> {
  /** Undefined until there is an answer, fresh or cached. */
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface PagedRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

export interface ReadOptions {
  enabled?: boolean;
  /** The records in the answer, for unsent changes to be shown over them. */
  shows?: RecordView;
  /** Not stored on the phone: searches, free slots, pictures. */
  transient?: boolean;
  /** Shows the last answer while that for another `q` loads, for search as you type. */
  keepPrevious?: boolean;
  /** Milliseconds an answer counts as fresh; `static` never reads it again. */
  staleTime?: number | 'static';
}

export function queryKeyOf({ area, path, params }: ReadCall): unknown[] {
  return [area, path, params];
}

function withoutSearchText([area, path, params]: QueryKey): unknown[] {
  return [area, path, { ...(params as object), q: null }];
}

/** Under a filter that has just been tapped, the last list would pass for its answer. */
function previousWhileTyping(queryKey: QueryKey) {
  return <Data>(
    data: Data,
    previous?: { queryKey: QueryKey },
  ): Data | undefined =>
    previous &&
    hashKey(withoutSearchText(previous.queryKey)) ===
      hashKey(withoutSearchText(queryKey))
      ? data
      : undefined;
}

function useQueryOptions(
  call: ReadCall,
  { transient, keepPrevious, shows, enabled = true, ...rest }: ReadOptions,
) {
  const isOnlyOnPhone = useIsOnlyOnPhone(shows?.id ?? shows?.parentId);
  return {
    queryKey: queryKeyOf(call),
    enabled: enabled && !isOnlyOnPhone,
    // A screen that is covered neither redraws nor refetches until it is back.
    subscribed: useIsFocused(),
    placeholderData: keepPrevious
      ? previousWhileTyping(queryKeyOf(call))
      : undefined,
    meta: { transient, shows },
    ...rest,
  };
}

function toRead<Data>({
  data,
  error,
  refetch,
}: UseQueryResult<Data>): Read<Data> {
  return { data, error, refetch: () => refetch() };
}

/** Reads one answer: at once from the cache, then fresh from the server. */
export function useRead<Answer>(
  call: ReadCall<Answer>,
  options: ReadOptions = {},
): Read<Answer> {
  const { client } = useRuntime();
  const { shows } = options;
  const read = toRead(
    useQuery<Answer>({
      ...useQueryOptions(call, options),
      queryFn: () => client.send(call),
    }),
  );
  const shown = useWithPending(
    shows,
    read.data ? [read.data as Answer & { id: string }] : [],
  );
  return shows
    ? { ...read, data: shown?.find(({ id }) => id === shows.id) }
    : read;
}

/** Hands the cache an answer that is already known, so that its screen opens at once. */
export function useSetQueryData(): <Answer>(
  call: ReadCall<Answer>,
  answer: Answer,
) => void {
  const { queryClient } = useRuntime();
  return (call, answer) => {
    queryClient.setQueryData(queryKeyOf(call), answer);
  };
}

function allItems<Item>({ pages }: InfiniteData<ItemsPage<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** Reads a list a page at a time. */
export function usePages<Item>(
  call: ReadCall<ItemsPage<Item>>,
  options: ReadOptions = {},
): PagedRead<Item> {
  const { client } = useRuntime();
  const { queryKey, ...shared } = useQueryOptions(call, options);
  const query = useInfiniteQuery({
    ...shared,
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) =>
      client.send<ItemsPage<Item>>({
        ...call,
        params: { ...call.params, cursor: pageParam || undefined },
      }),
    initialPageParam: '',
    getNextPageParam: (page: ItemsPage<Item>) => page.nextCursor,
    select: allItems<Item>,
  });
  const startsEmpty = useIsOnlyOnPhone(options.shows?.parentId);
  return {
    ...toRead<Item[]>(query),
    data: useWithPending(
      options.shows,
      query.data ?? (startsEmpty ? [] : undefined),
    ),
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage) {
        query.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
