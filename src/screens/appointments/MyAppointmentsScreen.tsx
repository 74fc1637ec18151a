import {
  ChoiceChips,
  PagedList,
  TitledPage,
  Toolbar,
  type ActionButtonProps,
} from '@components';
import { useAppointments } from '@hooks/appointments/useAppointments';
import { useOpenDirectory } from '@hooks/directory/useDirectory';
import { useWaiting } from '@hooks/notices/useNotices';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from './AppointmentCard';
import { InquiryList } from './InquiryList';

type ListName = 'upcoming' | 'past' | 'inquiries';

function AppointmentList({
  view,
  action,
}: {
  view: 'upcoming' | 'past';
  action: ActionButtonProps;
}): ReactNode {
  const { t } = useTranslation();
  const read = useAppointments({ view });
  return (
    <PagedList
      read={read}
      subject={view}
      renderItem={appointment => <AppointmentCard appointment={appointment} />}
      empty={{
        icon: CalendarDays,
        title: t(`appointments.mine.${view}.emptyTitle`),
        body: t(`appointments.mine.${view}.emptyBody`),
        action,
      }}
    />
  );
}

export function MyAppointmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const waiting = useWaiting();
  const [list, setList] = useState<ListName>('upcoming');
  const findWorkshop = {
    label: t('appointments.mine.findWorkshop'),
    onPress: useOpenDirectory(),
  };

  return (
    <TitledPage
      title={t('appointments.mine.title')}
      action={{ icon: CalendarPlus, ...findWorkshop }}
    >
      <Toolbar>
        <ChoiceChips<ListName>
          fit
          choices={[
            {
              value: 'upcoming',
              label: t('appointments.mine.upcoming.name'),
              count: waiting.appointments || undefined,
            },
            { value: 'past', label: t('appointments.mine.past.name') },
            {
              value: 'inquiries',
              label: t('appointments.inquiries.name'),
              count: waiting.inquiries || undefined,
            },
          ]}
          selected={list}
          onPress={setList}
        />
      </Toolbar>
      {list === 'inquiries' ? (
        <InquiryList action={findWorkshop} />
      ) : (
        <AppointmentList view={list} action={findWorkshop} />
      )}
    </TitledPage>
  );
}
