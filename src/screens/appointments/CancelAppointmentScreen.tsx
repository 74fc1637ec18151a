import { appointmentCancelSchema } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDecisions } from '@hooks/appointments/useDecisions';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EndingForm } from './forms/EndingForm';
import { ReasonField } from './forms/ReasonField';

export function CancelAppointmentScreen({
  route,
}: RouteProps<'CancelAppointment'>): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const { appointmentId } = route.params;
  const { cancel } = useDecisions(appointmentId);
  return (
    <EndingForm
      appointmentId={appointmentId}
      title={t('appointments.cancel.title')}
      schema={appointmentCancelSchema}
      onEnd={({ reason }) => cancel(reason)}
      outcome={t('appointments.cancel.done')}
    >
      <ReasonField
        optional
        common={mine}
        label={t('appointments.reason')}
        hint={t(`appointments.cancel.hint.${mine}`)}
      />
    </EndingForm>
  );
}
