import { hash, verify } from '@node-rs/argon2';

/** Argon2id at the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function passwordMatches(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (!passwordHash) {
    // Takes as long as a real check, so timing does not tell who has an account.
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
