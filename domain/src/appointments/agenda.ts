import { z } from 'zod';
import {
  bogotaInstant,
  bogotaTime,
  daySchema,
  plusDays,
  WEEK,
  weekdayOf,
  type Day,
} from '../common/dates';
import {
  closureSchema,
  workshopDaySchema,
  type Closure,
} from '../workshops/calendar';
import { blockSchema, type Block } from './blocks';
import { appointmentSchema } from './records';
import { appointmentStage, holdsSlot, openProposal } from './rules';
import { atCounter } from './slots';

export const weekQuerySchema = z.object({ from: daySchema });

export const agendaQuerySchema = weekQuerySchema.extend({
  days: z.coerce.number().int().min(1).max(WEEK.length).default(WEEK.length),
});

const agendaEntrySchema = appointmentSchema
  .pick({
    id: true,
    start: true,
    reason: true,
    status: true,
    proposedStart: true,
    proposedBy: true,
    cancellation: true,
    isReminded: true,
  })
  .extend({
    name: z.string().nullable(),
    plate: z.string().nullable(),
    model: z.string().nullable(),
  });

/** As much of an appointment as a row of the agenda shows. */
export type AgendaEntry = z.output<typeof agendaEntrySchema>;

export const agendaSchema = z.object({
  capacity: z.number(),
  days: z.array(
    workshopDaySchema.extend({
      /** Of each slot that the day has, by `HH:mm`. */
      placesLeft: z.record(z.string(), z.number()),
    }),
  ),
  /** Those of these days, and those with a time proposed in them. */
  entries: z.array(agendaEntrySchema),
  blocks: z.array(blockSchema),
});

export type Agenda = z.output<typeof agendaSchema>;

export const dayLoadSchema = z.object({
  day: z.string(),
  closure: closureSchema.nullable(),
  /** Its slots times the capacity. */
  places: z.number(),
  booked: z.number(),
  requested: z.number(),
});

/** How full a day is. */
export type DayLoad = z.output<typeof dayLoadSchema>;

export interface AgendaSlot {
  start: string;
  /** The appointments that hold it, then the requests that wait for it. */
  entries: AgendaEntry[];
  /** Those for which either side has proposed it. */
  offers: AgendaEntry[];
  /** How many more can still be booked. */
  freePlaces: number;
  /** It lies ahead, and has been blocked or is no longer within the hours. */
  isClosed: boolean;
  /** The blocked hours that begin here. */
  block: Block | undefined;
}

export interface AgendaDay {
  day: Day;
  closure: Closure | null;
  capacity: number;
  load: DayLoad;
  /** The slots that are not over, free or not, as `HH:mm`. */
  timesLeft: string[];
  slots: AgendaSlot[];
  booked: AgendaEntry[];
  cancelled: AgendaEntry[];
}

export function mondayOf(day: Day): Day {
  return plusDays(day, -WEEK.indexOf(weekdayOf(day)));
}

/** Lays the agenda out by day. An appointment shows even outside the present hours. */
export function agendaDays(
  { capacity, days, entries, blocks }: Agenda,
  now: Date,
): AgendaDay[] {
  return days.map(({ day, closure, freeTimes, placesLeft }) => {
    const from = bogotaInstant(day);
    const to = bogotaInstant(plusDays(day, 1));

    const ofDay = entries.filter(({ start }) => from <= start && start < to);
    const booked = ofDay.filter(holdsSlot);
    const requested = ofDay.filter(
      entry => appointmentStage(entry, now) === 'requested',
    );
    const cancelled = ofDay.filter(({ status }) => status === 'cancelled');
    const live = [...booked, ...requested];
    const blocked = blocks.filter(block => block.day === day);
    // The agenda may have been read hours ago.
    const timesLeft = Object.keys(placesLeft).filter(
      time => new Date(bogotaInstant(day, time)) > atCounter(now),
    );
    const stillFree = freeTimes
      .filter(time => timesLeft.includes(time))
      .map(time => bogotaInstant(day, time));

    const starts = new Set([
      ...stillFree,
      ...live.map(({ start }) => start),
      ...blocked.map(block => bogotaInstant(day, block.from)),
    ]);
    const slots = [...starts].sort().map(start => {
      const time = bogotaTime(start);
      return {
        start,
        entries: live.filter(entry => entry.start === start),
        offers: entries.filter(entry => openProposal(entry, now) === start),
        freePlaces: stillFree.includes(start) ? (placesLeft[time] ?? 0) : 0,
        isClosed: !(time in placesLeft) && new Date(start) > now,
        block: blocked.find(block => block.from === time),
      };
    });

    const load = {
      day,
      closure,
      places: Object.keys(placesLeft).length * capacity,
      booked: booked.length,
      requested: requested.length,
    };
    return {
      day,
      closure,
      capacity,
      load,
      timesLeft,
      slots,
      booked,
      cancelled,
    };
  });
}
