import { AppText, Form, FormSubmit, Panel, type FailedSave } from '@components';
import { credentialsSchema, type Credentials } from '@guaya/domain';
import { useSignIn } from '@hooks/account/useSignIn';
import { useSupportContact } from '@hooks/account/useSupportContact';
import type { RouteProps } from '@navigation/types';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandPage } from './BrandPage';
import { CredentialFields } from './CredentialFields';
import { DeactivatedRows } from './DeactivatedRows';

function WhenDeactivated(): ReactNode {
  const { status, values } = useFormikContext<Credentials>();
  const failed: FailedSave | undefined = status;
  return (
    failed?.error.code === 'deactivated' && (
      <DeactivatedRows email={values.email} />
    )
  );
}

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
          <CredentialFields />
          <FormSubmit label={t('accounts.signIn')} />
        </Panel>
        <WhenDeactivated />
      </Form>
      <AppText color="onBrandMuted" centered selectable>
        {t('accounts.forgot', { contact })}
      </AppText>
    </BrandPage>
  );
}
