import { FormPage } from '@components';
import { newItemSchema } from '@guaya/domain';
import { useAddItem } from '@hooks/inventory';
import { useNewId } from '@hooks/runtime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemInputs } from './ItemInputs';
import { useSaveAndLeave } from './useSaveAndLeave';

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
  const save = useSaveAndLeave(useAddItem());
  return (
    <FormPage
      title={t('inventory.newItem')}
      schema={newItemSchema}
      initialValues={{ ...BLANK_ITEM, id }}
      onSubmit={save}
    >
      <ItemInputs />
    </FormPage>
  );
}
