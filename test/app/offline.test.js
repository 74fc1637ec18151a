import { screen, waitFor } from '@testing-library/react-native';
import {
  fill,
  openApp,
  returnToForeground,
  see,
  server,
  tap,
  waitUntilGone,
} from '../support/app';
import {
  newAdmin,
  newCustomer,
  newMechanic,
  newOrder,
} from '../support/builders';

let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

const everythingOn = phone => [...phone.stored.values()].join();
const untilStored = (phone, text) =>
  waitFor(() => expect(everythingOn(phone)).toContain(text));
const untilForgotten = (phone, text) =>
  waitFor(() => expect(everythingOn(phone)).not.toContain(text));

test('the app starts offline, signed in, with its last lists under a banner', async () => {
  await newOrder(admin, await newCustomer(admin));
  const phone = await openApp({ as: admin, tab: 'Orders' });
  await untilStored(phone, 'Le suena la cadena');
  await phone.network.setOnline(false);

  await openApp({ phone });
  await tap('Orders');
  expect(await see(/Muñoz/)).toBeVisible();
  expect(await see('You are offline. Lists are read-only.')).toBeVisible();
});

test('everything that the phone stores carries its format', async () => {
  await newCustomer(admin);
  const phone = await openApp({ as: admin });
  await untilStored(phone, 'Muñoz');
  const formats = [...phone.stored.values(), phone.keychain].map(
    value => JSON.parse(value).format,
  );
  expect(new Set(formats)).toEqual(new Set([1, 2]));
});

describe('of three queued customers, when the server refuses the second', () => {
  async function register(name, plate) {
    await tap('New customer');
    await fill('Name', name);
    await fill('Phone', '300 555 0111');
    await fill('Plate', plate);
    await fill('Brand', 'AKT');
    await fill('Model', 'NKD 125');
    await tap(/consents/);
    await tap('Register');
    await see(/only on your phone so far/);
    await tap('Back');
  }

  async function namesInTheBook() {
    return (await admin.get('/customers')).items.map(({ name }) => name);
  }

  beforeEach(async () => {
    const phone = await openApp({ as: admin });
    await phone.network.setOnline(false);
    await register('Ana Gil', 'AAA11A');
    await register('Beto Ruiz', 'KDT40F');
    await register('Caro Díaz', 'CCC33C');
    await newCustomer(admin, { name: 'José Muñoz' });
    await phone.network.setOnline(true);
    await tap('1 change was not applied');
    await waitUntilGone('Waiting');
  });

  test('the other two are saved, and one notice says why', async () => {
    expect(await namesInTheBook()).toEqual([
      'Ana Gil',
      'Caro Díaz',
      'José Muñoz',
    ]);
    expect(
      await see('KDT40F is already registered to José Muñoz.'),
    ).toBeVisible();
  });

  test('the refused one is corrected without typing it again', async () => {
    await tap('Correct');
    await fill('Plate', 'KDT41F');
    await tap('Register');
    await waitFor(async () =>
      expect(await namesInTheBook()).toContain('Beto Ruiz'),
    );
  });
});

describe("a mechanic's phone forgets the customers", () => {
  let mechanic, phone;

  beforeEach(async () => {
    await newCustomer(admin);
    mechanic = await newMechanic(admin, { canCreateOrders: true });
    phone = await openApp({ as: mechanic });
    await untilStored(phone, 'Muñoz');
  });

  test('at the next contact after losing the permission', async () => {
    const { id, permissions } = mechanic.user;
    await admin.put(`/team/${id}/permissions`, {
      ...permissions,
      canCreateOrders: false,
    });
    await returnToForeground();
    await untilForgotten(phone, 'Muñoz');
    await waitFor(() =>
      expect(screen.queryByRole('tab', { name: 'Customers' })).toBeNull(),
    );
  });

  test('at the next contact after being deactivated', async () => {
    await admin.put(`/team/${mechanic.user.id}/active`, { active: false });
    await returnToForeground();
    await untilForgotten(phone, 'Muñoz');
    expect(
      await see('Your workshop has deactivated this account.'),
    ).toBeVisible();
  });
});
