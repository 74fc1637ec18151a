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
import { changesOf } from '../common/records';
import { readDocument } from './documents';
import {
  DOCUMENT_TYPES,
  hasPhoneOrPlate,
  withTidyPhones,
  type Customer,
  type CustomerMotorcycle,
} from './records';

export const MAX_FLEET_SIZE = 200;
export const MAX_OTHER_PHONES = 9;
export const MAX_CUSTOMER_NOTES = 2000;

export const motorcycleIdentitySchema = z.object({
  plate: plateSchema,
  brand: requiredText(40),
  model: requiredText(60),
});
export type MotorcycleIdentity = z.output<typeof motorcycleIdentitySchema>;

export const customerMotorcycleFieldsSchema = motorcycleIdentitySchema.extend({
  brand: orNull(motorcycleIdentitySchema.shape.brand),
  model: orNull(motorcycleIdentitySchema.shape.model),
  year: orNull(yearSchema),
  color: orNull(requiredText(40)),
  currentKm: orNull(kmSchema),
});
export type CustomerMotorcycleFields = z.output<
  typeof customerMotorcycleFieldsSchema
>;

/** Names one of a customer's motorcycles. */
export const customerMotorcycleRefSchema = z.object({
  customerId: idSchema,
  motorcycleId: idSchema,
});
export type CustomerMotorcycleRef = z.output<
  typeof customerMotorcycleRefSchema
>;

export function customerMotorcycleRef(
  customer: Customer,
  motorcycle: CustomerMotorcycle,
): CustomerMotorcycleRef {
  return { customerId: customer.id, motorcycleId: motorcycle.id };
}

export const newCustomerMotorcycleSchema =
  customerMotorcycleFieldsSchema.extend({
    id: idSchema.optional(),
    /** The seller's record of this plate, to transfer it instead of being refused. */
    takesOver: orNull(customerMotorcycleRefSchema),
    /** From redeeming an owner's code: links the motorcycle to theirs. */
    claimId: orNull(idSchema),
  });
export type NewCustomerMotorcycle = z.output<
  typeof newCustomerMotorcycleSchema
>;

export const customerMotorcycleEditSchema = changesOf(
  customerMotorcycleFieldsSchema,
).extend({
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

const documentSchema = z.object({
  documentType: orNull(z.enum(DOCUMENT_TYPES)),
  nationalId: orNull(requiredText(30)),
});

export const customerFieldsSchema = documentSchema
  .extend({
    name: personNameSchema,
    phone: orNull(phoneSchema),
    otherPhones: z.array(phoneSchema).max(MAX_OTHER_PHONES).default([]),
    email: orNull(emailSchema),
    address: orNull(requiredText(200)),
    notes: orNull(requiredText(MAX_CUSTOMER_NOTES)),
  })
  .superRefine(
    (fields, context) => {
      const { error } = readDocument(fields);
      if (error) {
        const path = ['nationalId'];
        context.addIssue({ code: 'custom', message: error, path });
      }
    },
    // A wrong document is marked at once, without waiting for the other fields.
    { when: ({ value }) => documentSchema.safeParse(value).success },
  );
export type CustomerFields = z.output<typeof customerFieldsSchema>;

function tidied<Fields extends CustomerFields>(fields: Fields): Fields {
  const { documentType, nationalId } = readDocument(fields);
  return withTidyPhones({ ...fields, documentType, nationalId });
}

export const newCustomerSchema = customerFieldsSchema
  .safeExtend({
    id: idSchema.optional(),
    consent: z.boolean('consentMissing').refine(Boolean, 'consentMissing'),
    motorcycles: fleetSchema.default([]),
  })
  .refine(hasPhoneOrPlate, { path: ['phone'], error: 'phoneOrPlateMissing' })
  .transform(tidied);
export type CustomerRegistration = z.output<typeof newCustomerSchema>;

export const customerFormSchema = customerFieldsSchema.transform(tidied);

/** The document is read once the type or the number that is left out is known. */
export const customerEditSchema = changesOf(customerFieldsSchema).extend({
  version: versionSchema,
});
export type CustomerEdit = z.output<typeof customerEditSchema>;

export const customerMergeSchema = z.object({
  duplicateId: idSchema,
  /** The versions that the preview showed. */
  version: versionSchema.optional(),
  duplicateVersion: versionSchema.optional(),
});
export type CustomerMerge = z.output<typeof customerMergeSchema>;

export const customerMotorcycleParamsSchema = z.object({
  id: idSchema,
  motorcycleId: idSchema,
});

export const motorcycleTransferSchema = z.object({ toCustomerId: idSchema });

export const linkCodeEntrySchema = z.object({ code: codeSchema });

export const newLinkSchema = z.object({
  claimId: idSchema,
  /** Gives the motorcycle the plate of the owner's, instead of being refused. */
  correctsPlate: z.boolean().default(false),
});
export type NewLink = z.output<typeof newLinkSchema>;
