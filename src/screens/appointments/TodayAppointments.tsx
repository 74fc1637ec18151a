import { ItemRow, Loaded, Panel, SectionHeading } from '@components';
import { bogotaDay } from '@guaya/domain';
import { useAgendaDay } from '@hooks/appointments';
import { useCurrentTime } from '@hooks/currentTime';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from './agenda/rows';

function NoneToday(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel>
      <ItemRow
        icon={CalendarDays}
        title={t('appointments.today.none')}
        caption={t('appointments.today.openAgenda')}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Agenda',
            params: { view: 'week' },
          })
        }
      />
    </Panel>
  );
}

/** A section of the admin's home. */
export function TodayAppointments(): ReactNode {
  const { t } = useTranslation();
  const read = useAgendaDay(bogotaDay(useCurrentTime()));
  return (
    <>
      <SectionHeading title={t('appointments.today.title')} />
      <Loaded read={read}>
        {({ booked }) =>
          booked.length === 0 ? (
            <NoneToday />
          ) : (
            booked.map(entry => <EntryRow key={entry.id} entry={entry} />)
          )
        }
      </Loaded>
    </>
  );
}
