import { HttpError } from './HttpError';
import type { App } from './types';

const versionOrder = new Intl.Collator('en', { numeric: true });

/** Turns away an app that is too old. Other programs send no version, and pass. */
export function requireAppVersion(app: App, minimum: string): void {
  app.addHook('onRequest', async ({ headers }) => {
    const version = String(headers['guaya-version'] ?? minimum);
    if (versionOrder.compare(version, minimum) < 0) {
      throw new HttpError(426, 'updateRequired');
    }
  });
}
