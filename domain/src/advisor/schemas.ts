import { z } from 'zod';
import { idSchema, orNull, requiredText } from '../common';

export const ADVISOR_MESSAGES_A_DAY = 30;
export const MAX_ADVISOR_QUESTION = 1_000;

export const advisorQuestionSchema = z.object({
  id: idSchema.optional(),
  message: requiredText(MAX_ADVISOR_QUESTION),
  motorcycleId: orNull(idSchema),
});
export type AdvisorQuestion = z.output<typeof advisorQuestionSchema>;

export const chatMessageSchema = z.object({
  id: z.string(),
  motorcycleId: z.string().nullable(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAt: z.string(),
});
export type ChatMessage = z.output<typeof chatMessageSchema>;

export const advisorChatSchema = z.object({
  configured: z.boolean(),
  leftToday: z.number(),
  /** The latest messages, oldest first. */
  messages: z.array(chatMessageSchema),
});
export type AdvisorChat = z.output<typeof advisorChatSchema>;
