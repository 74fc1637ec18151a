import { EditFormPage, FormDelete, LoadedPage } from '@components';
import { supplierFieldsSchema } from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useSupplier } from '@hooks/inventory/useSuppliers';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplierInputs } from './SupplierInputs';
import { supplierValues } from './values';

export function EditSupplierScreen({
  route,
  navigation,
}: RouteProps<'EditSupplier'>): ReactNode {
  const { t } = useTranslation();
  const { supplierId } = route.params;
  const read = useSupplier(supplierId);
  const editSupplier = useCommand('editSupplier');
  const close = useCloseForm();
  const deleteSupplier = useCommand('deleteSupplier');
  const title = t('inventory.suppliers.edit');
  return (
    <LoadedPage title={title} read={read}>
      {supplier => (
        <EditFormPage
          title={title}
          schema={supplierFieldsSchema}
          record={supplier}
          valuesOf={supplierValues}
          onSubmit={(change, { name }) =>
            editSupplier({ ...change, target: supplierId }, name).then(close)
          }
        >
          <SupplierInputs />
          <FormDelete
            label={t('inventory.suppliers.delete')}
            consequence={t('inventory.suppliers.deleteBody')}
            onDelete={() => deleteSupplier({ id: supplierId }, supplier.name)}
            onDeleted={navigation.goBack}
          />
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
