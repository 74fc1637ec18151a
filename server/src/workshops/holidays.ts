import type { Day, HolidayName } from '@guaya/domain';
import Holidays from 'date-holidays';

const colombia = new Holidays('CO', { types: ['public'] });
const holidaysByYear = new Map<string, Map<Day, HolidayName>>();

function holidaysOf(year: string): Map<Day, HolidayName> {
  const inEnglish = colombia.getHolidays(year, 'en');
  return new Map(
    colombia
      .getHolidays(year, 'es')
      // The library counts Easter Sunday, which Ley 51/1983 does not.
      .filter(({ rule }) => rule !== 'easter')
      .map(({ date, name, rule }) => [
        date.slice(0, 10),
        {
          es: name,
          en: inEnglish.find(other => other.rule === rule)?.name ?? name,
        },
      ]),
  );
}

export function holidayOn(day: Day): HolidayName | undefined {
  const year = day.slice(0, 4);
  const holidays = holidaysByYear.get(year) ?? holidaysOf(year);
  holidaysByYear.set(year, holidays);
  return holidays.get(day);
}
