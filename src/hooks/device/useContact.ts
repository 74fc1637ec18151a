import { formatPhone, whatsAppLink } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import { useTranslation } from 'react-i18next';

interface Contact {
  dial(phone: string): Promise<void>;
  openWhatsApp(phone: string, message?: string): Promise<void>;
}

/** Opens the dialler or WhatsApp, and shows the number when neither opens. */
export function useContact(): Contact {
  const { links } = useDevice();
  const { t } = useTranslation();
  const showToast = useToast();

  async function open(url: string, phone: string): Promise<void> {
    if (!(await links.open(url))) {
      showToast(
        t('common.cannotOpen', { number: formatPhone(phone) }),
        'attention',
      );
    }
  }

  return {
    dial: phone => open(`tel:${phone}`, phone),
    openWhatsApp: (phone, message) => open(whatsAppLink(phone, message), phone),
  };
}
