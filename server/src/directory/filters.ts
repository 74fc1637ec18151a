import {
  bogotaDay,
  bogotaTime,
  weekdayOf,
  type DirectorySearch,
} from '@guaya/domain';
import type { Bind } from '../database/binding';
import { holidayOn } from '../workshops/holidays';
import { hourTag, serviceTag } from '../workshops/tags';
import { nameWords } from '../workshops/words';

/** The domain's `openingAt`, in SQL. */
function openAt(now: Date, bind: Bind): string {
  const day = bogotaDay(now);
  const moment = bind({ day, time: bogotaTime(now) });
  return `${holidayOn(day) ? 'opens_on_holidays' : 'true'}
    AND jsonb_path_exists(hours -> ${bind(weekdayOf(day))}::text,
      '$[*] ? (@.from <= $time && $time < @.to)', ${moment})
    AND NOT jsonb_path_exists(closed_dates,
      '$[*] ? (@.from <= $day && $day <= @.to)', ${moment})`;
}

/** The SQL condition on a workshop that a search asks for. */
export function conditionOf(
  { q = '', service, openNow }: DirectorySearch,
  now: Date,
  bind: Bind,
): string {
  const words = nameWords(q);
  if (q && words.length === 0) {
    return 'false';
  }
  const tags = [
    ...words,
    service && serviceTag(service),
    openNow && hourTag(weekdayOf(bogotaDay(now)), bogotaTime(now)),
  ].filter(Boolean);
  return [
    'listed',
    tags.length > 0 && `tags @@ ${bind(tags.join(' & '))}::tsquery`,
    openNow && openAt(now, bind),
  ]
    .filter(Boolean)
    .join(' AND ');
}
