import { FormPage, Panel } from '@components';
import { credentialsSchema } from '@guaya/domain';
import { useCloseDeactivatedAccount } from '@hooks/account/useProfile';
import type { RouteProps } from '@navigation/types';
import { CredentialFields } from '@screens/accounts/CredentialFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionSummary } from './DeletionSummary';

export function CloseDeactivatedAccountScreen({
  route,
  navigation,
}: RouteProps<'CloseDeactivatedAccount'>): ReactNode {
  const { t } = useTranslation();
  const closeAccount = useCloseDeactivatedAccount();

  return (
    <FormPage
      title={t('profile.close.title')}
      schema={credentialsSchema}
      initialValues={{ email: route.params.email ?? '', password: '' }}
      submit={{
        label: t('profile.close.confirm'),
        look: 'danger',
        needsConnection: true,
      }}
      onSubmit={async credentials => {
        await closeAccount(credentials);
        navigation.popToTop();
      }}
    >
      <DeletionSummary role="mechanic" />
      <Panel>
        <CredentialFields />
      </Panel>
    </FormPage>
  );
}
