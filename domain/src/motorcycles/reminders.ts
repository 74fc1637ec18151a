import { z } from 'zod';
import { daysFrom, plusDays, type Day } from '../common';

export const SOON_KM = 300;
export const SOON_DAYS = 7;

/** From best to worst. */
export const CARE_STATES = ['ok', 'dueSoon', 'overdue'] as const;
export type CareState = (typeof CARE_STATES)[number];

const CARE_TYPES = ['oil', 'inspection'] as const;
export type CareType = (typeof CARE_TYPES)[number];

/** What a motorcycle's reminders are worked out from. */
export const careFactsSchema = z.object({
  currentKm: z.number().nullable(),
  lastOilKm: z.number().nullable(),
  lastOilDate: z.string().nullable(),
  lastInspectionDate: z.string().nullable(),
  oilIntervalKm: z.number(),
  oilIntervalDays: z.number(),
  inspectionIntervalDays: z.number(),
});
export type CareFacts = z.output<typeof careFactsSchema>;

/** What is to go is zero or less once it is overdue. An inspection has no km. */
export const careReminderSchema = z.object({
  type: z.enum(CARE_TYPES),
  state: z.enum(CARE_STATES),
  dueDate: z.string(),
  daysToGo: z.number(),
  dueKm: z.number().nullable(),
  kmToGo: z.number().nullable(),
});
export type CareReminder = z.output<typeof careReminderSchema>;

function stateWith(daysToGo: number, kmToGo: number = Infinity): CareState {
  if (daysToGo <= 0 || kmToGo <= 0) {
    return 'overdue';
  }
  return daysToGo <= SOON_DAYS || kmToGo <= SOON_KM ? 'dueSoon' : 'ok';
}

function oilReminder(facts: CareFacts, today: Day): CareReminder | null {
  const { currentKm, lastOilKm, lastOilDate } = facts;
  if (currentKm === null || lastOilKm === null || !lastOilDate) {
    return null;
  }
  const dueDate = plusDays(lastOilDate, facts.oilIntervalDays);
  const daysToGo = daysFrom(today, dueDate);
  const dueKm = lastOilKm + facts.oilIntervalKm;
  const kmToGo = dueKm - currentKm;
  const state = stateWith(daysToGo, kmToGo);
  return { type: 'oil', state, dueDate, daysToGo, dueKm, kmToGo };
}

function inspectionReminder(facts: CareFacts, today: Day): CareReminder | null {
  if (!facts.lastInspectionDate) {
    return null;
  }
  const dueDate = plusDays(
    facts.lastInspectionDate,
    facts.inspectionIntervalDays,
  );
  const daysToGo = daysFrom(today, dueDate);
  const state = stateWith(daysToGo);
  return {
    type: 'inspection',
    state,
    dueDate,
    daysToGo,
    dueKm: null,
    kmToGo: null,
  };
}

/** What was never given is unknown, and has no reminder. */
export function careRemindersOn(facts: CareFacts, today: Day): CareReminder[] {
  return [oilReminder(facts, today), inspectionReminder(facts, today)].filter(
    reminder => reminder !== null,
  );
}

function severityOf({ state }: CareReminder): number {
  return CARE_STATES.indexOf(state);
}

/** The next due item. */
export function mostPressingCare(
  reminders: CareReminder[],
): CareReminder | undefined {
  return [...reminders].sort(
    (one, other) =>
      severityOf(other) - severityOf(one) || one.daysToGo - other.daysToGo,
  )[0];
}

/** Null rather than "ok" while nothing is known of the oil. */
export function healthOf(reminders: CareReminder[]): CareState | null {
  const telling = reminders.filter(
    ({ type, state }) => type === 'oil' || state !== 'ok',
  );
  return mostPressingCare(telling)?.state ?? null;
}
