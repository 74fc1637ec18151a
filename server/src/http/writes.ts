import { idSchema } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { DatabaseError } from 'pg';
import { z } from 'zod';
import { DAY, later } from '../clock';
import type { Db } from '../database/db';
import { lockedTransaction, type Parties } from '../database/locks';
import { admitCaller } from './access';
import { HttpError } from './HttpError';
import { parseOrRefuse } from './validation';

const KEY_LIFETIME = 180 * DAY;

/** An account's writes would wait for its lock anyway. Here they hold no connection. */
export const WRITES = { running: 1, waiting: 200 };

const keySchema = z.object({ 'Idempotency-Key': idSchema.optional() });

function idempotencyKeyOf({ headers }: FastifyRequest): string | undefined {
  const given = { 'Idempotency-Key': headers['idempotency-key'] };
  return parseOrRefuse(keySchema, given)['Idempotency-Key'];
}

/** For a route with checks before its `write` that a repeat would fail. */
export async function refuseIfApplied(request: FastifyRequest): Promise<void> {
  const applied = await request.server.db.first(
    'SELECT FROM applied_changes WHERE user_id = $1 AND key = $2',
    [request.caller.id, idempotencyKeyOf(request)],
  );
  if (applied) {
    throw new HttpError(409, 'alreadyApplied');
  }
}

async function claimIdempotencyKey(
  db: Db,
  request: FastifyRequest,
): Promise<void> {
  const key = idempotencyKeyOf(request);
  if (key === undefined) {
    return;
  }
  const claimed = await db.run(
    'INSERT INTO applied_changes VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [request.caller.id, key, later(request.server.clock(), KEY_LIFETIME)],
  );
  if (!claimed) {
    throw new HttpError(409, 'alreadyApplied');
  }
}

/**
 * A transaction with the caller and all their workshops locked, and the caller
 * checked again: they may have been deleted or deactivated while it waited.
 */
export function asCaller<Result>(
  request: FastifyRequest,
  work: (db: Db) => Promise<Result>,
  { userIds = [], workshopIds }: Parties = {},
): Promise<Result> {
  const { caller, server } = request;
  const parties = { userIds: [caller.id, ...userIds], workshopIds };
  return server.writeQueues.run(caller, () =>
    lockedTransaction(server.db, parties, async db => {
      await admitCaller(db, request);
      return work(db);
    }),
  );
}

/** The workshop that an owner books or writes to, perhaps for the first time. */
function workshopInBody({ body }: FastifyRequest): Parties {
  const { workshopId } = (body ?? {}) as { workshopId?: string };
  return { workshopIds: workshopId ? [workshopId] : [] };
}

/**
 * The transaction of a signed-in write. A request that repeats the
 * Idempotency-Key of one that succeeded changes nothing. `strangers` are those
 * whom the write may tie to the caller for the first time.
 */
export function write<Result>(
  request: FastifyRequest,
  work: (db: Db) => Promise<Result>,
  strangers: Parties = workshopInBody(request),
): Promise<Result> {
  return asCaller(
    request,
    async db => {
      await claimIdempotencyKey(db, request);
      return work(db);
    },
    strangers,
  );
}

interface Creation<Created> {
  /** The id made on the phone, if there is one. */
  id: string | undefined;
  /** Looks among the caller's own records only. */
  find(id: string): Promise<Created | undefined>;
  insert(id: string): Promise<unknown>;
}

/** Creates a record. Sending the same id again returns the first result. */
export async function createOnce<Created>(
  db: Db,
  { id = randomUUID(), find, insert }: Creation<Created>,
): Promise<Created> {
  const existing = await find(id);
  if (existing) {
    return existing;
  }
  await insert(id).catch((error: unknown) => {
    const isTaken =
      error instanceof DatabaseError && error.constraint?.endsWith('_pkey');
    throw isTaken ? new HttpError(409, 'idTaken') : error;
  });
  return (await find(id)) as Created;
}

/** Refuses an edit that started from another version of the row. */
export function checkVersion(
  row: { version: number },
  startedFrom: number | undefined,
): void {
  if (startedFrom !== undefined && startedFrom !== row.version) {
    throw new HttpError(409, 'staleVersion');
  }
}
