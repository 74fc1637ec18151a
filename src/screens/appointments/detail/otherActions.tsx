import { ActionButton, Confirmation } from '@components';
import {
  appointmentActionError,
  bogotaDay,
  isStillToCome,
  type AppointmentAction,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useNavigation } from '@react-navigation/native';
import { BlockOwnerButton } from '@screens/inquiries/BlockOwner';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nextStepOf } from './NextStep';
import { ReceiveButton } from './ReceiveButton';
import type { TimedPartProps } from './types';

type OfAppointment = { appointmentId: string };

function CancelButton(params: OfAppointment): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      look="dangerOutline"
      label={t('appointments.cancel.title')}
      onPress={() => navigation.navigate('CancelAppointment', params)}
    />
  );
}

function NoShowButton({ appointmentId }: OfAppointment): ReactNode {
  const { t } = useTranslation();
  const { noShow } = useDecisions(appointmentId);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        needsConnection
        look="dangerOutline"
        label={t('appointments.stages.noShow')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          icon={UserX}
          title={t('appointments.noShow.title')}
          consequence={t('appointments.noShow.consequence')}
          confirm={{
            label: t('appointments.noShow.confirm'),
            look: 'danger',
            onPress: noShow,
          }}
          cancelLabel={t('common.back')}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function OwnerActions({ appointment, now }: TimedPartProps): ReactNode {
  return (
    isStillToCome(appointment, now) && (
      <CancelButton appointmentId={appointment.id} />
    )
  );
}

/** Whatever the rules allow, apart from the step that the footer offers. */
export function WorkshopActions({
  appointment,
  now,
}: TimedPartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { finish } = useDecisions(appointment.id);
  const params = { appointmentId: appointment.id };
  const user = useUser();
  const inFooter = nextStepOf(user, appointment, now);
  const isEarly = bogotaDay(appointment.start) > bogotaDay(now);
  // Otherwise receiving them is marking it done.
  const opensOrder =
    user.permissions.canCreateOrders && appointment.customerId !== null;
  const may = (action: AppointmentAction): boolean =>
    action !== inFooter && !appointmentActionError(action, appointment, now);

  return (
    <>
      {may('finish') && inFooter !== 'arrived' && appointment.person && (
        <ReceiveButton
          look="outline"
          appointment={appointment}
          label={t(`appointments.steps.${isEarly ? 'cameEarly' : 'arrived'}`)}
        />
      )}
      {may('finish') && opensOrder && !isEarly && (
        <ActionButton
          needsConnection
          look="outline"
          icon={CircleCheck}
          label={t('appointments.markDone')}
          onPress={finish}
        />
      )}
      {may('reschedule') && appointment.person && (
        <ActionButton
          look="outline"
          icon={CalendarClock}
          label={t('appointments.reschedule.title.workshop')}
          onPress={() => navigation.navigate('Reschedule', params)}
        />
      )}
      {may('noShow') && <NoShowButton {...params} />}
      {may('decline') ? (
        <ActionButton
          look="dangerOutline"
          label={t('appointments.decline.open')}
          onPress={() => navigation.navigate('DeclineRequest', params)}
        />
      ) : (
        may('cancel') && <CancelButton {...params} />
      )}
      {appointment.ownerUserId && appointment.person && (
        <BlockOwnerButton
          owner={{ id: appointment.ownerUserId, name: appointment.person.name }}
        />
      )}
    </>
  );
}
