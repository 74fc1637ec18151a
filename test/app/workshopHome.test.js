import { screen, waitFor } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { openApp, see, server, tap } from '../support/app';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
} from '../support/builders';
import { moveTo } from '../support/orders';

let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

test('a new workshop is shown what to get ready', async () => {
  await openApp({ as: admin });
  await tap(/Add your logo and signature/);
  expect(await see('Gallery')).toBeVisible();
});

test('the first steps lead to the customer import', async () => {
  await openApp({ as: admin });

  await tap(/Bring in your customers/);

  expect(
    await screen.findByRole('heading', { name: 'Import customers' }),
  ).toBeVisible();
});

describe('with order 1 delivered and order 2 open', () => {
  beforeEach(async () => {
    const customer = await newCustomer(admin);
    await moveTo(admin, await newOrder(admin, customer), 'delivered');
    await newOrder(admin, customer);
  });

  test.each([
    [/Today’s income/, /Order #1/],
    [/This month’s income/, /Order #1/],
    [/Open orders/, /Order #2/],
  ])('the tile %s lists %s alone', async (tile, order) => {
    await openApp({ as: admin });
    await tap(tile);
    await see(order);
    expect(screen.getAllByText(/Order #/)).toHaveLength(1);
  });

  test('a mechanic with the permission sees the income', async () => {
    await openApp({ as: await newMechanic(admin, { canSeeIncome: true }) });
    expect(
      await screen.findByRole('button', { name: /This month’s income/ }),
    ).toHaveTextContent(/40\.000/);
  });
});

test("the tile of today's appointments opens the agenda", async () => {
  await openApp({ as: admin });
  await tap(/Today’s appointments/);
  expect(screen.getByRole('tab', { name: 'Agenda' })).toBeSelected();
});

test("a mechanic's tile of critical stock lists the low items alone", async () => {
  await newItem(admin, { sku: 'A', name: 'Aceite', qty: 9 });
  await newItem(admin, { sku: 'B', name: 'Bujía', qty: 1 });
  await openApp({ as: await newMechanic(admin) });
  await tap(/Critical stock/);
  await see('Bujía');
  expect(screen.queryAllByText('Aceite')).toHaveLength(0);
});

test('a mechanic who cannot create orders gets no search and no new order', async () => {
  await openApp({ as: await newMechanic(admin) });
  await see('Open orders');
  expect(screen.queryAllByRole('searchbox')).toHaveLength(0);
  expect(screen.queryAllByText('New order')).toHaveLength(0);
});

test('blocked notifications are pointed out', async () => {
  const phone = fakePhone();
  phone.notifier.permission = 'blocked';

  await openApp({ as: admin, phone });

  expect(await see(/notifications/i)).toBeVisible();
});

describe('someone at the counter', () => {
  let counter;

  beforeEach(async () => {
    counter = await newMechanic(admin, { canManageAppointments: true });
  });

  test("sees the day's appointments, and can register a customer", async () => {
    await openApp({ as: counter });

    expect(await see('No appointments left today')).toBeVisible();
    expect(await see('New customer')).toBeVisible();
  });

  test("sees none of the admin's income, first steps or new order", async () => {
    await openApp({ as: counter });

    await see('Today’s appointments');

    expect(
      screen.queryAllByText(/income|Get your workshop ready|New order/),
    ).toHaveLength(0);
  });
});

describe('Share my workshop', () => {
  async function share(phone) {
    await tap('Share my workshop');
    await waitFor(() => expect(phone.shared).toHaveLength(1));
    return phone.shared[0];
  }

  test('gives its name, address, hours, next free times and phone', async () => {
    const text = await share(await openApp({ as: admin }));

    expect(text).toMatch(
      /^Motos La 70\nCarrera 70 # 44-21, Medellín\n.*Monday to Saturday: 8:00.*Next free times:\n• .*604 555 0170/s,
    );
  });

  test('does without the free times when there is no signal', async () => {
    const phone = await openApp({ as: admin });
    await see('Motos La 70');
    await phone.network.setOnline(false);

    expect(await share(phone)).toMatch(/Sunday: Closed\n\nTo book/);
  });
});
