import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { isPublic } from './access';
import { HttpError } from './HttpError';
import type { App } from './types';

/** An IPv6 address counts as its /64, all of which one subscriber holds. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function senderOf(request: FastifyRequest): string {
  return isPublic(request)
    ? `public ${addressOf(request)}`
    : (request.token?.userId ?? addressOf(request));
}

/** Counts a request before anything else can refuse it, or ask the database. */
export async function limitRates(app: App): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    keyGenerator: senderOf,
    max: request =>
      isPublic(request)
        ? app.settings.AUTH_RATE_LIMIT_PER_MINUTE
        : app.settings.RATE_LIMIT_PER_MINUTE,
    allowList: request => request.routeOptions.config.rateLimit === false,
  });
  const count = app.createRateLimit();

  app.addHook('onRequest', async (request, reply) => {
    const rate = await count(request);
    if (!rate.isAllowed && rate.isExceeded) {
      reply.header('retry-after', rate.ttlInSeconds);
      throw new HttpError(429, 'tooManyRequests');
    }
  });
}
