import { AppText, Form, FormSubmit, FormText, Panel } from '@components';
import { credentialsSchema } from '@guaya/domain';
import { useSignIn } from '@hooks/account/useSignIn';
import { useSupportContact } from '@hooks/account/useSupportContact';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandPage } from './BrandPage';

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const contact = useSupportContact();
  const signIn = useSignIn();
  return (
    <BrandPage
      subtitle={t('accounts.signInSubtitle')}
      onBack={navigation.goBack}
    >
      <Form
        schema={credentialsSchema}
        initialValues={{ email: '', password: '' }}
        onSubmit={signIn}
      >
        <Panel>
          <FormText
            name="email"
            kind="email"
            autoComplete="email"
            label={t('accounts.email')}
            next="password"
          />
          <FormText
            name="password"
            kind="password"
            autoComplete="current-password"
            label={t('accounts.password')}
          />
          <FormSubmit label={t('accounts.signIn')} />
        </Panel>
      </Form>
      <AppText color="onBrandMuted" centered selectable>
        {t('accounts.forgot', { contact })}
      </AppText>
    </BrandPage>
  );
}
