import { FormPage, LoadedPage } from '@components';
import { customerEditSchema } from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import { useCustomer, useEditCustomer } from '@hooks/customers';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonFields } from './forms/PersonFields';
import { customerValues } from './forms/values';

export function EditCustomerScreen({
  route,
}: RouteProps<'EditCustomer'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const read = useCustomer(customerId);
  const saveEdit = useEditCustomer(customerId);
  const closeForm = useCloseForm();
  const title = t('customers.profile.edit');
  return (
    <LoadedPage title={title} read={read}>
      {customer => (
        <FormPage
          title={title}
          schema={customerEditSchema}
          initialValues={{
            ...customerValues(customer),
            version: customer.version,
          }}
          onSubmit={(edit, draft) => saveEdit(edit, draft).then(closeForm)}
        >
          <PersonFields customerId={customerId} />
        </FormPage>
      )}
    </LoadedPage>
  );
}
