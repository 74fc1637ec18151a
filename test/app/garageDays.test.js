import { bogotaDay } from '@guaya/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { checkInBackground } from '../../src/runtime/noticeCheck';
import { openApp, see, tap } from '../support/app';
import { daysAgo, newRider, openGarage } from '../support/garage';
import { fakePhoneDate } from '../support/phoneDate';
import { startRuntime } from '../support/runtime';

// The dates start years back, because the server refuses a service dated after
// its own today.
fakePhoneDate();

const untilStored = (phone, key) =>
  waitFor(() => expect(phone.stored.get(key)).toContain('HJK21E'));

test('a service saved at 21:00 on 1 March is shown as 1 March', async () => {
  jest.setSystemTime(new Date('2023-03-01T21:00:00-05:00'));
  await openGarage(await newRider());
  await tap(/Yamaha FZ 150/);
  await tap('Add service');
  await tap('Brakes');
  await tap('Save');
  expect(await see('1 Mar 2023 · 10.000 km')).toBeVisible();
});

test('reopened offline 84 days on, it is due soon and is not announced a second time', async () => {
  jest.setSystemTime(new Date('2023-04-01T10:00:00-05:00'));
  const phone = await openGarage(await newRider());
  await untilStored(phone, 'user/queries');
  await phone.network.setOnline(false);

  jest.setSystemTime(new Date('2023-06-24T10:00:00-05:00'));
  await openApp({ phone });
  await see('Due soon');
  expect(phone.notifier.shown).toEqual([]);
});

describe('with the app closed since the day of the last oil change', () => {
  let rider;
  let phone;

  function goForward(days, time) {
    jest.setSystemTime(new Date(`${daysAgo(-days)}T${time}:00-05:00`));
  }

  async function wakeInBackground() {
    await checkInBackground(await startRuntime(phone));
  }

  async function changeOilElsewhere() {
    await rider.post(`${rider.motorcyclePath}/records`, {
      type: 'oil',
      date: daysAgo(0),
      km: 10_000,
    });
    await wakeInBackground();
  }

  const pendingDays = () =>
    [...phone.notifier.pending.values()].map(({ at }) => bogotaDay(at));

  beforeEach(async () => {
    rider = await newRider();
    phone = await openGarage(rider);
    await untilStored(phone, 'user/queries');
    await untilStored(phone, 'user/careAlerts');
    await screen.unmountAsync();
  });

  test('an oil change logged elsewhere moves the notifications', async () => {
    goForward(80, '15:00');
    await changeOilElsewhere();
    expect(pendingDays()).toEqual([daysAgo(-83), daysAgo(-90)]);
  });

  test('opening it on what it last showed raises no false alarm', async () => {
    goForward(80, '15:00');
    await changeOilElsewhere();
    goForward(15, '15:00');
    await phone.network.setOnline(false);
    await openApp({ phone });
    await see('Yamaha FZ 150');
    await phone.network.setOnline(true);
    await see('OK');
    expect(phone.notifier.shown).toEqual([]);
  });

  test("a check after midnight leaves the day's notification for the morning", async () => {
    goForward(83, '00:15');
    await wakeInBackground();
    expect(pendingDays()).toContain(daysAgo(0));
  });
});
