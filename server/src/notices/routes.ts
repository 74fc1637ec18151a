import {
  activityQuerySchema,
  activitySchema,
  type Activity,
} from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import { admitCaller } from '../http/access';
import type { App } from '../http/types';
import { activityOf } from './activity';
import { listenForChanges } from './listener';
import { WaitingRoom, type Wait } from './WaitingRoom';

/** Thousands may be woken at once, and must leave most of the pool to other requests. */
const READS_AT_ONCE = 3;

function hasNews({ notices, areas }: Activity): boolean {
  return notices.length > 0 || areas.length > 0;
}

/** A room that the database wakes, from the server's start until its shutdown. */
function openWaitingRoom(app: App, pool: Pool): WaitingRoom {
  const room = new WaitingRoom();
  const stop = new AbortController();
  let listening: Promise<void> | undefined;
  app.addHook('onListen', async () => {
    listening = listenForChanges(
      pool.options,
      {
        onListening: () => room.wakeAll(),
        onChange: audience => room.wake(audience),
        onLost: ({ stack }) => app.log.warn({ stack }, 'listener lost'),
      },
      stop.signal,
    );
  });
  app.addHook('preClose', async () => {
    room.close();
    stop.abort();
  });
  app.addHook('onClose', async () => listening);
  return room;
}

export function noticesRoutes(app: App, pool: Pool): void {
  const room = openWaitingRoom(app, pool);
  const inTurn = pLimit(READS_AT_ONCE);

  function read({ caller }: FastifyRequest, after?: number): Promise<Activity> {
    return activityOf(app.db, caller, app.clock(), after);
  }

  /** The news may be that the caller was signed out, or given other permissions. */
  async function readAgain(
    request: FastifyRequest,
    after: number,
  ): Promise<Activity> {
    await admitCaller(app.db, request);
    return read(request, after);
  }

  async function awaitNews(
    request: FastifyRequest,
    wait: Wait,
    after?: number,
  ): Promise<Activity> {
    let activity = await read(request, after);
    while (!hasNews(activity) && (await wait.sleep())) {
      activity = await inTurn(readAgain, request, activity.cursor);
    }
    return activity;
  }

  app.get(
    '/activity',
    {
      config: { held: true },
      schema: {
        summary:
          'What waits and what is new, held for up to `wait` seconds until there is news',
        querystring: activityQuerySchema,
        response: { 200: activitySchema },
      },
    },
    (request, reply) => {
      const { caller, query } = request;
      if (!query.wait) {
        return read(request, query.after);
      }
      const audiences = [caller.id, caller.workshopId].filter(
        id => id !== null,
      );
      return room.hold(audiences, query.wait, wait => {
        reply.raw.once('close', () => wait.end());
        return awaitNews(request, wait, query.after);
      });
    },
  );
}
