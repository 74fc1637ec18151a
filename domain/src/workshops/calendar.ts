import { z } from 'zod';
import { bogotaInstant, daySchema, weekdayOf, type Day } from '../common';
import { minuteAtTime, timeAtMinute, type OpenStretch } from './hours';
import type { Workshop } from './schemas';

export const MINUTES_A_SLOT = 30;
export const BOOKING_DAYS_AHEAD = 60;

/** What decides when a workshop is open. */
export type Timetable = Pick<
  Workshop,
  'hours' | 'opensOnHolidays' | 'closedDates'
>;

const holidayNameSchema = z.object({ es: z.string(), en: z.string() });
export type HolidayName = z.output<typeof holidayNameSchema>;

/** Why a workshop is shut for a whole day. */
export const closureSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('closedDates'), note: z.string().nullable() }),
  z.object({ kind: z.literal('holiday'), name: holidayNameSchema }),
  z.object({ kind: z.literal('dayOff') }),
]);
export type Closure = z.output<typeof closureSchema>;

export const workshopDaySchema = z.object({
  day: z.string(),
  closure: closureSchema.nullable(),
  /** The slots that can still be booked, as `HH:mm` on Bogotá's clock. */
  freeTimes: z.array(z.string()),
});
export type WorkshopDay = z.output<typeof workshopDaySchema>;

export const slotsQuerySchema = z.object({ date: daySchema });

export const daySlotsSchema = z.object({
  items: z.array(z.object({ start: z.string() })),
  nextCursor: z.null(),
  closure: closureSchema.nullable(),
});

export function closureOn(
  { hours, opensOnHolidays, closedDates }: Timetable,
  day: Day,
  holiday: HolidayName | undefined,
): Closure | null {
  const closed = closedDates.find(({ from, to }) => from <= day && day <= to);
  if (closed) {
    return { kind: 'closedDates', note: closed.note };
  }
  if (holiday && !opensOnHolidays) {
    return { kind: 'holiday', name: holiday };
  }
  return hours[weekdayOf(day)].length === 0 ? { kind: 'dayOff' } : null;
}

/**
 * Slots start on the hour and the half hour, whatever the opening time. So
 * two of them never partly overlap, even across a change of hours.
 */
const SLOT_TIMES = Array.from(
  { length: (24 * 60) / MINUTES_A_SLOT },
  (_, index) => timeAtMinute(index * MINUTES_A_SLOT),
);

/** When each slot starts that fits wholly inside one of the stretches. */
export function slotTimesIn(stretches: OpenStretch[]): string[] {
  const times: string[] = [];
  for (const { from, to } of stretches) {
    const first = Math.ceil(minuteAtTime(from) / MINUTES_A_SLOT);
    const end = Math.floor(minuteAtTime(to) / MINUTES_A_SLOT);
    times.push(...SLOT_TIMES.slice(first, end));
  }
  return times;
}

/** `time` starts a slot. Looked up rather than formatted, since one read may ask a thousand times. */
export function slotEnd(time: string): string {
  return SLOT_TIMES[minuteAtTime(time) / MINUTES_A_SLOT + 1] ?? '24:00';
}

/** The stretches that some of a day's slots make up. */
export function stretchesOf(slotTimes: string[]): OpenStretch[] {
  const stretches: OpenStretch[] = [];
  for (const time of slotTimes) {
    const last = stretches.at(-1);
    if (last?.to === time) {
      last.to = slotEnd(time);
    } else {
      stretches.push({ from: time, to: slotEnd(time) });
    }
  }
  return stretches;
}

/** The free slots closest to an instant, in order of time. */
export function nearestFreeSlots(
  days: WorkshopDay[],
  instant: string,
  count: number,
): string[] {
  const gapTo = (start: string): number =>
    Math.abs(Date.parse(start) - Date.parse(instant));
  return days
    .flatMap(({ day, freeTimes }) =>
      freeTimes.map(time => bogotaInstant(day, time)),
    )
    .sort((one, other) => gapTo(one) - gapTo(other))
    .slice(0, count)
    .sort();
}
