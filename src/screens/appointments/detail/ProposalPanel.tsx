import { ActionButton, AppText, Column, Panel } from '@components';
import { bogotaDay } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDayTitle } from '@hooks/appointments/useAppointmentLabels';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useToast } from '@hooks/common/useToast';
import { colors } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PartProps } from './types';

interface ProposalProps extends PartProps {
  /** The time on offer. */
  start: string;
}

function OwnerAnswers({ appointment, start }: ProposalProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { accept, turnDown } = useDecisions(appointment.id);
  return (
    <>
      <ActionButton
        needsConnection
        label={t('appointments.proposal.accept')}
        onPress={async () => {
          await accept(start);
          showToast(t('appointments.confirmed'));
        }}
      />
      <ActionButton
        needsConnection
        look="outline"
        label={t('appointments.proposal.turnDown')}
        onPress={async () => {
          await turnDown(start);
          showToast(t('appointments.proposal.turnedDown'));
        }}
      />
    </>
  );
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
  const meanwhile = appointment.status === 'confirmed' ? 'stands' : 'notHeld';
  return (
    <Panel style={styles.panel}>
      <Column>
        <AppText variant="label" color="actionText">
          {t(`appointments.proposal.title.${mine}`)}
        </AppText>
        <AppText variant="figure">{dates.time(start)}</AppText>
        <AppText variant="strong">
          {dayTitle(bogotaDay(start), 'withWeekday')}
        </AppText>
        <AppText variant="caption">
          {t(`appointments.proposal.${meanwhile}`)}
        </AppText>
      </Column>
      {mine === 'owner' ? (
        <OwnerAnswers appointment={appointment} start={start} />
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
