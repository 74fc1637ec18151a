import { z } from 'zod';
import { ORDER_STATUSES } from './status';

export const lineKindSchema = z.enum(['labor', 'part']);
export type LineKind = z.output<typeof lineKindSchema>;

const orderLineSchema = z.object({
  id: z.string(),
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

/** The `number` of an order that is only on a phone so far. The server's start at 1. */
export const UNNUMBERED = 0;

export const orderSchema = z.object({
  id: z.string(),
  workshopId: z.string(),
  number: z.number(),
  status: z.enum(ORDER_STATUSES),
  customerId: z.string(),
  /** Null once the customer's data has been erased. */
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  customerOtherPhones: z.array(z.string()),
  customerAddress: z.string().nullable(),
  /** The workshop's record of the motorcycle. */
  motorcycleId: z.string(),
  plate: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  mechanicId: z.string().nullable(),
  mechanicName: z.string().nullable(),
  isMechanicDeactivated: z.boolean(),
  kmIn: z.number(),
  complaint: z.string(),
  isOilChange: z.boolean(),
  lines: z.array(orderLineSchema),
  total: z.number(),
  /** What the customer has paid ahead. It joins the income at delivery. */
  deposit: z.number(),
  /** The day on which the customer was told to expect the motorcycle. */
  promisedOn: z.string().nullable(),
  createdAt: z.string(),
  deliveredAt: z.string().nullable(),
  /**
   * Whether the delivery reaches, or reached, an owner's history in the app.
   * It cannot once the motorcycle is `gone`: sold, or taken out of the book.
   */
  link: z.enum(['linked', 'unlinked', 'gone']),
  receiptKey: z.string().nullable(),
  /** False once the order has been edited or closed since that receipt was printed. */
  receiptIsCurrent: z.boolean(),
  /** Raised by edits only, so a new status or mechanic conflicts with none. */
  version: z.number(),
});
export type Order = z.output<typeof orderSchema>;

/** An order in one line: its labour and parts, or what it came in for. */
export function workDone({ lines, complaint }: Order): string {
  return lines.map(line => line.description).join(', ') || complaint;
}
