import {
  appointmentSchema,
  closuresEditSchema,
  itemsPageOf,
  pageQuerySchema,
  workshopEditSchema,
  workshopSchema,
  workshopSettingsSchema,
} from '@guaya/domain';
import { workshopIdOf } from '../http/access';
import { orNotFound } from '../http/HttpError';
import type { App } from '../http/types';
import { parseOrRefuse } from '../http/validation';
import { checkVersion, write } from '../http/writes';
import {
  getWorkshop,
  insertWorkshop,
  lockWorkshopOfAdmin,
  updateClosures,
  updateWorkshop,
} from './queries';
import { listStranded } from './stranded';

export function workshopsRoutes(app: App): void {
  app.get(
    '/workshop',
    {
      config: { access: 'staff' },
      schema: {
        summary: "The caller's workshop",
        response: { 200: workshopSchema },
      },
    },
    request => getWorkshop(app.db, workshopIdOf(request)),
  );

  app.put(
    '/workshop',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Edit the admin's workshop, or create it from a whole profile",
        body: workshopEditSchema,
        response: { 200: workshopSchema },
      },
    },
    request =>
      write(request, async db => {
        const { body, caller } = request;
        const current = await lockWorkshopOfAdmin(db, caller.id);
        if (!current) {
          return insertWorkshop(
            db,
            caller.id,
            parseOrRefuse(workshopSettingsSchema, body),
          );
        }
        checkVersion(current, body.version);
        return updateWorkshop(db, current.id, { ...current, ...body });
      }),
  );

  app.put(
    '/workshop/closures',
    {
      config: { access: 'admin' },
      schema: {
        summary:
          'Set the closed dates, and whether the workshop opens on holidays',
        body: closuresEditSchema,
        response: { 200: workshopSchema },
      },
    },
    request =>
      write(request, async db => {
        const { body, caller } = request;
        const id = workshopIdOf(request);
        const current = orNotFound(await lockWorkshopOfAdmin(db, caller.id));
        checkVersion({ version: current.closuresVersion }, body.version);
        return updateClosures(db, id, { ...current, ...body });
      }),
  );

  app.get(
    '/workshop/stranded',
    {
      config: { access: 'admin' },
      schema: {
        summary:
          'Confirmed appointments at times when the workshop is now shut',
        querystring: pageQuerySchema,
        response: { 200: itemsPageOf(appointmentSchema) },
      },
    },
    request =>
      listStranded(app.db, workshopIdOf(request), request.query, app.clock()),
  );
}
