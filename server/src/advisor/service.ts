import {
  ADVISOR_MESSAGES_A_DAY,
  bogotaDay,
  type AdvisorQuestion,
  type ChatMessage,
} from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { asCaller } from '../http/writes';
import { readMotorcycle } from '../motorcycles/queries';
import { listRecords } from '../motorcycles/recordQueries';
import { ModelTimeout, type AdvisorModel, type ModelMessage } from './model';
import { promptFor } from './prompt';
import {
  countQuestionsToday,
  findAnswer,
  insertAnswer,
  insertQuestion,
  readLatestMessages,
  withdrawQuestion,
} from './queries';

const RECORDS_IN_PROMPT = 10;
const MESSAGES_IN_PROMPT = 10;

/** Counts the question before the model is called, so a burst cannot pass the limit. */
async function admitQuestion(
  db: Db,
  userId: string,
  question: Required<AdvisorQuestion>,
  now: Date,
): Promise<void> {
  if ((await countQuestionsToday(db, userId, now)) >= ADVISOR_MESSAGES_A_DAY) {
    throw new HttpError(429, 'advisorLimitReached', {
      details: { limit: ADVISOR_MESSAGES_A_DAY },
    });
  }
  await insertQuestion(db, userId, question, now);
}

/** Answers 404 for a motorcycle that is not the user's. */
async function gatherPrompt(
  db: Db,
  userId: string,
  { message, motorcycleId }: AdvisorQuestion,
  now: Date,
): Promise<ModelMessage[]> {
  const motorcycle = motorcycleId
    ? await readMotorcycle(db, userId, motorcycleId)
    : null;
  const records = motorcycle
    ? await listRecords(db, motorcycle.id, RECORDS_IN_PROMPT)
    : [];
  const { messages } = await readLatestMessages(db, userId);
  const earlier = messages
    .filter(said => said.motorcycleId === motorcycleId)
    .slice(-MESSAGES_IN_PROMPT);
  const today = bogotaDay(now);
  return promptFor({ today, motorcycle, records, earlier, question: message });
}

/**
 * No transaction stays open while the model thinks. A question sent again with
 * its id gets the first answer.
 */
export async function askAdvisor(
  request: FastifyRequest,
  model: AdvisorModel,
  question: Required<AdvisorQuestion>,
): Promise<ChatMessage> {
  const { clock } = request.server;
  const userId = request.caller.id;
  const firstAnswer = await findAnswer(request.server.db, userId, question.id);
  if (firstAnswer) {
    return firstAnswer;
  }
  const prompt = await asCaller(request, async db => {
    const gathered = await gatherPrompt(db, userId, question, clock());
    await admitQuestion(db, userId, question, clock());
    return gathered;
  });
  const answer = await model.answer(prompt).catch(async (error: Error) => {
    request.log.warn({ reason: error.message }, 'the advisor model failed');
    await asCaller(request, db => withdrawQuestion(db, question.id));
    throw error instanceof ModelTimeout
      ? new HttpError(504, 'advisorTimedOut')
      : new HttpError(502, 'advisorFailed');
  });
  return asCaller(request, db =>
    insertAnswer(db, question.id, answer, clock()),
  );
}
