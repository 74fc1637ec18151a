import {
  bogotaDay,
  bogotaInstant,
  bogotaTime,
  BOOKING_DAYS_AHEAD,
  closureOn,
  plusDays,
  slotTimesIn,
  weekdayOf,
  type Closure,
  type Day,
  type Timetable,
  type WorkshopDay,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { holidayOn } from './holidays';
import { getWorkshop } from './queries';

interface RunOfDays {
  from: Day;
  count: number;
}

type Diary = Timetable & {
  /** The times (`HH:mm`) of the slots that are held, by day. */
  held: Record<Day, string[]>;
};

export function bookableDays(now: Date): RunOfDays {
  return { from: bogotaDay(now), count: BOOKING_DAYS_AHEAD + 1 };
}

function lastBookableDay(now: Date): Day {
  return plusDays(bogotaDay(now), BOOKING_DAYS_AHEAD);
}

/** A day's closure, and when each of its slots starts (`HH:mm`), free or not. */
function planOfDay(
  timetable: Timetable,
  day: Day,
): { closure: Closure | null; times: string[] } {
  const closure = closureOn(timetable, day, holidayOn(day));
  const times = closure ? [] : slotTimesIn(timetable.hours[weekdayOf(day)]);
  return { closure, times };
}

function readDiary(
  db: Db,
  workshopId: string,
  { from, count }: RunOfDays,
): Promise<Diary> {
  return db.one(
    `SELECT hours, opens_on_holidays, closed_dates, (
       SELECT coalesce(json_object_agg(day, times), '{}') FROM (
         SELECT clock::date AS day, array_agg(left(clock::time::text, 5)) AS times
         FROM appointments, LATERAL (SELECT start AT TIME ZONE INTERVAL '-05:00' AS clock) bogota
         WHERE workshop_id = $1 AND status IN ('confirmed', 'done') AND start >= $2 AND start < $3
         GROUP BY day) days
     ) AS held
     FROM workshops WHERE id = $1`,
    [workshopId, bogotaInstant(from), bogotaInstant(plusDays(from, count))],
  );
}

/** Each day's free slots, or the reason why the workshop is shut. */
export async function workshopDays(
  db: Db,
  workshopId: string,
  run: RunOfDays,
  now: Date,
): Promise<WorkshopDay[]> {
  const diary = await readDiary(db, workshopId, run);
  const today = bogotaDay(now);
  const timeNow = bogotaTime(now);
  const lastDay = lastBookableDay(now);

  return Array.from({ length: run.count }, (_, index) => {
    const day = plusDays(run.from, index);
    const { closure, times } = planOfDay(diary, day);
    const isFree = (time: string): boolean =>
      (day > today || time > timeNow) && !diary.held[day]?.includes(time);
    const isBookable = today <= day && day <= lastDay;
    return { day, closure, freeTimes: isBookable ? times.filter(isFree) : [] };
  });
}

/** The held slots, from today on, that the timetable no longer has. */
export async function heldOutsideHours(
  db: Db,
  workshopId: string,
  now: Date,
): Promise<string[]> {
  const diary = await readDiary(db, workshopId, bookableDays(now));
  return Object.entries(diary.held).flatMap(([day, held]) => {
    const { times } = planOfDay(diary, day);
    return held
      .filter(time => !times.includes(time))
      .map(time => bogotaInstant(day, time));
  });
}

/**
 * Answers 422 unless `start` is one of the workshop's slots, still ahead and
 * near enough to book. Whether someone holds it is the appointments' business.
 */
export async function checkBookable(
  db: Db,
  workshopId: string,
  start: string,
  now: Date,
): Promise<void> {
  const day = bogotaDay(start);
  const { times } = planOfDay(await getWorkshop(db, workshopId), day);
  if (new Date(start) <= now) {
    throw HttpError.ofField(422, 'start', 'slotPassed');
  }
  if (day > lastBookableDay(now)) {
    throw HttpError.ofField(422, 'start', 'slotTooFarAhead', {
      days: BOOKING_DAYS_AHEAD,
    });
  }
  if (!times.some(time => bogotaInstant(day, time) === start)) {
    throw HttpError.ofField(422, 'start', 'slotOutsideHours');
  }
}
