import type { Side } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { workshopIdOf } from './access';

/** One side of an appointment or an inquiry, at one moment. */
export interface Viewer {
  side: Side;
  /** The owner's id, or the workshop's. */
  id: string;
  now: Date;
}

export function viewerOf(request: FastifyRequest): Viewer {
  const now = request.server.clock();
  return request.caller.role === 'owner'
    ? { side: 'owner', id: request.caller.id, now }
    : { side: 'workshop', id: workshopIdOf(request), now };
}
