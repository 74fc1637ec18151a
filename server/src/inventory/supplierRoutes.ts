import {
  idParamsSchema,
  itemsPageOf,
  newSupplierSchema,
  noContentSchema,
  supplierEditSchema,
  supplierQuerySchema,
  supplierSchema,
} from '@guaya/domain';
import { writeInWorkshop } from '../customers/context';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { createOnce } from '../http/writes';
import {
  deleteSupplier,
  findSupplier,
  getSupplier,
  insertSupplier,
  listSuppliers,
  updateSupplier,
} from './supplierQueries';

export function supplierRoutes(app: App): void {
  app.get(
    '/suppliers',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'List or search the suppliers',
        querystring: supplierQuerySchema,
        response: { 200: itemsPageOf(supplierSchema) },
      },
    },
    request => listSuppliers(app.db, workshopIdOf(request), request.query),
  );

  app.get(
    '/suppliers/:id',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'One supplier',
        params: idParamsSchema,
        response: { 200: supplierSchema },
      },
    },
    request => getSupplier(app.db, workshopIdOf(request), request.params.id),
  );

  app.post(
    '/suppliers',
    {
      config: { access: 'canEditInventory' },
      schema: {
        summary: 'Add a supplier',
        body: newSupplierSchema,
        response: { 201: supplierSchema },
      },
    },
    async (request, reply) => {
      const supplier = await writeInWorkshop(request, ({ db, workshopId }) =>
        createOnce(db, {
          id: request.body.id,
          find: id => findSupplier(db, workshopId, id),
          insert: id => insertSupplier(db, workshopId, id, request.body),
        }),
      );
      return reply.code(201).send(supplier);
    },
  );

  app.put(
    '/suppliers/:id',
    {
      config: { access: 'canEditInventory' },
      schema: {
        summary: 'Edit a supplier',
        params: idParamsSchema,
        body: supplierEditSchema,
        response: { 200: supplierSchema },
      },
    },
    request =>
      writeInWorkshop(request, ({ db, workshopId }) =>
        updateSupplier(db, workshopId, request.params.id, request.body),
      ),
  );

  app.delete(
    '/suppliers/:id',
    {
      config: { access: 'canEditInventory' },
      schema: {
        summary: 'Delete a supplier. Their items stay',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeInWorkshop(request, ({ db, workshopId }) =>
        deleteSupplier(db, workshopId, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}
