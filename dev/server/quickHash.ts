import { hash } from '@node-rs/argon2';
import type { PasswordHasher } from '../../server/src/accounts/passwords';

/** Argon2 at its lowest cost, for tests that open thousands of accounts. */
export const quickHash: PasswordHasher = password =>
  hash(password, { memoryCost: 8, timeCost: 1 });
