import { StatusTag } from '@components';
import {
  appointmentStage,
  type AppointmentStage,
  type AppointmentState,
} from '@guaya/domain';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import type { ToneName } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const STAGE_TONES: Record<AppointmentStage, ToneName> = {
  requested: 'attention',
  proposed: 'attention',
  confirmed: 'success',
  done: 'neutral',
  expired: 'danger',
  declined: 'danger',
  cancelled: 'danger',
  noShow: 'danger',
};

export function StageTag({
  appointment,
}: {
  appointment: AppointmentState & { isClosedThen?: boolean };
}): ReactNode {
  const { t } = useTranslation();
  const stage = appointmentStage(appointment, useCurrentTime());
  if (
    appointment.isClosedThen &&
    (stage === 'confirmed' || stage === 'requested')
  ) {
    return <StatusTag tone="danger" label={t('appointments.stages.closed')} />;
  }
  return (
    <StatusTag
      tone={STAGE_TONES[stage]}
      label={t(`appointments.stages.${stage}`)}
    />
  );
}
