import {
  errorMessages,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  type FieldCodes,
} from '@guaya/domain';

interface Particulars {
  fields?: FieldCodes;
  /** Fills the message's blanks, and tells the app what it can offer. */
  details?: ErrorDetails;
}

/** Thrown anywhere under a route to answer with an error. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    particulars: Particulars = {},
  ) {
    super(
      errorMessages[code].replace(/{{(\w+)}}/g, (_, name: string) =>
        String(particulars.details?.[name]),
      ),
    );
    this.body = { code, message: this.message, ...particulars };
  }

  /** A refusal that the form shows beside one field. */
  static ofField(
    statusCode: number,
    field: string,
    code: ErrorCode,
    details?: ErrorDetails,
  ): Refusal {
    return new Refusal(statusCode, code, {
      fields: { [field]: code },
      details,
    });
  }
}

/** The record, or a 404 when it is missing or someone else's. */
export function found<Found>(record: Found | undefined): Found {
  if (!record) {
    throw new Refusal(404, 'notFound');
  }
  return record;
}
