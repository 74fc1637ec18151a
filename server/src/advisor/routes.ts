import {
  ADVISOR_MESSAGES_A_DAY,
  advisorChatSchema,
  advisorQuestionSchema,
  bogotaDay,
  chatMessageSchema,
  exchangeQuerySchema,
  exchangeSchema,
  itemsPageOf,
} from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import type { AdvisorModel } from './model';
import {
  countQuestionsToday,
  listExchanges,
  readLatestMessages,
} from './queries';
import { askAdvisor } from './service';

export function advisorRoutes(app: App, model: AdvisorModel | null): void {
  app.get(
    '/advisor',
    {
      config: { access: 'owner' },
      schema: {
        summary: "The owner's latest chat, and the messages left today",
        response: { 200: advisorChatSchema },
      },
    },
    async ({ caller }) => {
      const now = app.clock();
      const [latest, askedToday] = await Promise.all([
        readLatestMessages(app.db, caller.id),
        countQuestionsToday(app.db, caller.id, now),
      ]);
      return {
        ...latest,
        configured: model !== null,
        day: bogotaDay(now),
        leftToday: ADVISOR_MESSAGES_A_DAY - askedToday,
      };
    },
  );

  app.get(
    '/advisor/exchanges',
    {
      config: { access: 'owner' },
      schema: {
        summary: "The owner's questions with their answers, newest first",
        querystring: exchangeQuerySchema,
        response: { 200: itemsPageOf(exchangeSchema) },
      },
    },
    ({ caller, query }) => listExchanges(app.db, caller.id, query),
  );

  app.post(
    '/advisor',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Ask the advisor, about one motorcycle or in general',
        body: advisorQuestionSchema,
        response: { 200: chatMessageSchema },
      },
    },
    async request => {
      if (!model) {
        throw new HttpError(503, 'advisorNotConfigured');
      }
      const { id = randomUUID() } = request.body;
      return askAdvisor(request, model, { ...request.body, id });
    },
  );
}
