import { FormPage } from '@components';
import { newItemSchema } from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import { useAddItem } from '@hooks/inventory';
import { useNewId } from '@hooks/runtime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemInputs } from './ItemInputs';

const BLANK_ITEM = {
  name: '',
  sku: '',
  qty: '',
  minQty: '0',
  cost: '0',
  price: '',
  supplierId: null,
  supplierName: null,
};

export function NewItemScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const addItem = useAddItem();
  const close = useCloseForm();
  return (
    <FormPage
      title={t('inventory.newItem')}
      schema={newItemSchema}
      initialValues={{ ...BLANK_ITEM, id }}
      onSubmit={(item, draft) => addItem(item, draft).then(close)}
    >
      <ItemInputs />
    </FormPage>
  );
}
