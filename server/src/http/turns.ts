import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished } from 'node:stream/promises';
import { withRest } from '../paced';
import { AccountQueues } from './AccountQueues';
import { HttpError } from './HttpError';
import type { App } from './types';

const READS = { running: 4, waiting: 300 };
/** A page of the directory asks for all its logos at once. */
export const HEAVY_REQUESTS = { running: 2, waiting: 30 };
/** For all accounts together. A parsed body takes several times its size. */
const MAX_BODY_BYTES_HELD = 32 * 1024 * 1024;

/** A body that does not say its size counts as the largest that is allowed. */
function bodyBytesOf({ headers, routeOptions }: FastifyRequest): number {
  const unstated = headers['transfer-encoding'] ? Infinity : 0;
  return Math.min(
    Number(headers['content-length'] ?? unstated),
    routeOptions.bodyLimit,
  );
}

/**
 * Keeps one account's burst from filling the pool or the heap. A turn lasts from
 * before the body is read until the answer has left. Plain writes queue in `write`.
 */
export function takeTurns(app: App): void {
  const reads = new AccountQueues(READS);
  const heavyRequests = new AccountQueues(HEAVY_REQUESTS);
  const handling = new WeakMap<FastifyRequest, unknown>();
  let bytesHeld = 0;

  async function answer(
    request: FastifyRequest,
    reply: FastifyReply,
    proceed: () => void,
  ): Promise<void> {
    const bytes = bodyBytesOf(request);
    if (bytesHeld + bytes > MAX_BODY_BYTES_HELD) {
      throw new HttpError(429, 'tooManyRequests');
    }
    if (reply.raw.destroyed) {
      return;
    }
    bytesHeld += bytes;
    proceed();
    await Promise.allSettled([finished(reply.raw)]);
    // The work goes on when the client hangs up, and so does its turn.
    await Promise.allSettled([handling.get(request)]);
    bytesHeld -= bytes;
  }

  app.addHook('onRoute', route => {
    const { handler } = route;
    if (route.config?.heavy) {
      route.handler = function (request, reply) {
        handling.set(request, handler.call(this, request, reply));
        return handling.get(request);
      };
    }
  });

  app.addHook('preParsing', (request, reply, _payload, done) => {
    const { caller, method } = request;
    const { heavy, held } = request.routeOptions.config;
    const turn = (): Promise<void> => answer(request, reply, done);
    if (heavy) {
      heavyRequests.run(caller, () => withRest(turn)).catch(done);
    } else if (caller && !held && ['GET', 'HEAD'].includes(method)) {
      reads.run(caller, turn).catch(done);
    } else {
      done();
    }
  });
}
