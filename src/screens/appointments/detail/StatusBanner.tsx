import { ActionButton, AppText, Banner } from '@components';
import { appointmentStage, obstacleOf, openProposal } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDecisions } from '@hooks/appointments/useDecisions';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProposalPanel } from './ProposalPanel';
import type { PartProps, TimedPartProps } from './types';

function UndoButton({ appointment }: PartProps): ReactNode {
  const { t } = useTranslation();
  const { reopen } = useDecisions(appointment.id);
  return (
    appointment.person && (
      <ActionButton
        needsConnection
        look="outline"
        icon={Undo2}
        label={t('appointments.undo')}
        onPress={reopen}
      />
    )
  );
}

/** Says what the status tag cannot: whose move it is, or how it ended. */
export function StatusBanner({ appointment, now }: TimedPartProps): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const { cancellation, closingReason, orderId } = appointment;
  const stage = appointmentStage(appointment, now);
  const proposal = openProposal(appointment, now);
  const ending =
    stage === 'expired' || stage === 'declined' ? stage : cancellation;

  if (proposal) {
    return <ProposalPanel appointment={appointment} start={proposal} />;
  }
  if (ending) {
    return (
      <Banner tone="danger" message={t(`appointments.ended.${mine}.${ending}`)}>
        {closingReason && (
          <AppText variant="strong" selectable>
            {closingReason}
          </AppText>
        )}
        {mine === 'workshop' && ending === 'noShow' && (
          <UndoButton appointment={appointment} />
        )}
      </Banner>
    );
  }
  if (mine === 'workshop' && stage === 'done') {
    return (
      <Banner
        tone="success"
        message={t(
          `appointments.received.${orderId ? 'withOrder' : 'withoutOrder'}`,
        )}
      >
        {!orderId && <UndoButton appointment={appointment} />}
      </Banner>
    );
  }
  return (
    mine === 'owner' &&
    stage === 'requested' &&
    !obstacleOf(appointment, now) && (
      <Banner
        tone="attention"
        icon={Hourglass}
        message={t('appointments.notConfirmedYet')}
      />
    )
  );
}
