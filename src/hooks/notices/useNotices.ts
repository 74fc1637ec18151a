import { isAdmitted, NOTHING_WAITS, type Waiting } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useDevice, useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { followNews, WAITING_KEY } from '@runtime/news';
import { focusManager, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

export function useWaiting(): Waiting {
  const { data } = useQuery<Waiting>({
    queryKey: WAITING_KEY,
    queryFn: skipToken,
  });
  return data ?? NOTHING_WAITS;
}

/** Asks for the system's permission, at a moment when its use is plain. */
export function useAskToNotify(): () => Promise<void> {
  const { notifier } = useDevice();
  const isWanted = useStoreState(state => state.preferences.notifications);
  return useCallback(async () => {
    if (isWanted) {
      await notifier.requestPermission();
    }
  }, [notifier, isWanted]);
}

/** A request can reach a workshop before anyone there has done anything. */
export function useAskCounterToNotify(): void {
  const askToNotify = useAskToNotify();
  const isAtCounter = isAdmitted(useUser(), 'canManageAppointments');
  useEffect(() => {
    if (isAtCounter) {
      askToNotify();
    }
  }, [isAtCounter, askToNotify]);
}

/** Follows the server's news while the app is in front and has a signal. */
export function useNews(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  useEffect(() => {
    const following = new AbortController();
    if (isOnline && isInFront) {
      followNews(runtime, following.signal);
    }
    return () => following.abort();
  }, [runtime, isOnline, isInFront]);
}
