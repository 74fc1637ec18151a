import { later, MINUTE } from '../clock';
import { fingerprint } from '../secrets';
import { HttpError } from './HttpError';
import type { App } from './types';

const WINDOW = 15 * MINUTE;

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
  const now = app.clock();
  const keyHash = fingerprint(key);
  const { count } = await app.db.one<{ count: number }>(
    `INSERT INTO attempts AS a VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       count = CASE WHEN a.expires_at <= $2 THEN 1 ELSE a.count + 1 END,
       expires_at = CASE WHEN a.expires_at <= $2 THEN $3 ELSE a.expires_at END
     RETURNING count`,
    [keyHash, now, later(now, WINDOW)],
  );
  const uncount = (): Promise<number> =>
    app.db.run('UPDATE attempts SET count = count - 1 WHERE key_hash = $1', [
      keyHash,
    ]);

  if (count > maxFailures) {
    await uncount();
    throw new HttpError(429, 'tooManyAttempts');
  }
  const result = await guess();
  await uncount();
  return result;
}
