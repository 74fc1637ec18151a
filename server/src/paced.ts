import { performance } from 'node:perf_hooks';
import { setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';

const MAX_REST_MS = 2_000;
const inTurn = pLimit(1);

/** Rests after the work for as long as the process was busy with it, which leaves others half of the time. */
export async function withRest<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  const before = performance.eventLoopUtilization();
  const result = await work();
  await pause(
    Math.min(performance.eventLoopUtilization(before).active, MAX_REST_MS),
  );
  return result;
}

/** Runs one step of a long job. All such jobs together take one connection. */
export function paced<Result>(step: () => Promise<Result>): Promise<Result> {
  return inTurn(() => withRest(step));
}
