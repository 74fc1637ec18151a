import {
  errorBodySchema,
  isErrorCode,
  type ErrorCode,
  type ErrorDetails,
  type FieldCodes,
} from '@guaya/domain';
import { isAxiosError } from 'axios';

export interface Fault {
  code: ErrorCode;
  fields?: FieldCodes;
  details?: ErrorDetails;
}

/** The one error type that screens meet. The app words it from `code`. */
export class Failure extends Error implements Fault {
  readonly code: ErrorCode;
  readonly fields?: FieldCodes;
  readonly details?: ErrorDetails;
  /** Set only when the answer came from Guaya's server, or settles as much. */
  readonly status?: number;

  constructor(fault: Fault, status?: number) {
    super(fault.code);
    this.code = fault.code;
    this.fields = fault.fields;
    this.details = fault.details;
    this.status = status;
  }

  /** The server considered the request and said no, so repeating it is useless. */
  get isRefusal(): boolean {
    return [400, 403, 404, 409, 413, 422].includes(this.status ?? 0);
  }
}

export function asFailure(error: unknown): Failure {
  if (error instanceof Failure) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new Failure({ code: 'unexpected' });
  }
  if (!error.response) {
    return new Failure({
      code: error.code === 'ETIMEDOUT' ? 'timedOut' : 'unreachable',
    });
  }
  const body = errorBodySchema.safeParse(error.response.data).data;
  if (!body && error.response.status === 413) {
    // A proxy's size limit is as final as the server's.
    return new Failure({ code: 'bodyTooLarge' }, 413);
  }
  if (!body) {
    // A proxy or a Wi-Fi portal answered, which settles nothing.
    return new Failure({ code: 'unavailable' });
  }
  return new Failure(
    {
      code: isErrorCode(body.code) ? body.code : 'unexpected',
      fields: body.fields as FieldCodes | undefined,
      details: body.details,
    },
    error.response.status,
  );
}
