import { ActionButton, Panel, Row, Tappable } from '@components';
import {
  appointmentStage,
  obstacleOf,
  openProposal,
  type Appointment,
} from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AcceptButton } from './AcceptButton';
import { AppointmentSummary } from './AppointmentSummary';
import { ConflictNotice } from './ConflictNotice';
import { TurnDownButton } from './TurnDownButton';

/** An appointment that needs the workshop's answer, which it can give without opening it. */
export function DecisionCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const params = { appointmentId: appointment.id };

  const askedStart =
    appointment.proposedBy === 'owner' ? openProposal(appointment, now) : null;
  const isAsked =
    askedStart !== null || appointmentStage(appointment, now) === 'requested';
  const [ending, endingScreen] =
    appointment.status === 'requested'
      ? (['decline', 'DeclineRequest'] as const)
      : (['cancel', 'CancelAppointment'] as const);

  return (
    <Panel>
      <Tappable onPress={() => navigation.navigate('Appointment', params)}>
        <AppointmentSummary appointment={appointment} />
      </Tappable>
      <ConflictNotice appointment={appointment} />
      {/* The key keeps a recycled card from inheriting a busy button. */}
      <Row key={appointment.id} gap="cards" style={styles.answers}>
        {askedStart ? (
          <TurnDownButton fill start={askedStart} {...params} />
        ) : (
          <ActionButton
            fill
            look="dangerOutline"
            label={t(`appointments.${ending}.open`)}
            onPress={() => navigation.navigate(endingScreen, params)}
          />
        )}
        {isAsked && !obstacleOf(appointment, now) ? (
          <AcceptButton fill appointment={appointment} />
        ) : (
          <ActionButton
            fill
            label={t('appointments.reschedule.open')}
            onPress={() => navigation.navigate('Reschedule', params)}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ answers: { alignItems: 'flex-start' } });
