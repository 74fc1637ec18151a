import {
  ADVISOR_MESSAGES_A_DAY,
  advisorChatSchema,
  advisorQuestionSchema,
  chatMessageSchema,
} from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import type { AdvisorModel } from './model';
import { countQuestionsToday, listLatestMessages } from './queries';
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
      const [messages, askedToday] = await Promise.all([
        listLatestMessages(app.db, caller.id),
        countQuestionsToday(app.db, caller.id, app.clock()),
      ]);
      const leftToday = ADVISOR_MESSAGES_A_DAY - askedToday;
      return { configured: model !== null, leftToday, messages };
    },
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
    async ({ caller, body }) => {
      if (!model) {
        throw new HttpError(503, 'advisorNotConfigured');
      }
      const id = body.id ?? randomUUID();
      return askAdvisor(app, model, caller.id, { ...body, id });
    },
  );
}
