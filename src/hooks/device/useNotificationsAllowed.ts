import { useDevice } from '@hooks/common/useRuntime';
import { useQuery } from '@tanstack/react-query';

/** The system's own setting, read again whenever the app returns to the foreground. */
export function useNotificationsAllowed(): {
  isAllowed: boolean;
  ask(): Promise<void>;
} {
  const { notifier, links } = useDevice();
  const { data: isAllowed = true, refetch } = useQuery({
    queryKey: ['notificationsAllowed'],
    queryFn: () => notifier.isAllowed(),
    networkMode: 'always',
    staleTime: 0,
    meta: { transient: true },
  });

  async function ask(): Promise<void> {
    const answer = await notifier.requestPermission();
    const { data: isAllowedNow } = await refetch();
    // With the permission granted, their channel may still be switched off.
    if (!isAllowedNow && answer !== 'denied') {
      await links.openAppSettings();
    }
  }

  return { isAllowed, ask };
}
