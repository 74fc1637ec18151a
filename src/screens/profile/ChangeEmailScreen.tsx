import { Banner, FormPage, Panel } from '@components';
import { credentialsSchema } from '@guaya/domain';
import { useChangeEmail } from '@hooks/account/useProfile';
import { useUser } from '@hooks/account/useUser';
import { useToast } from '@hooks/common/useToast';
import type { RouteProps } from '@navigation/types';
import { CredentialFields } from '@screens/accounts/CredentialFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ChangeEmailScreen({
  navigation,
}: RouteProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const showToast = useToast();
  const changeEmail = useChangeEmail();

  return (
    <FormPage
      title={t('profile.email.title')}
      schema={credentialsSchema}
      initialValues={{ email: '', password: '' }}
      submit={{ label: t('common.save'), needsConnection: true }}
      onSubmit={async credentials => {
        await changeEmail(credentials);
        showToast(t('profile.email.changed'));
        navigation.goBack();
      }}
    >
      <Banner message={t('profile.email.current', { email })} />
      <Panel>
        <CredentialFields emailLabel={t('profile.email.new')} />
      </Panel>
    </FormPage>
  );
}
