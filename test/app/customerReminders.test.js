import { waitFor } from '@testing-library/react-native';
import { openApp, see, tap } from '../support/app';
import {
  bookAtCounter,
  inTwoDays,
  newAlwaysOpen,
  reread,
} from '../support/appointments';
import { newCustomer } from '../support/builders';
import { fakePhoneDate } from '../support/phoneDate';
import { server } from '../support/runtime';

fakePhoneDate();

let admin, phone, appointment;

beforeAll(() =>
  jest.setSystemTime(Date.parse(inTwoDays('17:00')) - 86_400_000),
);

beforeEach(async () => {
  admin = await newAlwaysOpen(server);
  appointment = await bookAtCounter(
    admin,
    await newCustomer(admin),
    inTwoDays('09:00'),
  );
  phone = await openApp({ as: admin });
  await tap(/Remind tomorrow’s customers/);
});

test('one tap writes to a customer with their first name, the time and the plate', async () => {
  await tap(/José Andrés/);

  await see('Written to');
  expect(decodeURIComponent(phone.opened[0])).toMatch(
    /wa\.me\/573105550142.*Hello, José\. .*tomorrow at 9:00.*KDT40F/,
  );
});

test('a customer who is written to without a signal is marked once it is back', async () => {
  await see('Tap to write');
  await phone.network.setOnline(false);
  await tap(/José Andrés/);
  await see('Written to');

  await phone.network.setOnline(true);

  await waitFor(async () =>
    expect((await reread(admin, appointment)).isReminded).toBe(true),
  );
});
