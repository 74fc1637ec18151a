import {
  bogotaDay,
  daysFrom,
  WEEK,
  type Closure,
  type HoursRun,
  type OpenStretch,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useLanguage } from '@hooks/common/useLanguage';
import { serviceLabel, stretchesLabel } from '@i18n/workshops';
import { useTranslation } from 'react-i18next';

/** Why a workshop is shut for the day, as a short line. */
export function useClosureLabel(): (closure: Closure) => string {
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

/** `today 2:30 p. m.`, `tomorrow 8:00 a. m.`, `Tue 8:00 a. m.`, and from a week on `Tue 19 Jan 8:00 a. m.` */
export function useUpcomingLabel(): (instant: string, now: Date) => string {
  const { t } = useTranslation();
  const dates = useDateFormat();
  return (instant, now) => {
    const nearDays = [t('directory.today'), t('directory.tomorrow')];
    const daysAhead = daysFrom(bogotaDay(now), bogotaDay(instant));
    const day =
      nearDays[daysAhead] ??
      dates.day(instant, daysAhead < WEEK.length ? 'weekday' : 'brief');
    return `${day} ${dates.time(instant)}`;
  };
}

export function useServiceLabel(): (service: string) => string {
  const { t } = useTranslation();
  return service => serviceLabel(t, service);
}

interface HoursLabels {
  /** `Monday to Friday`. */
  days(run: HoursRun): string;

  stretches(stretches: OpenStretch[]): string;
}

export function useHoursLabels(): HoursLabels {
  const { t } = useTranslation();
  const dates = useDateFormat();
  return {
    days(run) {
      const first = t(`workshops.weekdays.${run.first}`);
      const last = t(`workshops.weekdays.${run.last}`);
      const days =
        first === last ? first : t('workshops.hours.run', { first, last });
      return days.charAt(0).toUpperCase() + days.slice(1);
    },
    stretches: stretches => stretchesLabel(t, dates, stretches),
  };
}
