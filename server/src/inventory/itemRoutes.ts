import {
  idParamsSchema,
  inventoryItemSchema,
  inventoryQuerySchema,
  itemEditSchema,
  itemsPageOf,
  newItemSchema,
  noContentSchema,
} from '@guaya/domain';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { createOnce } from '../http/writes';
import {
  deleteItem,
  findItem,
  getItem,
  insertItem,
  listItems,
  updateItem,
} from './itemQueries';
import { writeInventory } from './writes';

export function itemRoutes(app: App): void {
  app.get(
    '/inventory',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'List or search the inventory',
        querystring: inventoryQuerySchema,
        response: { 200: itemsPageOf(inventoryItemSchema) },
      },
    },
    request => listItems(app.db, workshopIdOf(request), request.query),
  );

  app.get(
    '/inventory/:id',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'One item',
        params: idParamsSchema,
        response: { 200: inventoryItemSchema },
      },
    },
    request => getItem(app.db, workshopIdOf(request), request.params.id),
  );

  app.post(
    '/inventory',
    {
      config: { access: 'canEditInventory' },
      schema: {
        summary: 'Add an item',
        body: newItemSchema,
        response: { 201: inventoryItemSchema },
      },
    },
    async (request, reply) => {
      const item = await writeInventory(request, (db, workshopId) =>
        createOnce(db, {
          id: request.body.id,
          find: id => findItem(db, workshopId, id),
          insert: id => insertItem(db, workshopId, id, request.body),
        }),
      );
      return reply.code(201).send(item);
    },
  );

  app.put(
    '/inventory/:id',
    {
      config: { access: 'canEditInventory' },
      schema: {
        summary: 'Edit an item',
        params: idParamsSchema,
        body: itemEditSchema,
        response: { 200: inventoryItemSchema },
      },
    },
    request =>
      writeInventory(request, (db, workshopId) =>
        updateItem(db, workshopId, request.params.id, request.body),
      ),
  );

  app.delete(
    '/inventory/:id',
    {
      config: { access: 'canEditInventory' },
      schema: {
        summary: 'Delete an item. Orders keep their lines',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeInventory(request, (db, workshopId) =>
        deleteItem(db, workshopId, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}
