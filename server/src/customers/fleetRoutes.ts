import {
  customerMotorcycleEditSchema,
  customerMotorcycleSchema,
  fleetParamsSchema,
  idParamsSchema,
  motorcycleTransferSchema,
  newCustomerMotorcycleSchema,
  noContentSchema,
} from '@guaya/domain';
import { Refusal } from '../http/refusal';
import type { App } from '../http/types';
import { checkVersion } from '../http/writes';
import { customerIn, motorcycleIn, writeBook } from './book';
import {
  removeCustomerMotorcycle,
  transferMotorcycle,
  updateCustomerMotorcycle,
} from './queries';
import { addMotorcycleOnce, checkPlate } from './registration';

/** A customer's motorcycles. */
export function fleetRoutes(app: App): void {
  app.post(
    '/customers/:id/motorcycles',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Add a motorcycle to a customer',
        params: idParamsSchema,
        body: newCustomerMotorcycleSchema,
        response: { 201: customerMotorcycleSchema },
      },
    },
    async (request, reply) => {
      const motorcycle = await writeBook(request, book =>
        addMotorcycleOnce(book, request.params.id, request.body),
      );
      return reply.code(201).send(motorcycle);
    },
  );

  app.put(
    '/customers/:id/motorcycles/:motorcycleId',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Edit a customer’s motorcycle',
        params: fleetParamsSchema,
        body: customerMotorcycleEditSchema,
        response: { 200: customerMotorcycleSchema },
      },
    },
    request =>
      writeBook(request, async book => {
        const { params, body } = request;
        const motorcycle = await motorcycleIn(book, params);
        checkVersion(motorcycle, body.version);
        const fields = { ...motorcycle, ...body };
        await checkPlate(book, fields.plate, {
          customerId: params.id,
          motorcycleId: motorcycle.id,
        });
        await updateCustomerMotorcycle(
          book.db,
          book.workshopId,
          motorcycle.id,
          fields,
        );
        return motorcycleIn(book, params);
      }),
  );

  app.post(
    '/customers/:id/motorcycles/:motorcycleId/transfer',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Transfer a sold motorcycle to another customer',
        params: fleetParamsSchema,
        body: motorcycleTransferSchema,
        response: { 200: customerMotorcycleSchema },
      },
    },
    request =>
      writeBook(request, async book => {
        const { params, body } = request;
        const motorcycle = await motorcycleIn(book, params);
        const buyer = await customerIn(book, body.toCustomerId);
        if (buyer.id === params.id) {
          throw new Refusal(422, 'alreadyTheirs');
        }
        await transferMotorcycle(
          book.db,
          book.workshopId,
          motorcycle.id,
          buyer.id,
        );
        return motorcycleIn(book, { ...params, id: buyer.id });
      }),
  );

  app.delete(
    '/customers/:id/motorcycles/:motorcycleId',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Remove a customer’s motorcycle; its orders stay',
        params: fleetParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeBook(request, async book => {
        const { id } = await motorcycleIn(book, request.params);
        await removeCustomerMotorcycle(book.db, book.workshopId, id);
      });
      return reply.code(204).send();
    },
  );
}
