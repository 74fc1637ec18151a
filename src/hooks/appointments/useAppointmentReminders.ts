import { useLanguage } from '@hooks/common/useLanguage';
import { useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { refreshAppointmentReminders } from '@runtime/appointmentReminders';
import { useQuery } from '@tanstack/react-query';

/** Being a query, it runs again whenever a write or a notice makes appointments stale. */
export function useAppointmentReminders(): void {
  const runtime = useRuntime();
  const language = useLanguage();
  const areWanted = useStoreState(state => state.preferences.notifications);
  useQuery({
    queryKey: ['appointments', 'reminders', language, areWanted],
    queryFn: () => refreshAppointmentReminders(runtime).then(() => null),
    staleTime: 0,
    networkMode: 'always',
    refetchOnReconnect: true,
    meta: { transient: true },
  });
}
