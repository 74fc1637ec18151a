import { FormText } from '@components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function CredentialFields({
  emailLabel,
}: {
  emailLabel?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        name="email"
        kind="email"
        autoComplete="email"
        label={emailLabel ?? t('accounts.email')}
        next="password"
      />
      <FormText
        name="password"
        kind="password"
        autoComplete="current-password"
        label={t('accounts.password')}
      />
    </>
  );
}
