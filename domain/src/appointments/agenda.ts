import { z } from 'zod';
import {
  bogotaInstant,
  daySchema,
  plusDays,
  WEEK,
  weekdayOf,
  type Day,
} from '../common';
import { workshopDaySchema, type Closure } from '../workshops';
import { appointmentSchema } from './records';
import { appointmentStage, holdsSlot } from './rules';
import { atCounter } from './slots';

export const agendaQuerySchema = z.object({ from: daySchema });

const agendaEntrySchema = appointmentSchema
  .pick({
    id: true,
    start: true,
    reason: true,
    status: true,
    proposedStart: true,
    cancellation: true,
  })
  .extend({ name: z.string().nullable(), plate: z.string().nullable() });
/** As much of an appointment as a row of the agenda shows. */
export type AgendaEntry = z.output<typeof agendaEntrySchema>;

export const agendaWeekSchema = z.object({
  days: z.array(workshopDaySchema),
  entries: z.array(agendaEntrySchema),
});
export type AgendaWeek = z.output<typeof agendaWeekSchema>;

export interface AgendaSlot {
  start: string;
  /** The appointment that holds it, then the requests that wait for it. None when free. */
  entries: AgendaEntry[];
}

export interface AgendaDay {
  day: Day;
  closure: Closure | null;
  slots: AgendaSlot[];
  booked: AgendaEntry[];
  requested: AgendaEntry[];
  cancelled: AgendaEntry[];
}

export function mondayOf(day: Day): Day {
  return plusDays(day, -WEEK.indexOf(weekdayOf(day)));
}

/** Lays a week out by day. An appointment shows even outside the present hours. */
export function agendaDays(week: AgendaWeek, now: Date): AgendaDay[] {
  return week.days.map(({ day, closure, freeTimes }) => {
    const from = bogotaInstant(day);
    const to = bogotaInstant(plusDays(day, 1));
    const ofDay = week.entries.filter(
      ({ start }) => from <= start && start < to,
    );
    const booked = ofDay.filter(holdsSlot);
    const requested = ofDay.filter(
      entry => appointmentStage(entry, now) === 'requested',
    );
    const cancelled = ofDay.filter(({ status }) => status === 'cancelled');

    // The week may have been read hours ago.
    const stillFree = freeTimes
      .map(time => bogotaInstant(day, time))
      .filter(start => new Date(start) > atCounter(now));
    const live = [...booked, ...requested];
    const starts = new Set([...stillFree, ...live.map(({ start }) => start)]);
    const slots = [...starts].sort().map(start => ({
      start,
      entries: live.filter(entry => entry.start === start),
    }));
    return { day, closure, slots, booked, requested, cancelled };
  });
}
