import {
  ActionButton,
  AppText,
  Loaded,
  Panel,
  SectionHeading,
} from '@components';
import { useUser } from '@hooks/account/useUser';
import { useAppointments } from '@hooks/appointments/useAppointments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from './AppointmentCard';

const AT_A_TIME = 3;

interface CustomerAppointmentsProps {
  customerId: string;
}

function Latest({ customerId }: CustomerAppointmentsProps): ReactNode {
  const { t } = useTranslation();
  const read = useAppointments({ customerId, limit: AT_A_TIME });
  return (
    <>
      <SectionHeading title={t('appointments.ofCustomer.title')} />
      <Loaded read={read}>
        {appointments =>
          appointments.map(appointment => (
            <AppointmentCard key={appointment.id} appointment={appointment} />
          ))
        }
      </Loaded>
      {read.data?.length === 0 && (
        <Panel>
          <AppText color="secondaryText">
            {t('appointments.ofCustomer.none')}
          </AppText>
        </Panel>
      )}
      {read.hasMore && (
        <ActionButton
          needsConnection
          look="outline"
          label={t('appointments.ofCustomer.earlier')}
          onPress={read.loadMore}
        />
      )}
    </>
  );
}

/** A section of a customer's profile, for those who have the agenda. */
export function CustomerAppointments({
  customerId,
}: CustomerAppointmentsProps): ReactNode {
  return (
    useUser().permissions.canManageAppointments && (
      <Latest customerId={customerId} />
    )
  );
}
