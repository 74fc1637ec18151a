import {
  ActionButton,
  RowGroup,
  ScrollBody,
  SectionHeading,
  TitledPage,
} from '@components';
import {
  motorcycleAmong,
  type CustomerMotorcycleRef,
  type RedeemedLinkCode,
} from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { useCustomerBook } from '@hooks/customers/useCustomerBook';
import type { PickedCustomer } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCandidate } from './LinkCandidate';
import { MotorcycleRow, PersonRow } from './rows';

interface WhoseCodePageProps {
  redeemed: RedeemedLinkCode;
  /** The record that the code was asked for from. */
  expected: Partial<PickedCustomer>;
  onLinked(place: CustomerMotorcycleRef): void;
  onNewCustomer(): void;
}

/** A matching plate or phone proves nothing, so staff say who the owner is. */
export function WhoseCodePage({
  redeemed,
  expected: { customerId, motorcycleId },
  onLinked,
  onNewCustomer,
}: WhoseCodePageProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const book = useCustomerBook();

  const { claim, candidates } = redeemed;
  const holder = motorcycleAmong(candidates, claim.motorcycle)?.customer;
  const expected = customerId ? book?.byId(customerId) : undefined;
  const likeliestFirst = [expected, holder, ...candidates].filter(
    customer => customer !== undefined,
  );
  const offered = likeliestFirst.filter(
    (customer, place) =>
      place === likeliestFirst.findIndex(({ id }) => id === customer.id),
  );

  function announce(place: CustomerMotorcycleRef): void {
    showToast(t('customers.link.done', { plate: claim.motorcycle.plate }));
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
          <LinkCandidate
            key={customer.id}
            customer={customer}
            redeemed={redeemed}
            expectedId={motorcycleId}
            onLinked={announce}
          />
        ))}
      </ScrollBody>
    </TitledPage>
  );
}
