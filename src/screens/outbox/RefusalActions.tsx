import { ActionButton, Row } from '@components';
import { useRuntime } from '@hooks/common/useRuntime';
import { useKnownCustomers } from '@hooks/customers/useCustomerBook';
import { isConflict, type Change } from '@outbox/change';
import { definitionOf } from '@outbox/commands';
import { existingCustomerOf } from '@outbox/customerMove';
import type { FormRoute } from '@outbox/defineCommand';
import { StackActions, useNavigation } from '@react-navigation/native';
import { PersonRow } from '@screens/customers/parts/rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function UseCustomerButton({
  fromId,
  toId,
}: {
  fromId: string;
  toId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const customer = useKnownCustomers().byId(toId);
  return (
    customer && (
      <>
        <PersonRow person={customer} />
        <ActionButton
          look="brand"
          label={t('outbox.useCustomer')}
          onPress={() => outbox.moveToCustomer(fromId, customer)}
        />
      </>
    )
  );
}

/** The ways on from a refusal, other than giving the change up. */
export function RefusalActions({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const navigation = useNavigation();
  const existing = existingCustomerOf(change);
  const form = definitionOf(change).form?.(change.payload);

  function correct([screen, params]: FormRoute): void {
    navigation.dispatch(
      StackActions.push(screen, { ...params, changeId: change.id }),
    );
  }

  return (
    <>
      {existing && <UseCustomerButton {...existing} />}
      <Row gap="cards">
        <ActionButton
          fill
          look="outline"
          label={t(isConflict(change) ? 'outbox.useMine' : 'common.retry')}
          onPress={() => outbox.retry(change)}
        />
        {form && (
          <ActionButton
            fill
            label={t('outbox.correct')}
            onPress={() => correct(form)}
          />
        )}
      </Row>
    </>
  );
}
