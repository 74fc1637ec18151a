import { Banner, FormPage, LoadedPage, Panel, useFormField } from '@components';
import {
  customerMotorcycleEditSchema,
  tidyPlate,
  type CustomerMotorcycle,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import { useEditInFleet, useHeldMotorcycle } from '@hooks/fleet';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleFields } from './forms/MotorcycleFields';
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
  const read = useHeldMotorcycle(route.params);
  const saveEdit = useEditInFleet(route.params);
  const closeForm = useCloseForm();
  const title = t('customers.fleet.edit');
  return (
    <LoadedPage title={title} read={read}>
      {({ customer, motorcycle }) => (
        <FormPage
          title={title}
          subtitle={customer.name}
          schema={customerMotorcycleEditSchema}
          initialValues={{
            ...motorcycleValues(motorcycle),
            version: motorcycle.version,
          }}
          onSubmit={(edit, draft) => saveEdit(edit, draft).then(closeForm)}
        >
          <UnlinkWarning saved={motorcycle} />
          <Panel>
            <MotorcycleFields
              customerId={customer.id}
              motorcycleId={motorcycle.id}
            />
          </Panel>
        </FormPage>
      )}
    </LoadedPage>
  );
}
