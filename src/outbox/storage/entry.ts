import { errorBodySchema, idSchema, isErrorCode } from '@guaya/domain';
import type { StoredItem } from '@storage/JsonStore';
import { z } from 'zod';
import type { Change } from '../change';
import { COMMAND_TYPES, definitionOf } from '../commands';
import { requestToCommand } from './requestToCommand';

export interface Entry {
  position: number;
  change: Change;
  /** A discarded edit is kept for a while, out of sight: see `mergeEdit`. */
  isDiscarded?: boolean;
}

const errorCodeSchema = z
  .string()
  .transform(code => (isErrorCode(code) ? code : 'unexpected'));

export const changeSchema = z
  .object({
    id: idSchema,
    type: z.enum(COMMAND_TYPES),
    payload: z.unknown(),
    title: z.string(),
    savedAt: z.string(),
    error: errorBodySchema
      .pick({ details: true })
      .extend({
        code: errorCodeSchema,
        fields: z.record(z.string(), errorCodeSchema).optional(),
      })
      .optional(),
  })
  .transform(
    change =>
      ({
        ...change,
        payload: definitionOf(change).schema.parse(change.payload),
      }) as Change,
  );

const entrySchema = z.object({
  position: z.number(),
  change: changeSchema,
  isDiscarded: z.boolean().optional(),
});

export function storedEntry(id: string): StoredItem<Entry> {
  return { key: id, schema: entrySchema, migrations: [requestToCommand] };
}
