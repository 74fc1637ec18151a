import { z } from 'zod';
import { sideSchema } from '../common/sides';

const personSchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
});
export type AppointmentPerson = z.output<typeof personSchema>;

const motorcycleSchema = z.object({
  plate: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
});
export type AppointmentMotorcycle = z.output<typeof motorcycleSchema>;

export const appointmentSchema = z.object({
  id: z.string(),
  workshopId: z.string(),
  ownerUserId: z.string().nullable(),
  /** The owner's own motorcycle. */
  motorcycleId: z.string().nullable(),
  start: z.string(),
  reason: z.string(),
  status: z.enum(['requested', 'confirmed', 'declined', 'done', 'cancelled']),
  /** Another time, which the other side has yet to answer. */
  proposedStart: z.string().nullable(),
  /** The latest proposal, if it was turned down. */
  turnedDownStart: z.string().nullable(),
  /** Who proposed either of those two. */
  proposedBy: sideSchema,
  cancellation: z.enum(['byOwner', 'byWorkshop', 'noShow']).nullable(),
  /** Why it was declined or cancelled. */
  closingReason: z.string().nullable(),
  /** No place is left at the time that was requested or proposed. */
  isTimeTaken: z.boolean(),
  /** It is still to come, and the workshop has since closed or blocked its time. */
  isClosedThen: z.boolean(),
  /** The same, of the proposed time. */
  isProposalClosed: z.boolean(),
  /** Its slot now has fewer places than appointments. Always false for the owner. */
  isOverCapacity: z.boolean(),
  /** The workshop has written to remind them of this time. Always false for the owner. */
  isReminded: z.boolean(),
  workshop: z.object({
    name: z.string(),
    address: z.string(),
    city: z.string(),
    phone: z.string(),
    listed: z.boolean(),
    /** Its admin has deleted their account. */
    hasLeft: z.boolean(),
  }),
  /** Null once deleted, or when none was named at the counter. */
  motorcycle: motorcycleSchema.nullable(),
  /** Null once their data has been erased. */
  person: personSchema.nullable(),
  /** Where it is filed in the book. Always null for the owner. */
  customerId: z.string().nullable(),
  /** How many other requests want the last place at its time. Always 0 for the owner. */
  rivals: z.number(),
});
export type Appointment = z.output<typeof appointmentSchema>;
export type AppointmentStatus = Appointment['status'];

const lookalikeSchema = personSchema.extend({
  id: z.string(),
  motorcycles: z.array(motorcycleSchema),
});
/** A customer who has the owner's plate or phone. */
export type OwnerLookalike = z.output<typeof lookalikeSchema>;

/** What this adds comes from the workshop's book, so the owner gets none of it. */
export const appointmentDetailSchema = appointmentSchema.extend({
  /** Not empty while the admin has to say whether the owner is one of them. */
  lookalikes: z.array(lookalikeSchema),
  customerMotorcycleId: z.string().nullable(),
  /** Another customer who has its motorcycle in the book, as after a sale. */
  motorcycleHolder: z
    .object({
      customerId: z.string(),
      name: z.string(),
      motorcycleId: z.string(),
    })
    .nullable(),
  /** Its order, unless that was cancelled. */
  orderId: z.string().nullable(),
  /** Besides the admin, only this mechanic can open the order. */
  orderMechanicId: z.string().nullable(),
});
export type AppointmentDetail = z.output<typeof appointmentDetailSchema>;
