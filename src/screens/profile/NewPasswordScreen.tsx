import { Banner, FormPage, FormText, Panel } from '@components';
import { passwordChangeSchema } from '@guaya/domain';
import { useChangePassword } from '@hooks/account/useProfile';
import { useToast } from '@hooks/common/useToast';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NewPasswordScreen({
  navigation,
}: RouteProps<'NewPassword'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const changePassword = useChangePassword();
  return (
    <FormPage
      title={t('profile.password.title')}
      schema={passwordChangeSchema}
      initialValues={{ password: '', newPassword: '' }}
      submit={{ label: t('common.save'), needsConnection: true }}
      onSubmit={async change => {
        await changePassword(change);
        showToast(t('profile.password.changed'));
        navigation.goBack();
      }}
    >
      <Panel>
        <FormText
          name="password"
          kind="password"
          autoComplete="current-password"
          label={t('profile.password.current')}
          next="newPassword"
        />
        <FormText
          name="newPassword"
          kind="password"
          autoComplete="new-password"
          label={t('profile.password.new')}
          hint={t('accounts.passwordHint')}
        />
      </Panel>
      <Banner message={t('profile.password.signsOut')} />
    </FormPage>
  );
}
