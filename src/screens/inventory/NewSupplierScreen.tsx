import { FormPage } from '@components';
import { newSupplierSchema } from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import { useNewId } from '@hooks/runtime';
import { useAddSupplier } from '@hooks/suppliers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplierInputs } from './SupplierInputs';

export function NewSupplierScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const addSupplier = useAddSupplier();
  const close = useCloseForm();
  return (
    <FormPage
      title={t('inventory.suppliers.new')}
      schema={newSupplierSchema}
      initialValues={{ id, name: '', contact: '', phone: '' }}
      onSubmit={(supplier, draft) => addSupplier(supplier, draft).then(close)}
    >
      <SupplierInputs />
    </FormPage>
  );
}
