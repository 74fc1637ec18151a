import type { Day } from '@guaya/domain';
import moment from 'moment';

interface CalendarDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function dayWithin(day: Day, min?: Day, max?: Day): Day {
  if (min && day < min) {
    return min;
  }
  return max && day > max ? max : day;
}

/** The system's calendars work in the phone's own zone, whichever that is. */
export function calendarDates(day: Day, min?: Day, max?: Day): CalendarDates {
  return {
    value: moment(day).hour(12).toDate(),
    minimumDate: min ? moment(min).startOf('day').toDate() : undefined,
    maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
  };
}

export function dayOnCalendar(date: Date): Day {
  return moment(date).format('YYYY-MM-DD');
}
