import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import {
  fill,
  openApp,
  returnToForeground,
  see,
  server,
  tap,
  waitUntilGone,
} from '../support/app';
import { newAdmin, newCustomer } from '../support/builders';
import { newLuz } from '../support/customers';
import {
  listed,
  openCustomers,
  restartOffline,
  searchFor,
  seeProfileOf,
} from '../support/search';

let admin, jose;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin);
});

async function registerAll(names) {
  for (const name of names) {
    await newLuz(admin, { name });
  }
}

async function openWithoutCopy() {
  const phone = fakePhone();
  phone.network.fault = request =>
    request === 'GET /customers/changes' && 'timeOut';
  await openApp({ as: admin, phone, tab: 'CustomerBook' });
  return phone;
}

test('a result opens its customer', async () => {
  await openCustomers(admin);
  await searchFor('munoz 0142');
  await tap(/José Andrés/);

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('the plate that matched is marked', async () => {
  await openCustomers(admin);
  await searchFor('KDT4OF');

  expect(
    await screen.findByRole('img', { name: 'Plate KDT40F', selected: true }),
  ).toBeVisible();
});

test('the plate that matched shows even at the end of a fleet', async () => {
  const motorcycles = ['AAA11A', 'BBB22B', 'CCC33C'].map(plate => ({
    plate,
    brand: 'AKT',
    model: 'NKD 125',
  }));
  await newLuz(admin, { motorcycles });
  await openCustomers(admin);
  await searchFor('33c');

  expect(await screen.findByLabelText('Plate CCC33C')).toBeVisible();
});

test('an empty box shows recent customers, then everyone by name', async () => {
  await registerAll([
    'Otto Gil',
    'Ñeco Gil',
    'Ana Gil',
    'Nury Gil',
    'Beto Gil',
  ]);
  await openCustomers(admin);

  expect(listed(/Gil$|^Recent|^Everyone/).slice(0, 9)).toEqual([
    'Recent',
    'Beto Gil',
    'Nury Gil',
    'Ana Gil',
    'Ñeco Gil',
    'Otto Gil',
    'Everyone, A to Z',
    'Ana Gil',
    'Beto Gil',
  ]);
});

test('typing makes no request', async () => {
  const phone = await openCustomers(admin);
  phone.network.requests.length = 0;

  await searchFor('luz');
  await see(/Nobody matches/);

  expect(phone.network.requests).not.toContain('GET /customers');
});

test('an empty book asks for its first customer', async () => {
  await openApp({ as: await newAdmin(server), tab: 'CustomerBook' });

  expect(await see('Register your first customer')).toBeVisible();
});

test('the workshop’s home searches too', async () => {
  await openApp({ as: admin });
  await fill('Customer or plate', 'kdt 40f');
  await tap(/José Andrés/);

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('going back from what a customer was picked for skips the search', async () => {
  await openApp({ as: admin, tab: 'Orders' });
  await tap('New order');
  await tap(/José Andrés/);
  await waitUntilGone('Choose the customer');
  await tap('Back');

  expect(await screen.findByRole('tab', { name: 'Orders' })).toBeSelected();
});

test('a customer registered on another phone is there on returning to the app', async () => {
  await openCustomers(admin);
  await newLuz(admin);
  await returnToForeground();

  expect(await see('Luz Peña')).toBeVisible();
});

test('a customer registered on another phone appears by itself', async () => {
  await openCustomers(admin);

  await newLuz(admin);

  expect(await see('Luz Peña')).toBeVisible();
});

test('an edit made on this phone is in the list on going back', async () => {
  await openCustomers(admin);
  await tap(/José Andrés/);
  await tap('Edit customer');
  await fill('Name', 'José Cano');
  await tap('Save');
  await seeProfileOf({ name: 'José Cano' });
  await tap('Back');

  await see('1 registered');
  expect(await see('José Cano')).toBeVisible();
});

test('until the phone has its copy, a search asks the server', async () => {
  await newLuz(admin);
  await openWithoutCopy();
  await see('Luz Peña');
  await searchFor('munoz');

  await waitUntilGone('Luz Peña');
  expect(await see(jose.name)).toBeVisible();
});

test('offline and without a copy, a search does not claim that nobody matches', async () => {
  const phone = await openWithoutCopy();
  await phone.network.setOnline(false);
  await searchFor('munoz');

  expect(await see(/not on the phone yet/)).toBeVisible();
});

test('maria gives the server’s results offline, after a restart', async () => {
  await registerAll([
    'Mariana Gil',
    'María López',
    'Mario Paz',
    'Ana María Ruiz',
  ]);
  const online = (await admin.get('/customers?q=maria')).items.map(
    ({ name }) => name,
  );
  await restartOffline(await openCustomers(admin));
  await see(jose.name);

  await searchFor('maria');
  await waitUntilGone(jose.name);

  expect(listed(/Mar[ií].* /)).toEqual(online);
  expect(online).toContain('María López');
});
