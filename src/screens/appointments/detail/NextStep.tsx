import { ActionButton } from '@components';
import {
  appointmentActionError,
  appointmentStage,
  isStillToCome,
  type AppointmentDetail,
  type Side,
} from '@guaya/domain';
import { useOpenDirectory } from '@hooks/directory/useDirectory';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AcceptButton } from '../AcceptButton';
import type { PartProps } from './types';

type NextStep =
  | { name: 'accept' | 'reschedule' | 'bookAgain' | 'findWorkshop' }
  | { name: 'arrived' | 'openOrder'; customerId: string }
  | { name: 'seeOrder'; orderId: string };

function workshopStep(
  appointment: AppointmentDetail,
  now: Date,
): NextStep | null {
  const { orderId, customerId, person, isTimeTaken } = appointment;
  const stage = appointmentStage(appointment, now);
  if (orderId) {
    return { name: 'seeOrder', orderId };
  }
  if (stage === 'requested' && !isTimeTaken) {
    return { name: 'accept' };
  }
  if (stage === 'requested' || stage === 'expired') {
    return { name: 'reschedule' };
  }
  if (!customerId || !person) {
    return null;
  }
  if (stage === 'done') {
    return { name: 'openOrder', customerId };
  }
  return appointmentActionError('finish', appointment, now)
    ? null
    : { name: 'arrived', customerId };
}

/** The one thing that a side is likeliest to do now, which the footer offers. */
export function nextStepOf(
  side: Side,
  appointment: AppointmentDetail,
  now: Date,
): NextStep | null {
  if (side === 'workshop') {
    return workshopStep(appointment, now);
  }
  if (isStillToCome(appointment, now)) {
    return null;
  }
  return { name: appointment.workshop.listed ? 'bookAgain' : 'findWorkshop' };
}

export function NextStepButton({
  step,
  appointment,
}: PartProps & { step: NextStep }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDirectory = useOpenDirectory();
  const { id: appointmentId, workshopId, reason } = appointment;

  function go(): void {
    switch (step.name) {
      case 'reschedule':
        return navigation.navigate('Reschedule', { appointmentId });
      case 'arrived':
      case 'openOrder':
        return navigation.navigate('NewOrder', {
          customerId: step.customerId,
          motorcycleId: appointment.customerMotorcycleId ?? undefined,
          appointmentId,
          complaint: reason,
        });
      case 'seeOrder':
        return navigation.navigate('Order', { orderId: step.orderId });
      case 'bookAgain':
        return navigation.navigate('BookAppointment', {
          workshopId,
          motorcycleId: appointment.motorcycleId ?? undefined,
        });
      case 'findWorkshop':
        return openDirectory();
    }
  }

  return step.name === 'accept' ? (
    <AcceptButton appointmentId={appointmentId} />
  ) : (
    <ActionButton label={t(`appointments.steps.${step.name}`)} onPress={go} />
  );
}
