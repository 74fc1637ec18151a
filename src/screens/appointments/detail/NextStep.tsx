import { ActionButton } from '@components';
import {
  appointmentActionError,
  appointmentStage,
  bogotaDay,
  isStillToCome,
  obstacleOf,
  type AppointmentDetail,
  type User,
} from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useOpenDirectory } from '@hooks/directory/useDirectory';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AcceptButton } from '../AcceptButton';
import { ReceiveButton } from './ReceiveButton';
import type { PartProps } from './types';

type NextStep =
  | 'accept'
  | 'reschedule'
  | 'arrived'
  | 'openOrder'
  | 'seeOrder'
  | 'changeTime'
  | 'bookAgain'
  | 'findWorkshop';

function workshopStep(
  { id, role, permissions }: User,
  appointment: AppointmentDetail,
  now: Date,
): NextStep | null {
  const { orderId, orderMechanicId, customerId, person, start } = appointment;
  const stage = appointmentStage(appointment, now);
  if (orderId) {
    return role === 'admin' || orderMechanicId === id ? 'seeOrder' : null;
  }
  if (stage === 'expired' || obstacleOf(appointment, now)) {
    return 'reschedule';
  }
  if (stage === 'requested') {
    return 'accept';
  }
  if (!customerId || !person) {
    return null;
  }
  if (stage === 'done') {
    return permissions.canCreateOrders ? 'openOrder' : null;
  }
  const isDue = bogotaDay(start) <= bogotaDay(now);
  return isDue && !appointmentActionError('finish', appointment, now)
    ? 'arrived'
    : null;
}

function ownerStep(appointment: AppointmentDetail, now: Date): NextStep | null {
  // An unlisted workshop shows its free times to nobody.
  const { listed } = appointment.workshop;
  if (isStillToCome(appointment, now)) {
    return listed ? 'changeTime' : null;
  }
  return listed ? 'bookAgain' : 'findWorkshop';
}

/** The one thing that a user is likeliest to do now, which the footer offers. */
export function nextStepOf(
  user: User,
  appointment: AppointmentDetail,
  now: Date,
): NextStep | null {
  return user.role === 'owner'
    ? ownerStep(appointment, now)
    : workshopStep(user, appointment, now);
}

export function NextStepButton({
  step,
  appointment,
}: PartProps & { step: NextStep }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openDirectory = useOpenDirectory();
  const now = useCurrentTime();
  const { id: appointmentId, workshopId, motorcycleId, orderId } = appointment;
  const label = t(`appointments.steps.${step}`);

  switch (step) {
    case 'accept':
      return <AcceptButton appointment={appointment} />;
    case 'arrived':
    case 'openOrder':
      return <ReceiveButton appointment={appointment} label={label} />;
    case 'reschedule':
    case 'changeTime':
      return (
        <ActionButton
          look={
            step === 'changeTime' && !obstacleOf(appointment, now)
              ? 'outline'
              : 'main'
          }
          icon={CalendarClock}
          label={label}
          onPress={() => navigate('Reschedule', { appointmentId })}
        />
      );
    case 'seeOrder':
      return (
        orderId && (
          <ActionButton
            label={label}
            onPress={() => navigate('Order', { orderId })}
          />
        )
      );
    case 'bookAgain':
      return (
        <ActionButton
          label={label}
          onPress={() =>
            navigate('BookAppointment', {
              workshopId,
              motorcycleId: motorcycleId ?? undefined,
            })
          }
        />
      );
    case 'findWorkshop':
      return <ActionButton label={label} onPress={openDirectory} />;
  }
}
