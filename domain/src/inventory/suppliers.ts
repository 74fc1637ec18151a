import { z } from 'zod';
import {
  idSchema,
  orNull,
  pageQuerySchema,
  phoneSchema,
  requiredText,
  searchTextSchema,
  versionSchema,
} from '../common';
import { changesOf } from '../common/records';

export const supplierSchema = z.object({
  id: z.string(),
  workshopId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  contact: z.string().nullable(),
  version: z.number(),
});
export type Supplier = z.output<typeof supplierSchema>;

export const supplierFieldsSchema = z.object({
  name: requiredText(120),
  phone: orNull(phoneSchema),
  /** Whom to ask for. */
  contact: orNull(requiredText(120)),
});
export type SupplierFields = z.output<typeof supplierFieldsSchema>;

export const newSupplierSchema = supplierFieldsSchema.extend({
  id: idSchema.optional(),
});
export type NewSupplier = z.output<typeof newSupplierSchema>;

export const supplierEditSchema = changesOf(supplierFieldsSchema).extend({
  version: versionSchema,
});
export type SupplierEdit = z.output<typeof supplierEditSchema>;

export const supplierQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.default(''),
});
export type SupplierQuery = z.output<typeof supplierQuerySchema>;
