import { z } from 'zod';
import { bogotaDay, bogotaInstant, type Day } from '../common/dates';
import type { Side } from '../common/sides';
import {
  MINUTES_A_SLOT,
  workshopDaySchema,
  type WorkshopDay,
} from '../workshops/calendar';

const MINUTE_MS = 60_000;

export const bookableDaysSchema = z.object({
  items: z.array(workshopDaySchema),
  nextCursor: z.null(),
  /** Lets a form that stays open drop the times that have come too close. */
  minNoticeMinutes: z.number(),
  autoConfirm: z.boolean(),
});

export type BookableDays = z.output<typeof bookableDaysSchema>;

/** A walk-in may take the slot under way, so the counter's clock runs a slot behind. */
export function atCounter(now: Date): Date {
  return new Date(now.getTime() - MINUTES_A_SLOT * MINUTE_MS);
}

/** A side may choose the slots that start after this. The notice binds owners only. */
export function bookableAfter(
  side: Side,
  minNoticeMinutes: number,
  now: Date,
): Date {
  return side === 'owner'
    ? new Date(now.getTime() + minNoticeMinutes * MINUTE_MS)
    : atCounter(now);
}

/** The same days, without the free times that do not come after an instant. */
export function freeAfter(days: WorkshopDay[], after: Date): WorkshopDay[] {
  const firstDay = bogotaDay(after);
  const isLater = (day: Day, time: string): boolean =>
    day === firstDay && new Date(bogotaInstant(day, time)) > after;
  return days.map(each =>
    each.day > firstDay
      ? each
      : {
          ...each,
          freeTimes: each.freeTimes.filter(time => isLater(each.day, time)),
        },
  );
}
