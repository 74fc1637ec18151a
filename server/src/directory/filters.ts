import {
  SLOTS_OF_A_DAY,
  WEEK,
  bogotaDay,
  bogotaTime,
  weekdayOf,
  type DirectorySearch,
} from '@guaya/domain';
import { holidayOn } from '../workshops/holidays';
import { nameWords } from '../workshops/words';

/** Adds a value to the statement, and gives its placeholder. */
export type Bind = (value: unknown) => string;

function namedLike(typed: string, bind: Bind): string {
  const starts = nameWords(typed).map(word => `${word}:*`);
  return starts.length > 0
    ? `name_words @@ ${bind(starts.join(' & '))}::tsquery`
    : 'false';
}

/** The domain's `openingAt`, in SQL. The half hour is there for the index. */
function openAt(now: Date, bind: Bind): string {
  const day = bogotaDay(now);
  const time = bogotaTime(now);
  const weekday = weekdayOf(day);
  const halfHour =
    WEEK.indexOf(weekday) * SLOTS_OF_A_DAY.length +
    SLOTS_OF_A_DAY.findIndex(({ to }) => time < to);
  const moment = bind({ day, time });
  return `open_half_hours @> ${bind([halfHour])}
    AND ${holidayOn(day) ? 'opens_on_holidays' : 'true'}
    AND jsonb_path_exists(hours -> ${bind(weekday)}::text,
      '$[*] ? (@.from <= $time && $time < @.to)', ${moment})
    AND NOT jsonb_path_exists(closed_dates,
      '$[*] ? (@.from <= $day && $day <= @.to)', ${moment})`;
}

/** The SQL condition on a workshop that a search asks for. */
export function conditionOf(
  { q, service, openNow }: DirectorySearch,
  now: Date,
  bind: Bind,
): string {
  return [
    'listed',
    q && namedLike(q, bind),
    service && `services @> ${bind([service])}`,
    openNow && openAt(now, bind),
  ]
    .filter(Boolean)
    .join(' AND ');
}
