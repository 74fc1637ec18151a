import type { FastifyError } from 'fastify';
import { DatabaseOutage } from '../database/failures';
import { Refusal } from './refusal';
import type { App } from './types';

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return new Refusal(413, 'bodyTooLarge');
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(400, 'malformed');
  }
  if (error.statusCode === 503 || error instanceof DatabaseOutage) {
    return new Refusal(503, 'unavailable');
  }
  return new Refusal(500, 'unexpected');
}

/** Gives every error the shape `{ code, message, fields?, details? }`. */
export function answerErrors(app: App): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, body } = asRefusal(error);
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
    throw new Refusal(404, 'notFound');
  });
}
