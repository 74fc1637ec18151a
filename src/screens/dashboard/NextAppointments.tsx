import { ItemRow, Panel, SectionHeading } from '@components';
import { bogotaDay, dayProgress, type DayProgress } from '@guaya/domain';
import { useAgendaDay } from '@hooks/appointments/useAgenda';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import type { TabRoutes } from '@navigation/types';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { EntryRow } from '@screens/appointments/agenda/rows';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const MOST_SHOWN = 3;

function RestOfDay({ ahead, late, attended }: DayProgress): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation<NavigationProp<TabRoutes>>();
  const counts = { later: ahead.length - MOST_SHOWN, late, attended };
  const tally = (['later', 'late', 'attended'] as const)
    .filter(kind => counts[kind] > 0)
    .map(kind => t(`dashboard.agenda.${kind}`, { count: counts[kind] }));
  return (
    <Panel>
      <ItemRow
        icon={CalendarDays}
        tone={late > 0 ? 'attention' : 'neutral'}
        title={t(
          ahead.length > 0 ? 'dashboard.agenda.open' : 'dashboard.agenda.none',
        )}
        caption={tally.join(' · ') || t('dashboard.agenda.openHint')}
        onPress={() => navigate('Agenda', { view: 'day' })}
      />
    </Panel>
  );
}

/** Who comes next today. The home's figures speak for it while it loads or fails. */
export function NextAppointments(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const today = useAgendaDay(bogotaDay(now)).data;
  if (!today) {
    return null;
  }
  const progress = dayProgress(today.booked, now);
  return (
    <>
      <SectionHeading title={t('dashboard.agenda.title')} />
      {progress.ahead.slice(0, MOST_SHOWN).map(entry => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      <RestOfDay {...progress} />
    </>
  );
}
