import { z } from 'zod';
import { daySchema } from '../common/dates';
import { plateSchema } from '../common/plates';
import { idSchema, orNull } from '../common/records';
import { readDocument } from '../customers/documents';
import {
  customerFieldsSchema,
  customerMotorcycleFieldsSchema,
  MAX_FLEET_SIZE,
} from '../customers/schemas';
import { importResultSchema, rowListOf } from '../imports/schemas';
import type { ImportLimits } from '../imports/sheets';

export const CUSTOMER_IMPORT_LIMITS: ImportLimits = {
  rows: 20_000,
  megabytes: 10,
  unpackedMegabytes: 20,
};

/** A person and, with a plate, a motorcycle of theirs. Several rows may be one person. */
export const customerRowSchema = z
  .object({
    ...customerFieldsSchema.shape,
    ...customerMotorcycleFieldsSchema.shape,
    plate: orNull(plateSchema),
    otherMotorcycles: z
      .array(customerMotorcycleFieldsSchema)
      .max(MAX_FLEET_SIZE)
      .default([]),
    lastVisit: orNull(daySchema),
    /** The day on which they became a customer. */
    since: orNull(daySchema),
  })
  .transform((row, context) => {
    const { error, ...document } = readDocument(row);
    if (error) {
      context.addIssue({
        code: 'custom',
        message: error,
        path: ['nationalId'],
      });
    }
    if (!row.phone && !row.plate) {
      context.addIssue({
        code: 'custom',
        message: 'phoneOrPlateMissing',
        path: ['phone'],
      });
    }
    return { ...row, ...document };
  });
export type CustomerRow = z.output<typeof customerRowSchema>;

export const customerImportSchema = z.object({
  /** Sending the same id again returns the first result. */
  id: idSchema.optional(),
  consent: z.boolean('consentMissing').refine(Boolean, 'consentMissing'),
  rows: rowListOf(customerRowSchema, CUSTOMER_IMPORT_LIMITS.rows),
});

/** `created` and `updated` count customers, not rows. */
export const customerImportResultSchema = importResultSchema.extend({
  id: z.string(),
});
export type CustomerImportResult = z.output<typeof customerImportResultSchema>;

export const pastImportSchema = customerImportResultSchema.extend({
  createdAt: z.string(),
});
export type PastImport = z.output<typeof pastImportSchema>;

/** What has become of those whom the import created. */
export const undoneImportSchema = z.object({
  removed: z.number(),
  kept: z.number(),
});
export type UndoneImport = z.output<typeof undoneImportSchema>;
