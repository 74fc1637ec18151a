import { fieldCodesOf } from '@guaya/domain';
import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { HttpError } from './HttpError';

/** Refuses bad input with the same field codes that the app's forms show. */
export function parseOrRefuse<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError(400, 'malformed', {
      fields: fieldCodesOf(result.error),
    });
  }
  return result.data;
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  data => {
    try {
      // A request without a body is one that leaves every field out.
      return { value: parseOrRefuse(schema, data ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  };
