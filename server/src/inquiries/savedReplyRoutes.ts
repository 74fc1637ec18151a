import {
  idParamsSchema,
  itemsPageOf,
  noContentSchema,
  savedReplyFieldsSchema,
  savedReplySchema,
} from '@guaya/domain';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { write } from '../http/writes';
import { deleteSavedReply, listSavedReplies, saveReply } from './savedReplies';

export function savedReplyRoutes(app: App): void {
  app.get(
    '/saved-replies',
    {
      config: { access: 'canManageAppointments' },
      schema: {
        summary: "All of the workshop's saved replies, latest first",
        response: { 200: itemsPageOf(savedReplySchema) },
      },
    },
    async request => ({
      items: await listSavedReplies(app.db, workshopIdOf(request)),
      nextCursor: null,
    }),
  );

  app.put(
    '/saved-replies/:id',
    {
      config: { access: 'canManageAppointments' },
      schema: {
        summary: 'Save a reply under an id made on the phone, or reword it',
        params: idParamsSchema,
        body: savedReplyFieldsSchema,
        response: { 200: savedReplySchema },
      },
    },
    request =>
      write(request, db =>
        saveReply(db, workshopIdOf(request), {
          ...request.params,
          ...request.body,
        }),
      ),
  );

  app.delete(
    '/saved-replies/:id',
    {
      config: { access: 'canManageAppointments' },
      schema: {
        summary: 'Delete a saved reply',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await write(request, db =>
        deleteSavedReply(db, workshopIdOf(request), request.params.id),
      );
      return reply.code(204).send();
    },
  );
}
