import { bogotaDay, weekdayOf } from '../common';
import { closureOn, type Closure } from './calendar';
import { bogotaTime } from './hours';
import type { Listing } from './listings';

export type Opening =
  | { state: 'open'; until: string }
  | { state: 'opensLater'; at: string }
  | { state: 'closedForToday' }
  | { state: 'closedAllDay'; closure: Closure };

/** Whether a workshop is open at a moment, and until when. */
export function openingAt(listing: Listing, now: Date): Opening {
  const day = bogotaDay(now);
  const time = bogotaTime(now);
  // Only the server knows the holidays, so an old copy does without them.
  const closure =
    listing.today.day === day
      ? listing.today.closure
      : closureOn(listing, day, undefined);
  if (closure) {
    return { state: 'closedAllDay', closure };
  }
  const stretch = listing.hours[weekdayOf(day)].find(({ to }) => time < to);
  if (!stretch) {
    return { state: 'closedForToday' };
  }
  return stretch.from <= time
    ? { state: 'open', until: stretch.to }
    : { state: 'opensLater', at: stretch.from };
}
