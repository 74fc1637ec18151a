import { LabelledValue, Panel, SectionHeading } from '@components';
import type { Customer } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useConsent } from '@hooks/customers/useCustomer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DetailsSection({
  customer: { id, notes, email, address },
}: {
  customer: Customer;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const consent = useConsent(id).data;
  if (!notes && !email && !address && !consent) {
    return null;
  }
  const consentLabel =
    consent &&
    t('customers.profile.consentRecorded', {
      name: consent.recordedBy ?? t('customers.profile.formerMember'),
      when: dates.dayAndTime(consent.recordedAt, 'long'),
    });
  return (
    <>
      <SectionHeading title={t('customers.profile.details')} />
      <Panel>
        <LabelledValue label={t('customers.fields.notes')} value={notes} />
        <LabelledValue label={t('customers.fields.email')} value={email} />
        <LabelledValue label={t('customers.fields.address')} value={address} />
        <LabelledValue
          label={t('customers.profile.consent')}
          value={consentLabel}
        />
      </Panel>
    </>
  );
}
