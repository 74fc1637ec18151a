import { screen } from '@testing-library/react-native';
import { fill, see, tap } from '../support/app';
import {
  bookAtCounter,
  inTwoDays,
  newAlwaysOpen,
} from '../support/appointments';
import { newCustomer } from '../support/builders';
import { fakePhoneDate } from '../support/phoneDate';
import { server } from '../support/runtime';
import { openCustomers } from '../support/search';

fakePhoneDate();

let phone, appointment;

beforeAll(() => jest.setSystemTime(new Date(inTwoDays('08:50'))));

beforeEach(async () => {
  const admin = await newAlwaysOpen(server);
  appointment = await bookAtCounter(
    admin,
    await newCustomer(admin),
    inTwoDays('09:00'),
  );
  phone = await openCustomers(admin);
  await phone.notifier.tap(`appointment:${appointment.id}`);
  await see('Arrived');
  await phone.network.setOnline(false);
});

async function createOrder() {
  await fill('Km in', '12000');
  await tap('Create order');
  await see('Order, no number yet');
  await tap('Back');
}

describe('after "Arrived" without a signal', () => {
  beforeEach(async () => {
    await tap('Arrived');
    await createOrder();
  });

  test('the appointment offers its waiting order in place of "Arrived"', async () => {
    await see('See the order');

    expect(screen.queryByRole('button', { name: 'Arrived' })).toBeNull();
  });

  test('the customer lists the waiting order', async () => {
    await tap('Back');
    await tap(/José Andrés/);

    expect(await see(/Order, no number yet/)).toBeVisible();
  });
});

test('an order opened from the customer without a signal counts as the arrival', async () => {
  await tap(/José Andrés/);
  await tap('New order');
  await tap('Brakes');
  await createOrder();

  await tap('Back');

  expect(await see('See the order')).toBeVisible();
});
