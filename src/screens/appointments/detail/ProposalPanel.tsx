import { ActionButton, AppText, Column, Panel } from '@components';
import { bogotaDay } from '@guaya/domain';
import { useAnnounce } from '@hooks/announcements';
import { useDecisions } from '@hooks/appointments';
import { useDayTitle } from '@hooks/appointmentWords';
import { useSides } from '@hooks/sides';
import { useDateWords } from '@hooks/words';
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
  const announce = useAnnounce();
  const { accept, turnDown } = useDecisions(appointment.id);
  return (
    <>
      <ActionButton
        needsConnection
        label={t('appointments.proposal.accept')}
        onPress={async () => {
          await accept(start);
          announce(t('appointments.confirmed'));
        }}
      />
      <ActionButton
        needsConnection
        look="outline"
        label={t('appointments.proposal.turnDown')}
        onPress={async () => {
          await turnDown(start);
          announce(t('appointments.proposal.turnedDown'));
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
  const dates = useDateWords();
  const dayTitle = useDayTitle();
  const { mine } = useSides();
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
