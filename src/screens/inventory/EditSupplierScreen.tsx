import { FormPage, LoadedPage } from '@components';
import { formatPhone, supplierEditSchema } from '@guaya/domain';
import {
  useDeleteSupplier,
  useEditSupplier,
  useSupplier,
} from '@hooks/suppliers';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAndLeave } from './DeleteAndLeave';
import { SupplierInputs } from './SupplierInputs';
import { useSaveAndLeave } from './useSaveAndLeave';

export function EditSupplierScreen({
  route,
}: RouteProps<'EditSupplier'>): ReactNode {
  const { t } = useTranslation();
  const { supplierId } = route.params;
  const read = useSupplier(supplierId);
  const save = useSaveAndLeave(useEditSupplier(supplierId));
  const deleteSupplier = useDeleteSupplier(supplierId);
  const title = t('inventory.suppliers.edit');
  return (
    <LoadedPage title={title} read={read}>
      {({ name, contact, phone, version }) => (
        <FormPage
          title={title}
          schema={supplierEditSchema}
          initialValues={{
            name,
            contact: contact ?? '',
            phone: formatPhone(phone ?? ''),
            version,
          }}
          onSubmit={save}
        >
          <SupplierInputs />
          <DeleteAndLeave
            label={t('inventory.suppliers.delete')}
            name={name}
            consequence={t('inventory.suppliers.deleteBody')}
            onDelete={deleteSupplier}
          />
        </FormPage>
      )}
    </LoadedPage>
  );
}
