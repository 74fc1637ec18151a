import { z } from 'zod';
import { appointmentSchema } from '../appointments/records';
import { idSchema, orNull, pageQuerySchema, requiredText } from '../common';
import { sideSchema, type Side } from '../common/sides';

export const MAX_INQUIRY_TEXT = 1_000;
export const MAX_INQUIRY_MESSAGES = 200;
export const MAX_OPEN_INQUIRIES = 5;

/** Open when the owner wrote last, answered when the workshop did or settled it. */
const inquiryStatusSchema = z.enum(['open', 'answered']);

export const newInquirySchema = z.object({
  id: idSchema.optional(),
  workshopId: idSchema,
  motorcycleId: orNull(idSchema),
  message: requiredText(MAX_INQUIRY_TEXT),
});
export type NewInquiry = z.output<typeof newInquirySchema>;

export const newInquiryMessageSchema = z.object({
  id: idSchema.optional(),
  text: requiredText(MAX_INQUIRY_TEXT),
});
export type NewInquiryMessage = z.output<typeof newInquiryMessageSchema>;

/** How many messages the reader has seen, so that a newer one stays unread. */
export const inquiryReadSchema = z.object({
  count: z.int().min(0).max(MAX_INQUIRY_MESSAGES),
});

export const settlementSchema = z.object({
  /** False opens it again. */
  settled: z.boolean(),
  /** How many messages the workshop has seen. With a newer one, it stays open. */
  count: inquiryReadSchema.shape.count.optional(),
});
export type Settlement = z.output<typeof settlementSchema>;

export const inquiriesQuerySchema = pageQuerySchema.extend({
  status: inquiryStatusSchema.optional(),
});
export type InquiriesQuery = z.output<typeof inquiriesQuerySchema>;

const correspondentSchema = z.object({ name: z.string(), phone: z.string() });

export const inquirySchema = z.object({
  id: z.string(),
  workshopId: z.string(),
  ownerUserId: z.string(),
  workshop: correspondentSchema.extend({ listed: z.boolean() }),
  owner: correspondentSchema,
  motorcycle: z
    .object({
      id: z.string(),
      plate: z.string(),
      brand: z.string(),
      model: z.string(),
    })
    .nullable(),
  status: inquiryStatusSchema,
  /** The owner wrote last, and the workshop took that as needing no answer. */
  settled: z.boolean(),
  /** The owner's latest message. */
  message: z.string(),
  /** The workshop's latest message. */
  reply: z.string().nullable(),
  /** Whether the caller has messages to read. */
  unread: z.boolean(),
  updatedAt: z.string(),
});
export type Inquiry = z.output<typeof inquirySchema>;

export const conversationSchema = inquirySchema.extend({
  /** The workshop has blocked the owner. */
  blocked: z.boolean(),
  /** The last five that either side booked from it. */
  appointments: z.array(appointmentSchema),
  messages: z.array(
    z.object({
      id: z.string(),
      author: sideSchema,
      text: z.string(),
      createdAt: z.string(),
    }),
  ),
});
export type Conversation = z.output<typeof conversationSchema>;

export function lastAuthorOf({ status, settled }: Inquiry): Side {
  return status === 'open' || settled ? 'owner' : 'workshop';
}

/** The status as the screens name it. */
export function inquiryStage({
  status,
  settled,
}: Inquiry): Inquiry['status'] | 'settled' {
  return settled ? 'settled' : status;
}
