import { z } from 'zod';
import { AREAS } from '../common/areas';
import { NOTICE_KINDS } from './kinds';

const MAX_WAIT_SECONDS = 120;
/** What the app asks for: under the minute after which many proxies cut a silent request. */
export const APP_WAIT_SECONDS = 55;

export const activityQuerySchema = z.object({
  /** The `cursor` of the last answer. Without it, only what happens from now on is news. */
  after: z.coerce.number().int().min(0).optional(),
  /** Seconds to hold the answer while there is no news. */
  wait: z.coerce.number().min(0).max(MAX_WAIT_SECONDS).optional(),
});

const noticeSchema = z.object({
  id: z.number(),
  kind: z.enum(NOTICE_KINDS),
  appointmentId: z.string().nullable(),
  inquiryId: z.string().nullable(),
  /** The owner's motorcycle, in a notice about its order. */
  motorcycleId: z.string().nullable(),
  /** The other side's name. Null once their data has been erased. */
  from: z.string().nullable(),
  /** The time that was booked, proposed or turned down. */
  start: z.string().nullable(),
  /** What they wrote in the inquiry, or the plate of the order's motorcycle. */
  text: z.string().nullable(),
});
export type Notice = z.output<typeof noticeSchema>;

export const activitySchema = z.object({
  /** What needs the caller's answer or, for an owner's inquiries, their reading. */
  waiting: z.object({ appointments: z.number(), inquiries: z.number() }),
  notices: z.array(noticeSchema),
  /** What has changed for the caller, and has to be read again. */
  areas: z.array(z.enum(AREAS)),
  cursor: z.number(),
});
export type Activity = z.output<typeof activitySchema>;
export type Waiting = Activity['waiting'];

export const NOTHING_WAITS: Waiting = { appointments: 0, inquiries: 0 };
