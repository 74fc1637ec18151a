import rateLimit from '@fastify/rate-limit';
import type { Settings } from '../settings';
import { isPublic } from './access';
import { HttpError } from './HttpError';
import type { App } from './types';

/** Limits each user, and each address on routes that have no user yet. */
export async function limitRates(app: App, settings: Settings): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: request =>
      isPublic(request) ? request.ip : request.caller.id,
    max: request =>
      isPublic(request)
        ? settings.AUTH_RATE_LIMIT_PER_MINUTE
        : settings.RATE_LIMIT_PER_MINUTE,
    errorResponseBuilder: () => new HttpError(429, 'tooManyRequests'),
  });
}
