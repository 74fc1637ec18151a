import { setTimeout as pause } from 'node:timers/promises';
import { lockedTransaction } from '../../server/src/database/locks';

/** Runs `work` as a long write of the actor's would, with their account locked. */
export function whileLocked(server, actor, work) {
  return lockedTransaction(server.db, { userIds: [actor.user.id] }, work);
}

export async function untilAWriteWaits(server) {
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`;
  while (!(await server.db.run(waiting))) {
    await pause(5);
  }
}
