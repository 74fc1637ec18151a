import { ChoiceChips, TitledPage, Toolbar } from '@components';
import { bogotaDay, type Day } from '@guaya/domain';
import { useReadDaysAhead } from '@hooks/appointments/useAgenda';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useWaiting } from '@hooks/notices/useNotices';
import type { AgendaParams, TabRoutes } from '@navigation/types';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayAgenda } from './agenda/DayAgenda';
import { DayStepper } from './agenda/DayStepper';
import { InboxList } from './agenda/InboxList';
import { WeekAgenda } from './agenda/WeekAgenda';
import { InquiryList } from './InquiryList';

type AgendaView = AgendaParams['view'] | 'inquiries';

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabRoutes, 'Agenda'>>();
  const { appointments, inquiries } = useWaiting();
  const waiting = appointments + inquiries;
  const today = bogotaDay(useCurrentTime());
  const [view, setView] = useState<AgendaView>(
    params?.view ?? (waiting > 0 ? 'inbox' : 'day'),
  );
  // Undefined follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Day>();
  const day = chosenDay ?? today;
  useReadDaysAhead(today);

  useEffect(() => {
    if (params) {
      setView(params.view);
      setChosenDay(undefined);
    }
  }, [params]);

  return (
    <TitledPage
      title={t('tabs.Agenda')}
      action={{
        icon: CalendarPlus,
        label: t('appointments.counter.title'),
        onPress: () =>
          navigation.navigate('FindCustomer', {
            next: { screen: 'CounterBooking' },
          }),
      }}
    >
      <Toolbar>
        <ChoiceChips<AgendaView>
          fit
          choices={[
            {
              value: 'inbox',
              label: t('appointments.agenda.inbox'),
              count: waiting || undefined,
            },
            { value: 'day', label: t('appointments.agenda.day.name') },
            { value: 'week', label: t('appointments.agenda.week.name') },
            { value: 'inquiries', label: t('appointments.inquiries.name') },
          ]}
          selected={view}
          onPress={setView}
        />
        {(view === 'day' || view === 'week') && (
          <DayStepper
            step={view}
            day={day}
            today={today}
            onChange={next => setChosenDay(next === today ? undefined : next)}
          />
        )}
      </Toolbar>
      {view === 'inbox' && <InboxList />}
      {view === 'inquiries' && <InquiryList />}
      {view === 'day' && <DayAgenda key={day} day={day} today={today} />}
      {view === 'week' && (
        <WeekAgenda
          key={day}
          day={day}
          today={today}
          onOpenDay={opened => {
            setChosenDay(opened);
            setView('day');
          }}
        />
      )}
    </TitledPage>
  );
}
