import { FormPage, Panel } from '@components';
import {
  newCustomerMotorcycleSchema,
  type NewCustomerMotorcycle,
} from '@guaya/domain';
import { useCustomer } from '@hooks/customers';
import { useAddToFleet } from '@hooks/fleet';
import { useContinueWith } from '@hooks/picking';
import type { RouteProps } from '@navigation/types';
import type { Draft } from '@store/outbox.slice';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleFields } from './forms/MotorcycleFields';
import { newMotorcycleValues } from './forms/values';

export function AddCustomerMotorcycleScreen({
  route,
  navigation,
}: RouteProps<'AddCustomerMotorcycle'>): ReactNode {
  const { t } = useTranslation();
  const { customerId, typed, next } = route.params;
  const customer = useCustomer(customerId).data;
  const addToFleet = useAddToFleet(customerId);
  const continueWith = useContinueWith(next);
  const [start] = useState(() => typed ?? newMotorcycleValues());

  async function submit(
    motorcycle: NewCustomerMotorcycle,
    draft: Draft,
  ): Promise<void> {
    const added = await addToFleet(motorcycle, draft);
    if (typed && !draft.corrects) {
      continueWith({ customerId, motorcycleId: added.id });
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormPage
      title={t('customers.fleet.add')}
      subtitle={customer?.name}
      schema={newCustomerMotorcycleSchema}
      initialValues={start}
      onSubmit={submit}
    >
      <Panel>
        <MotorcycleFields customerId={customerId} />
      </Panel>
    </FormPage>
  );
}
