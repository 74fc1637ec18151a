import { bogotaDay, bogotaInstant } from '@guaya/domain';
import type { Db } from '../database/db';
import { dayOf, isFull, workshopDays } from '../workshops/calendar';
import { readCalendar } from '../workshops/calendarQueries';
import { notifyOwner } from './notifications';
import { listPending, setProposal, type AppointmentRow } from './queries';

const DAYS_SEARCHED = 7;

async function freeStartsAfter(
  db: Db,
  { workshopId, start }: AppointmentRow,
  now: Date,
): Promise<string[]> {
  const run = { from: bogotaDay(start), count: DAYS_SEARCHED };
  const days = workshopDays(
    await readCalendar(db, workshopId, run),
    run,
    'workshop',
    now,
  );
  return days
    .flatMap(({ day, freeTimes }) =>
      freeTimes.map(time => bogotaInstant(day, time)),
    )
    .filter(free => free > start);
}

/**
 * Offers the next free times to those who wanted the slot that `holder` has
 * just taken, each a different one. Any left over stay in the inbox.
 */
export async function offerOtherTimes(
  db: Db,
  holder: AppointmentRow,
  now: Date,
): Promise<void> {
  const pending = await listPending(db, {
    side: 'workshop',
    id: holder.workshopId,
    now,
  });
  const displaced = pending.filter(
    ({ wantedStart }) => wantedStart === holder.start,
  );
  if (
    displaced.length === 0 ||
    !isFull(
      await readCalendar(db, holder.workshopId, dayOf(holder.start)),
      holder.start,
    )
  ) {
    return;
  }
  const wanted = new Set(pending.map(({ wantedStart }) => wantedStart));
  const offers = (await freeStartsAfter(db, holder, now)).filter(
    start => !wanted.has(start),
  );
  for (const appointment of displaced) {
    const offer = offers.shift() ?? null;
    await setProposal(db, appointment.id, offer);
    if (offer) {
      await notifyOwner(db, appointment, 'timeProposed');
    }
  }
}
