import { ActionButton } from '@components';
import { needsCustomerChoice } from '@guaya/domain';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useToast } from '@hooks/common/useToast';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface AcceptButtonProps {
  appointmentId: string;
  fill?: boolean;
}

/** Confirms a request, and opens it if the admin must say who the owner is. */
export function AcceptButton({
  appointmentId,
  fill,
}: AcceptButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { confirm } = useDecisions(appointmentId);
  // On a slow connection its card stays in the inbox for a moment longer.
  const [isAccepted, setAccepted] = useState(false);

  async function accept(): Promise<void> {
    const confirmed = await confirm();
    setAccepted(true);
    showToast(t('appointments.confirmed'));
    if (needsCustomerChoice(confirmed)) {
      navigation.navigate('Appointment', { appointmentId });
    }
  }

  return (
    <ActionButton
      needsConnection
      fill={fill}
      disabled={isAccepted}
      icon={Check}
      label={t('appointments.accept')}
      onPress={accept}
    />
  );
}
