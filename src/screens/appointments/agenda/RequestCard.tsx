import { ActionButton, Panel, Row, Tappable } from '@components';
import type { Appointment } from '@guaya/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AcceptButton } from '../AcceptButton';
import { AppointmentSummary } from '../AppointmentSummary';
import { SameSlotNotice } from '../SameSlotNotice';

/** A waiting request, which can be answered without opening it. */
export function RequestCard({ request }: { request: Appointment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { appointmentId: request.id };
  return (
    <Panel>
      <Tappable onPress={() => navigation.navigate('Appointment', params)}>
        <AppointmentSummary appointment={request} />
      </Tappable>
      <SameSlotNotice request={request} />
      <Row gap="cards" style={styles.answers}>
        <ActionButton
          fill
          look="dangerOutline"
          label={t('appointments.decline.open')}
          onPress={() => navigation.navigate('DeclineRequest', params)}
        />
        {request.isTimeTaken ? (
          <ActionButton
            fill
            label={t('appointments.reschedule.open')}
            onPress={() => navigation.navigate('Reschedule', params)}
          />
        ) : (
          <AcceptButton fill {...params} />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ answers: { alignItems: 'flex-start' } });
