import type { CustomerAnswer, CustomerMotorcycle } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/db';
import type { Parties } from '../database/locks';
import { workshopIdOf } from '../http/access';
import { HttpError } from '../http/HttpError';
import { write } from '../http/writes';
import { findCustomer, findMergedInto } from './queries';

/** One workshop's customers, as one request sees them. */
export interface WorkshopContext {
  db: Db;
  workshopId: string;
  now: Date;
}

export function workshopContextOf(request: FastifyRequest): WorkshopContext {
  const { db, clock } = request.server;
  return { db, workshopId: workshopIdOf(request), now: clock() };
}

export function writeInWorkshop<Result>(
  request: FastifyRequest,
  work: (context: WorkshopContext) => Promise<Result>,
  strangers?: Parties,
): Promise<Result> {
  const context = workshopContextOf(request);
  return write(request, db => work({ ...context, db }), strangers);
}

export async function getCustomer(
  { db, workshopId }: WorkshopContext,
  id: string,
): Promise<CustomerAnswer> {
  const customer = await findCustomer(db, workshopId, id);
  if (customer) {
    return customer;
  }
  const details = await findMergedInto(db, workshopId, id);
  throw details
    ? new HttpError(404, 'customerMerged', { details })
    : new HttpError(404, 'notFound');
}

export async function getCustomerMotorcycle(
  context: WorkshopContext,
  { id, motorcycleId }: { id: string; motorcycleId: string },
): Promise<CustomerMotorcycle> {
  const { motorcycles } = await getCustomer(context, id);
  const motorcycle = motorcycles.find(theirs => theirs.id === motorcycleId);
  if (!motorcycle) {
    throw new HttpError(404, 'notFound');
  }
  return motorcycle;
}
