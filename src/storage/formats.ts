import { z } from 'zod';

/** How one kind of value is stored. Its format starts at 1, and each migration raises it. */
export interface Format<Value> {
  schema: z.ZodType<Value>;
  /** In order: the first turns format 1 into format 2. Never edit a released one. */
  migrations?: ((older: unknown) => unknown)[];
}

const envelopeSchema = z.object({ format: z.int().min(1), value: z.unknown() });

export function serialize<Value>(
  { migrations = [] }: Format<Value>,
  value: Value,
): string {
  return JSON.stringify({ format: migrations.length + 1, value });
}

/** Undefined for text that is missing, damaged or of another shape. */
export function deserialize<Value>(
  { schema, migrations = [] }: Format<Value>,
  text: string | null,
): Value | undefined {
  try {
    const { format, value } = envelopeSchema.parse(JSON.parse(text ?? ''));
    return schema.parse(
      migrations
        .slice(format - 1)
        .reduce((older, migrate) => migrate(older), value),
    );
  } catch {
    return undefined;
  }
}
