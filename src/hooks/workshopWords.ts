import type { Closure } from '@guaya/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './words';

/** Why a workshop is shut for the day, as a short line. */
export function useClosureWords(): (closure: Closure) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return closure => {
    switch (closure.kind) {
      case 'holiday':
        return t('directory.closures.holiday', {
          name: closure.name[language],
        });
      case 'closedDates':
        return closure.note
          ? t('directory.closures.withNote', { note: closure.note })
          : t('directory.closures.closedDates');
      case 'dayOff':
        return t('directory.closures.dayOff');
    }
  };
}
