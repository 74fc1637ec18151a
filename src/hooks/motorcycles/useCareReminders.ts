import { useLanguage } from '@hooks/common/useLanguage';
import { useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { useAskToNotify } from '@hooks/notices/useNotices';
import { usePendingChanges } from '@hooks/outbox/usePending';
import { refreshCareAlerts } from '@runtime/careAlerts';
import { useQuery } from '@tanstack/react-query';

/** Being a query, it runs again whenever a write or a notice makes motorcycles stale. */
export function useCareReminders(): void {
  const runtime = useRuntime();
  const askToNotify = useAskToNotify();
  const language = useLanguage();
  const areWanted = useStoreState(state => state.preferences.notifications);
  const pendingIds = usePendingChanges().map(({ id }) => id);
  useQuery({
    queryKey: ['motorcycles', 'alerts', language, areWanted, pendingIds],
    queryFn: () => refreshCareAlerts(runtime, askToNotify).then(() => null),
    staleTime: 0,
    networkMode: 'always',
    refetchOnReconnect: true,
    meta: { transient: true },
  });
}
