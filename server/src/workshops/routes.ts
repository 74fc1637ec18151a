import { workshopProfileSchema, workshopSchema } from '@guaya/domain';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { checkVersion, write } from '../http/writes';
import {
  getWorkshop,
  insertWorkshop,
  lockWorkshopOfAdmin,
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
        summary: "Create or update the admin's workshop",
        body: workshopProfileSchema,
        response: { 200: workshopSchema },
      },
    },
    request =>
      write(request, async db => {
        const { body, caller } = request;
        const current = await lockWorkshopOfAdmin(db, caller.id);
        if (!current) {
          return insertWorkshop(db, caller.id, body);
        }
        checkVersion(current, body.version);
        return updateWorkshop(db, current.id, body);
      }),
  );
}
