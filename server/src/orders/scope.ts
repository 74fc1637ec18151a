import type { FastifyRequest } from 'fastify';
import { workshopIdOf } from '../http/access';

/** The orders that a caller may see and change. */
export interface OrderScope {
  workshopId: string;
  /** Set for a mechanic, who has only the orders assigned to them. */
  mechanicId: string | null;
}

export function orderScopeOf(request: FastifyRequest): OrderScope {
  const { id, role } = request.caller;
  return {
    workshopId: workshopIdOf(request),
    mechanicId: role === 'mechanic' ? id : null,
  };
}

/** Holds `orders o` to a scope whose two ids are `$1` and `$2`. */
export const IN_SCOPE =
  'o.workshop_id = $1 AND ($2::uuid IS NULL OR o.mechanic_id = $2)';

export const IS_OPEN = `o.status NOT IN ('delivered', 'cancelled')`;
