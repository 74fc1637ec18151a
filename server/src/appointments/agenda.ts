import {
  bogotaDay,
  bogotaInstant,
  plusDays,
  WEEK,
  type Agenda,
  type AgendaEntry,
  type Day,
  type DayLoad,
} from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import {
  placesHeldOn,
  placesLeft,
  slotTimesOn,
  workshopDays,
} from '../workshops/calendar';
import { readCalendar, type RunOfDays } from '../workshops/calendarQueries';
import {
  IS_REMINDED,
  ofMotorcycle,
  ofPerson,
  unanswered,
} from './sqlFragments';

// Parsing a full day's timestamps in Node takes a fifth of the query's time.
const ISO_START = `to_char(start AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function boundsOf({ from, count }: RunOfDays): string[] {
  return [bogotaInstant(from), bogotaInstant(plusDays(from, count))];
}

export async function readAgenda(
  { db, workshopId, now }: WorkshopContext,
  run: RunOfDays,
): Promise<Agenda> {
  const [entries, calendar] = await Promise.all([
    db.all<AgendaEntry>(
      `SELECT id, ${ISO_START} AS start, reason, status, proposed_start, proposed_by, cancellation,
         ${IS_REMINDED} AS is_reminded, ${ofPerson('name')} AS name,
         ${ofMotorcycle('plate')} AS plate, ${ofMotorcycle('model')} AS model
       FROM appointments a
       WHERE workshop_id = $1 AND status <> 'declined'
         AND (start >= $2 AND start < $3 OR proposed_start >= $2 AND proposed_start < $3)
       ORDER BY a.start, place`,
      [workshopId, ...boundsOf(run)],
    ),
    readCalendar(db, workshopId, run),
  ]);
  const days = workshopDays(calendar, run, 'workshop', now).map(
    ({ day, ...rest }) => ({
      day,
      ...rest,
      placesLeft: Object.fromEntries(
        slotTimesOn(calendar, day).map(time => [
          time,
          placesLeft(calendar, day, time),
        ]),
      ),
    }),
  );
  return {
    capacity: calendar.capacity,
    days,
    entries,
    blocks: calendar.blocks,
  };
}

/** Counts only, so that a week costs the same however many lifts it fills. */
export async function readWeekLoad(
  { db, workshopId, now }: WorkshopContext,
  from: Day,
): Promise<DayLoad[]> {
  const run = { from, count: WEEK.length };
  const [requests, calendar] = await Promise.all([
    db.all<{ start: string }>(
      `SELECT ${ISO_START} AS start FROM appointments a
       WHERE workshop_id = $1 AND ${unanswered('a')} AND start > $2 AND start >= $3 AND start < $4`,
      [workshopId, now, ...boundsOf(run)],
    ),
    readCalendar(db, workshopId, run),
  ]);
  const requestedDays = requests.map(({ start }) => bogotaDay(start));
  return workshopDays(calendar, run, 'workshop', now).map(
    ({ day, closure }) => ({
      day,
      closure,
      places: slotTimesOn(calendar, day).length * calendar.capacity,
      booked: placesHeldOn(calendar, day),
      requested: requestedDays.filter(requestedDay => requestedDay === day)
        .length,
    }),
  );
}
