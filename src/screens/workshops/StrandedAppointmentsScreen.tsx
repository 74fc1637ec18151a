import { Banner, PagedList, TitledPage } from '@components';
import { useStrandedAppointments } from '@hooks/workshops/useWorkshop';
import { AppointmentCard } from '@screens/appointments/AppointmentCard';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function StrandedAppointmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useStrandedAppointments();
  return (
    <TitledPage title={t('workshops.stranded.title')}>
      <PagedList
        read={read}
        header={
          Boolean(read.data?.length) && (
            <Banner
              tone="attention"
              message={t('workshops.stranded.explanation')}
            />
          )
        }
        renderItem={appointment => (
          <AppointmentCard appointment={appointment} />
        )}
        empty={{
          icon: CalendarCheck,
          tone: 'success',
          title: t('workshops.stranded.emptyTitle'),
          body: t('workshops.stranded.emptyBody'),
        }}
      />
    </TitledPage>
  );
}
