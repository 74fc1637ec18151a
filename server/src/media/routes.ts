import multipart from '@fastify/multipart';
import {
  brandingParamsSchema,
  mediaKeySchema,
  noContentSchema,
  uploadFieldsSchema,
} from '@guaya/domain';
import { z } from 'zod';
import { writeInWorkshop } from '../customers/context';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { write } from '../http/writes';
import { orderScopeOf } from '../orders/scope';
import { deleteBranding, getMedia } from './queries';
import { storeUpload } from './service';
import { readForm } from './uploads';

const bytesSchema = z
  .custom<Buffer>(Buffer.isBuffer)
  .meta({ type: 'string', format: 'binary' });

export function mediaRoutes(app: App): void {
  // In a scope of its own, so that no other route takes a multipart body.
  app.register(async (uploads: App) => {
    await uploads.register(multipart);
    uploads.post(
      '/media',
      {
        config: { access: 'staff' },
        preValidation: readForm,
        schema: {
          summary:
            "Store the logo, the signature or an order's receipt, in place of the last",
          consumes: ['multipart/form-data'],
          body: uploadFieldsSchema.extend({ file: bytesSchema }),
          response: { 201: mediaKeySchema },
        },
      },
      async (request, reply) => {
        const stored = await writeInWorkshop(request, context =>
          storeUpload(context, orderScopeOf(request), request.body),
        );
        return reply.code(201).send(stored);
      },
    );
  });

  app.get(
    '/media/:key',
    {
      schema: {
        summary: 'A stored file, for those who may see it',
        params: mediaKeySchema,
        produces: ['image/png', 'image/jpeg', 'application/pdf'],
        response: { 200: bytesSchema },
      },
    },
    async (request, reply) => {
      const scope = request.caller.workshopId ? orderScopeOf(request) : null;
      const file = await getMedia(app.db, scope, request.params.key);
      return reply.type(file.contentType).send(file.content);
    },
  );

  app.delete(
    '/workshop/branding/:kind',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Remove the logo or the signature',
        params: brandingParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await write(request, db =>
        deleteBranding(db, workshopIdOf(request), request.params.kind),
      );
      return reply.code(204).send();
    },
  );
}
