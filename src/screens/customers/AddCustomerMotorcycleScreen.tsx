import { FormPage, Panel } from '@components';
import { useCustomer } from '@hooks/customers/useCustomer';
import { useDuplicateGuard } from '@hooks/customers/useDuplicateGuard';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import type { RouteProps } from '@navigation/types';
import {
  addedMotorcycleSchema,
  type AddedMotorcycle,
} from '@outbox/commands/customerMotorcycles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleInputs } from './forms/MotorcycleInputs';
import { newMotorcycleValues } from './forms/values';

export function AddCustomerMotorcycleScreen({
  route,
  navigation,
}: RouteProps<'AddCustomerMotorcycle'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const customer = useCustomer(customerId).data;
  const add = useCommand('addCustomerMotorcycle');
  const refused = useRefusedPayload('addCustomerMotorcycle');
  const guard = useDuplicateGuard();

  const [start] = useState(() => newMotorcycleValues(refused?.motorcycle));

  async function submit(motorcycle: AddedMotorcycle): Promise<void> {
    guard.checkPlate(motorcycle);
    await add({ customerId, motorcycle }, customer?.name ?? motorcycle.plate);
    navigation.goBack();
  }

  return (
    <FormPage
      title={t('customers.fleet.add')}
      subtitle={customer?.name}
      schema={addedMotorcycleSchema}
      initialValues={start}
      onSubmit={submit}
    >
      <Panel>
        <MotorcycleInputs autoFocus customerId={customerId} />
      </Panel>
    </FormPage>
  );
}
