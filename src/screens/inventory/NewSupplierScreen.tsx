import { FormPage } from '@components';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useNewId } from '@hooks/common/useNewId';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import { queuedSupplierSchema } from '@outbox/commands/suppliers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplierInputs } from './SupplierInputs';
import { supplierValues } from './values';

export function NewSupplierScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const addSupplier = useCommand('addSupplier');
  const refused = useRefusedPayload('addSupplier');
  const close = useCloseForm();
  return (
    <FormPage
      title={t('inventory.suppliers.new')}
      schema={queuedSupplierSchema}
      initialValues={supplierValues(refused ?? { id })}
      onSubmit={supplier => addSupplier(supplier, supplier.name).then(close)}
    >
      <SupplierInputs />
    </FormPage>
  );
}
