import {
  errorBodySchema,
  isErrorCode,
  type ErrorCode,
  type ErrorDetails,
  type FieldCodes,
} from '@guaya/domain';
import { AxiosError, isAxiosError } from 'axios';

/** An error as plain data, which can be stored. */
export interface ErrorInfo {
  code: ErrorCode;
  fields?: FieldCodes;
  details?: ErrorDetails;
}

/** The one error type that screens meet. The app words it from `code`. */
export class ApiError extends Error implements ErrorInfo {
  readonly code: ErrorCode;
  readonly fields?: FieldCodes;
  readonly details?: ErrorDetails;

  constructor(
    { code, fields, details }: ErrorInfo,
    /** Set only when the answer came from Guaya's server, or settles as much. */
    readonly status?: number,
    /** What was thrown in the first place. */
    readonly cause?: unknown,
  ) {
    super(code);
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  /** The server considered the request and said no, so repeating it is useless. */
  get isRefusal(): boolean {
    return (
      [400, 403, 404, 409, 413, 422].includes(this.status ?? 0) ||
      // This 429 can last an hour, for which a retry would hold up the outbox.
      this.code === 'tooManyContacts'
    );
  }
}

function fromRequestError(error: AxiosError): ApiError {
  const { response } = error;
  if (!response) {
    const code = error.code === 'ETIMEDOUT' ? 'timedOut' : 'unreachable';
    return new ApiError({ code }, undefined, error);
  }
  const body = errorBodySchema.safeParse(response.data).data;
  if (!body && response.status === 413) {
    // A proxy's size limit is as final as the server's.
    return new ApiError({ code: 'bodyTooLarge' }, 413, error);
  }
  if (!body) {
    // A proxy or a Wi-Fi portal answered, which settles nothing.
    return new ApiError({ code: 'unavailable' }, undefined, error);
  }
  const info: ErrorInfo = {
    code: isErrorCode(body.code) ? body.code : 'unexpected',
    fields: body.fields as FieldCodes | undefined,
    details: body.details,
  };
  return new ApiError(info, response.status, error);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isAxiosError(error)) {
    return fromRequestError(error);
  }
  // The user reads only "Something went wrong", so the log has to say what.
  console.error(error);
  return new ApiError({ code: 'unexpected' }, undefined, error);
}
