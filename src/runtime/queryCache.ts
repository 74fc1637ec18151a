import type { Unsubscribe } from '@device/types';
import type { Area } from '@guaya/domain';
import { toApiError } from '@services/ApiError';
import { JsonStore } from '@storage/JsonStore';
import {
  dehydrate,
  hydrate,
  QueryCache,
  QueryClient,
  type DehydratedState,
  type QueryFilters,
} from '@tanstack/react-query';
import { z } from 'zod';
import shapes from './cacheShapes.json';

const SAVE_DELAY_MS = 1_000;
// One stored value overflows near 2 MB on Android.
const MAX_STORED_CHARACTERS = 1_000_000;

const STORED_ANSWERS = {
  key: 'queries',
  schema: z.object({
    shape: z.literal(shapes.answers),
    state: z.custom<DehydratedState>(),
  }),
};

/** Every query's key starts with its area. */
export function inAreas(areas: readonly Area[]): QueryFilters {
  return { predicate: ({ queryKey }) => areas.includes(queryKey[0] as Area) };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: 15_000, gcTime: Infinity, retry: false },
    },
    queryCache: new QueryCache({
      // What the server now refuses to show must not live on in the cache.
      onError(error, query) {
        if (toApiError(error).isRefusal) {
          query.setState({ data: undefined });
        }
      },
    }),
  });
}

function newestAnswers(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !meta?.transient,
  });
  let room = MAX_STORED_CHARACTERS;
  const fitting = queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // An error holds its request, and with it the access token.
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success' as const,
        error: null,
        fetchFailureReason: null,
      },
    }))
    .filter(query => {
      const size = JSON.stringify(query).length;
      const fits = size <= room;
      room -= fits ? size : 0;
      return fits;
    });
  return { mutations: [], queries: fitting };
}

/** Restores the stored answers and keeps storing the latest, so that screens open offline. */
export async function persistCache(
  queryClient: QueryClient,
  userData: JsonStore,
): Promise<Unsubscribe> {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(timer);
    timer = undefined;
    // On a full phone the answers stay in memory.
    userData
      .write(STORED_ANSWERS, {
        shape: shapes.answers,
        state: newestAnswers(queryClient),
      })
      .catch(() => {});
  }

  hydrate(queryClient, (await userData.read(STORED_ANSWERS))?.state ?? {});
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') {
      timer ??= setTimeout(save, SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    if (timer) {
      save();
    }
  };
}
