import {
  BOOKING_DAYS_AHEAD,
  bogotaDay,
  bogotaInstant,
  bogotaTime,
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
import { Refusal } from '../http/refusal';
import { holidayOn } from './holidays';
import { getWorkshop } from './queries';

interface RunOfDays {
  from: Day;
  count: number;
}

type Diary = Timetable & {
  /** The slots that are held, as `YYYY-MM-DD HH:mm`. */
  taken: string[];
};

function lastBookableDay(now: Date): Day {
  return plusDays(bogotaDay(now), BOOKING_DAYS_AHEAD);
}

/** A day's closure, and when each of its slots starts (`HH:mm`), free or not. */
export function planOfDay(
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
    `SELECT hours, opens_on_holidays, closed_dates, to_json(ARRAY(
       SELECT to_char(start AT TIME ZONE INTERVAL '-05:00', 'YYYY-MM-DD HH24:MI')
       FROM appointments
       WHERE workshop_id = $1 AND status IN ('confirmed', 'done') AND start >= $2 AND start < $3
     )) AS taken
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
  const taken = new Set(diary.taken);
  const present = `${bogotaDay(now)} ${bogotaTime(now)}`;
  const lastDay = lastBookableDay(now);
  const isFree = (slot: string): boolean => slot > present && !taken.has(slot);

  return Array.from({ length: run.count }, (_, index) => {
    const day = plusDays(run.from, index);
    const { closure, times } = planOfDay(diary, day);
    const freeTimes =
      day > lastDay ? [] : times.filter(time => isFree(`${day} ${time}`));
    return { day, closure, freeTimes };
  });
}

/** Whether the timetable has a slot that starts at this ISO instant. */
export function hasSlotAt(timetable: Timetable, start: string): boolean {
  const day = bogotaDay(start);
  return planOfDay(timetable, day).times.some(
    time => bogotaInstant(day, time) === start,
  );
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
  const workshop = await getWorkshop(db, workshopId);
  if (new Date(start) <= now) {
    throw Refusal.ofField(422, 'start', 'slotPassed');
  }
  if (bogotaDay(start) > lastBookableDay(now)) {
    throw Refusal.ofField(422, 'start', 'slotTooFarAhead', {
      days: BOOKING_DAYS_AHEAD,
    });
  }
  if (!hasSlotAt(workshop, start)) {
    throw Refusal.ofField(422, 'start', 'slotOutsideHours');
  }
}
