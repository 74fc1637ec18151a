import { ActionButton, Row } from '@components';
import { isMobile, phonesOf } from '@guaya/domain';
import { useKnownCustomers } from '@hooks/customers/useCustomerBook';
import { useContact } from '@hooks/device/useContact';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPhoneSheet } from './AddPhoneSheet';
import { PhoneButton } from './PhoneButton';

interface CustomerContactButtonsProps {
  customerId: string | null;
  /** Those that an order or an appointment names, for a user who does not have the book. */
  phones?: (string | null)[];
  /** Prefilled in WhatsApp. */
  message?: string;
}

/** Calls any of a customer's phones and writes to a mobile. What is missing is asked for here. */
export function CustomerContactButtons({
  customerId,
  phones: named = [],
  message,
}: CustomerContactButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { dial, openWhatsApp } = useContact();
  const book = useKnownCustomers();
  const [asksFor, setAsksFor] = useState<'anyPhone' | 'mobile' | null>(null);
  const customer = customerId ? book.byId(customerId) : undefined;
  const phones = customer
    ? phonesOf(customer)
    : named.filter(phone => phone !== null);
  const mobiles = phones.filter(isMobile);
  const writeTo = (mobile: string): Promise<boolean> =>
    openWhatsApp(mobile, message);
  const whatsApp = { icon: MessageCircle, label: t('common.whatsApp') };

  return (
    <>
      {phones.length > 0 && (
        <Row gap="cards">
          <PhoneButton
            icon={Phone}
            label={t('common.call')}
            question={t('customers.contact.callWhich')}
            phones={phones}
            onPick={dial}
          />
          {mobiles.length > 0 && (
            <PhoneButton
              {...whatsApp}
              question={t('customers.contact.writeToWhich')}
              phones={mobiles}
              onPick={writeTo}
            />
          )}
          {customer && mobiles.length === 0 && (
            <ActionButton
              {...whatsApp}
              fill
              look="outline"
              onPress={() => setAsksFor('mobile')}
            />
          )}
        </Row>
      )}
      {customer && phones.length === 0 && (
        <ActionButton
          look="outline"
          icon={Phone}
          label={t('customers.contact.addPhone')}
          onPress={() => setAsksFor('anyPhone')}
        />
      )}
      {customer && asksFor && (
        <AddPhoneSheet
          customer={customer}
          asksFor={asksFor}
          onAdded={asksFor === 'mobile' ? writeTo : undefined}
          onClose={() => setAsksFor(null)}
        />
      )}
    </>
  );
}
