import { EditFormPage, LoadedPage, Panel } from '@components';
import { customerFormSchema } from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useCustomer } from '@hooks/customers/useCustomer';
import { useDuplicateGuard } from '@hooks/customers/useDuplicateGuard';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NameField, PersonDetails, PhoneField } from './forms/PersonFields';
import { SharedPhoneNotice } from './forms/PersonNotices';
import {
  customerValues,
  withoutBlankPhone,
  type CustomerValues,
} from './forms/values';

const schema = z.preprocess(
  (values: CustomerValues) => withoutBlankPhone(values),
  customerFormSchema,
);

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
          schema={schema}
          record={customer}
          valuesOf={customerValues}
          onSubmit={async (change, fields) => {
            guard.checkDocument({ ...fields, id: customerId });
            closeForm(
              await save({ ...change, target: customerId }, fields.name),
            );
          }}
        >
          <Panel>
            <NameField next="phone" />
            <PhoneField next="nationalId" />
            <SharedPhoneNotice customerId={customerId} />
            <PersonDetails customerId={customerId} />
          </Panel>
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
