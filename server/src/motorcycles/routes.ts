import {
  bogotaDay,
  careIntervalsEditSchema,
  idParamsSchema,
  itemsPageOf,
  mileageCorrectionSchema,
  mileageSchema,
  motorcycleEditSchema,
  motorcycleSchema,
  newMotorcycleSchema,
  noContentSchema,
  pageQuerySchema,
  plateSchema,
  withCare,
  type Day,
  type Motorcycle,
  type StoredMotorcycle,
} from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/db';
import { readCursor, toItemsPage } from '../http/paging';
import type { App } from '../http/types';
import { write } from '../http/writes';
import { listMotorcycles, readMotorcycle, updateIntervals } from './queries';
import { recordRoutes } from './recordRoutes';
import {
  addMotorcycle,
  correctMileage,
  editMotorcycle,
  removeMotorcycle,
  undoMileage,
  updateMileage,
} from './service';

export function motorcyclesRoutes(app: App): void {
  const today = (): Day => bogotaDay(app.clock());

  /** Applies a change to the caller's motorcycle, and answers with the result. */
  function change(
    request: FastifyRequest & { params: { id: string } },
    apply: (db: Db, motorcycle: StoredMotorcycle) => Promise<void>,
  ): Promise<Motorcycle> {
    const { caller, params } = request;
    return write(request, async db => {
      await apply(db, await readMotorcycle(db, caller.id, params.id));
      return withCare(await readMotorcycle(db, caller.id, params.id), today());
    });
  }

  app.get(
    '/motorcycles',
    {
      config: { access: 'owner' },
      schema: {
        summary: "The owner's motorcycles, by plate",
        querystring: pageQuerySchema,
        response: { 200: itemsPageOf(motorcycleSchema) },
      },
    },
    async ({ caller, query: { limit, cursor } }) => {
      const after = readCursor(cursor, plateSchema);
      const rows = await listMotorcycles(app.db, caller.id, limit + 1, after);
      const day = today();
      const motorcycles = rows.map(row => withCare(row, day));
      return toItemsPage(motorcycles, limit, ({ plate }) => plate);
    },
  );

  app.post(
    '/motorcycles',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Add a motorcycle',
        body: newMotorcycleSchema,
        response: { 201: motorcycleSchema },
      },
    },
    async (request, reply) => {
      const row = await write(request, db =>
        addMotorcycle(db, request.caller.id, request.body, today()),
      );
      return reply.code(201).send(withCare(row, today()));
    },
  );

  app.get(
    '/motorcycles/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'One motorcycle, with its reminders',
        params: idParamsSchema,
        response: { 200: motorcycleSchema },
      },
    },
    async ({ caller, params }) =>
      withCare(await readMotorcycle(app.db, caller.id, params.id), today()),
  );

  app.put(
    '/motorcycles/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Edit a motorcycle',
        params: idParamsSchema,
        body: motorcycleEditSchema,
        response: { 200: motorcycleSchema },
      },
    },
    request =>
      change(request, (db, motorcycle) =>
        editMotorcycle(db, motorcycle, request.body, today()),
      ),
  );

  app.delete(
    '/motorcycles/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Delete a motorcycle and its history',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await write(request, db =>
        removeMotorcycle(db, request.caller.id, request.params.id),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/motorcycles/:id/mileage',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Update the mileage',
        params: idParamsSchema,
        body: mileageSchema,
        response: { 200: motorcycleSchema },
      },
    },
    request =>
      change(request, (db, motorcycle) =>
        updateMileage(db, motorcycle, request.body.km),
      ),
  );

  app.post(
    '/motorcycles/:id/mileage/undo',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Undo the last update, which set the mileage to `km`',
        params: idParamsSchema,
        body: mileageSchema,
        response: { 200: motorcycleSchema },
      },
    },
    request =>
      change(request, (db, motorcycle) =>
        undoMileage(db, motorcycle, request.body.km),
      ),
  );

  app.post(
    '/motorcycles/:id/mileage/correction',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Replace a mileage that was mistyped',
        params: idParamsSchema,
        body: mileageCorrectionSchema,
        response: { 200: motorcycleSchema },
      },
    },
    request =>
      change(request, (db, motorcycle) =>
        correctMileage(db, motorcycle, request.body),
      ),
  );

  app.put(
    '/motorcycles/:id/intervals',
    {
      config: { access: 'owner' },
      schema: {
        summary: "Set the reminders' intervals",
        params: idParamsSchema,
        body: careIntervalsEditSchema,
        response: { 200: motorcycleSchema },
      },
    },
    request =>
      change(request, (db, motorcycle) =>
        updateIntervals(db, motorcycle.id, { ...motorcycle, ...request.body }),
      ),
  );

  recordRoutes(app);
}
