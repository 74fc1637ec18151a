import { z } from 'zod';
import type { Day } from '../common';
import { OPEN_STATUSES } from '../orders';

/** A mechanic's counts of orders cover those assigned to them. */
export const dashboardSchema = z.object({
  /** What "today" was when they were counted, since a phone may show them later. */
  day: z.string(),
  /** Both are absent without the permission to see income. */
  incomeToday: z.number().optional(),
  incomeThisMonth: z.number().optional(),
  openOrders: z.number(),
  openByStatus: z.partialRecord(z.enum(OPEN_STATUSES), z.number()),
  criticalStock: z.number(),
  /** False until the workshop opens its first order. */
  hasOrders: z.boolean(),
  /** Absent without the permission to manage appointments. */
  appointmentsToday: z.number().optional(),
});
export type Dashboard = z.output<typeof dashboardSchema>;

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}
