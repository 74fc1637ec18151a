import {
  WEEK,
  type WeeklyHours,
  type Weekday,
  type WorkshopProfile,
} from '@guaya/domain';
import { nameWords, startsOf } from './words';

// Tags are what the directory filters by. The three kinds cannot be confused:
// a word's start (`mot`), a service (`_brakes`) and an open hour (`mon08`).

const HOURS_OF_A_DAY = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
);

export function serviceTag(service: string): string {
  return `_${nameWords(service).join('')}`;
}

export function hourTag(weekday: Weekday, time: string): string {
  return weekday + time.slice(0, 2);
}

/** Every hour of the week that is at least partly open. */
function openHourTags(hours: WeeklyHours): string[] {
  return WEEK.flatMap(weekday =>
    HOURS_OF_A_DAY.filter(hour =>
      hours[weekday].some(
        ({ from, to }) => from <= `${hour}:59` && `${hour}:00` < to,
      ),
    ).map(hour => hourTag(weekday, hour)),
  );
}

export function tagsOf({
  name,
  services,
  hours,
}: Pick<WorkshopProfile, 'name' | 'services' | 'hours'>): string[] {
  return [
    ...nameWords(name).flatMap(startsOf),
    ...services.map(serviceTag),
    ...openHourTags(hours),
  ];
}
