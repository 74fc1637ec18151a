import {
  idParamsSchema,
  inviteAcceptanceSchema,
  inviteSchema,
  itemsPageOf,
  memberSchema,
  noContentSchema,
  openInviteSchema,
  pageQuerySchema,
  permissionChangesSchema,
  signedInSchema,
} from '@guaya/domain';
import { z } from 'zod';
import { openSession } from '../accounts/sessions';
import { workshopContextOf, writeInWorkshop } from '../customers/context';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { write } from '../http/writes';
import { deleteAccount } from '../profile/deletion';
import { createInvite, listOpenInvites, revokeInvite } from './invites';
import { acceptInvite } from './joining';
import { getMember, listMembers, setActive, setPermissions } from './queries';

export function teamRoutes(app: App): void {
  app.post(
    '/team/invites',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Make a single-use code for a mechanic to join with',
        response: { 201: inviteSchema },
      },
    },
    async (request, reply) => {
      const invite = await writeInWorkshop(request, createInvite);
      return reply.code(201).send(invite);
    },
  );

  app.get(
    '/team/invites',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The invites that can still be used, without their codes',
        response: { 200: itemsPageOf(openInviteSchema) },
      },
    },
    async request => ({
      items: await listOpenInvites(workshopContextOf(request)),
      nextCursor: null,
    }),
  );

  app.delete(
    '/team/invites/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Revoke an invite',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeInWorkshop(request, context =>
        revokeInvite(context, request.params.id),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/invite/accept',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Join a workshop as a mechanic',
        body: inviteAcceptanceSchema,
        response: { 201: signedInSchema },
      },
    },
    async (request, reply) => {
      const user = await acceptInvite(request, request.body);
      return reply.code(201).send(await openSession(app, user));
    },
  );

  app.get(
    '/team',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The workshop’s mechanics, active ones first',
        querystring: pageQuerySchema,
        response: { 200: itemsPageOf(memberSchema) },
      },
    },
    request => listMembers(app.db, workshopIdOf(request), request.query),
  );

  app.get(
    '/team/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'One mechanic',
        params: idParamsSchema,
        response: { 200: memberSchema },
      },
    },
    request => getMember(app.db, workshopIdOf(request), request.params.id),
  );

  app.put(
    '/team/:id/permissions',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Set what a mechanic may do',
        params: idParamsSchema,
        body: permissionChangesSchema,
        response: { 200: memberSchema },
      },
    },
    request => {
      const { params, body } = request;
      return write(request, db =>
        setPermissions(db, workshopIdOf(request), params.id, body),
      );
    },
  );

  app.put(
    '/team/:id/active',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Deactivate or reactivate a mechanic',
        params: idParamsSchema,
        body: z.object({ active: z.boolean() }),
        response: { 200: memberSchema },
      },
    },
    request => {
      const { params, body } = request;
      return write(request, db =>
        setActive(db, workshopIdOf(request), params.id, body.active),
      );
    },
  );

  app.delete(
    '/team/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary:
          'Remove a mechanic and their account. Their orders stay, unassigned',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeInWorkshop(request, async ({ db, workshopId, now }) => {
        const { id } = await getMember(db, workshopId, request.params.id);
        await deleteAccount(db, { id, role: 'mechanic', workshopId }, now);
      });
      return reply.code(204).send();
    },
  );
}
