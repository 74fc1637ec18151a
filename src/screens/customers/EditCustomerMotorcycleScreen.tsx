import {
  Banner,
  EditFormPage,
  LoadedPage,
  Panel,
  useFormField,
} from '@components';
import {
  customerMotorcycleFieldsSchema,
  customerMotorcycleRef,
  tidyPlate,
  type CustomerMotorcycle,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useCustomerMotorcycle } from '@hooks/customers/useCustomerMotorcycle';
import { useDuplicateGuard } from '@hooks/customers/useDuplicateGuard';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleInputs } from './forms/MotorcycleInputs';
import { motorcycleValues } from './forms/values';

function UnlinkWarning({ saved }: { saved: CustomerMotorcycle }): ReactNode {
  const { t } = useTranslation();
  const plate = tidyPlate(useFormField<string>('plate').value);
  return saved.linked && plate !== saved.plate ? (
    <Banner tone="attention" message={t('customers.form.plateUnlinks')} />
  ) : null;
}

export function EditCustomerMotorcycleScreen({
  route,
}: RouteProps<'EditCustomerMotorcycle'>): ReactNode {
  const { t } = useTranslation();
  const read = useCustomerMotorcycle(route.params);
  const save = useCommand('editCustomerMotorcycle');
  const guard = useDuplicateGuard();
  const closeForm = useCloseForm();
  const title = t('customers.fleet.edit');
  return (
    <LoadedPage title={title} read={read}>
      {({ customer, motorcycle }) => (
        <EditFormPage
          title={title}
          subtitle={customer.name}
          schema={customerMotorcycleFieldsSchema}
          record={motorcycle}
          valuesOf={motorcycleValues}
          onSubmit={async (change, { plate }) => {
            guard.checkPlate({ plate, id: motorcycle.id });
            closeForm(
              await save(
                {
                  ...change,
                  target: customerMotorcycleRef(customer, motorcycle),
                },
                plate,
              ),
            );
          }}
        >
          <UnlinkWarning saved={motorcycle} />
          <Panel>
            <MotorcycleInputs
              customerId={customer.id}
              motorcycleId={motorcycle.id}
            />
          </Panel>
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
