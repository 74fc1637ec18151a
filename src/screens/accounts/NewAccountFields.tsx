import { FormText, FormCheckbox, ItemRow, Panel } from '@components';
import type { NewAccount } from '@guaya/domain';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonFields } from './PersonFields';

export const BLANK_ACCOUNT: NewAccount = {
  name: '',
  email: '',
  phone: '',
  password: '',
  acceptsPrivacyPolicy: false,
};

export function NewAccountFields(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Panel>
        <PersonFields next="email" />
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
          autoComplete="new-password"
          label={t('accounts.password')}
          hint={t('accounts.passwordHint')}
        />
      </Panel>
      <Panel>
        <FormCheckbox
          name="acceptsPrivacyPolicy"
          label={t('accounts.consent')}
        />
        <ItemRow
          icon={ShieldCheck}
          title={t('accounts.readPrivacy')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Panel>
    </>
  );
}
