import { z } from 'zod';
import {
  idSchema,
  orNull,
  pageQuerySchema,
  pesosSchema,
  quantitySchema,
  requiredText,
  searchTextSchema,
  versionSchema,
} from '../common';
import { changesOf } from '../common/records';

export const inventoryItemSchema = z.object({
  id: z.string(),
  workshopId: z.string(),
  sku: z.string().nullable(),
  name: z.string(),
  qty: z.number(),
  minQty: z.number(),
  /** Absent without the permission to edit the inventory. */
  cost: z.number().optional(),
  price: z.number(),
  supplierId: z.string().nullable(),
  supplierName: z.string().nullable(),
  /** Stock is at its minimum or under it. */
  low: z.boolean(),
  version: z.number(),
});
export type InventoryItem = z.output<typeof inventoryItemSchema>;

export const itemFieldsSchema = z.object({
  /** Text, so `000856` and `856` differ. Case and accents do not count. */
  sku: orNull(requiredText(60)),
  name: requiredText(200),
  qty: quantitySchema,
  minQty: quantitySchema,
  cost: pesosSchema,
  price: pesosSchema,
  supplierId: orNull(idSchema),
});
export type ItemFields = z.output<typeof itemFieldsSchema>;

export const newItemSchema = itemFieldsSchema.extend({
  id: idSchema.optional(),
});
export type NewItem = z.output<typeof newItemSchema>;

export const itemEditSchema = changesOf(itemFieldsSchema).extend({
  version: versionSchema,
});
export type ItemEdit = z.output<typeof itemEditSchema>;

export const inventoryQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.default(''),
  low: z.stringbool().default(false),
});
export type InventoryQuery = z.output<typeof inventoryQuerySchema>;

export const itemUseSchema = z.object({
  /** The open orders that have a line of the item. */
  orderNumbers: z.array(z.number()),
});
export type ItemUse = z.output<typeof itemUseSchema>;
