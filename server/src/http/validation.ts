import { fieldCodesOf } from '@guaya/domain';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { Refusal } from './refusal';

/** Refuses bad input with the same field codes that the app's forms show. */
export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  data => {
    // A request without a body is one that leaves every field out.
    const result = schema.safeParse(data ?? {});
    return result.success
      ? { value: result.data }
      : {
          error: new Refusal(400, 'malformed', {
            fields: fieldCodesOf(result.error),
          }),
        };
  };
