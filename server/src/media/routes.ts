import multipart from '@fastify/multipart';
import {
  brandingParamsSchema,
  mediaKeySchema,
  noContentSchema,
  uploadFieldsSchema,
} from '@guaya/domain';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { writeInWorkshop } from '../customers/context';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { write } from '../http/writes';
import { orderScopeOf } from '../orders/scope';
import { openDownload } from './downloads';
import { deleteBranding } from './queries';
import { checkQuota, storeUpload } from './service';
import { MAX_FORM_BYTES, readForm } from './uploads';

const BINARY = { type: 'string', format: 'binary' };
const bytesSchema = z.custom<Buffer>(Buffer.isBuffer).meta(BINARY);

export function mediaRoutes(app: App): void {
  // In a scope of its own, so that no other route takes a multipart body.
  app.register(async (uploads: App) => {
    await uploads.register(multipart);
    uploads.post(
      '/media',
      {
        config: { access: 'staff', heavy: true },
        bodyLimit: MAX_FORM_BYTES,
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
        const stored = await writeInWorkshop(request, async context => {
          const key = await storeUpload(
            context,
            orderScopeOf(request),
            request.body,
          );
          await checkQuota(context, app.settings.MEDIA_QUOTA_MB);
          return key;
        });
        return reply.code(201).send(stored);
      },
    );
  });

  app.get(
    '/media/:key',
    {
      config: { heavy: true },
      schema: {
        summary: 'A stored file, for those who may see it',
        params: mediaKeySchema,
        produces: ['image/png', 'image/jpeg', 'application/pdf'],
        response: { 200: z.custom<Buffer | Readable>().meta(BINARY) },
      },
    },
    async (request, reply) => {
      const scope = request.caller.workshopId ? orderScopeOf(request) : null;
      const file = await openDownload(app.db, scope, request.params.key);
      reply.type(file.contentType).header('content-length', file.bytes);
      // Not `reply.send`, which never settles once a phone hangs up, and would keep its turn.
      return file.content;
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
