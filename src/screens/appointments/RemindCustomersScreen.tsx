import {
  AppText,
  Column,
  IconSquare,
  PagedList,
  Panel,
  TitledPage,
} from '@components';
import { bogotaDay, plusDays, type Appointment } from '@guaya/domain';
import {
  useDayTitle,
  useOtherSideName,
} from '@hooks/appointments/useAppointmentLabels';
import {
  useAppointmentMessages,
  useCustomerMobile,
} from '@hooks/appointments/useAppointmentMessages';
import { useAppointments } from '@hooks/appointments/useAppointments';
import { useAsyncAction } from '@hooks/common/useAsyncAction';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useContact } from '@hooks/device/useContact';
import { useCommand } from '@hooks/outbox/useCommand';
import { useNavigation } from '@react-navigation/native';
import { gaps, tones } from '@theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlateAndLine } from './PlateAndLine';

const STATES = {
  toWrite: { icon: MessageCircle, tone: 'attention' },
  written: { icon: Check, tone: 'success' },
  noMobile: { icon: PhoneOff, tone: 'neutral' },
  closed: { icon: CalendarX, tone: 'danger' },
} as const;

function stateOf(
  { isClosedThen, isReminded }: Appointment,
  mobile: string | undefined,
): keyof typeof STATES {
  if (isClosedThen) {
    return 'closed';
  }
  if (isReminded) {
    return 'written';
  }
  return mobile ? 'toWrite' : 'noMobile';
}

/** One tap writes to the customer. Where a reminder will not do, it opens the appointment. */
function ReminderCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { openWhatsApp } = useContact();
  const markReminded = useCommand('markReminded');
  const name = useOtherSideName()(appointment);
  const mobile = useCustomerMobile(appointment);
  const { reminder } = useAppointmentMessages(appointment);
  const { id, start, motorcycle } = appointment;
  const state = stateOf(appointment, mobile);

  const { run } = useAsyncAction(async () => {
    if (!mobile || state === 'closed') {
      navigation.navigate('Appointment', { appointmentId: id });
    } else if (await openWhatsApp(mobile, reminder)) {
      await markReminded({ id, start }, name);
    }
  });

  return (
    <Panel onPress={run} style={styles.card}>
      <IconSquare {...STATES[state]} />
      <Column fill>
        <AppText variant="title" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="strong">{dates.time(start)}</AppText>
        <AppText variant="caption" color={tones[STATES[state].tone].ink}>
          {t(`appointments.agenda.remind.${state}`)}
        </AppText>
      </Column>
      {motorcycle && (
        <PlateAndLine plate={motorcycle.plate} model={motorcycle.model} />
      )}
    </Panel>
  );
}

export function RemindCustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const dayTitle = useDayTitle();
  const tomorrow = plusDays(bogotaDay(useCurrentTime()), 1);
  const read = useAppointments({ confirmedOn: tomorrow });
  return (
    <TitledPage
      title={t('appointments.agenda.remind.title')}
      subtitle={dayTitle(tomorrow, 'withWeekday')}
    >
      <PagedList
        read={read}
        renderItem={appointment => (
          <ReminderCard key={appointment.id} appointment={appointment} />
        )}
        empty={{
          icon: CalendarCheck,
          title: t('appointments.agenda.remind.emptyTitle'),
          body: t('appointments.agenda.remind.emptyBody'),
        }}
      />
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: gaps.cards },
});
