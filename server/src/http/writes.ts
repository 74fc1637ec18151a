import { idSchema } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { DatabaseError } from 'pg';
import { DAY, later } from '../clock';
import type { Db } from '../database/db';
import { Refusal } from './refusal';

const KEY_LIFETIME = 180 * DAY;

async function claimIdempotencyKey(
  db: Db,
  request: FastifyRequest,
): Promise<void> {
  const key = request.headers['idempotency-key'];
  if (key === undefined) {
    return;
  }
  if (!idSchema.safeParse(key).success) {
    throw new Refusal(400, 'malformed', {
      fields: { 'Idempotency-Key': 'invalid' },
    });
  }
  const claimed = await db.run(
    'INSERT INTO applied_changes VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [request.caller.id, key, later(request.server.clock(), KEY_LIFETIME)],
  );
  if (!claimed) {
    throw new Refusal(409, 'alreadyApplied');
  }
}

/**
 * The transaction of a signed-in write. A request that repeats the
 * Idempotency-Key of one that succeeded changes nothing.
 */
export function write<Result>(
  request: FastifyRequest,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return request.server.db.transaction(async db => {
    await claimIdempotencyKey(db, request);
    return work(db);
  });
}

/** Makes other transactions that name the same thing wait for this one. */
export async function takeTurn(db: Db, name: string): Promise<void> {
  await db.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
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
  await takeTurn(db, id);
  const existing = await find(id);
  if (existing) {
    return existing;
  }
  await insert(id).catch((error: unknown) => {
    const isTaken =
      error instanceof DatabaseError && error.constraint?.endsWith('_pkey');
    throw isTaken ? new Refusal(409, 'idTaken') : error;
  });
  return (await find(id)) as Created;
}

/** Refuses an edit that started from another version of a locked row. */
export function checkVersion(
  row: { version: number },
  startedFrom: number | undefined,
): void {
  if (startedFrom !== undefined && startedFrom !== row.version) {
    throw new Refusal(409, 'staleVersion');
  }
}
