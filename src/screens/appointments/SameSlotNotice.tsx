import { Banner } from '@components';
import type { Appointment } from '@guaya/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Tells the admin that someone else holds or wants a request's time. */
export function SameSlotNotice({
  request: { isTimeTaken, rivals },
}: {
  request: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  if (isTimeTaken) {
    return <Banner tone="danger" message={t('appointments.timeTaken')} />;
  }
  return (
    rivals > 0 && (
      <Banner
        tone="attention"
        icon={Users}
        message={t('appointments.rivals', { count: rivals })}
      />
    )
  );
}
