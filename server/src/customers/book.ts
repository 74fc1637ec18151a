import type { CustomerAnswer, CustomerMotorcycle } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/db';
import { workshopIdOf } from '../http/access';
import { Refusal } from '../http/refusal';
import { write } from '../http/writes';
import { findCustomer, findMergedInto, lockBook } from './queries';

/** One workshop's customers, as one request sees them. */
export interface Book {
  db: Db;
  workshopId: string;
  now: Date;
}

export function bookOf(request: FastifyRequest): Book {
  const { db, clock } = request.server;
  return { db, workshopId: workshopIdOf(request), now: clock() };
}

/** A write with the caller's book locked, so that what it reads stays true. */
export function writeBook<Result>(
  request: FastifyRequest,
  work: (book: Book) => Promise<Result>,
): Promise<Result> {
  const book = bookOf(request);
  return write(request, async db => {
    await lockBook(db, book.workshopId);
    return work({ ...book, db });
  });
}

export async function customerIn(
  { db, workshopId }: Book,
  id: string,
): Promise<CustomerAnswer> {
  const customer = await findCustomer(db, workshopId, id);
  if (customer) {
    return customer;
  }
  const details = await findMergedInto(db, workshopId, id);
  throw details
    ? new Refusal(404, 'customerMerged', { details })
    : new Refusal(404, 'notFound');
}

export async function motorcycleIn(
  book: Book,
  { id, motorcycleId }: { id: string; motorcycleId: string },
): Promise<CustomerMotorcycle> {
  const { motorcycles } = await customerIn(book, id);
  const motorcycle = motorcycles.find(theirs => theirs.id === motorcycleId);
  if (!motorcycle) {
    throw new Refusal(404, 'notFound');
  }
  return motorcycle;
}
