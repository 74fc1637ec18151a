import { FactLine, Panel, SectionHeading } from '@components';
import type { Customer } from '@guaya/domain';
import { useConsent } from '@hooks/customers';
import { useDateWords } from '@hooks/words';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DetailsSection({
  customer: { id, notes, email, address },
}: {
  customer: Customer;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateWords();
  const consent = useConsent(id).data;
  if (!notes && !email && !address && !consent) {
    return null;
  }
  const consentWords =
    consent &&
    t('customers.profile.consentRecorded', {
      name: consent.recordedBy ?? t('customers.profile.formerMember'),
      when: dates.dayAndTime(consent.recordedAt, 'long'),
    });
  return (
    <>
      <SectionHeading title={t('customers.profile.details')} />
      <Panel>
        <FactLine label={t('customers.fields.notes')} value={notes} />
        <FactLine label={t('customers.fields.email')} value={email} />
        <FactLine label={t('customers.fields.address')} value={address} />
        <FactLine label={t('customers.profile.consent')} value={consentWords} />
      </Panel>
    </>
  );
}
