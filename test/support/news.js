import { setTimeout as pause } from 'node:timers/promises';

export async function cursorOf(actor) {
  return (await actor.get('/activity')).cursor;
}

/** The areas that `actor` is told to read again because of `change`. */
export async function areasAfter(actor, change) {
  const cursor = await cursorOf(actor);
  await change();
  return (await actor.get(`/activity?after=${cursor}`)).areas;
}

/** Leaves a request waiting, for longer than a test may take. */
export async function startWaiting(actor) {
  const cursor = await cursorOf(actor);
  const reply = actor.try('GET', `/activity?after=${cursor}&wait=120`);
  // Nothing shows from outside that the server has begun to hold it.
  await actor.get('/activity');
  await pause(50);
  return { cursor, reply };
}
