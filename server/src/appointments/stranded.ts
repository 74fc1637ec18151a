import type { Appointment, ItemsPage, PageQuery } from '@guaya/domain';
import type { Db } from '../database/db';
import { orNotFound } from '../http/HttpError';
import type { Viewer } from '../http/viewer';
import { bookableDays, openSpans } from '../workshops/calendar';
import { readSchedules } from '../workshops/calendarQueries';
import { listWhere } from './reading';
import { IS_OVER_CAPACITY, STILL_TO_COME, unanswered } from './sqlFragments';

/** What a change of hours, a block or a lower capacity has left without a place. */
export async function listStranded(
  db: Db,
  workshop: Viewer,
  page: PageQuery,
): Promise<ItemsPage<Appointment>> {
  const run = bookableDays(workshop.now);
  const schedules = await readSchedules(db, [workshop.id], run);
  const spans = openSpans(orNotFound(schedules.get(workshop.id)), run);
  const ranges = spans.map(({ from, to }) => `[${from},${to})`);

  return listWhere(db, workshop, { ...page, isSoonestFirst: true }, bind => {
    const open = `${bind(`{${ranges.join()}}`)}::tstzmultirange`;
    const isClosedAt = (start: string): string =>
      `${start} > $2 AND NOT ${start} <@ ${open}`;
    return [
      STILL_TO_COME,
      `(${isClosedAt('a.start')} AND (a.status = 'confirmed' OR ${unanswered('a')})
        OR ${isClosedAt('a.proposed_start')}
        OR ${IS_OVER_CAPACITY})`,
    ];
  });
}
