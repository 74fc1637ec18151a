import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  orNull,
  pageQuerySchema,
  requiredText,
} from '../common';
import { daySchema } from '../common/dates';
import { MAX_REASON_LENGTH } from './reasons';

const reasonSchema = requiredText(MAX_REASON_LENGTH);
const chosenTimeSchema = z.string().min(1, 'timeNotChosen').pipe(instantSchema);

export const appointmentRequestSchema = z.object({
  id: idSchema.optional(),
  workshopId: idSchema,
  motorcycleId: z.string().min(1, 'motorcycleNotChosen').pipe(idSchema),
  /** The conversation that led to it. */
  inquiryId: idSchema.optional(),
  start: chosenTimeSchema,
  reason: reasonSchema,
});
export type AppointmentRequest = z.output<typeof appointmentRequestSchema>;

export const counterBookingSchema = z.object({
  id: idSchema.optional(),
  customerId: idSchema,
  /** One of that customer's motorcycles. */
  motorcycleId: orNull(idSchema),
  start: chosenTimeSchema,
  reason: reasonSchema,
});
export type CounterBooking = z.output<typeof counterBookingSchema>;

/** The inquiry itself says who comes, and with which motorcycle. */
export const inquiryBookingSchema = counterBookingSchema.omit({
  customerId: true,
  motorcycleId: true,
});
export type InquiryBooking = z.output<typeof inquiryBookingSchema>;

export const appointmentDeclineSchema = z.object({ reason: reasonSchema });

export const appointmentCancelSchema = z.object({
  reason: orNull(reasonSchema),
});

export const rescheduleSchema = z
  .object({
    /** Left out when only the reason changes. */
    start: orNull(instantSchema),
    reason: reasonSchema.optional(),
    /** Agreed by phone: the workshop sets the time at once instead of proposing it. */
    agreed: z.boolean().default(false),
  })
  .refine(({ start, reason }) => start || reason, {
    path: ['start'],
    error: 'timeNotChosen',
  });
export type Reschedule = z.output<typeof rescheduleSchema>;

/** Names the time that the caller saw, in case it has changed since. */
export const seenTimeSchema = z.object({ start: instantSchema });

export const customerChoiceSchema = z.object({
  /** The lookalike who is the same person, or null for none of them. */
  customerId: orNull(idSchema),
  /** Passes the motorcycle on if another customer has it; otherwise it stays theirs. */
  changedHands: z.boolean().default(false),
});
export type CustomerChoice = z.output<typeof customerChoiceSchema>;

export const appointmentQuerySchema = pageQuerySchema.extend({
  view: z
    .enum(['upcoming', 'past', 'waiting', 'proposed', 'expired', 'unfiled'])
    .optional(),
  customerId: idSchema.optional(),
  /** Those who are still expected on that day, soonest first. */
  confirmedOn: daySchema.optional(),
});
export type AppointmentQuery = z.output<typeof appointmentQuerySchema>;
export type AppointmentView = NonNullable<AppointmentQuery['view']>;
