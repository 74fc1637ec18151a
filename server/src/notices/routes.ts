import { activityQuerySchema, activitySchema } from '@guaya/domain';
import type { App } from '../http/types';
import { activityOf } from './activity';

export function noticesRoutes(app: App): void {
  app.get(
    '/activity',
    {
      config: { access: ['owner', 'canManageAppointments'] },
      schema: {
        summary: 'The poll: what waits, and what is new since the last one',
        querystring: activityQuerySchema,
        response: { 200: activitySchema },
      },
    },
    ({ caller, query }) => activityOf(app.db, caller, app.clock(), query.after),
  );
}
