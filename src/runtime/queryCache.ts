import { asFailure } from '@services/failure';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { Shelf } from './shelf';

// One stored value overflows near 2 MB on Android.
const MAX_STORED_CHARACTERS = 1_000_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: 15_000, gcTime: Infinity, retry: false },
    },
    queryCache: new QueryCache({
      // What the server now refuses to show must not live on in the cache.
      onError(error, query) {
        if (asFailure(error).isRefusal) {
          query.setState({ data: undefined });
        }
      },
    }),
  });
}

function serializeNewest(client: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const size = JSON.stringify(query).length;
      const fits = size <= room;
      room -= fits ? size : 0;
      return fits;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Keeps the latest answers on the phone, so that screens open offline. */
export function cachePersistence(
  queryClient: QueryClient,
  shelf: Shelf,
): PersistQueryClientOptions {
  return {
    queryClient,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.transient,
    },
    persister: createAsyncStoragePersister({
      key: 'queries',
      serialize: serializeNewest,
      storage: {
        getItem: key => shelf.read<string>(key),
        setItem: (key, value) => shelf.write(key, value),
        removeItem: key => shelf.remove(key),
      },
    }),
  };
}
