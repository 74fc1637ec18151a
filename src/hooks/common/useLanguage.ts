import { languageFor, type Language } from '@i18n/languages';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return languageFor(useTranslation().i18n.language);
}
