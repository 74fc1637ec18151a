import { FormDelete, FormPage, LoadedPage } from '@components';
import { formatPhone, supplierEditSchema } from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import {
  useDeleteSupplier,
  useEditSupplier,
  useSupplier,
} from '@hooks/suppliers';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplierInputs } from './SupplierInputs';

export function EditSupplierScreen({
  route,
  navigation,
}: RouteProps<'EditSupplier'>): ReactNode {
  const { t } = useTranslation();
  const { supplierId } = route.params;
  const read = useSupplier(supplierId);
  const editSupplier = useEditSupplier(supplierId);
  const close = useCloseForm();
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
          onSubmit={(edit, draft) => editSupplier(edit, draft).then(close)}
        >
          <SupplierInputs />
          <FormDelete
            label={t('inventory.suppliers.delete')}
            consequence={t('inventory.suppliers.deleteBody')}
            onDelete={() => deleteSupplier(name)}
            onDeleted={navigation.goBack}
          />
        </FormPage>
      )}
    </LoadedPage>
  );
}
