import { ActionButton } from '@components';
import {
  needsCustomerChoice,
  openProposal,
  type Appointment,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useToast } from '@hooks/common/useToast';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface AcceptButtonProps {
  appointment: Appointment;
  label?: string;
  fill?: boolean;
}

/** Accepts a request or the other side's proposal, and opens it if the workshop must say who the owner is. */
export function AcceptButton({
  appointment,
  label,
  fill,
}: AcceptButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { mine } = useViewerSide();
  const decisions = useDecisions(appointment.id);
  const proposal = openProposal(appointment, useCurrentTime());
  // On a slow connection its card stays in the inbox for a moment longer.
  const [acceptedStart, setAcceptedStart] = useState<string>();

  async function accept(): Promise<void> {
    const confirmed = await (proposal
      ? decisions.accept(proposal)
      : decisions.confirm(appointment.start));
    setAcceptedStart(confirmed.start);
    showToast(t('appointments.confirmed'));
    if (mine === 'workshop' && needsCustomerChoice(confirmed)) {
      navigation.navigate('Appointment', { appointmentId: confirmed.id });
    }
  }

  return (
    <ActionButton
      needsConnection
      fill={fill}
      disabled={acceptedStart === (proposal ?? appointment.start)}
      icon={Check}
      label={label ?? t('appointments.steps.accept')}
      onPress={accept}
    />
  );
}
