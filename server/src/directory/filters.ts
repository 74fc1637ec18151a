import { bogotaDay, bogotaTime, weekdayOf } from '@guaya/domain';
import { hiddenFromPlanner, type Bind } from '../database/binding';
import { holidayOn } from '../workshops/holidays';
import { hourTag } from '../workshops/tags';
import { tagQueryOf, type Term } from './terms';

export interface Filters {
  terms: Pick<Term, 'tags'>[];
  ids?: string[] | null;
  exceptId?: string;
  openNow?: boolean;
}

/** The domain's `isOpenAt`, in SQL. */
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
  { terms, ids, exceptId, openNow }: Filters,
  now: Date,
  bind: Bind,
): string {
  const openHour = {
    tags: [hourTag(weekdayOf(bogotaDay(now)), bogotaTime(now))],
  };
  const tagQuery = tagQueryOf(openNow ? [...terms, openHour] : terms);

  return [
    'listed',
    ids && `id = ANY(${hiddenFromPlanner(bind(ids), 'uuid[]')})`,
    exceptId && `id <> ${bind(exceptId)}`,
    tagQuery && `tags @@ ${bind(tagQuery)}::tsquery`,
    openNow && openAt(now, bind),
  ]
    .filter(Boolean)
    .join(' AND ');
}
