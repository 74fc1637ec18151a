import {
  conversationSchema,
  idParamsSchema,
  inquiriesQuerySchema,
  inquiryReadSchema,
  inquirySchema,
  itemsPageOf,
  newInquiryMessageSchema,
  newInquirySchema,
  noContentSchema,
} from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { workshopIdOf } from '../http/access';
import { found } from '../http/refusal';
import type { App } from '../http/types';
import { write } from '../http/writes';
import {
  findConversation,
  listInquiries,
  markRead,
  type Correspondent,
} from './queries';
import { addMessage, openInquiry } from './service';

function correspondentOf(request: FastifyRequest): Correspondent {
  return request.caller.role === 'owner'
    ? { side: 'owner', id: request.caller.id }
    : { side: 'workshop', id: workshopIdOf(request) };
}

export function inquiriesRoutes(app: App): void {
  app.get(
    '/inquiries',
    {
      config: { access: ['owner', 'admin'] },
      schema: {
        summary: "The caller's inquiries, latest first",
        querystring: inquiriesQuerySchema,
        response: { 200: itemsPageOf(inquirySchema) },
      },
    },
    request => listInquiries(app.db, correspondentOf(request), request.query),
  );

  app.get(
    '/inquiries/:id',
    {
      config: { access: ['owner', 'admin'] },
      schema: {
        summary: 'An inquiry with its messages',
        params: idParamsSchema,
        response: { 200: conversationSchema },
      },
    },
    async request =>
      found(
        await findConversation(
          app.db,
          correspondentOf(request),
          request.params.id,
        ),
      ),
  );

  app.post(
    '/inquiries',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Send an inquiry to a listed workshop',
        body: newInquirySchema,
        response: { 201: conversationSchema },
      },
    },
    async (request, reply) => {
      const conversation = await write(request, db =>
        openInquiry(db, correspondentOf(request), request.body, app.clock()),
      );
      return reply.code(201).send(conversation);
    },
  );

  app.post(
    '/inquiries/:id/messages',
    {
      config: { access: ['owner', 'admin'] },
      schema: {
        summary: 'Write in an inquiry',
        params: idParamsSchema,
        body: newInquiryMessageSchema,
        response: { 201: conversationSchema },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const conversation = await write(request, db =>
        addMessage(db, correspondentOf(request), params.id, body, app.clock()),
      );
      return reply.code(201).send(conversation);
    },
  );

  app.post(
    '/inquiries/:id/read',
    {
      config: { access: ['owner', 'admin'] },
      schema: {
        summary: "Mark an inquiry's messages as read",
        params: idParamsSchema,
        body: inquiryReadSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      await write(request, db =>
        markRead(db, correspondentOf(request), params.id, body.count),
      );
      return reply.code(204).send();
    },
  );
}
