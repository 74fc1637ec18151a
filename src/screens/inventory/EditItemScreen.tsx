import { EditFormPage, FormDelete, LoadedPage } from '@components';
import { itemFieldsSchema } from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useItem, useOrdersUsing } from '@hooks/inventory/useItems';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemInputs } from './ItemInputs';
import { itemValues } from './values';

export function EditItemScreen({
  route,
  navigation,
}: RouteProps<'EditItem'>): ReactNode {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const read = useItem(itemId);
  const editItem = useCommand('editItem');
  const close = useCloseForm();
  const deleteItem = useCommand('deleteItem');
  const numbers = useOrdersUsing(itemId).map(number => `#${number}`);
  const consequence =
    numbers.length === 0
      ? t('inventory.deleteBody')
      : t('inventory.deleteInUse', {
          count: numbers.length,
          numbers: numbers.join(', '),
        });
  const title = t('inventory.editItem');
  return (
    <LoadedPage title={title} read={read}>
      {item => (
        <EditFormPage
          title={title}
          schema={itemFieldsSchema}
          record={item}
          valuesOf={itemValues}
          onSubmit={(change, { name }) =>
            editItem({ ...change, target: itemId }, name).then(close)
          }
        >
          <ItemInputs savedQty={item.qty} />
          <FormDelete
            label={t('inventory.delete')}
            consequence={consequence}
            onDelete={() => deleteItem({ id: itemId }, item.name)}
            onDeleted={navigation.goBack}
          />
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
