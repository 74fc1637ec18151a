import { Banner, PagedList, TitledPage } from '@components';
import { useStrandedAppointments } from '@hooks/workshops/useWorkshop';
import { DecisionCard } from '@screens/appointments/DecisionCard';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function StrandedAppointmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useStrandedAppointments();
  return (
    <TitledPage title={t('appointments.agenda.stranded.title')}>
      <PagedList
        read={read}
        header={
          Boolean(read.data?.length) && (
            <Banner
              tone="attention"
              message={t('appointments.agenda.stranded.explanation')}
            />
          )
        }
        renderItem={appointment => <DecisionCard appointment={appointment} />}
        empty={{
          icon: CalendarCheck,
          tone: 'success',
          title: t('appointments.agenda.stranded.emptyTitle'),
          body: t('appointments.agenda.stranded.emptyBody'),
        }}
      />
    </TitledPage>
  );
}
