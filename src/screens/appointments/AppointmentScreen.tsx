import {
  LabelledValue,
  LoadedPage,
  Panel,
  ScrollBody,
  ShiftGuard,
  StaleNotice,
  TitledPage,
  UnsentTag,
} from '@components';
import { isStillToCome, needsCustomerChoice } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useOtherSideName } from '@hooks/appointments/useAppointmentLabels';
import { useAppointment } from '@hooks/appointments/useAppointments';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictNotice } from './ConflictNotice';
import { AppointmentHero } from './detail/AppointmentHero';
import {
  ConfirmationOffer,
  CustomerContact,
  WorkshopContact,
} from './detail/contacts';
import { NextStepButton, nextStepOf } from './detail/NextStep';
import { OwnerActions, WorkshopActions } from './detail/otherActions';
import { SamePersonQuestion } from './detail/SamePersonQuestion';
import { StatusBanner } from './detail/StatusBanner';
import type { TimedPartProps } from './detail/types';

function Details({ appointment, now }: TimedPartProps): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  return (
    <>
      <AppointmentHero appointment={appointment} />
      <UnsentTag id={appointment.id} />
      <ConflictNotice appointment={appointment} />
      <StatusBanner appointment={appointment} now={now} />
      {mine === 'workshop' && needsCustomerChoice(appointment) && (
        <SamePersonQuestion appointment={appointment} />
      )}
      {appointment.reason !== '' && (
        <Panel>
          <LabelledValue
            label={t('appointments.reason')}
            value={appointment.reason}
          />
        </Panel>
      )}
      {mine === 'owner' ? (
        <>
          <WorkshopContact appointment={appointment} />
          <OwnerActions appointment={appointment} now={now} />
        </>
      ) : (
        <>
          <CustomerContact appointment={appointment} />
          <WorkshopActions appointment={appointment} now={now} />
        </>
      )}
    </>
  );
}

export function AppointmentScreen({
  route,
}: RouteProps<'Appointment'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const otherSideOf = useOtherSideName();
  const now = useCurrentTime();
  const { appointmentId, isJustBooked } = route.params;
  const read = useAppointment(appointmentId);
  const title = t('appointments.title');

  return (
    <LoadedPage title={title} read={read}>
      {appointment => {
        const step = nextStepOf(user, appointment, now);
        // Each decision puts other buttons where its own was: "Undo" for "Mark done".
        const state = [appointment.status, appointment.proposedStart ?? ''];
        return (
          <TitledPage
            title={title}
            subtitle={otherSideOf(appointment)}
            footer={
              step && (
                <ShiftGuard keys={state}>
                  <NextStepButton step={step} appointment={appointment} />
                </ShiftGuard>
              )
            }
          >
            <ShiftGuard keys={state}>
              <ScrollBody onRefresh={read.refetch}>
                <StaleNotice read={read} />
                {isJustBooked &&
                  user.role !== 'owner' &&
                  isStillToCome(appointment, now) && (
                    <ConfirmationOffer appointment={appointment} />
                  )}
                <Details appointment={appointment} now={now} />
              </ScrollBody>
            </ShiftGuard>
          </TitledPage>
        );
      }}
    </LoadedPage>
  );
}
