import { ActionButton } from '@components';
import { awaitsFiling } from '@guaya/domain';
import { useAnnounce } from '@hooks/announcements';
import { useDecisions } from '@hooks/appointments';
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
  const announce = useAnnounce();
  const { confirm } = useDecisions(appointmentId);
  // On a slow connection its card stays in the inbox for a moment longer.
  const [isAccepted, setAccepted] = useState(false);

  async function accept(): Promise<void> {
    const confirmed = await confirm();
    setAccepted(true);
    announce(t('appointments.confirmed'));
    if (awaitsFiling(confirmed)) {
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
