import { bogotaDay } from '@guaya/domain';
import { waitFor } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { openApp, see, server, tap } from '../support/app';
import { newMotorcycle, newOwner } from '../support/builders';
import { daysAgo, enterMileage, newRider, openGarage } from '../support/garage';

const DUE_SOON = 'HJK21E: maintenance due soon';
const OVERDUE = 'HJK21E: maintenance overdue';
const inDays = days => daysAgo(-days);
let phone;

beforeEach(() => {
  phone = fakePhone();
});

const shownTitles = () => phone.notifier.shown.map(({ title }) => title);
const pending = () =>
  [...phone.notifier.pending.values()].map(({ at, title }) => [
    bogotaDay(at),
    title,
  ]);
const waitForPending = count =>
  waitFor(() => expect(pending()).toHaveLength(count));
const waitForShown = title =>
  waitFor(() => expect(shownTitles()).toContain(title));

async function reopenApp() {
  await waitFor(() =>
    expect(phone.stored.get('user/queries')).toContain('HJK21E'),
  );
  await openApp({ phone });
  await see('Yamaha FZ 150');
}

test('oil at 9,800 and now 13,000 stays overdue over two reopenings, with one notification', async () => {
  await openGarage(await newRider({ currentKm: 13_000 }), phone);
  await reopenApp();
  await reopenApp();
  expect(await see('Overdue')).toBeVisible();
  expect(shownTitles()).toEqual([OVERDUE]);
});

test('changes that come with time are scheduled ahead', async () => {
  await openGarage(await newRider(), phone);
  await waitForPending(2);
  expect(pending()).toEqual([
    [inDays(83), DUE_SOON],
    [inDays(90), OVERDUE],
  ]);
});

test('a second change in a day waits for tomorrow', async () => {
  await openGarage(await newRider({ currentKm: 12_600 }), phone);
  await enterMileage('13000');
  await waitFor(() => expect(pending()).toEqual([[inDays(1), OVERDUE]]));
  expect(shownTitles()).toEqual([DUE_SOON]);
});

test('an oil change moves the notifications that were scheduled', async () => {
  await openGarage(await newRider({ lastOilDate: daysAgo(40) }), phone);
  await tap(/Yamaha FZ 150/);
  await tap('Add an oil change');
  await tap('Save');
  await waitFor(() =>
    expect(pending().map(([day]) => day)).toEqual([inDays(83), inDays(90)]),
  );
});

test('deleting a motorcycle withdraws its notifications', async () => {
  await openGarage(await newRider(), phone);
  await waitForPending(2);
  await tap(/Yamaha FZ 150/);
  await tap('Edit motorcycle');
  await tap('Delete motorcycle');
  await tap('Delete');
  await waitFor(() => expect(pending()).toEqual([]));
});

test('switching notifications off withdraws those scheduled', async () => {
  await openGarage(await newRider(), phone);
  await waitForPending(2);
  await tap('Menu');
  await tap('Notifications');
  await waitFor(() => expect(pending()).toEqual([]));
});

test('a large garage schedules only its 24 soonest notifications', async () => {
  const rider = await newRider();
  for (let number = 10; number < 22; number++) {
    await newMotorcycle(rider, {
      plate: `ZZZ${number}A`,
      lastOilDate: daysAgo(30),
    });
  }
  await openGarage(rider, phone);
  await waitFor(() => expect(phone.stored.has('user/careAlerts')).toBe(true));
  expect(pending().map(([, title]) => title)).toEqual(
    Array(24).fill(expect.stringMatching(/^ZZZ/)),
  );
});

test('tapping a notification opens its motorcycle', async () => {
  await openGarage(await newRider({ currentKm: 13_000 }), phone);
  await waitForShown(OVERDUE);
  await phone.notifier.tap(phone.notifier.shown[0].id);
  expect(await see('Reminders')).toBeVisible();
});

describe('permission to notify', () => {
  beforeEach(() => {
    jest.spyOn(phone.notifier, 'requestPermission');
  });

  test('is not asked while there is no motorcycle', async () => {
    await openApp({ as: await newOwner(server), phone });
    await see('Add your first motorcycle');
    expect(phone.notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('is asked once, and not at each opening', async () => {
    await openGarage(await newRider(), phone);
    await reopenApp();
    expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });
});
