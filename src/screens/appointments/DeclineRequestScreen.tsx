import { appointmentDeclineSchema } from '@guaya/domain';
import { useDecisions } from '@hooks/appointments/useDecisions';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EndingForm } from './forms/EndingForm';
import { ReasonField } from './forms/ReasonField';

export function DeclineRequestScreen({
  route,
}: RouteProps<'DeclineRequest'>): ReactNode {
  const { t } = useTranslation();
  const { appointmentId } = route.params;
  const { decline } = useDecisions(appointmentId);
  return (
    <EndingForm
      appointmentId={appointmentId}
      title={t('appointments.decline.title')}
      schema={appointmentDeclineSchema}
      onEnd={({ reason }) => decline(reason)}
      outcome={t('appointments.decline.done')}
    >
      <ReasonField
        common="decline"
        label={t('appointments.reason')}
        hint={t('appointments.decline.hint')}
      />
    </EndingForm>
  );
}
