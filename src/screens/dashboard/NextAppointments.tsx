import { AppText, ItemRow, Panel, Tappable } from '@components';
import {
  bogotaDay,
  dayProgress,
  type AgendaEntry,
  type DayProgress,
} from '@guaya/domain';
import { useAgendaDay } from '@hooks/appointments/useAgenda';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import type { TabRoutes } from '@navigation/types';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { EntryVisitor } from '@screens/appointments/agenda/rows';
import { colors, gaps } from '@theme';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const MOST_SHOWN = 3;

/** Sums up the rest of the day, and opens it in the agenda. */
function DaySummary({ ahead, late, attended }: DayProgress): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation<NavigationProp<TabRoutes>>();
  const counts = { later: ahead.length - MOST_SHOWN, late, attended };
  const tally = (['later', 'late', 'attended'] as const)
    .filter(kind => counts[kind] > 0)
    .map(kind => t(`dashboard.agenda.${kind}`, { count: counts[kind] }));

  return (
    <ItemRow
      icon={CalendarDays}
      tone={late > 0 ? 'attention' : 'neutral'}
      title={t(
        ahead.length > 0 ? 'dashboard.agenda.title' : 'dashboard.agenda.none',
      )}
      caption={tally.join(' · ') || t('dashboard.agenda.openHint')}
      onPress={() => navigate('Agenda', { view: 'day' })}
    />
  );
}

function Arrival({ entry }: { entry: AgendaEntry }): ReactNode {
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { id, start } = entry;

  return (
    <Tappable
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
      style={styles.arrival}
    >
      <AppText variant="strong" style={styles.time}>
        {dates.time(start)}
      </AppText>
      <EntryVisitor entry={entry} />
    </Tappable>
  );
}

/** Who comes next today. The home's figures speak for it while it loads or fails. */
export function NextAppointments(): ReactNode {
  const now = useCurrentTime();
  const today = useAgendaDay(bogotaDay(now)).data;
  if (!today) {
    return null;
  }

  const progress = dayProgress(today.booked, now);
  return (
    <Panel style={styles.card}>
      <DaySummary {...progress} />
      {progress.ahead.slice(0, MOST_SHOWN).map(entry => (
        <Arrival key={entry.id} entry={entry} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Tight, so that it shares a small phone's first screen with what needs a decision.
  card: { gap: 0, paddingHorizontal: gaps.cards, paddingVertical: gaps.tiny },
  arrival: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.small,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  time: { minWidth: 76 },
});
