import type { Credentials, User } from '@guaya/domain';
import { hash, verify } from '@node-rs/argon2';
import type { Db } from '../database/db';
import type { HttpError } from '../http/HttpError';
import { resetAttempts, throttled } from '../http/throttle';
import type { App } from '../http/types';
import { findUserByEmail } from './queries';

export type PasswordHasher = (password: string) => Promise<string>;

/** Argon2id at the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

function guessesAt(account: string): string {
  return `password ${account}`;
}

/** Throws `refusal` unless they match. Every route shares one count of guesses. */
export async function userWithPassword(
  app: App,
  { email, password }: Credentials,
  refusal: HttpError,
): Promise<User & { active: boolean }> {
  const user = await findUserByEmail(app.db, email);
  // Counted by id, or changing the e-mail would start the count again.
  return throttled(app, guessesAt(user?.id ?? email), async () => {
    if (!user) {
      // Takes as long as a real check, so timing does not tell who has an account.
      await app.hashPassword(password);
      throw refusal;
    }
    if (!(await verify(user.passwordHash, password))) {
      throw refusal;
    }
    return user;
  });
}

export function resetPasswordAttempts(db: Db, userId: string): Promise<void> {
  return resetAttempts(db, guessesAt(userId));
}
