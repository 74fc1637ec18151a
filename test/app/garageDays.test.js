import { waitFor } from '@testing-library/react-native';
import { openApp, see, tap } from '../support/app';
import { newRider, openGarage } from '../support/garage';

// Only the phone's date is faked, and only ever moved forward: the cache's
// writer sleeps until the clock is past its last write.
beforeAll(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
});
afterAll(() => jest.useRealTimers());

test('a service saved at 21:00 on 1 March is shown as 1 March', async () => {
  jest.setSystemTime(new Date('2026-03-01T21:00:00-05:00'));
  await openGarage(await newRider());
  await tap(/Yamaha FZ 150/);
  await tap('Add service');
  await tap('Brakes');
  await tap('Save');
  expect(await see('1 Mar 2026 · 10.000 km')).toBeVisible();
});

test('reopened offline 84 days on, it is due soon and is not announced a second time', async () => {
  jest.setSystemTime(new Date('2026-04-01T10:00:00-05:00'));
  const phone = await openGarage(await newRider());
  await waitFor(() =>
    expect(phone.stored.get('user/queries')).toContain('HJK21E'),
  );
  await phone.network.setOnline(false);

  jest.setSystemTime(new Date('2026-06-24T10:00:00-05:00'));
  await openApp({ phone });
  await see('Due soon');
  expect(phone.notifier.shown).toEqual([]);
});
