import {
  FactLine,
  LoadedPage,
  Panel,
  ScrollBody,
  StaleNotice,
  TitledPage,
  UnsentTag,
} from '@components';
import { awaitsFiling } from '@guaya/domain';
import { useAppointment } from '@hooks/appointments';
import { useOtherSideName } from '@hooks/appointmentWords';
import { useCurrentTime } from '@hooks/currentTime';
import { useSides } from '@hooks/sides';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentHero } from './detail/AppointmentHero';
import { CustomerContact, WorkshopContact } from './detail/contacts';
import { NextStepButton, nextStepOf } from './detail/NextStep';
import { OwnerActions, WorkshopActions } from './detail/otherActions';
import { SamePersonQuestion } from './detail/SamePersonQuestion';
import { WhereItStands } from './detail/WhereItStands';

export function AppointmentScreen({
  route,
}: RouteProps<'Appointment'>): ReactNode {
  const { t } = useTranslation();
  const { mine } = useSides();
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
              <WhereItStands appointment={appointment} now={now} />
              {mine === 'workshop' && awaitsFiling(appointment) && (
                <SamePersonQuestion appointment={appointment} />
              )}
              {appointment.reason !== '' && (
                <Panel>
                  <FactLine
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
