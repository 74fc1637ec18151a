import { isAdmitted } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { identifyCaller } from '../accounts/sessions';
import type { Db } from '../database/db';
import { HttpError } from './HttpError';
import type { App } from './types';

export function isPublic(request: FastifyRequest): boolean {
  return request.routeOptions.config.access === 'public';
}

/** Sets `request.caller` from the database, or refuses them. */
export async function admitCaller(
  db: Db,
  request: FastifyRequest,
): Promise<void> {
  request.caller = await identifyCaller(db, request);
  const { access = 'signedIn' } = request.routeOptions.config;
  if (!isAdmitted(request.caller, access)) {
    throw new HttpError(403, 'notPermitted');
  }
}

/** Every route needs a token unless its `config.access` says otherwise. */
export function guardRoutes(app: App): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    if (!request.is404 && !isPublic(request)) {
      await admitCaller(app.db, request);
    }
  });
}

/** The caller's workshop, by which every workshop query filters. */
export function workshopIdOf(request: FastifyRequest): string {
  if (!request.caller.workshopId) {
    throw new HttpError(403, 'workshopNotSetUp');
  }
  return request.caller.workshopId;
}
