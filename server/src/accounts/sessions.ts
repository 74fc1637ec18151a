import type { SignedIn, User } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { randomBytes } from 'node:crypto';
import { DAY, later } from '../clock';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import { fingerprint } from '../secrets';
import { signAccessToken } from './accessTokens';
import {
  extendSession,
  findCaller,
  insertSession,
  isOfDeletedAccount,
  type Caller,
} from './queries';

const IDLE_SESSION_LIFETIME = 90 * DAY;

function admit(caller: Caller | undefined): Caller {
  if (!caller) {
    throw new HttpError(401, 'notSignedIn');
  }
  if (!caller.active) {
    throw new HttpError(401, 'deactivated');
  }
  return caller;
}

/** Reads role and permissions from the database, so a change applies at once. */
export async function identifyCaller(
  db: Db,
  { token }: FastifyRequest,
): Promise<Caller> {
  return admit(token ? await findCaller(db, token.sessionId) : undefined);
}

export async function openSession(app: App, user: User): Promise<SignedIn> {
  const refreshToken = randomBytes(32).toString('base64url');
  const { id } = await insertSession(
    app.db,
    user.id,
    fingerprint(refreshToken),
    later(app.clock(), IDLE_SESSION_LIFETIME),
  );
  return {
    accessToken: signAccessToken(app, { userId: user.id, sessionId: id }),
    refreshToken,
    user,
  };
}

/** The refresh token stays the same, so a lost reply signs nobody out. */
export async function renewSession(
  app: App,
  refreshToken: string,
): Promise<SignedIn> {
  const now = app.clock();
  const hash = fingerprint(refreshToken);
  const caller = await extendSession(
    app.db,
    hash,
    now,
    later(now, IDLE_SESSION_LIFETIME),
  );
  if (!caller && (await isOfDeletedAccount(app.db, hash))) {
    throw new HttpError(401, 'accountDeleted');
  }
  const user = admit(caller);
  return {
    accessToken: signAccessToken(app, {
      userId: user.id,
      sessionId: user.sessionId,
    }),
    refreshToken,
    user,
  };
}
