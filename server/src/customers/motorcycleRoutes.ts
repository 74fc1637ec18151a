import {
  customerMotorcycleEditSchema,
  customerMotorcycleParamsSchema,
  customerMotorcycleSchema,
  idParamsSchema,
  motorcycleTransferSchema,
  newCustomerMotorcycleSchema,
  noContentSchema,
} from '@guaya/domain';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import { checkVersion } from '../http/writes';
import { getCustomer, getCustomerMotorcycle, writeInWorkshop } from './context';
import {
  removeCustomerMotorcycle,
  transferMotorcycle,
  updateCustomerMotorcycle,
} from './motorcycleQueries';
import { addMotorcycleOnce, checkPlate } from './registration';

/** A customer's motorcycles. */
export function customerMotorcycleRoutes(app: App): void {
  app.post(
    '/customers/:id/motorcycles',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Add a motorcycle to a customer',
        params: idParamsSchema,
        body: newCustomerMotorcycleSchema,
        response: { 201: customerMotorcycleSchema },
      },
    },
    async (request, reply) => {
      const motorcycle = await writeInWorkshop(request, context =>
        addMotorcycleOnce(context, request.params.id, request.body),
      );
      return reply.code(201).send(motorcycle);
    },
  );

  app.put(
    '/customers/:id/motorcycles/:motorcycleId',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Edit a customer’s motorcycle',
        params: customerMotorcycleParamsSchema,
        body: customerMotorcycleEditSchema,
        response: { 200: customerMotorcycleSchema },
      },
    },
    request =>
      writeInWorkshop(request, async context => {
        const { params, body } = request;
        const motorcycle = await getCustomerMotorcycle(context, params);
        checkVersion(motorcycle, body.version);
        const fields = { ...motorcycle, ...body };
        await checkPlate(context, fields.plate, {
          customerId: params.id,
          motorcycleId: motorcycle.id,
        });
        await updateCustomerMotorcycle(
          context.db,
          context.workshopId,
          motorcycle.id,
          fields,
        );
        return getCustomerMotorcycle(context, params);
      }),
  );

  app.post(
    '/customers/:id/motorcycles/:motorcycleId/transfer',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Transfer a sold motorcycle to another customer',
        params: customerMotorcycleParamsSchema,
        body: motorcycleTransferSchema,
        response: { 200: customerMotorcycleSchema },
      },
    },
    request =>
      writeInWorkshop(request, async context => {
        const { params, body } = request;
        const motorcycle = await getCustomerMotorcycle(context, params);
        const buyer = await getCustomer(context, body.toCustomerId);
        if (buyer.id === params.id) {
          throw new HttpError(422, 'alreadyTheirs');
        }
        await transferMotorcycle(
          context.db,
          context.workshopId,
          motorcycle.id,
          buyer.id,
        );
        return getCustomerMotorcycle(context, { ...params, id: buyer.id });
      }),
  );

  app.delete(
    '/customers/:id/motorcycles/:motorcycleId',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Remove a customer’s motorcycle; its orders stay',
        params: customerMotorcycleParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeInWorkshop(request, async context => {
        const { id } = await getCustomerMotorcycle(context, request.params);
        await removeCustomerMotorcycle(context.db, context.workshopId, id);
      });
      return reply.code(204).send();
    },
  );
}
