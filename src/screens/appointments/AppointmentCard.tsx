import { ItemRow, Panel } from '@components';
import { openProposal, type Appointment } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentSummary } from './AppointmentSummary';

export function AppointmentCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { mine } = useViewerSide();
  const proposal = openProposal(appointment, useCurrentTime());
  return (
    <Panel
      onPress={() =>
        navigation.navigate('Appointment', { appointmentId: appointment.id })
      }
    >
      <AppointmentSummary appointment={appointment} />
      {proposal && (
        <ItemRow
          tone="attention"
          icon={CalendarClock}
          title={t(`appointments.proposal.title.${mine}`)}
          caption={dates.dayAndTime(proposal)}
        />
      )}
    </Panel>
  );
}
