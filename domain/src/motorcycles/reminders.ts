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
  currentKm: z.number(),
  lastOilKm: z.number(),
  lastOilDate: z.string(),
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

function oilReminder(facts: CareFacts, today: Day): CareReminder {
  const dueDate = plusDays(facts.lastOilDate, facts.oilIntervalDays);
  const daysToGo = daysFrom(today, dueDate);
  const dueKm = facts.lastOilKm + facts.oilIntervalKm;
  const kmToGo = dueKm - facts.currentKm;
  const state = stateWith(daysToGo, kmToGo);
  return { type: 'oil', state, dueDate, daysToGo, dueKm, kmToGo };
}

function inspectionReminder(dueDate: Day, today: Day): CareReminder {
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

/** An inspection whose date was never given is unknown, so it has no reminder. */
export function careRemindersOn(facts: CareFacts, today: Day): CareReminder[] {
  const oil = oilReminder(facts, today);
  if (!facts.lastInspectionDate) {
    return [oil];
  }
  const dueDate = plusDays(
    facts.lastInspectionDate,
    facts.inspectionIntervalDays,
  );
  return [oil, inspectionReminder(dueDate, today)];
}

function severityOf({ state }: CareReminder): number {
  return CARE_STATES.indexOf(state);
}

/** The next due item. Its state is the motorcycle's health. */
export function mostPressingCare(reminders: CareReminder[]): CareReminder {
  return reminders.reduce((first, other) => {
    const lead =
      severityOf(other) - severityOf(first) || first.daysToGo - other.daysToGo;
    return lead > 0 ? other : first;
  });
}
