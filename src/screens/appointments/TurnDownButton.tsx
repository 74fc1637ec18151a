import { ActionButton } from '@components';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useToast } from '@hooks/common/useToast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface TurnDownButtonProps {
  appointmentId: string;
  /** The time that the other side proposed. */
  start: string;
  fill?: boolean;
}

export function TurnDownButton({
  appointmentId,
  start,
  fill,
}: TurnDownButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mine } = useViewerSide();
  const { turnDown } = useDecisions(appointmentId);
  return (
    <ActionButton
      needsConnection
      fill={fill}
      look="outline"
      label={t(`appointments.proposal.turnDown.${mine}`)}
      onPress={async () => {
        await turnDown(start);
        showToast(t(`appointments.proposal.turnedDown.${mine}`));
      }}
    />
  );
}
