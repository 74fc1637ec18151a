import {
  APP_WAIT_SECONDS,
  AREAS,
  bogotaDay,
  type Activity,
} from '@guaya/domain';
import { toApiError } from '@services/ApiError';
import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import type { Account } from './Account';
import { checkActivity } from './noticeCheck';
import type { NotificationParts } from './notificationParts';
import { inAreas } from './queryCache';

/** Lets a burst of changes arrive as one answer. */
const PAUSE_MS = 200;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

export const WAITING_KEY = ['activity'];

interface NewsParts extends NotificationParts {
  queryClient: QueryClient;
  account: Account;
}

/**
 * A read under way may have left before the change, so it is repeated when it
 * ends. Cancelling it would starve a slow phone in a busy workshop.
 */
function readAgain(queryClient: QueryClient, filters: QueryFilters): void {
  const invalidate = (which: QueryFilters): Promise<void> =>
    queryClient.invalidateQueries(which, { cancelRefetch: false });
  const underWay = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
  invalidate(filters);
  for (const query of underWay) {
    const repeat = (): Promise<void> =>
      invalidate({ predicate: other => other === query });
    query.promise?.then(repeat, repeat);
  }
}

function wasLost({ state }: Query): boolean {
  return state.error !== null && !toApiError(state.error).isRefusal;
}

function show(
  { queryClient, account }: NewsParts,
  { waiting, areas }: Activity,
): void {
  queryClient.setQueryData(WAITING_KEY, waiting);
  readAgain(queryClient, inAreas(areas));
  // An answer proves that the server is within reach again.
  queryClient.invalidateQueries({ predicate: wasLost, fetchStatus: 'idle' });
  if (areas.includes('account') || account.isStale) {
    account.refresh();
  }
}

/** Spread at random, so that phones do not all come back at once after an outage. */
function retryDelay(failures: number): number {
  const longest = Math.min(
    FIRST_RETRY_MS * 2 ** (failures - 1),
    LONGEST_RETRY_MS,
  );
  return (longest * (1 + Math.random())) / 2;
}

function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finish, signal.aborted ? 0 : milliseconds);
    signal.addEventListener('abort', finish);
    function finish(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/** Keeps one request waiting at the server, and shows what it brings, until `signal` is aborted. */
export async function followNews(
  parts: NewsParts,
  signal: AbortSignal,
): Promise<void> {
  let day = bogotaDay(new Date());
  let failures = 0;
  // The first answer, and the first after a failure, are wanted at once.
  let seconds = 0;
  while (!signal.aborted) {
    try {
      await checkActivity(parts, activity => show(parts, activity), {
        seconds,
        signal,
      });
      failures = 0;
      seconds = APP_WAIT_SECONDS;
    } catch {
      failures += 1;
      seconds = 0;
    }
    // Midnight changes what "today" holds without anyone writing.
    if (day !== bogotaDay(new Date())) {
      day = bogotaDay(new Date());
      readAgain(parts.queryClient, inAreas(AREAS));
    }
    await pause(failures > 0 ? retryDelay(failures) : PAUSE_MS, signal);
  }
}
