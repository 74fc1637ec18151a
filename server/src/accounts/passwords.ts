import type { Credentials } from '@guaya/domain';
import { hash, verify } from '@node-rs/argon2';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError';
import { addressOf } from '../http/rateLimits';
import { throttled } from '../http/throttle';
import type { App } from '../http/types';
import { findUser, findUserByEmail, type StoredUser } from './queries';

export type PasswordHasher = (password: string) => Promise<string>;

/** Argon2id at the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** From all addresses together. One address alone cannot lock the account's owner out. */
const MAX_FAILURES_AN_ACCOUNT = 50;

/** Throws `refusal` unless they match. */
export async function userWithPassword(
  request: FastifyRequest,
  { email, password }: Credentials,
  refusal: HttpError = new HttpError(401, 'wrongCredentials'),
): Promise<StoredUser> {
  const app: App = request.server;
  const user = await findUserByEmail(app.db, email);

  async function guess(): Promise<StoredUser> {
    if (!user) {
      // Takes as long as a real check, so timing does not tell who has an account.
      await app.hashPassword(password);
      throw refusal;
    }
    if (!(await verify(user.passwordHash, password))) {
      throw refusal;
    }
    return user;
  }

  // Counted by hash, so that a new password starts afresh and a new e-mail does not.
  const account = `password ${user?.passwordHash ?? email}`;
  return throttled(app, `${account} from ${addressOf(request)}`, () =>
    throttled(app, account, guess, MAX_FAILURES_AN_ACCOUNT),
  );
}

/** Counted by session, so that nobody else's guesses can stop a signed-in user. */
export async function checkOwnPassword(
  { server, caller }: FastifyRequest,
  password: string,
): Promise<void> {
  const user = await findUser(server.db, caller.id);
  await throttled(server, `password in ${caller.sessionId}`, async () => {
    if (!user || !(await verify(user.passwordHash, password))) {
      throw HttpError.ofField(401, 'password', 'wrongPassword');
    }
  });
}
