import { bogotaDay, daysFrom, type Appointment, type Day } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import type { DayStyle } from '@i18n/dates';
import { useTranslation } from 'react-i18next';

/** A day as a title: `Today, Tue 2 Feb`, `Thu 4 Feb`. Another year is named. */
export function useDayTitle(): (day: Day, style?: DayStyle) => string {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const today = bogotaDay(useCurrentTime());

  return (day, style = 'brief') => {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    const words = dates.day(day, isThisYear ? style : 'short');
    switch (daysFrom(today, day)) {
      case 0:
        return t('appointments.todayIs', { day: words });
      case 1:
        return t('appointments.tomorrowIs', { day: words });
      default:
        return words.charAt(0).toUpperCase() + words.slice(1);
    }
  };
}

/** The workshop's name for an owner, and the customer's for a workshop. */
export function useOtherSideName(): (appointment: Appointment) => string {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  return ({ workshop, person }) =>
    mine === 'owner'
      ? workshop.name
      : (person?.name ?? t('appointments.erasedPerson'));
}
