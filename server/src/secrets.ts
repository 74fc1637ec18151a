import { CODE_ALPHABET } from '@guaya/domain';
import { hash, randomInt } from 'node:crypto';

/** What is stored in place of a token or a code. */
export function fingerprint(secret: string): string {
  return hash('sha256', secret);
}

export function randomCode(length: number): string {
  return Array.from(
    { length },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}
