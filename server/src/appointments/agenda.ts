import {
  WEEK,
  atCounter,
  bogotaInstant,
  plusDays,
  type AgendaEntry,
  type AgendaWeek,
  type Day,
} from '@guaya/domain';
import type { Book } from '../customers/book';
import { workshopDays } from '../workshops/calendar';
import { ofMotorcycle, ofPerson } from './sides';

export async function readAgenda(
  { db, workshopId, now }: Book,
  from: Day,
): Promise<AgendaWeek> {
  const count = WEEK.length;
  const [entries, days] = await Promise.all([
    db.all<AgendaEntry>(
      `SELECT id, start, reason, status, proposed_start, cancellation,
         ${ofPerson('name')} AS name, ${ofMotorcycle('plate')} AS plate
       FROM appointments a
       WHERE workshop_id = $1 AND start >= $2 AND start < $3 AND status <> 'declined'
       ORDER BY start`,
      [workshopId, bogotaInstant(from), bogotaInstant(plusDays(from, count))],
    ),
    workshopDays(db, workshopId, { from, count }, atCounter(now)),
  ]);
  return { days, entries };
}
