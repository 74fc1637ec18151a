import {
  importPreviewSchema,
  importResultSchema,
  importSchema,
} from '@guaya/domain';
import { writeInWorkshop } from '../customers/context';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { matchItems } from './importMatching';
import { importItems } from './importQueries';

// Room for the most rows, with every text at its longest.
const BODY_LIMIT = 5 * 1024 * 1024;

export function importRoutes(app: App): void {
  app.post(
    '/inventory/import/preview',
    {
      config: { access: 'canEditInventory', heavy: true },
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Which rows of an import would update an item. Saves nothing',
        body: importSchema,
        response: { 200: importPreviewSchema },
      },
    },
    async request => {
      const matches = await matchItems(
        app.db,
        workshopIdOf(request),
        request.body.rows,
      );
      const ambiguous = matches.flatMap((match, place) =>
        match.isAmbiguous ? place : [],
      );
      return {
        updates: matches.map(({ id }) => id !== null),
        ambiguous: ambiguous.length > 0 ? ambiguous : undefined,
      };
    },
  );

  app.post(
    '/inventory/import',
    {
      config: { access: 'canEditInventory', heavy: true },
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Add and update up to 5,000 items, all or none',
        body: importSchema,
        response: { 200: importResultSchema },
      },
    },
    request =>
      writeInWorkshop(request, ({ db, workshopId }) =>
        importItems(db, workshopId, request.body.rows),
      ),
  );
}
