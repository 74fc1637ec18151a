import { z } from 'zod';
import {
  idSchema,
  pageQuerySchema,
  searchTextSchema,
  type ItemsPage,
} from '../common';
import {
  customerAnswerSchema,
  customerSchema,
  type Customer,
} from '../customers';
import { CUSTOMER_FILTERS } from './filters';

/** An NFC tag's serial number, of 4 to 16 bytes, in hex. */
const tagIdSchema = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{8,32}$/);

export const customerQuerySchema = pageQuerySchema.extend({
  /** A name, phone, document, plate or motorcycle. Without it, everyone by name. */
  q: searchTextSchema.optional(),
  /** Only those with a motorcycle in the workshop, who came in the last month, not seen for six months, or with details missing. */
  filter: z.enum(CUSTOMER_FILTERS).optional(),
  /** In place of `q`: the customer whose motorcycle has this tag. */
  tag: tagIdSchema.optional(),
});
export type CustomerQuery = z.output<typeof customerQuerySchema>;

export const customerResultsSchema = z.object({
  items: z.array(customerAnswerSchema),
  /** When fewer than five match `q`, the closest others. Only a first page has any. */
  similar: z.array(customerAnswerSchema),
  nextCursor: z.string().nullable(),
});
export interface CustomerResults extends ItemsPage<Customer> {
  similar: Customer[];
}

/** Where a customer stands in the results of a search. */
export const searchRankSchema = z.object({
  cost: z.number(),
  seenAt: z.number(),
  id: z.string(),
});
export type SearchRank = z.output<typeof searchRankSchema>;

/** Where a customer stands in the alphabetical list. */
export const nameCursorSchema = z.object({ name: z.string(), id: z.string() });
export type NameCursor = z.output<typeof nameCursorSchema>;

export const bookChangesQuerySchema = z.object({
  /** The `revision` of the last answer. Without it, the whole book. */
  since: idSchema.optional(),
  /** `packed` lays the records out by field, which takes less mobile data. */
  layout: z.enum(['plain', 'packed']).optional(),
});

export const bookChangesSchema = z.object({
  /** These changes are from the beginning, so they replace the caller's copy. */
  startsOver: z.boolean(),
  customers: z.array(customerSchema),
  removedIds: z.array(z.string()),
  /** Null while the book has never had a customer. */
  revision: z.string().nullable(),
  hasMore: z.boolean(),
});
export type BookChanges = z.output<typeof bookChangesSchema>;

export const tagLinkSchema = z.object({
  nfcTagId: tagIdSchema,
  /** Takes the tag from the motorcycle that has it, instead of being refused. */
  takesOver: z.boolean().default(false),
});
export type TagLink = z.output<typeof tagLinkSchema>;
