import moment, { type Moment } from 'moment';
import { z } from 'zod';

/** A calendar day in Bogotá, as `YYYY-MM-DD`. Days compare as text. */
export type Day = string;

const DAY_MS = 86_400_000;
const BOGOTA_OFFSET = '-05:00';
const BEHIND_UTC_MS = 5 * 3_600_000;
const PLAUSIBLE_YEAR = /^(19|20)\d\d-/;

export const WEEK = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEK)[number];

export const daySchema = z.iso
  .date({ error: issue => (issue.input ? 'dayInvalid' : 'required') })
  .regex(PLAUSIBLE_YEAR, 'dayInvalid');

/** An ISO instant with any offset, rewritten in UTC. */
export const instantSchema = z.iso
  .datetime({
    offset: true,
    error: issue => (issue.input ? 'dayInvalid' : 'required'),
  })
  .regex(PLAUSIBLE_YEAR, 'dayInvalid')
  .transform(instant => new Date(instant).toISOString());

/** The instant on Bogotá's clock, whatever zone this process is in. */
export function inBogota(instant: Date | string): Moment {
  return moment(instant).utcOffset(BOGOTA_OFFSET);
}

function utcDay(milliseconds: number): Day {
  return new Date(milliseconds).toISOString().slice(0, 10);
}

export function bogotaDay(instant: Date | string): Day {
  return utcDay(new Date(instant).getTime() - BEHIND_UTC_MS);
}

/** What Bogotá's clock shows at an instant, as `HH:mm`. Times compare as text. */
export function bogotaTime(instant: Date | string): string {
  const clock = new Date(new Date(instant).getTime() - BEHIND_UTC_MS);
  return clock.toISOString().slice(11, 16);
}

/** The ISO instant at which Bogotá's clock shows `time` (`HH:mm`) on `day`. */
export function bogotaInstant(day: Day, time: string = '00:00'): string {
  return new Date(`${day}T${time}:00${BOGOTA_OFFSET}`).toISOString();
}

export function plusDays(day: Day, days: number): Day {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

export function daysFrom(first: Day, second: Day): number {
  return (Date.parse(second) - Date.parse(first)) / DAY_MS;
}

export function weekdayOf(day: Day): Weekday {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return WEEK[daysSinceMonday] as Weekday;
}
