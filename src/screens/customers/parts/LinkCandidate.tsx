import { ActionButton, AppText, Banner, Panel } from '@components';
import {
  customerMotorcycleRef,
  mistypedMotorcycle,
  motorcycleAmong,
  type Customer,
  type CustomerMotorcycle,
  type CustomerMotorcycleRef,
  type RedeemedLinkCode,
} from '@guaya/domain';
import { useCorrectAndLink, useLinkTo } from '@hooks/customers/useLinks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from './rows';

interface LinkCandidateProps {
  customer: Customer;
  redeemed: RedeemedLinkCode;
  /** The motorcycle that the code was asked for. */
  expectedId?: string;
  onLinked(motorcycleRef: CustomerMotorcycleRef): void;
}

/** A customer who may be the code's owner, and what linking would do to their record. */
export function LinkCandidate({
  customer,
  redeemed,
  expectedId,
  onLinked,
}: LinkCandidateProps): ReactNode {
  const { t } = useTranslation();
  const { claim, candidates } = redeemed;
  const linkTo = useLinkTo(redeemed);
  const correctAndLink = useCorrectAndLink(claim);
  const { plate } = claim.motorcycle;
  const holder = motorcycleAmong(candidates, { plate })?.customer;
  const differing =
    customer.motorcycles.find(
      theirs => theirs.id === expectedId && theirs.plate !== plate,
    ) ?? (holder ? undefined : mistypedMotorcycle(customer, plate));

  function outcome(): string {
    if (!holder) {
      return t(
        differing ? 'customers.link.willAddIfOther' : 'customers.link.willAdd',
      );
    }
    return holder.id === customer.id
      ? t('customers.link.hasIt', { plate })
      : t('customers.form.willTransfer', { name: holder.name });
  }

  async function correct(mistyped: CustomerMotorcycle): Promise<void> {
    const motorcycleRef = customerMotorcycleRef(customer, mistyped);
    await correctAndLink(motorcycleRef);
    onLinked(motorcycleRef);
  }

  return (
    <Panel>
      <PersonRow person={customer} />
      {differing && (
        <Banner
          tone="attention"
          message={t('customers.link.platesDiffer', {
            plate,
            inBook: differing.plate,
          })}
        >
          {!holder && (
            <ActionButton
              needsConnection
              label={t('customers.link.correctPlate', { plate })}
              onPress={() => correct(differing)}
            />
          )}
        </Banner>
      )}
      <AppText>{outcome()}</AppText>
      <ActionButton
        needsConnection
        look={differing ? 'outline' : 'main'}
        label={t(
          differing
            ? 'customers.link.otherMotorcycle'
            : 'customers.link.samePerson',
          { plate },
        )}
        onPress={() => linkTo(customer.id).then(onLinked)}
      />
    </Panel>
  );
}
