import {
  customerImportResultSchema,
  customerImportSchema,
  idParamsSchema,
  itemsPageOf,
  pastImportSchema,
  undoneImportSchema,
} from '@guaya/domain';
import { workshopContextOf, writeInWorkshop } from '../customers/context';
import type { App } from '../http/types';
import { createOnce } from '../http/writes';
import { findImport, listUndoableImports } from './queries';
import { importCustomers, undoImport } from './service';

// Room for the most rows with every field filled, and notes of a usual length.
const BODY_LIMIT = 12 * 1024 * 1024;

export function customerImportsRoutes(app: App): void {
  app.post(
    '/customers/import',
    {
      config: { access: 'admin', heavy: true },
      bodyLimit: BODY_LIMIT,
      schema: {
        summary:
          'Add and complete customers from up to 20,000 rows, all or none',
        body: customerImportSchema,
        response: { 200: customerImportResultSchema },
      },
    },
    request => {
      const { caller, body } = request;
      return writeInWorkshop(request, context =>
        createOnce(context.db, {
          id: body.id,
          find: id => findImport(context, id),
          insert: id =>
            importCustomers(context, {
              id,
              recordedBy: caller.id,
              rows: body.rows,
            }),
        }),
      );
    },
  );

  app.get(
    '/customers/import',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The latest five imports that can be undone',
        response: { 200: itemsPageOf(pastImportSchema) },
      },
    },
    async request => ({
      items: await listUndoableImports(workshopContextOf(request)),
      nextCursor: null,
    }),
  );

  app.post(
    '/customers/import/:id/undo',
    {
      config: { access: 'admin', heavy: true },
      schema: {
        summary:
          'Remove the customers whom an import created and nobody has used since',
        params: idParamsSchema,
        response: { 200: undoneImportSchema },
      },
    },
    request =>
      writeInWorkshop(request, context =>
        undoImport(context, request.params.id),
      ),
  );
}
