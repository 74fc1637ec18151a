import { z } from 'zod';
import { inBogota, type Weekday } from '../common';

export const MAX_STRETCHES_A_DAY = 4;

const CLOCK_TIME = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

/** A stretch of opening time on Bogotá's clock, as `HH:mm`. */
export interface OpenStretch {
  from: string;
  to: string;
}

export type WeeklyHours = Record<Weekday, OpenStretch[]>;

/** What Bogotá's clock shows at an instant, as `HH:mm`. Times compare as text. */
export function bogotaTime(instant: Date | string): string {
  return inBogota(instant).format('HH:mm');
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
