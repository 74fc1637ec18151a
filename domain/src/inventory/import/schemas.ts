import { z } from 'zod';
import { foldText } from '../../common';
import { itemFieldsSchema } from '../items';
import { supplierFieldsSchema } from '../suppliers';

export const IMPORT_LIMITS = {
  rows: 5_000,
  columns: 200,
  megabytes: 5,
  unpackedMegabytes: 10,
};

/** What a row leaves out stays as it is, or starts at 0 in a new item. */
export const importRowSchema = itemFieldsSchema
  .omit({ supplierId: true })
  .partial({ qty: true, minQty: true, cost: true, price: true })
  .extend({ supplier: supplierFieldsSchema.shape.name.optional() });
export type ImportRow = z.output<typeof importRowSchema>;
export type ImportField = keyof ImportRow;

export const IMPORT_FIELDS: ImportField[] = [
  'name',
  'sku',
  'qty',
  'price',
  'cost',
  'minQty',
  'supplier',
];

/** Rows are the same item when they share a SKU or, having none, a name. */
export function itemKeyOf({ sku, name }: ImportRow): string {
  return foldText(sku === null ? `name ${name}` : `sku ${sku}`);
}

export const importSchema = z.object({
  // Counted first, so that an oversized list is refused without being read.
  rows: z
    .preprocess((rows, context) => {
      if (Array.isArray(rows) && rows.length > IMPORT_LIMITS.rows) {
        context.addIssue('tooMany');
      }
      return rows;
    }, z.array(importRowSchema).min(1))
    .refine(rows => new Set(rows.map(itemKeyOf)).size === rows.length, {
      error: 'importRepeatsItem',
      when: ({ issues }) => issues.length === 0,
    }),
});

export const importPreviewSchema = z.object({
  /** For each row, whether it updates an item instead of adding one. */
  updates: z.array(z.boolean()),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const importResultSchema = z.object({
  created: z.number(),
  updated: z.number(),
});
export type ImportResult = z.output<typeof importResultSchema>;
