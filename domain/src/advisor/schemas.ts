import { z } from 'zod';
import { idSchema, orNull, requiredText } from '../common';
import { bogotaDay } from '../common/dates';
import { pageQuerySchema } from '../common/records';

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
  /** The day in Bogotá that `leftToday` is for. */
  day: z.string(),
  leftToday: z.number(),
  /** The latest messages, oldest first. */
  messages: z.array(chatMessageSchema),
  hasEarlier: z.boolean(),
});
export type AdvisorChat = z.output<typeof advisorChatSchema>;

export function messagesLeft(chat: AdvisorChat, now: Date): number {
  return chat.day < bogotaDay(now) ? ADVISOR_MESSAGES_A_DAY : chat.leftToday;
}

/** A question, whose id it has, and its answer. */
export const exchangeSchema = z.object({
  id: z.string(),
  motorcycleId: z.string().nullable(),
  question: z.string(),
  answer: z.string(),
  createdAt: z.string(),
});
export type Exchange = z.output<typeof exchangeSchema>;

export const exchangeQuerySchema = pageQuerySchema.extend({
  /** A message. Only what was asked before it is listed. */
  before: idSchema.optional(),
});
export type ExchangeQuery = z.output<typeof exchangeQuerySchema>;
