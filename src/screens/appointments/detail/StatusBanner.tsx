import { AppText, Banner } from '@components';
import { appointmentStage, openProposal } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SameSlotNotice } from '../SameSlotNotice';
import { ProposalPanel } from './ProposalPanel';
import type { TimedPartProps } from './types';

/** Says what the status tag cannot: whose move it is, or how it ended. */
export function StatusBanner({ appointment, now }: TimedPartProps): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const { cancellation, closingReason } = appointment;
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
      </Banner>
    );
  }
  if (stage !== 'requested') {
    return null;
  }
  return mine === 'owner' ? (
    <Banner
      tone="attention"
      icon={Hourglass}
      message={t(
        `appointments.${appointment.isTimeTaken ? 'wentToAnother' : 'notConfirmedYet'}`,
      )}
    />
  ) : (
    <SameSlotNotice request={appointment} />
  );
}
