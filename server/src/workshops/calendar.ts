import {
  bogotaDay,
  bogotaInstant,
  bogotaTime,
  bookableAfter,
  BOOKING_DAYS_AHEAD,
  closureOn,
  freeAfter,
  isBlocked,
  minuteAtTime,
  plusDays,
  slotTimesIn,
  stretchesOf,
  weekdayOf,
  type Day,
  type Side,
  type WorkshopDay,
} from '@guaya/domain';
import { MINUTE } from '../clock';
import type { WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import {
  readCalendar,
  readCalendars,
  type Calendar,
  type RunOfDays,
  type Schedule,
} from './calendarQueries';
import { holidayOn } from './holidays';

export function bookableDays(now: Date): RunOfDays {
  return { from: bogotaDay(now), count: BOOKING_DAYS_AHEAD + 1 };
}

export function dayOf(instant: string): RunOfDays {
  return { from: bogotaDay(instant), count: 1 };
}

function lastBookableDay(now: Date): Day {
  return plusDays(bogotaDay(now), BOOKING_DAYS_AHEAD);
}

function daysOf({ from, count }: RunOfDays): Day[] {
  return Array.from({ length: count }, (_, index) => plusDays(from, index));
}

/** When each of a day's slots starts (`HH:mm`), free or not. */
export function slotTimesOn(schedule: Schedule, day: Day): string[] {
  if (closureOn(schedule, day, holidayOn(day))) {
    return [];
  }
  return slotTimesIn(schedule.hours[weekdayOf(day)]).filter(
    time => !isBlocked(schedule.blocks, day, time),
  );
}

/** Each unbroken run of slots, from its first instant to its end. */
export function openSpans(
  schedule: Schedule,
  run: RunOfDays,
): { from: string; to: string }[] {
  return daysOf(run).flatMap(day =>
    stretchesOf(slotTimesOn(schedule, day)).map(({ from, to }) => ({
      from: bogotaInstant(day, from),
      to: bogotaInstant(day, to),
    })),
  );
}

export function hasSlotAt(schedule: Schedule, start: string): boolean {
  const day = bogotaDay(start);
  const time = bogotaTime(start);
  return (
    bogotaInstant(day, time) === start &&
    slotTimesOn(schedule, day).includes(time)
  );
}

export function placesLeft(
  { capacity, held }: Calendar,
  day: Day,
  time: string,
): number {
  return capacity - (held[`${day} ${time}`] ?? 0);
}

export function placesHeldOn({ held }: Calendar, day: Day): number {
  return Object.entries(held)
    .filter(([slot]) => slot.startsWith(day))
    .reduce((sum, [, count]) => sum + count, 0);
}

export function isFull(calendar: Calendar, start: string): boolean {
  return placesLeft(calendar, bogotaDay(start), bogotaTime(start)) <= 0;
}

function timesWithRoom(calendar: Calendar, day: Day): string[] {
  return slotTimesOn(calendar, day).filter(
    time => placesLeft(calendar, day, time) > 0,
  );
}

/** Each day's slots that a side may still book, or the reason why the workshop is shut. */
export function workshopDays(
  calendar: Calendar,
  run: RunOfDays,
  side: Side,
  now: Date,
): WorkshopDay[] {
  const lastDay = lastBookableDay(now);
  const days = daysOf(run).map(day => ({
    day,
    closure: closureOn(calendar, day, holidayOn(day)),
    freeTimes: day <= lastDay ? timesWithRoom(calendar, day) : [],
  }));
  return freeAfter(days, bookableAfter(side, calendar.minNoticeMinutes, now));
}

function firstFreeStart(
  calendar: Calendar,
  days: { day: Day; midnight: number }[],
  now: Date,
): string | null {
  const after = bookableAfter('owner', calendar.minNoticeMinutes, now);
  for (const { day, midnight } of days) {
    for (const time of slotTimesOn(calendar, day)) {
      const start = midnight + minuteAtTime(time) * MINUTE;
      if (start > after.getTime() && placesLeft(calendar, day, time) > 0) {
        return new Date(start).toISOString();
      }
    }
  }
  return null;
}

function firstFreeStarts(
  calendars: Calendar[],
  run: RunOfDays,
  now: Date,
): Map<string, string | null> {
  const days = daysOf(run).map(day => ({
    day,
    midnight: Date.parse(bogotaInstant(day)),
  }));
  return new Map(
    calendars.map(each => [each.id, firstFreeStart(each, days, now)]),
  );
}

/** Enough to see past a weekend with a holiday, so they hold nearly every workshop's next free time. */
export function nearDays(now: Date): RunOfDays {
  return { from: bogotaDay(now), count: 4 };
}

/** The first time that an owner could ask each workshop for, by id, given their calendars of the `nearDays`. */
export async function nextFreeTimes(
  db: Db,
  nearCalendars: Calendar[],
  now: Date,
): Promise<Map<string, string | null>> {
  const near = firstFreeStarts(nearCalendars, nearDays(now), now);
  const busyIds = [...near.keys()].filter(id => !near.get(id));
  if (busyIds.length === 0) {
    return near;
  }
  const run = bookableDays(now);
  const calendars = await readCalendars(db, busyIds, run);
  return new Map([...near, ...firstFreeStarts(calendars, run, now)]);
}

export function checkNotTooFarAhead(field: string, day: Day, now: Date): void {
  if (day > lastBookableDay(now)) {
    throw HttpError.ofField(422, field, 'slotTooFarAhead', {
      days: BOOKING_DAYS_AHEAD,
    });
  }
}

/** Refuses a `start` unless it is one of the workshop's slots, later than `after`, with a place left. */
export async function checkBookable(
  { db, workshopId, now }: WorkshopContext,
  start: string,
  after: Date = now,
): Promise<void> {
  const calendar = await readCalendar(db, workshopId, dayOf(start));
  if (new Date(start) <= after) {
    throw HttpError.ofField(422, 'start', 'slotPassed');
  }
  checkNotTooFarAhead('start', bogotaDay(start), now);
  if (!hasSlotAt(calendar, start)) {
    throw HttpError.ofField(422, 'start', 'slotOutsideHours');
  }
  if (isFull(calendar, start)) {
    throw slotTaken();
  }
}

export function slotTaken(): HttpError {
  return HttpError.ofField(409, 'start', 'slotTaken');
}
