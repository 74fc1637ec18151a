import { performance } from 'node:perf_hooks';
import { setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';

const inTurn = pLimit(1);

/**
 * Runs one step of a long job, and then rests for as long as it kept the process
 * busy. Such jobs together take one connection, and under half of the time.
 */
export function paced<Result>(step: () => Promise<Result>): Promise<Result> {
  return inTurn(async () => {
    const before = performance.eventLoopUtilization();
    const result = await step();
    await pause(performance.eventLoopUtilization(before).active);
    return result;
  });
}
