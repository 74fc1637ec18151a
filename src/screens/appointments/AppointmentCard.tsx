import { Panel } from '@components';
import type { Appointment } from '@guaya/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppointmentSummary } from './AppointmentSummary';

export function AppointmentCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Panel
      onPress={() =>
        navigation.navigate('Appointment', { appointmentId: appointment.id })
      }
    >
      <AppointmentSummary appointment={appointment} />
    </Panel>
  );
}
