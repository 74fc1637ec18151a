import {
  bogotaDay,
  idParamsSchema,
  idSchema,
  itemsPageOf,
  newServiceRecordSchema,
  noContentSchema,
  pageQuerySchema,
  serviceRecordEditSchema,
  serviceRecordSchema,
  type ServiceRecord,
} from '@guaya/domain';
import type { z } from 'zod';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { readCursor, toItemsPage } from '../http/paging';
import type { App } from '../http/types';
import { checkVersion, createOnce, write } from '../http/writes';
import { readMotorcycle } from './queries';
import {
  deleteRecord,
  findRecord,
  insertManualRecord,
  listRecords,
  readRecord,
  recordKeySchema,
  updateRecord,
} from './recordQueries';
import { refuseFutureDays } from './service';

const recordParamsSchema = idParamsSchema.extend({ recordId: idSchema });

async function getManualRecord(
  db: Db,
  ownerId: string,
  { id, recordId }: z.output<typeof recordParamsSchema>,
): Promise<ServiceRecord> {
  await readMotorcycle(db, ownerId, id);
  const record = await readRecord(db, id, recordId);
  if (record.source === 'workshop') {
    throw new HttpError(403, 'notPermitted');
  }
  return record;
}

export function recordRoutes(app: App): void {
  app.get(
    '/motorcycles/:id/records',
    {
      config: { access: 'owner' },
      schema: {
        summary: "A motorcycle's history, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: itemsPageOf(serviceRecordSchema) },
      },
    },
    async ({ caller, params, query: { limit, cursor } }) => {
      const before = readCursor(cursor, recordKeySchema);
      const motorcycle = await readMotorcycle(app.db, caller.id, params.id);
      const rows = await listRecords(app.db, motorcycle.id, limit + 1, before);
      return toItemsPage(rows, limit, ({ date, km, id }) => [date, km, id]);
    },
  );

  app.post(
    '/motorcycles/:id/records',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Add a service record. A higher km raises the mileage',
        params: idParamsSchema,
        body: newServiceRecordSchema,
        response: { 201: serviceRecordSchema },
      },
    },
    async (request, reply) => {
      const { caller, params, body } = request;
      const record = await write(request, async db => {
        const motorcycle = await readMotorcycle(db, caller.id, params.id);
        refuseFutureDays({ date: body.date }, bogotaDay(app.clock()));
        return createOnce(db, {
          id: body.id,
          find: id => findRecord(db, motorcycle.id, id),
          insert: id => insertManualRecord(db, motorcycle.id, id, body),
        });
      });
      return reply.code(201).send(record);
    },
  );

  app.get(
    '/motorcycles/:id/records/:recordId',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'One service record',
        params: recordParamsSchema,
        response: { 200: serviceRecordSchema },
      },
    },
    async ({ caller, params }) => {
      const motorcycle = await readMotorcycle(app.db, caller.id, params.id);
      return readRecord(app.db, motorcycle.id, params.recordId);
    },
  );

  app.put(
    '/motorcycles/:id/records/:recordId',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Edit a record that the owner added',
        params: recordParamsSchema,
        body: serviceRecordEditSchema,
        response: { 200: serviceRecordSchema },
      },
    },
    request =>
      write(request, async db => {
        const { caller, params, body } = request;
        const record = await getManualRecord(db, caller.id, params);
        checkVersion(record, body.version);
        const fields = { ...record, ...body };
        refuseFutureDays({ date: fields.date }, bogotaDay(app.clock()));
        await updateRecord(db, record.id, fields);

        return readRecord(db, record.motorcycleId, record.id);
      }),
  );

  app.delete(
    '/motorcycles/:id/records/:recordId',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Delete a record that the owner added',
        params: recordParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { caller, params } = request;
      await write(request, async db => {
        const record = await getManualRecord(db, caller.id, params);
        await deleteRecord(db, record.id);
      });
      return reply.code(204).send();
    },
  );
}
