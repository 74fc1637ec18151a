import {
  errorMessages,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  type FieldCodes,
} from '@guaya/domain';

interface Details {
  fields?: FieldCodes;
  /** Fills the message's blanks, and tells the app what it can offer. */
  details?: ErrorDetails;
}

/** Thrown anywhere under a route to answer with an error. */
export class HttpError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    extras: Details = {},
  ) {
    super(
      errorMessages[code].replace(/{{(\w+)}}/g, (_, name: string) =>
        String(extras.details?.[name]),
      ),
    );
    this.body = { code, message: this.message, ...extras };
  }

  /** A refusal that the form shows beside one field. */
  static ofField(
    statusCode: number,
    field: string,
    code: ErrorCode,
    details?: ErrorDetails,
  ): HttpError {
    return new HttpError(statusCode, code, {
      fields: { [field]: code },
      details,
    });
  }
}

/** The record, or a 404 when it is missing or someone else's. */
export function orNotFound<Found>(record: Found | undefined): Found {
  if (!record) {
    throw new HttpError(404, 'notFound');
  }
  return record;
}
