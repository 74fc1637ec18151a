import { later, MINUTE } from '../clock';
import type { Db } from '../database/db';
import { fingerprint } from '../secrets';
import { HttpError } from './HttpError';
import type { App } from './types';

const WINDOW = 15 * MINUTE;

/** Counts one more under `key`, and answers how many there are in its window. */
export async function countAttempt(
  db: Db,
  key: string,
  now: Date,
  windowMs: number,
): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    `INSERT INTO attempts AS a VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       count = CASE WHEN a.expires_at <= $2 THEN 1 ELSE a.count + 1 END,
       expires_at = CASE WHEN a.expires_at <= $2 THEN $3 ELSE a.expires_at END
     RETURNING count`,
    [fingerprint(key), now, later(now, windowMs)],
  );
  return count;
}

/**
 * Runs a guess at a password or code, unless too many under `key` have failed.
 * It is counted before it runs, so simultaneous guesses cannot slip past.
 * Call it outside any transaction, or a failure would roll its count back.
 */
export async function throttled<Result>(
  app: App,
  key: string,
  guess: () => Promise<Result>,
  maxFailures: number = 10,
): Promise<Result> {
  const count = await countAttempt(app.db, key, app.clock(), WINDOW);
  const uncount = (): Promise<number> =>
    app.db.run('UPDATE attempts SET count = count - 1 WHERE key_hash = $1', [
      fingerprint(key),
    ]);

  if (count > maxFailures) {
    await uncount();
    throw new HttpError(429, 'tooManyAttempts');
  }
  const result = await guess();
  await uncount();
  return result;
}

export async function forgetAttempts(db: Db, key: string): Promise<void> {
  await db.run('DELETE FROM attempts WHERE key_hash = $1', [fingerprint(key)]);
}
