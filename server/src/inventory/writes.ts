import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/db';
import { workshopIdOf } from '../http/access';
import { takeAdvisoryLock, write } from '../http/writes';

/**
 * A workshop's inventory writes run one at a time, so the items and suppliers
 * that an import has matched stay as it found them. Deliveries do not wait
 * here: whatever changes several items locks them in id order, as they do.
 */
export function writeInventory<Result>(
  request: FastifyRequest,
  work: (db: Db, workshopId: string) => Promise<Result>,
): Promise<Result> {
  const workshopId = workshopIdOf(request);
  return write(request, async db => {
    await takeAdvisoryLock(db, `inventory ${workshopId}`);
    return work(db, workshopId);
  });
}
