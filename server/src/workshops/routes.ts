import {
  closuresEditSchema,
  workshopEditSchema,
  workshopSchema,
  workshopSettingsSchema,
} from '@guaya/domain';
import { announceClosures } from '../appointments/closures';
import { workshopIdOf } from '../http/access';
import { orNotFound } from '../http/HttpError';
import type { App } from '../http/types';
import { parseOrRefuse } from '../http/validation';
import { checkVersion, write } from '../http/writes';
import { checkPin } from './colombia';
import {
  findWorkshopOfAdmin,
  getWorkshop,
  insertWorkshop,
  updateClosures,
  updateWorkshop,
} from './queries';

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
        const current = await findWorkshopOfAdmin(db, caller.id);
        if (!current) {
          const profile = parseOrRefuse(workshopSettingsSchema, body);
          checkPin(profile);
          return insertWorkshop(db, caller.id, profile);
        }
        checkVersion(current, body.version);
        const edited = { ...current, ...body };
        checkPin(edited, current);
        const workshop = await updateWorkshop(db, current.id, edited);
        await announceClosures({
          db,
          workshopId: current.id,
          now: app.clock(),
        });
        return workshop;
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
        const current = orNotFound(await findWorkshopOfAdmin(db, caller.id));
        checkVersion({ version: current.closuresVersion }, body.version);
        const workshop = await updateClosures(db, id, { ...current, ...body });
        await announceClosures({ db, workshopId: id, now: app.clock() });
        return workshop;
      }),
  );
}
