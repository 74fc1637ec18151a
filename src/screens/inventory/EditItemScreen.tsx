import { FormPage, LoadedPage } from '@components';
import {
  formatNumber,
  itemEditSchema,
  type InventoryItem,
} from '@guaya/domain';
import { useDeleteItem, useEditItem, useItem } from '@hooks/inventory';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAndLeave } from './DeleteAndLeave';
import { ItemInputs } from './ItemInputs';
import { useSaveAndLeave } from './useSaveAndLeave';

function asTyped(item: InventoryItem): object {
  return {
    ...item,
    sku: item.sku ?? '',
    qty: formatNumber(item.qty),
    minQty: formatNumber(item.minQty),
    cost: formatNumber(item.cost),
    price: formatNumber(item.price),
  };
}

export function EditItemScreen({ route }: RouteProps<'EditItem'>): ReactNode {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const read = useItem(itemId);
  const save = useSaveAndLeave(useEditItem(itemId));
  const deleteItem = useDeleteItem(itemId);
  const title = t('inventory.editItem');
  return (
    <LoadedPage title={title} read={read}>
      {item => (
        <FormPage
          title={title}
          schema={itemEditSchema}
          initialValues={asTyped(item)}
          onSubmit={save}
        >
          <ItemInputs savedQty={item.qty} />
          <DeleteAndLeave
            label={t('inventory.delete')}
            name={item.name}
            consequence={t('inventory.deleteBody')}
            onDelete={deleteItem}
          />
        </FormPage>
      )}
    </LoadedPage>
  );
}
