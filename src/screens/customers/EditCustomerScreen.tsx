import { EditFormPage, LoadedPage } from '@components';
import { customerFormSchema } from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useCustomer } from '@hooks/customers/useCustomer';
import { useDuplicateGuard } from '@hooks/customers/useDuplicateGuard';
import { useCommand } from '@hooks/outbox/useCommand';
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
  const save = useCommand('editCustomer');
  const guard = useDuplicateGuard();
  const closeForm = useCloseForm();
  const title = t('customers.profile.edit');
  return (
    <LoadedPage title={title} read={read}>
      {customer => (
        <EditFormPage
          title={title}
          schema={customerFormSchema}
          record={customer}
          valuesOf={customerValues}
          onSubmit={async (change, fields) => {
            guard.checkDocument({ ...fields, id: customerId });
            closeForm(
              await save({ ...change, target: customerId }, fields.name),
            );
          }}
        >
          <PersonFields customerId={customerId} />
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
