import { FormChoice, FormPage, Panel } from '@components';
import { registrationSchema } from '@guaya/domain';
import { useRegister } from '@hooks/account/useSignIn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_ACCOUNT, NewAccountFields } from './NewAccountFields';

export function CreateAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const register = useRegister();
  const roles = registrationSchema.shape.role.options.map(role => ({
    value: role,
    label: t(`accounts.roles.${role}`),
  }));
  return (
    <FormPage
      title={t('accounts.createAccount')}
      subtitle={t('accounts.createSubtitle')}
      schema={registrationSchema}
      initialValues={{ ...BLANK_ACCOUNT, role: '' }}
      submit={{ label: t('accounts.createAccount') }}
      onSubmit={register}
    >
      <Panel>
        <FormChoice name="role" label={t('accounts.role')} choices={roles} />
      </Panel>
      <NewAccountFields />
    </FormPage>
  );
}
