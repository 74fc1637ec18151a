import type { Waiting } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useDevice, useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { POLL_MS } from '@hooks/data/useRead';
import { checkNotices } from '@runtime/noticeCheck';
import type { Runtime } from '@runtime/Runtime';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';

const POLL_KEY = 'activity';
const NOTHING_WAITS: Waiting = { appointments: 0, inquiries: 0 };

function pollOf(runtime: Runtime): UseQueryOptions<Waiting> {
  const { queryClient } = runtime;
  return {
    queryKey: [POLL_KEY],
    staleTime: 0,
    async queryFn() {
      const { waiting, notices } = await checkNotices(runtime);
      const before = queryClient.getQueryData([POLL_KEY]) ?? waiting;
      if (notices.length > 0 || !shallowEqual(before, waiting)) {
        queryClient.invalidateQueries({
          predicate: query => query.queryKey[0] !== POLL_KEY,
        });
      }
      return waiting;
    },
  };
}

export function useWaiting(): Waiting {
  return (
    useQuery({ ...pollOf(useRuntime()), enabled: false }).data ?? NOTHING_WAITS
  );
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

/** Polls while the app is open, and on its return to the foreground. */
export function useNoticePolling(): void {
  const { role } = useUser();
  const askToNotify = useAskToNotify();
  useQuery({ ...pollOf(useRuntime()), refetchInterval: POLL_MS });

  // A request can reach a workshop before its admin has done anything.
  useEffect(() => {
    if (role === 'admin') {
      askToNotify();
    }
  }, [role, askToNotify]);
}
