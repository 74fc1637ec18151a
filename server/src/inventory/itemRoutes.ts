import {
  idParamsSchema,
  inventoryItemSchema,
  inventoryQuerySchema,
  itemEditSchema,
  itemsPageOf,
  itemUseSchema,
  newItemSchema,
  noContentSchema,
  type InventoryItem,
  type User,
} from '@guaya/domain';
import { writeInWorkshop } from '../customers/context';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { createOnce } from '../http/writes';
import { listItems } from './itemListing';
import {
  deleteItem,
  findItem,
  getItem,
  getItemUse,
  insertItem,
  updateItem,
} from './itemQueries';

/** Cost beside price is the workshop's margin, which working on orders does not need. */
function asSeenBy({ permissions }: User, item: InventoryItem): InventoryItem {
  return permissions.canEditInventory ? item : { ...item, cost: undefined };
}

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
    async request => {
      const { caller, query } = request;
      const page = await listItems(app.db, workshopIdOf(request), query);
      return { ...page, items: page.items.map(item => asSeenBy(caller, item)) };
    },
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
    async request => {
      const { caller, params } = request;
      const item = await getItem(app.db, workshopIdOf(request), params.id);
      return asSeenBy(caller, item);
    },
  );

  app.get(
    '/inventory/:id/use',
    {
      config: { access: 'canEditInventory' },
      schema: {
        summary: 'The open orders that use an item',
        params: idParamsSchema,
        response: { 200: itemUseSchema },
      },
    },
    request => getItemUse(app.db, workshopIdOf(request), request.params.id),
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
      const item = await writeInWorkshop(request, ({ db, workshopId }) =>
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
      writeInWorkshop(request, ({ db, workshopId }) =>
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
      await writeInWorkshop(request, ({ db, workshopId }) =>
        deleteItem(db, workshopId, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}
