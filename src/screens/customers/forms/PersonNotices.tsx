import { Banner, useFormField } from '@components';
import {
  parsePhone,
  readDocument,
  type DocumentType,
  type IdentityDocument,
} from '@guaya/domain';
import { useKnownCustomers } from '@hooks/customers/useCustomerBook';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenRecordButton } from './OpenRecordButton';
import { SamePersonButton } from './SamePerson';

const MOST_SHARERS_SHOWN = 3;

export interface NoticeProps {
  /** The record that the form makes or edits, which is not its own duplicate. */
  customerId: string;
}

export function useTypedDocument(): IdentityDocument {
  return readDocument({
    documentType: useFormField<DocumentType | ''>('documentType').value || null,
    nationalId: useFormField<string>('nationalId').value,
  });
}

/** Only a warning, since families share a phone. */
export function SharedPhoneNotice({ customerId }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const holders = useKnownCustomers();
  const typed = useFormField<string>('phone').value;
  const sharers = useMemo(() => {
    const phone = parsePhone(typed);
    return phone ? holders.byPhone(phone) : [];
  }, [holders, typed]);

  return sharers
    .filter(({ id }) => id !== customerId)
    .slice(0, MOST_SHARERS_SHOWN)
    .map(sharer => (
      <Banner
        key={sharer.id}
        tone="attention"
        message={t('customers.form.phoneShared', { name: sharer.name })}
      >
        <OpenRecordButton customerId={sharer.id} />
        <SamePersonButton holder={sharer} />
      </Banner>
    ));
}

export function DocumentTakenNotice({ customerId }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const holders = useKnownCustomers();
  const { documentType, nationalId } = useTypedDocument();
  const holder = useMemo(
    () => holders.byDocument({ documentType, nationalId }),
    [holders, documentType, nationalId],
  );

  if (!holder || holder.id === customerId) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={t('errors.documentTaken', { name: holder.name })}
    >
      <OpenRecordButton customerId={holder.id} />
      <SamePersonButton holder={holder} />
    </Banner>
  );
}
