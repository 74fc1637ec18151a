import { bogotaInstant } from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import {
  bookableDays,
  isFull,
  placesLeft,
  workshopDays,
} from '../workshops/calendar';
import { readCalendar, type Calendar } from '../workshops/calendarQueries';
import { listPending } from './lookups';
import { notifyOwner } from './notifications';
import { dropProposal, setProposal } from './queries';

/** A start for each place after `start` that nobody holds or wants, soonest first. */
function spareStartsAfter(
  calendar: Calendar,
  start: string,
  wanted: string[],
  now: Date,
): string[] {
  return workshopDays(calendar, bookableDays(now), 'workshop', now)
    .flatMap(({ day, freeTimes }) =>
      freeTimes.flatMap(time => {
        const free = bogotaInstant(day, time);
        const spare =
          placesLeft(calendar, day, time) -
          wanted.filter(other => other === free).length;
        return Array<string>(Math.max(0, spare)).fill(free);
      }),
    )
    .filter(free => free > start);
}

/**
 * Once a slot is full, offers those who still wanted it the next free places,
 * one each. Any left over stay in the inbox.
 */
export async function offerOtherTimes(
  context: WorkshopContext,
  start: string,
): Promise<void> {
  const { db, workshopId, now } = context;
  const pending = await listPending(context);
  const displaced = pending.filter(({ wantedStart }) => wantedStart === start);
  if (displaced.length === 0) {
    return;
  }
  const calendar = await readCalendar(db, workshopId, bookableDays(now));
  if (!isFull(calendar, start)) {
    return;
  }
  const wanted = pending.map(({ wantedStart }) => wantedStart);
  const spare = spareStartsAfter(calendar, start, wanted, now);

  for (const appointment of displaced) {
    const position = spare.findIndex(free => free !== appointment.start);
    const [offer] = position < 0 ? [] : spare.splice(position, 1);
    if (offer) {
      await setProposal(db, appointment.id, offer, 'workshop');
      await notifyOwner(db, appointment, 'timeProposed');
    } else {
      await dropProposal(db, appointment.id);
      await notifyOwner(db, appointment, 'timeTaken', start);
    }
  }
}
