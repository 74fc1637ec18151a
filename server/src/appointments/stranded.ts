import {
  bogotaInstant,
  type Appointment,
  type Day,
  type ItemsPage,
  type PageQuery,
} from '@guaya/domain';
import type { Db } from '../database/db';
import type { Viewer } from '../http/viewer';
import {
  bookableDays,
  hasSlotAt,
  heldSlots,
  slotTimesOn,
} from '../workshops/calendar';
import { readCalendar } from '../workshops/calendarQueries';
import { listWantedStarts } from './lookups';
import { listWhere } from './reading';
import {
  hasOpenProposal,
  IS_OVER_CAPACITY,
  STILL_TO_COME,
  unanswered,
} from './sqlFragments';

/** What a change of hours, a block or a lower capacity has left without a place. */
export async function listStranded(
  db: Db,
  workshop: Viewer,
  page: PageQuery,
): Promise<ItemsPage<Appointment>> {
  const [calendar, wanted] = await Promise.all([
    readCalendar(db, workshop.id, bookableDays(workshop.now)),
    listWantedStarts(db, workshop),
  ]);
  const closed = wanted.filter(start => !hasSlotAt(calendar, start));
  const overfull: string[] = [];
  const timesByDay: Record<Day, string[]> = {};
  for (const { day, time, count } of heldSlots(calendar)) {
    timesByDay[day] ??= slotTimesOn(calendar, day);
    if (!timesByDay[day].includes(time)) {
      closed.push(bogotaInstant(day, time));
    } else if (count > calendar.capacity) {
      overfull.push(bogotaInstant(day, time));
    }
  }
  if (closed.length + overfull.length === 0) {
    return { items: [], nextCursor: null };
  }
  return listWhere(db, workshop, { ...page, isSoonestFirst: true }, bind => [
    STILL_TO_COME,
    `(a.start = ANY(${bind(closed)}) AND (a.status = 'confirmed' OR ${unanswered('a')})
      OR a.proposed_start = ANY(${bind(closed)}) AND ${hasOpenProposal('a')}
      OR a.start = ANY(${bind(overfull)}) AND ${IS_OVER_CAPACITY})`,
  ]);
}
