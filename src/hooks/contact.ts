import { formatPhone, whatsAppLink } from '@guaya/domain';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';
import { useDevice } from './runtime';

interface Contact {
  dial(phone: string): Promise<void>;
  openWhatsApp(phone: string, message?: string): Promise<void>;
}

/** Opens the dialler or WhatsApp, and shows the number when neither opens. */
export function useContact(): Contact {
  const { links } = useDevice();
  const { t } = useTranslation();
  const announce = useAnnounce();

  async function open(url: string, phone: string): Promise<void> {
    if (!(await links.open(url))) {
      announce(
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
