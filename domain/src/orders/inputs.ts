import { z } from 'zod';
import {
  daySchema,
  idSchema,
  kmSchema,
  orNull,
  pageQuerySchema,
  pesosSchema,
  quantitySchema,
  requiredText,
  versionSchema,
} from '../common';
import { changesOf, orZero, searchTextSchema } from '../common/records';
import { lineKindSchema, type Order } from './records';
import { ORDER_STATUSES } from './status';
import { MAX_ORDER_TOTAL, orderTotal } from './totals';

export const MAX_ORDER_LINES = 200;

const lineFieldsSchema = z
  .object({
    /** Lets two people's changes to different lines be merged. */
    id: idSchema.optional(),
    kind: lineKindSchema,
    itemId: orNull(idSchema),
    description: requiredText(200),
    qty: quantitySchema.refine(qty => qty > 0, 'tooSmall'),
    unitPrice: pesosSchema,
  })
  .refine(line => line.kind === 'part' || !line.itemId, { path: ['itemId'] });
export type LineFields = z.output<typeof lineFieldsSchema>;

function haveDistinctIds(lines: LineFields[]): boolean {
  const ids = lines.flatMap(({ id }) => id ?? []);
  return new Set(ids).size === ids.length;
}

export const orderFieldsSchema = z.object({
  kmIn: kmSchema,
  complaint: requiredText(2000),
  /** Delivering it resets the linked owner's oil reminder. */
  isOilChange: z.boolean().default(false),
  deposit: orZero(pesosSchema),
  promisedOn: orNull(daySchema),
  lines: z
    .array(lineFieldsSchema)
    .max(MAX_ORDER_LINES)
    .refine(haveDistinctIds)
    .refine(lines => orderTotal(lines) <= MAX_ORDER_TOTAL, 'totalTooLarge'),
});
export type OrderFields = z.output<typeof orderFieldsSchema>;

export function orderFieldsOf(order: Order): OrderFields & { version: number } {
  const { kmIn, complaint, isOilChange, deposit, promisedOn, version } = order;
  const lines = order.lines.map(
    ({ id, kind, itemId, description, qty, unitPrice }) => ({
      id,
      kind,
      itemId,
      description,
      qty,
      unitPrice,
    }),
  );
  return { kmIn, complaint, isOilChange, deposit, promisedOn, lines, version };
}

export const newOrderSchema = orderFieldsSchema.extend({
  id: idSchema.optional(),
  customerId: idSchema,
  motorcycleId: z.string().min(1, 'motorcycleNotChosen').pipe(idSchema),
  /** A mechanic's own orders are theirs, whatever this says. */
  mechanicId: orNull(idSchema),
  appointmentId: orNull(idSchema),
});
export type NewOrder = z.output<typeof newOrderSchema>;

export const orderEditSchema = changesOf(orderFieldsSchema).extend({
  version: versionSchema,
});
export type OrderEdit = z.output<typeof orderEditSchema>;

export const statusChangeSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  /** Refuses the change if the lines are no longer those the caller saw. */
  version: versionSchema.optional(),
});
export type StatusChange = z.output<typeof statusChangeSchema>;

export const assignmentSchema = z.object({ mechanicId: idSchema.nullable() });

const orderFilterSchema = z.object({
  status: z.enum([...ORDER_STATUSES, 'open']).optional(),
  customerId: idSchema.optional(),
  /** Its orders under every owner that it has had. */
  motorcycleId: idSchema.optional(),
  deliveredSince: daySchema.optional(),
  /** A number, a plate or a customer's name. */
  q: searchTextSchema.optional(),
});
export type OrderFilter = z.output<typeof orderFilterSchema>;

export const orderQuerySchema = pageQuerySchema.extend(orderFilterSchema.shape);
export type OrderQuery = z.output<typeof orderQuerySchema>;
