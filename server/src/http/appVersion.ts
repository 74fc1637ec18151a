import { HttpError } from './HttpError';
import type { App } from './types';

/** Turns away an app that is too old. Other programs send no version, and pass. */
export function requireAppVersion(app: App, minimum: string): void {
  app.addHook('onRequest', async ({ headers }) => {
    const version = String(headers['guaya-version'] ?? minimum);
    if (version.localeCompare(minimum, 'en', { numeric: true }) < 0) {
      throw new HttpError(426, 'updateRequired');
    }
  });
}
