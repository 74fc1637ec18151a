import { FormDelete, FormPage, LoadedPage } from '@components';
import {
  formatNumber,
  itemEditSchema,
  type InventoryItem,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import { useDeleteItem, useEditItem, useItem } from '@hooks/inventory';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemInputs } from './ItemInputs';

function asTyped(item: InventoryItem): object {
  return {
    ...item,
    sku: item.sku ?? '',
    qty: formatNumber(item.qty),
    minQty: formatNumber(item.minQty),
    cost: item.cost === undefined ? '' : formatNumber(item.cost),
    price: formatNumber(item.price),
  };
}

export function EditItemScreen({
  route,
  navigation,
}: RouteProps<'EditItem'>): ReactNode {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const read = useItem(itemId);
  const editItem = useEditItem(itemId);
  const close = useCloseForm();
  const deleteItem = useDeleteItem(itemId);
  const title = t('inventory.editItem');
  return (
    <LoadedPage title={title} read={read}>
      {item => (
        <FormPage
          title={title}
          schema={itemEditSchema}
          initialValues={asTyped(item)}
          onSubmit={(edit, draft) => editItem(edit, draft).then(close)}
        >
          <ItemInputs savedQty={item.qty} />
          <FormDelete
            label={t('inventory.delete')}
            consequence={t('inventory.deleteBody')}
            onDelete={() => deleteItem(item.name)}
            onDeleted={navigation.goBack}
          />
        </FormPage>
      )}
    </LoadedPage>
  );
}
