import { z } from 'zod';
import { foldText } from '../../common';
import { rowListOf } from '../../imports/schemas';
import type { ImportLimits } from '../../imports/sheets';
import { itemFieldsSchema } from '../items';
import { supplierFieldsSchema } from '../suppliers';

export const IMPORT_LIMITS: ImportLimits = {
  rows: 5_000,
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
  rows: rowListOf(importRowSchema, IMPORT_LIMITS.rows).refine(
    rows => new Set(rows.map(itemKeyOf)).size === rows.length,
    {
      error: 'importRepeatsItem',
      when: ({ issues }) => issues.length === 0,
    },
  ),
});

export const importPreviewSchema = z.object({
  /** For each row, whether it updates an item instead of adding one. */
  updates: z.array(z.boolean()),
  /** The rows, from 0, that have no SKU and the name of several items. Absent when there are none. */
  ambiguous: z.array(z.number()).optional(),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;
