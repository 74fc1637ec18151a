import { AppText, Column, Hero, InitialsAvatar, Row } from '@components';
import { formatPhone, phonesOf, type Customer } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentLabel } from './useDocumentLabel';

export function ProfileHero({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const documentLabel = useDocumentLabel();
  const { name, motorcycles, lastVisitAt, createdAt } = customer;
  const figures = [
    {
      label: t(
        motorcycles.length === 1
          ? 'customers.motorcycle'
          : 'customers.motorcycles',
      ),
      value: String(motorcycles.length),
    },
    {
      label: t('customers.fields.lastVisit'),
      value: lastVisitAt
        ? dates.day(lastVisitAt, 'short')
        : t('customers.profile.noVisit'),
    },
    {
      label: t('customers.fields.since'),
      value: dates.day(createdAt, 'short'),
    },
  ];
  return (
    <Hero figures={figures}>
      <Row gap="cards">
        <InitialsAvatar onBrand name={name} />
        <Column fill>
          <AppText role="heading" variant="heading" color="onBrand">
            {name}
          </AppText>
          {phonesOf(customer).map(phone => (
            <AppText
              key={phone}
              variant="strong"
              color="onBrandMuted"
              selectable
            >
              {formatPhone(phone)}
            </AppText>
          ))}
          {customer.nationalId !== null && (
            <AppText variant="caption" color="onBrandMuted" selectable>
              {documentLabel(customer)}
            </AppText>
          )}
        </Column>
      </Row>
    </Hero>
  );
}
