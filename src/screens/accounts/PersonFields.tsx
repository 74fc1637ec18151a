import { FormText } from '@components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The user's own name and phone. `next` is the field that follows them. */
export function PersonFields({ next }: { next?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        name="name"
        kind="name"
        autoComplete="name"
        label={t('accounts.name')}
        next="phone"
      />
      <FormText
        name="phone"
        kind="phone"
        autoComplete="tel"
        label={t('accounts.phone')}
        next={next}
      />
    </>
  );
}
