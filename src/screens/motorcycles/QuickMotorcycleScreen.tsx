import { FormPage, Panel } from '@components';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useNewId } from '@hooks/common/useNewId';
import { useCommand } from '@hooks/outbox/useCommand';
import { queuedMotorcycleSchema } from '@outbox/commands/motorcycles';
import { MotorcycleIdentityFields } from '@screens/customers/MotorcycleIdentityFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ownMotorcycleValues } from './motorcycleForms';

/** For someone in the middle of a booking. Home asks for the rest later. */
export function QuickMotorcycleScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const add = useCommand('addMotorcycle');
  const close = useCloseForm();
  return (
    <FormPage
      title={t('motorcycles.add')}
      subtitle={t('motorcycles.form.restLater')}
      schema={queuedMotorcycleSchema}
      initialValues={ownMotorcycleValues({ id })}
      onSubmit={motorcycle => add(motorcycle, motorcycle.plate).then(close)}
    >
      <Panel>
        <MotorcycleIdentityFields />
      </Panel>
    </FormPage>
  );
}
