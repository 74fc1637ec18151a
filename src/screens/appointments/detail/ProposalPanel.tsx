import { ActionButton, AppText, Column, Panel } from '@components';
import { bogotaDay, obstacleOf } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDayTitle } from '@hooks/appointments/useAppointmentLabels';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { colors } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AcceptButton } from '../AcceptButton';
import { TurnDownButton } from '../TurnDownButton';
import type { PartProps } from './types';

interface ProposalProps extends PartProps {
  /** The time on offer. */
  start: string;
}

export function ProposalPanel({
  appointment,
  start,
}: ProposalProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const dayTitle = useDayTitle();
  const { mine } = useViewerSide();
  const { withdraw } = useDecisions(appointment.id);
  const { status, proposedBy, isClosedThen } = appointment;
  const canAccept = !obstacleOf(appointment, useCurrentTime());
  const meanwhile =
    status === 'confirmed' && !isClosedThen ? 'stands' : 'notHeld';
  return (
    <Panel style={styles.panel}>
      <Column>
        <AppText variant="label" color="actionText">
          {t(`appointments.proposal.title.${mine}.${proposedBy}`)}
        </AppText>
        <AppText variant="figure">{dates.time(start)}</AppText>
        <AppText variant="strong">
          {dayTitle(bogotaDay(start), 'withWeekday')}
        </AppText>
        <AppText variant="caption">
          {t(`appointments.proposal.${meanwhile}`)}
        </AppText>
      </Column>
      {proposedBy !== mine ? (
        <>
          {canAccept && (
            <AcceptButton
              appointment={appointment}
              label={t('appointments.proposal.accept')}
            />
          )}
          <TurnDownButton appointmentId={appointment.id} start={start} />
        </>
      ) : (
        <ActionButton
          needsConnection
          look="outline"
          label={t('appointments.proposal.withdraw')}
          onPress={() => withdraw(start)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderColor: colors.action, backgroundColor: colors.actionWash },
});
