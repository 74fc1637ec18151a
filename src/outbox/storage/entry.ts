import { errorBodySchema, idSchema, isErrorCode } from '@guaya/domain';
import type { StoredItem } from '@storage/JsonStore';
import { z } from 'zod';
import type { Change } from '../change';
import { COMMAND_TYPES, definitionOf, type CommandType } from '../commands';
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

/** A rule made stricter since it was saved is the server's to apply, so that the tray can offer to correct it. */
function readPayload(type: CommandType, stored: unknown): unknown {
  const { data, error } = definitionOf({ type }).schema.safeParse(stored);
  if (error?.issues.some(({ code }) => code !== 'custom')) {
    throw error;
  }
  return data ?? stored;
}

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
        payload: readPayload(change.type, change.payload),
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
