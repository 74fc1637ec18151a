import { bogotaDay, bogotaInstant, plusDays, type Day } from '../common';
import {
  careRemindersOn,
  SOON_DAYS,
  type CareFacts,
  type CareReminder,
} from './reminders';

const ALERT_TIME = '09:00';

/** A notification that a motorcycle's state has changed. */
export interface CareAlert {
  at: string;
  /** What is due soon or overdue. Empty when all is back to ok. */
  due: CareReminder[];
}

function statesOf(due: CareReminder[]): string {
  return due.map(({ type, state }) => `${type} ${state}`).join();
}

/** `first`, then the later days on which time alone changes a reminder's state. */
function turningDays(facts: CareFacts, first: Day): Day[] {
  const days = careRemindersOn(facts, first).flatMap(({ dueDate }) => [
    plusDays(dueDate, -SOON_DAYS),
    dueDate,
  ]);
  return [first, ...days.filter(day => day > first).sort()];
}

/**
 * One alert for each change of state since the last one shown: now, and ahead
 * for those that come with time. A second change in a day waits for the next.
 */
export function planCareAlerts(
  facts: CareFacts,
  lastShown: CareAlert | undefined,
  now: Date,
): CareAlert[] {
  const today = bogotaDay(now);
  const wasToldToday = lastShown && bogotaDay(lastShown.at) === today;
  const firstDay = wasToldToday ? plusDays(today, 1) : today;

  const alerts: CareAlert[] = [];
  let told = lastShown?.due ?? [];
  for (const day of turningDays(facts, firstDay)) {
    const due = careRemindersOn(facts, day).filter(
      ({ state }) => state !== 'ok',
    );
    if (statesOf(due) !== statesOf(told)) {
      const at =
        day === today ? now.toISOString() : bogotaInstant(day, ALERT_TIME);
      alerts.push({ at, due });
      told = due;
    }
  }
  return alerts;
}
