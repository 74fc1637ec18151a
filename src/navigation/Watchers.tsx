import { isAdmitted } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useAppointmentReminders } from '@hooks/appointments/useAppointmentReminders';
import { useBookSync } from '@hooks/customers/useCustomerBook';
import { useCareReminders } from '@hooks/motorcycles/useCareReminders';
import { useAskCounterToNotify, useNews } from '@hooks/notices/useNotices';
import { useLetterheadSync } from '@hooks/orders/useReceipts';
import type { ReactNode } from 'react';
import { useNotificationTaps } from './notificationTaps';

function OwnerWatcher(): null {
  useCareReminders();
  useAppointmentReminders();
  return null;
}

function NewsWatcher(): null {
  useNews();
  useAskCounterToNotify();
  useNotificationTaps();
  return null;
}

function BookWatcher(): null {
  useBookSync();
  return null;
}

function StaffWatcher(): null {
  useLetterheadSync();
  return null;
}

/** What keeps running for the signed-in user, whichever screen is in front. */
export function Watchers(): ReactNode {
  const user = useUser();
  const { role, workshopId } = user;
  if (role === 'admin' && !workshopId) {
    return null;
  }
  return (
    <>
      {role === 'owner' && <OwnerWatcher />}
      <NewsWatcher />
      {isAdmitted(user, 'staff') && <StaffWatcher />}
      {isAdmitted(user, 'book') && <BookWatcher />}
    </>
  );
}
