import { inBogota, type Day } from '@guaya/domain';
import moment, { type Moment } from 'moment';
import 'moment/locale/es';
import type { Language } from './languages';

const PATTERNS = {
  es: {
    long: 'D [de] MMMM [de] YYYY',
    short: 'D MMM YYYY',
    withWeekday: 'dddd D [de] MMMM',
    brief: 'ddd D MMM',
    weekday: 'ddd',
    month: 'MMMM [de] YYYY',
  },
  en: {
    long: 'D MMMM YYYY',
    short: 'D MMM YYYY',
    withWeekday: 'dddd D MMMM',
    brief: 'ddd D MMM',
    weekday: 'ddd',
    month: 'MMMM YYYY',
  },
};

export type DayStyle = keyof typeof PATTERNS.es;

/** Days and times in words. Instants always read as on Bogotá's clock. */
export interface DateFormat {
  day(dayOrInstant: Day | string, style?: DayStyle): string;
  /** `1:30 p. m.`, from an instant or from `13:30`. */
  time(instantOrTime: string): string;
  dayAndTime(instant: string, style?: DayStyle): string;
}

function read(value: string): Moment {
  return value.includes('T')
    ? inBogota(value)
    : moment.utc(value, ['YYYY-MM-DD', 'HH:mm'], true);
}

export function dateFormat(language: Language): DateFormat {
  const day = (value: string, style: DayStyle = 'long'): string =>
    read(value).locale(language).format(PATTERNS[language][style]);

  const time = (value: string): string => {
    const clock = read(value);
    return `${clock.format('h:mm')}\u00a0${clock.hour() < 12 ? 'a.' : 'p.'}\u00a0m.`;
  };

  return {
    day,
    time,
    dayAndTime: (instant, style = 'withWeekday') =>
      `${day(instant, style)}, ${time(instant)}`,
  };
}
