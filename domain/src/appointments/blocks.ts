import { z } from 'zod';
import { daySchema, type Day } from '../common/dates';
import { idSchema, orNull } from '../common/records';
import { requiredText } from '../common/text';
import { slotEnd } from '../workshops/calendar';
import type { OpenStretch } from '../workshops/hours';

const slotEdgeSchema = z
  .string()
  .min(1, 'timeNotChosen')
  .regex(/^(([01]\d|2[0-3]):[03]0|24:00)$/, 'blockNotOnSlots');

export const newBlockSchema = z
  .object({
    id: idSchema.optional(),
    day: daySchema,
    from: slotEdgeSchema,
    to: slotEdgeSchema,
    note: orNull(requiredText(80)),
  })
  .refine(({ from, to }) => from < to, {
    path: ['to'],
    error: 'blockBackwards',
  });

export type NewBlock = z.output<typeof newBlockSchema>;

export const blockSchema = z.object({
  id: z.string(),
  day: z.string(),
  from: z.string(),
  to: z.string(),
  note: z.string().nullable(),
});

/** Some hours of one day in which the workshop takes no appointments. Owners never read the note. */
export type Block = z.output<typeof blockSchema>;

export function isBlocked(blocks: Block[], day: Day, time: string): boolean {
  return blocks.some(
    block => block.day === day && block.from <= time && time < block.to,
  );
}

/** The hours after a tap on a slot: a later slot ends a run of one, and any other tap starts anew. */
export function withSlotTapped(
  { from, to }: OpenStretch,
  time: string,
): OpenStretch {
  const endsRun = from !== '' && to === slotEnd(from) && time > from;
  return { from: endsRun ? from : time, to: slotEnd(time) };
}
