import { z } from 'zod';
import { ORDER_STATUSES } from './status';

export const lineKindSchema = z.enum(['labor', 'part']);
export type LineKind = z.output<typeof lineKindSchema>;

const orderLineSchema = z.object({
  kind: lineKindSchema,
  /** Null for labour, a part from elsewhere, or an item since deleted. */
  itemId: z.string().nullable(),
  description: z.string(),
  qty: z.number(),
  unitPrice: z.number(),
  /** How much of the item the inventory holds now. */
  inStock: z.number().nullable(),
});
export type OrderLine = z.output<typeof orderLineSchema>;

export const orderSummarySchema = z.object({
  id: z.string(),
  number: z.number(),
  status: z.enum(ORDER_STATUSES),
  customerId: z.string(),
  /** Null once their data has been erased. */
  customerName: z.string().nullable(),
  /** The workshop's record of the motorcycle. */
  motorcycleId: z.string(),
  plate: z.string(),
  brand: z.string(),
  model: z.string(),
  mechanicId: z.string().nullable(),
  mechanicName: z.string().nullable(),
  complaint: z.string(),
  total: z.number(),
  createdAt: z.string(),
  deliveredAt: z.string().nullable(),
});
export type OrderSummary = z.output<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  customerPhone: z.string().nullable(),
  customerAddress: z.string().nullable(),
  kmIn: z.number(),
  isOilChange: z.boolean(),
  lines: z.array(orderLineSchema),
  /**
   * Whether the delivery reaches, or reached, an owner's history in the app.
   * It cannot once the motorcycle is `gone`: sold, or taken out of the book.
   */
  link: z.enum(['linked', 'unlinked', 'gone']),
  receiptKey: z.string().nullable(),
  /** Raised by edits only, so a new status or mechanic conflicts with none. */
  version: z.number(),
});
export type Order = z.output<typeof orderSchema>;
