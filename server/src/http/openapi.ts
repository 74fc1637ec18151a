import swagger from '@fastify/swagger';
import { errorBodySchema } from '@guaya/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import type { App } from './types';

/** Makes `app.swagger()` give the OpenAPI document. No route serves it. */
export async function describeRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Guaya', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: described => {
      const access = [described.route.config?.access ?? 'signedIn'].flat();
      return jsonSchemaTransform({
        ...described,
        schema: {
          ...described.schema,
          description: `Access: ${access.join(', ')}.`,
          security: access.includes('public') ? [] : [{ token: [] }],
          response: {
            ...(described.schema.response as object),
            default: errorBodySchema,
          },
        },
      });
    },
  });
}
