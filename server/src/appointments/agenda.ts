import {
  bogotaInstant,
  plusDays,
  WEEK,
  type AgendaEntry,
  type AgendaWeek,
  type Day,
} from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import { workshopDays } from '../workshops/calendar';
import { readCalendar } from '../workshops/calendarQueries';
import { ofMotorcycle, ofPerson } from './sqlFragments';

// Parsing a full week's timestamps in Node takes a fifth of the query's time.
const ISO_START = `to_char(start AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export async function readAgenda(
  { db, workshopId, now }: WorkshopContext,
  from: Day,
): Promise<AgendaWeek> {
  const count = WEEK.length;
  const [entries, calendar] = await Promise.all([
    db.all<AgendaEntry>(
      `SELECT id, ${ISO_START} AS start, reason, status, proposed_start, cancellation,
         ${ofPerson('name')} AS name, ${ofMotorcycle('plate')} AS plate
       FROM appointments a
       WHERE workshop_id = $1 AND start >= $2 AND start < $3 AND status <> 'declined'
       ORDER BY a.start`,
      [workshopId, bogotaInstant(from), bogotaInstant(plusDays(from, count))],
    ),
    readCalendar(db, workshopId, { from, count }),
  ]);
  return {
    days: workshopDays(calendar, { from, count }, 'workshop', now),
    entries,
  };
}
