import {
  ActionButton,
  AppText,
  Panel,
  RowGroup,
  ScrollBody,
  SectionHeading,
  TitledPage,
} from '@components';
import {
  motorcycleAmong,
  type Customer,
  type CustomerMotorcycleRef,
  type RedeemedLinkCode,
} from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { useCustomerBook } from '@hooks/customers/useCustomerBook';
import { useLinkTo } from '@hooks/customers/useLinks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleRow, PersonRow } from './rows';

interface WhoseCodePageProps {
  redeemed: RedeemedLinkCode;
  /** The customer whose record the code was asked for from. */
  expectedId?: string;
  onLinked(place: CustomerMotorcycleRef): void;
  onNewCustomer(): void;
}

/** A matching plate or phone proves nothing, so staff say who the owner is. */
export function WhoseCodePage({
  redeemed,
  expectedId,
  onLinked,
  onNewCustomer,
}: WhoseCodePageProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const book = useCustomerBook();
  const linkTo = useLinkTo(redeemed);
  const { claim, candidates } = redeemed;
  const holder = motorcycleAmong(candidates, claim.motorcycle)?.customer;
  const expected = expectedId ? book?.byId(expectedId) : undefined;
  const likeliestFirst = [expected, holder, ...candidates].filter(
    customer => customer !== undefined,
  );
  const offered = likeliestFirst.filter(
    (customer, place) =>
      place === likeliestFirst.findIndex(({ id }) => id === customer.id),
  );

  function outcomeFor({ id }: Customer): string {
    if (!holder) {
      return t('customers.link.willAdd');
    }
    return holder.id === id
      ? t('customers.link.hasIt')
      : t('customers.form.willTransfer', { name: holder.name });
  }

  async function link({ id }: Customer): Promise<void> {
    const place = await linkTo(id);
    showToast(t('customers.link.done'));
    onLinked(place);
  }

  return (
    <TitledPage
      title={t('customers.link.enterTitle')}
      footer={
        <ActionButton
          look="outline"
          label={t('customers.link.newCustomer')}
          onPress={onNewCustomer}
        />
      }
    >
      <ScrollBody>
        <SectionHeading title={t('customers.link.inTheApp')} />
        <RowGroup>
          <PersonRow person={claim.owner} />
          <MotorcycleRow motorcycle={claim.motorcycle} />
        </RowGroup>
        <SectionHeading title={t('customers.link.inTheBook')} />
        {offered.map(customer => (
          <Panel key={customer.id}>
            <PersonRow person={customer} />
            <AppText>{outcomeFor(customer)}</AppText>
            <ActionButton
              needsConnection
              label={t('customers.link.samePerson')}
              onPress={() => link(customer)}
            />
          </Panel>
        ))}
      </ScrollBody>
    </TitledPage>
  );
}
