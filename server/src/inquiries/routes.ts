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
  settlementSchema,
} from '@guaya/domain';
import { orNotFound } from '../http/HttpError';
import type { App } from '../http/types';
import { viewerOf } from '../http/viewer';
import { write } from '../http/writes';
import { blockingRoutes } from './blockingRoutes';
import { findConversation, listInquiries, markRead } from './queries';
import { savedReplyRoutes } from './savedReplyRoutes';
import { addMessage, openInquiry, settle } from './service';

export function inquiriesRoutes(app: App): void {
  blockingRoutes(app);
  savedReplyRoutes(app);
  app.get(
    '/inquiries',
    {
      config: { access: ['owner', 'canManageAppointments'] },
      schema: {
        summary: "The caller's inquiries, latest first",
        querystring: inquiriesQuerySchema,
        response: { 200: itemsPageOf(inquirySchema) },
      },
    },
    request => listInquiries(app.db, viewerOf(request), request.query),
  );

  app.get(
    '/inquiries/:id',
    {
      config: { access: ['owner', 'canManageAppointments'] },
      schema: {
        summary: 'An inquiry with its messages',
        params: idParamsSchema,
        response: { 200: conversationSchema },
      },
    },
    async request =>
      orNotFound(
        await findConversation(app.db, viewerOf(request), request.params.id),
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
        openInquiry(db, viewerOf(request), request.body),
      );
      return reply.code(201).send(conversation);
    },
  );

  app.post(
    '/inquiries/:id/messages',
    {
      config: { access: ['owner', 'canManageAppointments'] },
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
        addMessage(db, viewerOf(request), params.id, body),
      );
      return reply.code(201).send(conversation);
    },
  );

  app.put(
    '/inquiries/:id/settled',
    {
      config: { access: 'canManageAppointments' },
      schema: {
        summary:
          'Take an inquiry out of the inbox without answering, or put it back',
        params: idParamsSchema,
        body: settlementSchema,
        response: { 200: conversationSchema },
      },
    },
    request =>
      write(request, db =>
        settle(db, viewerOf(request), request.params.id, request.body),
      ),
  );

  app.post(
    '/inquiries/:id/read',
    {
      config: { access: ['owner', 'canManageAppointments'] },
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
        markRead(db, viewerOf(request), params.id, body.count),
      );
      return reply.code(204).send();
    },
  );
}
