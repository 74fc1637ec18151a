import { useContact } from '@hooks/device/useContact';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../common/layout';
import { ActionButton } from './ActionButton';

interface ContactButtonsProps {
  phone: string | null;
  /** Prefilled in WhatsApp. */
  message?: string;
}

export function ContactButtons({
  phone,
  message,
}: ContactButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { dial, openWhatsApp } = useContact();
  return (
    phone && (
      <Row gap="cards">
        <ActionButton
          fill
          look="outline"
          icon={Phone}
          label={t('common.call')}
          onPress={() => dial(phone)}
        />
        <ActionButton
          fill
          look="outline"
          icon={MessageCircle}
          label={t('common.whatsApp')}
          onPress={() => openWhatsApp(phone, message)}
        />
      </Row>
    )
  );
}
