import { readSettings, type Settings } from '../../server/src/settings';
import { DEV_DATABASE_URL } from './databases';

/** Production's settings with defaults that only development may use. */
export function devSettings(env: NodeJS.ProcessEnv): Settings {
  return readSettings({
    DATABASE_URL: DEV_DATABASE_URL,
    TOKEN_SECRET: 'a secret for development and for nothing else',
    // Demo data, tests and benchmarks all come from one address, fast.
    RATE_LIMIT_PER_MINUTE: '1000000',
    AUTH_RATE_LIMIT_PER_MINUTE: '1000000',
    ...env,
  });
}
