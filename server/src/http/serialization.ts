import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Sends only the fields that a route's schema names. The type provider's own
 * serializer runs a schema backwards, which Zod cannot compile.
 */
export const serializeWithZod: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  let compiled: z.ZodType | undefined;
  return data => {
    compiled ??= z.compile(schema);
    return JSON.stringify(compiled.parse(data));
  };
};
