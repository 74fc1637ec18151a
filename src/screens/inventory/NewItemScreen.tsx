import { FormPage } from '@components';
import { useCloseForm } from '@hooks/closeForm';
import { useRefusedPayload } from '@hooks/pending';
import { useNewId } from '@hooks/runtime';
import { useCommand } from '@hooks/writes';
import { queuedItemSchema } from '@outbox/commands/items';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemInputs } from './ItemInputs';
import { itemValues } from './values';

export function NewItemScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const addItem = useCommand('addItem');
  const refused = useRefusedPayload('addItem');
  const close = useCloseForm();
  return (
    <FormPage
      title={t('inventory.newItem')}
      schema={queuedItemSchema}
      initialValues={itemValues(refused ?? { id })}
      onSubmit={item => addItem(item, item.name).then(close)}
    >
      <ItemInputs />
    </FormPage>
  );
}
