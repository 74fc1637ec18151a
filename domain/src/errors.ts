import { z } from 'zod';
import { accountsErrors } from './accounts/errors';
import { advisorErrors } from './advisor/errors';
import { appointmentsErrors } from './appointments/errors';
import { commonErrors } from './common/errors';
import { customersErrors } from './customers/errors';
import { importsErrors } from './imports/errors';
import { inquiriesErrors } from './inquiries/errors';
import { inventoryErrors } from './inventory/errors';
import { mediaErrors } from './media/errors';
import { motorcyclesErrors } from './motorcycles/errors';
import { ordersErrors } from './orders/errors';
import { profileErrors } from './profile/errors';
import { teamErrors } from './team/errors';
import { workshopsErrors } from './workshops/errors';

/** Every error code, with its English wording. `{{name}}` takes a detail. */
export const errorMessages = {
  ...accountsErrors,
  ...advisorErrors,
  ...appointmentsErrors,
  ...commonErrors,
  ...customersErrors,
  ...importsErrors,
  ...inquiriesErrors,
  ...inventoryErrors,
  ...mediaErrors,
  ...motorcyclesErrors,
  ...ordersErrors,
  ...profileErrors,
  ...teamErrors,
  ...workshopsErrors,
};

export type ErrorCode = keyof typeof errorMessages;

/** An error code for each field at fault, by path: `motorcycles.0.plate`. */
export type FieldCodes = Record<string, ErrorCode>;

export type ErrorDetails = Record<string, string | number>;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorBody = z.output<typeof errorBodySchema>;

export function isErrorCode(code: string): code is ErrorCode {
  return code in errorMessages;
}

function codeOf(issue: z.core.$ZodIssue): ErrorCode {
  if (isErrorCode(issue.message)) {
    return issue.message;
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number' ? 'tooSmall' : 'required';
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return 'tooMany';
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string' ? 'tooLong' : 'tooLarge';
  }
  return 'invalid';
}

/** The first fault of each field. */
export function fieldCodesOf(error: z.ZodError): FieldCodes {
  const codes: FieldCodes = {};
  for (const issue of error.issues) {
    codes[issue.path.join('.')] ??= codeOf(issue);
  }
  return codes;
}
