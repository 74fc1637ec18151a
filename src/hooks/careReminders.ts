import { refreshCareAlerts } from '@runtime/careAlerts';
import { useQuery } from '@tanstack/react-query';
import { useAskToNotify } from './notices';
import { useRuntime, useStoreState } from './runtime';
import { useLanguage } from './words';

/** Being a query, it runs again whenever a write or a notice refreshes the reads. */
export function useCareReminders(): void {
  const runtime = useRuntime();
  const askToNotify = useAskToNotify();
  const language = useLanguage();
  const areWanted = useStoreState(state => state.preferences.notifications);
  useQuery({
    queryKey: ['careReminders', language, areWanted],
    queryFn: () => refreshCareAlerts(runtime, askToNotify).then(() => null),
    staleTime: 0,
    networkMode: areWanted ? 'online' : 'always',
    meta: { transient: true },
  });
}
