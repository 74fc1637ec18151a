import { z } from 'zod';
import {
  codeSchema,
  emailSchema,
  idSchema,
  kmSchema,
  orNull,
  personNameSchema,
  phoneSchema,
  plateSchema,
  requiredText,
  versionSchema,
  yearSchema,
} from '../common';
import { likelyDocumentType, readDocument } from './documents';
import { DOCUMENT_TYPES } from './records';

export const MAX_FLEET_SIZE = 200;

export const motorcycleIdentitySchema = z.object({
  plate: plateSchema,
  brand: requiredText(40),
  model: requiredText(60),
});
export type MotorcycleIdentity = z.output<typeof motorcycleIdentitySchema>;

const motorcycleFieldsSchema = motorcycleIdentitySchema.extend({
  year: orNull(yearSchema),
  color: orNull(requiredText(40)),
  currentKm: orNull(kmSchema),
});
export type CustomerMotorcycleFields = z.output<typeof motorcycleFieldsSchema>;

export const newCustomerMotorcycleSchema = motorcycleFieldsSchema.extend({
  id: idSchema.optional(),
  /** The record that holds this plate, to transfer it instead of being refused. */
  takesOverId: orNull(idSchema),
  /** From redeeming an owner's code: links the motorcycle to theirs. */
  claimId: orNull(idSchema),
});
export type NewCustomerMotorcycle = z.output<
  typeof newCustomerMotorcycleSchema
>;

export const customerMotorcycleEditSchema = motorcycleFieldsSchema.extend({
  version: versionSchema,
});
export type CustomerMotorcycleEdit = z.output<
  typeof customerMotorcycleEditSchema
>;

const fleetSchema = z
  .array(newCustomerMotorcycleSchema)
  .max(MAX_FLEET_SIZE, { abort: true })
  .superRefine((motorcycles, context) => {
    const plates = motorcycles.map(({ plate }) => plate);
    plates.forEach((plate, index) => {
      if (plates.indexOf(plate) < index) {
        const path = [index, 'plate'];
        context.addIssue({ code: 'custom', message: 'plateRepeated', path });
      }
    });
  });

const customerFieldsSchema = z.object({
  name: personNameSchema,
  phone: phoneSchema,
  documentType: orNull(z.enum(DOCUMENT_TYPES)),
  nationalId: orNull(requiredText(30)),
  email: orNull(emailSchema),
  address: orNull(requiredText(200)),
  notes: orNull(requiredText(2000)),
});
export type CustomerFields = z.output<typeof customerFieldsSchema>;

/** A document's number is read by its type, and a type alone is dropped. */
function withTidyDocument<Fields extends CustomerFields>(
  fields: Fields,
  context: z.RefinementCtx,
): Fields {
  if (fields.nationalId === null) {
    return { ...fields, documentType: null };
  }
  const documentType =
    fields.documentType ?? likelyDocumentType(fields.nationalId);
  const { nationalId, fault } = readDocument(documentType, fields.nationalId);
  if (fault) {
    context.addIssue({ code: 'custom', message: fault, path: ['nationalId'] });
  }
  return { ...fields, documentType, nationalId };
}

export const newCustomerSchema = customerFieldsSchema
  .extend({
    id: idSchema.optional(),
    consent: z.boolean('consentMissing').refine(Boolean, 'consentMissing'),
    motorcycles: fleetSchema.default([]),
  })
  .transform(withTidyDocument);
export type NewCustomer = z.output<typeof newCustomerSchema>;

export const customerEditSchema = customerFieldsSchema
  .extend({ version: versionSchema })
  .transform(withTidyDocument);
export type CustomerEdit = z.output<typeof customerEditSchema>;

export const customerMergeSchema = z.object({
  duplicateId: idSchema,
  /** The versions that the preview showed. */
  version: versionSchema.optional(),
  duplicateVersion: versionSchema.optional(),
});
export type CustomerMerge = z.output<typeof customerMergeSchema>;

export const fleetParamsSchema = z.object({
  id: idSchema,
  motorcycleId: idSchema,
});

export const motorcycleTransferSchema = z.object({ toCustomerId: idSchema });

export const linkCodeEntrySchema = z.object({ code: codeSchema });

export const newLinkSchema = z.object({ claimId: idSchema });
