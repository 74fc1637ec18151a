import { z } from 'zod';
import {
  WEEK,
  bogotaInstant,
  daySchema,
  plusDays,
  weekdayOf,
  type Day,
} from '../common';
import { workshopDaySchema, type WorkshopDay } from '../workshops';
import { appointmentSchema } from './records';
import { appointmentStage, holdsSlot } from './rules';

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
  /** Undefined while the slot is free. */
  holder: AgendaEntry | undefined;
  /** Those that wait for the workshop's answer. */
  requests: AgendaEntry[];
}

export interface AgendaDay extends WorkshopDay {
  slots: AgendaSlot[];
  booked: AgendaEntry[];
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
    const entries = week.entries.filter(
      ({ start }) => from <= start && start < to,
    );
    const booked = entries.filter(holdsSlot);
    const waiting = entries.filter(
      entry => appointmentStage(entry, now) === 'requested',
    );
    const starts = new Set([
      ...freeTimes.map(time => bogotaInstant(day, time)),
      ...[...booked, ...waiting].map(({ start }) => start),
    ]);
    return {
      day,
      closure,
      freeTimes,
      booked,
      cancelled: entries.filter(({ status }) => status === 'cancelled'),
      slots: [...starts].sort().map(start => ({
        start,
        holder: booked.find(entry => entry.start === start),
        requests: waiting.filter(entry => entry.start === start),
      })),
    };
  });
}
