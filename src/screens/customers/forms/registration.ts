import {
  customerFormSchema,
  fieldsForQuery,
  tidyPlate,
  type Customer,
  type LinkClaim,
  type PhotoReading,
} from '@guaya/domain';
import { addedMotorcycleSchema } from '@outbox/commands/customerMotorcycles';
import {
  queuedRegistrationSchema,
  type QueuedRegistration,
} from '@outbox/commands/customers';
import { getIn } from 'formik';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import {
  customerValues,
  isBlankMotorcycle,
  motorcycleValues,
  newMotorcycleValues,
  withoutBlankPhone,
  type CustomerValues,
  type NewMotorcycleValues,
} from './values';

export interface RegistrationValues extends CustomerValues {
  id: string;
  consent: boolean;
  motorcycles: NewMotorcycleValues[];
  /** Whether the name and document came from a registration card. */
  isCardHolder: boolean;
}

export const FIRST_MOTORCYCLE = 'motorcycles.0.';
export const FIRST_PLATE = `${FIRST_MOTORCYCLE}plate`;

/** Only at the end, so that the errors of the others keep their places. */
function withoutTrailingBlanks(values: RegistrationValues): RegistrationValues {
  const lastFilled = values.motorcycles
    .map(isBlankMotorcycle)
    .lastIndexOf(false);
  return {
    ...values,
    motorcycles: values.motorcycles.slice(0, lastFilled + 1),
  };
}

/** A motorcycle left blank is no motorcycle. */
export const registrationFormSchema = z.preprocess(
  (values: RegistrationValues) =>
    withoutTrailingBlanks(withoutBlankPhone(values)),
  queuedRegistrationSchema,
);

/** Filled from an owner's code, or from the search that found nobody. */
export function startRegistration(
  query: string = '',
  claim?: LinkClaim,
): RegistrationValues {
  const { plate, ...person } = fieldsForQuery(claim ? '' : query);
  return {
    ...customerValues(claim?.owner ?? {}),
    ...person,
    id: uuid(),
    consent: false,
    isCardHolder: false,
    motorcycles: [
      newMotorcycleValues(
        claim ? { ...claim.motorcycle, claimId: claim.id } : { plate },
      ),
    ],
  };
}

export function registrationValues({
  id,
  consent,
  motorcycles,
  ...person
}: QueuedRegistration): RegistrationValues {
  return {
    ...customerValues(person),
    id,
    consent,
    isCardHolder: false,
    motorcycles:
      motorcycles.length > 0
        ? motorcycles.map(newMotorcycleValues)
        : [newMotorcycleValues()],
  };
}

/** Null clears the name and the document. */
export function withCardHolder(
  values: RegistrationValues,
  holder: PhotoReading['holder'],
): RegistrationValues {
  const { name, documentType, nationalId } = customerValues({
    ...holder,
    name: holder?.name ?? '',
  });
  return {
    ...values,
    name,
    documentType,
    nationalId,
    isCardHolder: holder !== null,
  };
}

/** What was read replaces what was there, and another motorcycle's card replaces all of it. */
function withMotorcycleRead(
  typed: NewMotorcycleValues,
  { isCard, motorcycle }: PhotoReading,
): NewMotorcycleValues {
  const typedPlate = tidyPlate(typed.plate);
  const read = motorcycleValues({
    ...motorcycle,
    plate: motorcycle.plate ?? typedPlate,
  });
  const isAnother = isCard && typedPlate !== '' && typedPlate !== read.plate;
  const replaced = Object.entries(read).filter(
    ([, text]) => isAnother || text !== '',
  );
  return { ...typed, ...Object.fromEntries(replaced) };
}

/** A photo fills the last motorcycle. Its holder does not replace a rider who was typed in. */
export function withReading(
  values: RegistrationValues,
  reading: PhotoReading,
): RegistrationValues {
  const { isCard, holder } = reading;
  const last = values.motorcycles.at(-1);
  const motorcycles = values.motorcycles.map(typed =>
    typed === last ? withMotorcycleRead(typed, reading) : typed,
  );
  const namesRider =
    !values.isCardHolder && (values.name + values.nationalId).trim() !== '';

  return isCard && !namesRider
    ? withCardHolder({ ...values, motorcycles }, holder)
    : { ...values, motorcycles };
}

export function firstBlankField(
  values: RegistrationValues,
): string | undefined {
  return ['name', 'phone', FIRST_PLATE].find(field => !getIn(values, field));
}

/** What the form holds for a known customer, who need not give again what their record has. */
export function typedFor(
  holder: Customer,
  values: RegistrationValues,
): QueuedRegistration | undefined {
  const { data: person } = customerFormSchema.safeParse({
    ...withoutBlankPhone(values),
    name: holder.name,
  });
  const { data: motorcycles } = addedMotorcycleSchema
    .array()
    .safeParse(values.motorcycles.filter(typed => !isBlankMotorcycle(typed)));

  return (
    person &&
    motorcycles && { ...person, id: values.id, consent: true, motorcycles }
  );
}
