import { dateFormat, type DateFormat } from '@i18n/dates';
import { useMemo } from 'react';
import { useLanguage } from './useLanguage';

export function useDateFormat(): DateFormat {
  const language = useLanguage();
  return useMemo(() => dateFormat(language), [language]);
}
