import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { fill, openApp, see, server, tap, waitUntilGone } from '../support/app';
import {
  bookAtCounter,
  inTwoDays,
  newAlwaysOpen,
} from '../support/appointments';
import { newCustomer, newMechanic, newOrder } from '../support/builders';
import { newLuz } from '../support/customers';
import { moveTo } from '../support/orders';
import {
  listed,
  openCustomers,
  searchFor,
  seeProfileOf,
} from '../support/search';

let admin, jose;

beforeEach(async () => {
  admin = await newAlwaysOpen(server);
  jose = await newCustomer(admin);
});

describe('similar customers', () => {
  test('follow the matches under their own heading, offline too', async () => {
    await newLuz(admin);
    const phone = await openCustomers(admin);
    await phone.network.setOnline(false);

    await searchFor('luz pena');

    await see('Similar customers');
    expect(listed(/. Peña$|^Similar/)).toEqual([
      'Luz Peña',
      'Similar customers',
      jose.name,
    ]);
  });

  test('are offered by the registration form before a duplicate is made', async () => {
    await newLuz(admin);
    await openCustomers(admin);
    await tap('Register customer');

    await fill('Name', 'Luz Marina Peña');

    await see(/may be registered already/);
    expect(await see('Luz Peña')).toBeVisible();
  });

  test('come from the server until the phone has its copy', async () => {
    const phone = fakePhone();
    phone.network.fault = request =>
      request === 'GET /customers/changes' && 'timeOut';
    await openApp({ as: admin, phone, tab: 'CustomerBook' });

    await searchFor('ktd40f');
    await see('Similar customers');
    await tap(/José Andrés/);

    expect(await seeProfileOf(jose)).toBeVisible();
  });
});

describe('a result', () => {
  test('tells a mechanic that someone else’s order is ready, and when the customer came and is due', async () => {
    await moveTo(admin, await newOrder(admin, jose), 'ready');
    await bookAtCounter(admin, jose, inTwoDays('09:00'));

    await openCustomers(await newMechanic(admin, { canCreateOrders: true }));

    expect(
      await screen.findByRole('button', { name: /José Andrés/ }),
    ).toHaveTextContent(/Ready.*Last visit: .*Appointment: .*9:00/);
  });
});

test('an order opened offline puts its motorcycle in the shop, at the top of the record', async () => {
  const phone = await openCustomers(admin);
  await phone.network.setOnline(false);
  await tap(/José Andrés/);
  await tap('New order');
  await fill('Km in', '12000');
  await fill('Complaint', 'No prende');
  await tap('Create order');
  await see('Order, no number yet');

  await tap('Back');

  expect(await see('In the shop')).toBeVisible();
});

describe('the filter for those in the shop', () => {
  beforeEach(async () => {
    await newLuz(admin);
    await newOrder(admin, jose);
    await openCustomers(admin);
    await tap(/^In the shop now/);
    await waitUntilGone('Luz Peña');
  });

  test('leaves only them', () => {
    expect(listed(/Peña$/)).toEqual([jose.name]);
  });

  test('offers to search everyone, not to register someone whom it hides', async () => {
    await searchFor('luz');
    await tap('Search everyone');

    expect(await see('Luz Peña')).toBeVisible();
  });
});

describe('a fleet of eleven', () => {
  const platesShown = () =>
    screen
      .getAllByLabelText(/^Plate FLT/)
      .map(({ props }) => props['aria-label'].slice(-6));

  beforeEach(async () => {
    const motorcycles = Array.from({ length: 11 }, (_, n) => ({
      plate: `FLT${20 - n}A`,
      brand: 'AKT',
      model: 'NKD 125',
      color: n === 0 ? 'Roja' : 'Negra',
    }));
    await newLuz(admin, { motorcycles });
    await openCustomers(admin);
    await tap(/Luz Peña/);
    await see('Show all 11 motorcycles');
  });

  test('shows its first few by plate', () => {
    expect(platesShown()).toEqual(['FLT10A', 'FLT11A', 'FLT12A']);
  });

  test('is searched in a booking, and leaves only the one chosen', async () => {
    await tap('Book a time');
    await fill('Plate, line or colour', 'roja');
    await tap(/NKD 125/);

    await see('Choose another motorcycle');
    expect(platesShown()).toEqual(['FLT20A']);
  });
});
