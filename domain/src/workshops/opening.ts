import {
  bogotaDay,
  bogotaInstant,
  bogotaTime,
  plusDays,
  weekdayOf,
  type Day,
} from '../common/dates';
import {
  BOOKING_DAYS_AHEAD,
  closureOn,
  type Closure,
  type HolidayName,
  type Timetable,
} from './calendar';
import type { OpenStretch } from './hours';
import type { Listing } from './listings';

/** A break that starts between these times is lunch. */
const LUNCH_STARTS = { from: '11:00', to: '15:00' };

export type Opening =
  | { state: 'open'; until: string }
  | { state: 'openUntilLunch'; until: string }
  | { state: 'atLunch'; until: string }
  /** `opensAt` is an instant, or null when it stays shut for as long as can be booked. */
  | { state: 'closed'; closure: Closure | null; opensAt: string | null };

/** What a listing says of one day. Only the server knows the holidays. */
export function listingDay(
  timetable: Timetable,
  day: Day,
  holidayOn: (day: Day) => HolidayName | undefined = () => undefined,
): Listing['today'] {
  const closureOf = (other: Day): Closure | null =>
    closureOn(timetable, other, holidayOn(other));
  const closure = closureOf(day);
  for (let ahead = 1; ahead <= BOOKING_DAYS_AHEAD; ahead++) {
    const nextOpenDay = plusDays(day, ahead);
    if (!closureOf(nextOpenDay)) {
      return { day, closure, nextOpenDay };
    }
  }
  return { day, closure, nextOpenDay: null };
}

function isLunchBetween(
  before: OpenStretch | undefined,
  after: OpenStretch | undefined,
): boolean {
  return Boolean(
    before &&
    after &&
    before.to < after.from &&
    LUNCH_STARTS.from <= before.to &&
    before.to < LUNCH_STARTS.to,
  );
}

/** Whether a workshop is open at a moment, and when that changes. */
export function openingAt(listing: Listing, now: Date): Opening {
  const day = bogotaDay(now);
  const time = bogotaTime(now);
  const { closure, nextOpenDay } =
    listing.today.day === day ? listing.today : listingDay(listing, day);
  const stretches = closure ? [] : listing.hours[weekdayOf(day)];
  const place = stretches.findIndex(({ to }) => time < to);
  const stretch = stretches[place];

  if (!stretch) {
    const opensAt =
      nextOpenDay &&
      bogotaInstant(
        nextOpenDay,
        listing.hours[weekdayOf(nextOpenDay)][0]?.from,
      );
    return { state: 'closed', closure, opensAt };
  }
  if (stretch.from <= time) {
    const isLunchNext = isLunchBetween(stretch, stretches[place + 1]);
    return {
      state: isLunchNext ? 'openUntilLunch' : 'open',
      until: stretch.to,
    };
  }
  return isLunchBetween(stretches[place - 1], stretch)
    ? { state: 'atLunch', until: stretch.from }
    : { state: 'closed', closure, opensAt: bogotaInstant(day, stretch.from) };
}

export function isOpenAt(listing: Listing, now: Date): boolean {
  const { state } = openingAt(listing, now);
  return state === 'open' || state === 'openUntilLunch';
}
