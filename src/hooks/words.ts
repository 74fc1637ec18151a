import { dateWords, type DateWords } from '@i18n/dates';
import { languageFor, type Language } from '@i18n/languages';
import type { Fault } from '@services/failure';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from './runtime';

export function useLanguage(): Language {
  return languageFor(useTranslation().i18n.language);
}

export function useDateWords(): DateWords {
  const language = useLanguage();
  return useMemo(() => dateWords(language), [language]);
}

/** Words an error from its code, in the user's language. */
export function useFaultWords(): (fault: Fault) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ code, details }) => t(`errors.${code}`, { replace: details }),
    [t],
  );
}

/** Whom to ask about a forgotten password or about personal data. */
export function useSupportContact(): string {
  const { t } = useTranslation();
  return useRuntime().settings.supportContact || t('accounts.defaultContact');
}
