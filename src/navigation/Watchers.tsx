import { useAccountPolling, useUser } from '@hooks/account';
import { useAppointmentReminders } from '@hooks/appointmentReminders';
import { useCareReminders } from '@hooks/careReminders';
import { useBookSync } from '@hooks/customerBook';
import { useNoticePolling } from '@hooks/notices';
import type { ReactNode } from 'react';
import { useNotificationTaps } from './notificationTaps';

function OwnerWatcher(): null {
  useCareReminders();
  useAppointmentReminders();
  return null;
}

function NoticeWatcher(): null {
  useNoticePolling();
  useNotificationTaps();
  return null;
}

function MechanicWatcher(): null {
  useAccountPolling();
  return null;
}

function BookWatcher(): null {
  useBookSync();
  return null;
}

/** What keeps running for the signed-in user, whichever screen is in front. */
export function Watchers(): ReactNode {
  const { role, workshopId, permissions } = useUser();
  if (role === 'admin' && !workshopId) {
    return null;
  }
  return (
    <>
      {role === 'owner' && <OwnerWatcher />}
      {role === 'mechanic' ? <MechanicWatcher /> : <NoticeWatcher />}
      {permissions.canCreateOrders && <BookWatcher />}
    </>
  );
}
