import {
  blockedOwnerSchema,
  idParamsSchema,
  itemsPageOf,
  ownerBlockSchema,
  pageQuerySchema,
} from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/db';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { write } from '../http/writes';
import {
  block,
  checkKnownOwner,
  isBlocked,
  listBlockedOwners,
  unblock,
  type Correspondents,
} from './blocking';

async function knownOwnerIn(
  db: Db,
  request: FastifyRequest & { params: { id: string } },
): Promise<Correspondents> {
  const pair = {
    workshopId: workshopIdOf(request),
    ownerUserId: request.params.id,
  };
  await checkKnownOwner(db, pair);
  return pair;
}

export function blockingRoutes(app: App): void {
  app.get(
    '/blocked-owners',
    {
      config: { access: 'canManageAppointments' },
      schema: {
        summary: 'The owners whom the workshop has blocked, latest first',
        querystring: pageQuerySchema,
        response: { 200: itemsPageOf(blockedOwnerSchema) },
      },
    },
    request => listBlockedOwners(app.db, workshopIdOf(request), request.query),
  );

  app.get(
    '/owners/:id/block',
    {
      config: { access: 'canManageAppointments' },
      schema: {
        summary: 'Whether the workshop has blocked an owner',
        params: idParamsSchema,
        response: { 200: ownerBlockSchema },
      },
    },
    async request => ({
      blocked: await isBlocked(app.db, await knownOwnerIn(app.db, request)),
    }),
  );

  app.put(
    '/owners/:id/block',
    {
      config: { access: 'canManageAppointments' },
      schema: {
        summary: "Refuse an owner's requests and messages, or take them again",
        params: idParamsSchema,
        body: ownerBlockSchema,
        response: { 200: ownerBlockSchema },
      },
    },
    request =>
      write(request, async db => {
        const pair = await knownOwnerIn(db, request);
        await (request.body.blocked
          ? block(db, pair, app.clock())
          : unblock(db, pair));
        return request.body;
      }),
  );
}
