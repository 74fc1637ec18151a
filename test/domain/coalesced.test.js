import { coalesced } from '@guaya/domain';
import { setImmediate as tick } from 'node:timers/promises';

test('calls made during a run share one later run', async () => {
  const events = [];
  const run = coalesced(async () => {
    events.push('begin');
    await tick();
    await tick();
    events.push('end');
  });

  run();
  await tick();
  await Promise.all([run(), run(), run()]);

  expect(events).toEqual(['begin', 'end', 'begin', 'end']);
});

test('a run that fails does not fail the next', async () => {
  const run = coalesced(
    jest.fn().mockRejectedValueOnce(new Error('no signal')),
  );
  await run().catch(() => {});

  await expect(run()).resolves.toBeUndefined();
});
