import { z } from 'zod';
import { WEEK, type Weekday } from '../common';

const MAX_STRETCHES_A_DAY = 4;

const CLOCK_TIME = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

/** A stretch of opening time on Bogotá's clock, as `HH:mm`. */
export interface OpenStretch {
  from: string;
  to: string;
}

export type WeeklyHours = Record<Weekday, OpenStretch[]>;

/** Minutes since midnight, as `HH:mm`. */
export function timeAtMinute(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** `HH:mm`, as minutes since midnight. */
export function minuteAtTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

const clockTimeSchema = z.string().regex(CLOCK_TIME, 'hoursTimeInvalid');

const stretchSchema = z
  .object({ from: clockTimeSchema, to: clockTimeSchema })
  .refine(({ from, to }) => from < to, 'hoursBackwards');

function followEachOther(stretches: OpenStretch[]): boolean {
  return stretches.every(
    ({ from }, index) => from >= (stretches[index - 1]?.to ?? from),
  );
}

export const dayHoursSchema = z
  .array(stretchSchema)
  .max(MAX_STRETCHES_A_DAY)
  .overwrite(stretches =>
    [...stretches].sort((one, other) => one.from.localeCompare(other.from)),
  )
  .refine(followEachOther, 'hoursOverlap');

export const weeklyHoursSchema = z.object({
  mon: dayHoursSchema,
  tue: dayHoursSchema,
  wed: dayHoursSchema,
  thu: dayHoursSchema,
  fri: dayHoursSchema,
  sat: dayHoursSchema,
  sun: dayHoursSchema,
});

export interface HoursRun {
  first: Weekday;
  last: Weekday;
  stretches: OpenStretch[];
}

/** The week with like days run together: Monday to Friday, Saturday, Sunday. */
export function hoursRuns(hours: WeeklyHours): HoursRun[] {
  const runs: HoursRun[] = [];
  for (const weekday of WEEK) {
    const run = runs[runs.length - 1];
    if (
      run &&
      JSON.stringify(run.stretches) === JSON.stringify(hours[weekday])
    ) {
      run.last = weekday;
    } else {
      runs.push({ first: weekday, last: weekday, stretches: hours[weekday] });
    }
  }
  return runs;
}
