import { formatPhone, whatsAppLink } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import { useTranslation } from 'react-i18next';

interface Contact {
  dial(phone: string): Promise<boolean>;
  openWhatsApp(phone: string, message?: string): Promise<boolean>;
}

/** Each answers whether the dialler or WhatsApp opened, and shows the number if not. */
export function useContact(): Contact {
  const { links } = useDevice();
  const { t } = useTranslation();
  const showToast = useToast();

  async function open(url: string, phone: string): Promise<boolean> {
    const hasOpened = await links.open(url);
    if (!hasOpened) {
      showToast(
        t('common.cannotOpen', { number: formatPhone(phone) }),
        'attention',
      );
    }
    return hasOpened;
  }

  return {
    dial: phone => open(`tel:${phone}`, phone),
    openWhatsApp: (phone, message) => open(whatsAppLink(phone, message), phone),
  };
}
