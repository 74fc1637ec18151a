import {
  customerMotorcycleParamsSchema,
  customerMotorcycleSchema,
  idParamsSchema,
  idSchema,
  itemsPageOf,
  linkCodeEntrySchema,
  linkCodeSchema,
  linkedWorkshopSchema,
  newLinkSchema,
  noContentSchema,
  pageQuerySchema,
  redeemedLinkCodeSchema,
} from '@guaya/domain';
import { workshopIdOf } from '../http/access';
import { HttpError } from '../http/HttpError';
import { readCursor, toItemsPage } from '../http/paging';
import { throttled } from '../http/throttle';
import type { App } from '../http/types';
import { write } from '../http/writes';
import { dropMotorcycleFromInquiries } from '../inquiries/queries';
import { readMotorcycle } from '../motorcycles/queries';
import { getCustomerMotorcycle, writeInWorkshop } from './context';
import {
  issueLinkCode,
  linkByClaim,
  ownersOfLinkCode,
  redeemLinkCode,
} from './linking';
import { deleteClaims, listLinkedWorkshops } from './linkQueries';
import { linkMotorcycle, unlinkOwnerMotorcycle } from './motorcycleQueries';

export function ownerLinkRoutes(app: App): void {
  app.post(
    '/motorcycles/:id/link-code',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Make a code that lets one workshop link this motorcycle',
        params: idParamsSchema,
        response: { 201: linkCodeSchema },
      },
    },
    async (request, reply) => {
      const { caller, params } = request;
      const linkCode = await write(request, async db => {
        await readMotorcycle(db, caller.id, params.id);
        return issueLinkCode(db, params.id, app.clock());
      });
      return reply.code(201).send(linkCode);
    },
  );

  app.get(
    '/motorcycles/:id/workshops',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'The workshops linked to a motorcycle',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: itemsPageOf(linkedWorkshopSchema) },
      },
    },
    async ({ caller, params, query: { cursor, limit } }) => {
      await readMotorcycle(app.db, caller.id, params.id);
      const afterId = readCursor(cursor, idSchema);
      const rows = await listLinkedWorkshops(
        app.db,
        params.id,
        afterId,
        limit + 1,
      );
      return toItemsPage(rows, limit, workshop => workshop.id);
    },
  );

  app.delete(
    '/motorcycles/:id/workshops/:workshopId',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Unlink a motorcycle from a workshop',
        params: idParamsSchema.extend({ workshopId: idSchema }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { id, workshopId } = request.params;
      await write(request, async db => {
        await readMotorcycle(db, request.caller.id, id);

        if (!(await unlinkOwnerMotorcycle(db, workshopId, id))) {
          throw new HttpError(404, 'notFound');
        }
        await deleteClaims(db, workshopId, id);
        await dropMotorcycleFromInquiries(db, workshopId, id);
      });
      return reply.code(204).send();
    },
  );
}

export function workshopLinkRoutes(app: App): void {
  app.post(
    '/link-codes/redeem',
    {
      config: { access: 'book' },
      schema: {
        summary:
          'Exchange an owner’s code for their details and a claim to link',
        body: linkCodeEntrySchema,
        response: { 200: redeemedLinkCodeSchema },
      },
    },
    request =>
      throttled(app, `link code ${workshopIdOf(request)}`, async () => {
        const { code } = request.body;
        const userIds = await ownersOfLinkCode(app.db, code);
        return writeInWorkshop(
          request,
          context => redeemLinkCode(context, code),
          { userIds },
        );
      }),
  );

  app.post(
    '/customers/:id/motorcycles/:motorcycleId/link',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Link a customer’s motorcycle to its owner’s app',
        params: customerMotorcycleParamsSchema,
        body: newLinkSchema,
        response: { 200: customerMotorcycleSchema },
      },
    },
    request =>
      writeInWorkshop(request, async context => {
        const motorcycle = await getCustomerMotorcycle(context, request.params);
        await linkByClaim(context, motorcycle, request.body);
        return getCustomerMotorcycle(context, request.params);
      }),
  );

  app.delete(
    '/customers/:id/motorcycles/:motorcycleId/link',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Unlink a customer’s motorcycle from its owner’s app',
        params: customerMotorcycleParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeInWorkshop(request, async context => {
        const { id } = await getCustomerMotorcycle(context, request.params);
        await linkMotorcycle(context.db, context.workshopId, id, null);
      });
      return reply.code(204).send();
    },
  );
}
