import { AppText, Column, Tappable } from '@components';
import { firstName } from '@guaya/domain';
import { useAppointments } from '@hooks/appointments/useAppointments';
import { useWaiting } from '@hooks/notices/useNotices';
import { useStrandedAppointments } from '@hooks/workshops/useWorkshop';
import { useNavigation } from '@react-navigation/native';
import { colors, corners, gaps, sizes, type ColorName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface AlertRowProps {
  icon: LucideIcon;
  lines: string[];
  fill?: ColorName;
  onPress(): void;
}

function AlertRow({
  icon: Glyph,
  lines,
  fill = 'actionSoft',
  onPress,
}: AlertRowProps): ReactNode {
  return (
    <Tappable
      style={[styles.alert, { backgroundColor: colors[fill] }]}
      onPress={onPress}
    >
      <Glyph size={sizes.icon} color={colors.text} />
      <Column fill>
        {lines.map(line => (
          <AppText key={line} variant="strong">
            {line}
          </AppText>
        ))}
      </Column>
      <ChevronRight size={sizes.icon} color={colors.text} />
    </Tappable>
  );
}

/** What only the workshop can settle, besides its inbox. Draws nothing while there is none. */
export function DecisionAlerts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stranded = useStrandedAppointments().data ?? [];
  const [unfiled] = useAppointments({ view: 'unfiled', limit: 1 }).data ?? [];
  return (
    <>
      {stranded.length > 0 && (
        <AlertRow
          icon={CalendarX}
          lines={[
            t('appointments.agenda.stranded.alert', { count: stranded.length }),
          ]}
          onPress={() => navigation.navigate('StrandedAppointments')}
        />
      )}
      {unfiled && (
        <AlertRow
          icon={UserSearch}
          lines={[
            t('appointments.samePerson.alert', {
              name: firstName(unfiled.person?.name ?? ''),
            }),
          ]}
          onPress={() =>
            navigation.navigate('Appointment', { appointmentId: unfiled.id })
          }
        />
      )}
    </>
  );
}

/** Leads from the workshop's home to everything that needs a decision. */
export function AgendaAlerts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appointments: requests, inquiries } = useWaiting();
  const counts = { requests, inquiries };
  const lines = (['requests', 'inquiries'] as const)
    .filter(kind => counts[kind] > 0)
    .map(kind => t(`appointments.waiting.${kind}`, { count: counts[kind] }));
  return (
    <>
      {lines.length > 0 && (
        <AlertRow
          icon={Inbox}
          fill="action"
          lines={lines}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Agenda',
              params: { view: 'inbox' },
            })
          }
        />
      )}
      <DecisionAlerts />
    </>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.small,
    paddingHorizontal: gaps.cards,
    paddingVertical: gaps.tiny,
    borderRadius: corners.button,
  },
});
