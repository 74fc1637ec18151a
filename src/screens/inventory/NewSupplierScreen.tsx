import { FormPage } from '@components';
import { newSupplierSchema } from '@guaya/domain';
import { useNewId } from '@hooks/runtime';
import { useAddSupplier } from '@hooks/suppliers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplierInputs } from './SupplierInputs';
import { useSaveAndLeave } from './useSaveAndLeave';

export function NewSupplierScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const save = useSaveAndLeave(useAddSupplier());
  return (
    <FormPage
      title={t('inventory.suppliers.new')}
      schema={newSupplierSchema}
      initialValues={{ id, name: '', contact: '', phone: '' }}
      onSubmit={save}
    >
      <SupplierInputs />
    </FormPage>
  );
}
