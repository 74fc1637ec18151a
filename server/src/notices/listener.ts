import { setTimeout as pause } from 'node:timers/promises';
import { Client, type ClientConfig } from 'pg';

const RECONNECT_MS = 1_000;
const HEARTBEAT_MS = 15_000;

interface ListenerEvents {
  /** Whatever was announced before this moment may have gone unheard. */
  onListening(): void;
  onChange(audience: string): void;
  onLost(error: Error): void;
}

/** Ends only by throwing: when the connection is lost, or `stop` is aborted. */
async function listenOnce(
  config: ClientConfig,
  events: ListenerEvents,
  stop: AbortSignal,
): Promise<never> {
  const client = new Client({ ...config, application_name: 'guaya listener' });
  const lost = new AbortController();
  const signal = AbortSignal.any([stop, lost.signal]);
  client.on('error', error => lost.abort(error));
  client.on('notification', ({ payload = '' }) => events.onChange(payload));
  try {
    await client.connect();
    await client.query('LISTEN changes');
    events.onListening();
    for (;;) {
      await pause(HEARTBEAT_MS, null, { signal });
      // A connection that a firewall has dropped stays silent until it is used.
      await client.query('SELECT 1');
    }
  } catch (error) {
    throw lost.signal.reason ?? error;
  } finally {
    await client.end();
  }
}

/** Keeps one connection, outside the pool, listening until `stop` is aborted. */
export async function listenForChanges(
  config: ClientConfig,
  events: ListenerEvents,
  stop: AbortSignal,
): Promise<void> {
  while (!stop.aborted) {
    const error = await listenOnce(config, events, stop).catch(
      (cause: Error) => cause,
    );
    if (!stop.aborted) {
      events.onLost(error);
      await pause(RECONNECT_MS);
    }
  }
}
