import type { FastifyError } from 'fastify';
import { DatabaseOutage, violates } from '../database/errors';
import { HttpError } from './HttpError';
import type { App } from './types';

function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (violates(error, 'book_not_full')) {
    return new HttpError(422, 'bookFull');
  }
  if (violates(error, 'listing_allowed')) {
    return HttpError.ofField(422, 'listed', 'unlistedByOperator');
  }
  if (error.statusCode === 413) {
    return new HttpError(413, 'bodyTooLarge');
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(400, 'malformed');
  }
  if (error.statusCode === 503 || error instanceof DatabaseOutage) {
    return new HttpError(503, 'unavailable');
  }
  return new HttpError(500, 'unexpected');
}

/** Gives every error the shape `{ code, message, fields?, details? }`. */
export function answerErrors(app: App): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, body } = toHttpError(error);
    if (statusCode >= 500) {
      // The stack alone: PostgreSQL's other fields can quote a whole row.
      request.log.error(
        { code: error.code, stack: error.stack },
        'request failed',
      );
    }
    return reply.code(statusCode).send(body);
  });

  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'notFound');
  });
}
