import { fieldsForQuery, type LinkClaim } from '@guaya/domain';
import {
  queuedRegistrationSchema,
  type QueuedRegistration,
} from '@outbox/commands/customers';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import {
  customerValues,
  isBlankMotorcycle,
  newMotorcycleValues,
  type NewMotorcycleValues,
} from './values';

export interface RegistrationValues extends ReturnType<typeof customerValues> {
  id: string;
  consent: boolean;
  motorcycles: NewMotorcycleValues[];
}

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
  withoutTrailingBlanks,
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
    motorcycles:
      motorcycles.length > 0
        ? motorcycles.map(newMotorcycleValues)
        : [newMotorcycleValues()],
  };
}
