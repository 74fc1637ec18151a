import { useRuntime } from '@hooks/common/useRuntime';
import { useTranslation } from 'react-i18next';

/** Whom to ask about a forgotten password or about personal data. */
export function useSupportContact(): string {
  const { t } = useTranslation();
  return useRuntime().settings.supportContact || t('accounts.defaultContact');
}
