import { AccountQueues } from './AccountQueues';
import type { App } from './types';

const READS = { running: 4, waiting: 300 };

/** Keeps one account's burst of reads from filling the pool, or the heap with answers. */
export function queueReads(app: App): void {
  const queues = new AccountQueues(READS);

  app.addHook('onRoute', route => {
    const { method, handler, config: { access, heavy, held } = {} } = route;
    if (
      (method === 'GET' || method === 'HEAD') &&
      access !== 'public' &&
      !heavy &&
      !held
    ) {
      route.handler = function (request, reply) {
        return queues.run(request.caller, async () =>
          handler.call(this, request, reply),
        );
      };
    }
  });
}
