import { FormPage } from '@components';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useNewId } from '@hooks/common/useNewId';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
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
