import {
  LabelledValue,
  LoadedPage,
  Panel,
  ScrollBody,
  StaleNotice,
  TitledPage,
  UnsentTag,
} from '@components';
import { needsCustomerChoice } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useOtherSideName } from '@hooks/appointments/useAppointmentLabels';
import { useAppointment } from '@hooks/appointments/useAppointments';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentHero } from './detail/AppointmentHero';
import { CustomerContact, WorkshopContact } from './detail/contacts';
import { NextStepButton, nextStepOf } from './detail/NextStep';
import { OwnerActions, WorkshopActions } from './detail/otherActions';
import { SamePersonQuestion } from './detail/SamePersonQuestion';
import { StatusBanner } from './detail/StatusBanner';

export function AppointmentScreen({
  route,
}: RouteProps<'Appointment'>): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const otherSideOf = useOtherSideName();
  const now = useCurrentTime();
  const read = useAppointment(route.params.appointmentId);
  const title = t('appointments.title');

  return (
    <LoadedPage title={title} read={read}>
      {appointment => {
        const step = nextStepOf(mine, appointment, now);
        return (
          <TitledPage
            title={title}
            subtitle={otherSideOf(appointment)}
            footer={
              step && <NextStepButton step={step} appointment={appointment} />
            }
          >
            <ScrollBody onRefresh={read.refetch}>
              <StaleNotice read={read} />
              <AppointmentHero appointment={appointment} />
              <UnsentTag id={appointment.id} />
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
                  <WorkshopContact appointment={appointment} now={now} />
                  <OwnerActions appointment={appointment} now={now} />
                </>
              ) : (
                <>
                  <CustomerContact appointment={appointment} now={now} />
                  <WorkshopActions appointment={appointment} now={now} />
                </>
              )}
            </ScrollBody>
          </TitledPage>
        );
      }}
    </LoadedPage>
  );
}
