import { z } from 'zod';
import type { App } from './http/types';

export function healthRoutes(app: App): void {
  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      logLevel: 'warn',
      schema: {
        summary: 'Whether the database answers',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    () => app.db.one<{ status: string }>(`SELECT 'ok' AS status`),
  );
}
