import {
  decide,
  newConfirmed,
  newRequest,
  newRider,
  wednesday,
} from '../support/appointments';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
  WORKSHOP,
} from '../support/builders';
import { areasAfter } from '../support/news';
import { labor, moveTo, tryToEdit } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

describe('an admin hears of', () => {
  test.each([
    ['customers', () => newCustomer(admin)],
    ['inventory', () => newItem(admin)],
    ['inventory', () => admin.post('/suppliers', { name: 'Repuestos Sur' })],
    ['team', () => newMechanic(admin)],
    ['workshop', () => admin.put('/workshop', { ...WORKSHOP, name: 'La 80' })],
    [
      'appointments',
      async () => newRequest(await newRider(server), admin, wednesday('09:00')),
    ],
  ])('a change to %s', async (area, change) => {
    expect(await areasAfter(admin, change)).toContain(area);
  });

  test("an edit to an order's lines alone", async () => {
    const order = await newOrder(admin, await newCustomer(admin));
    expect(
      await areasAfter(admin, () =>
        tryToEdit(admin, order, { lines: [labor(20_000, 2)] }),
      ),
    ).toContain('orders');
  });

  test('nothing that another workshop does', async () => {
    const other = await newAdmin(server);
    expect(await areasAfter(admin, () => newCustomer(other))).toEqual([]);
  });

  test('nothing of a write that was refused', async () => {
    await newItem(admin);
    expect(
      await areasAfter(admin, () => newItem(admin).catch(() => {})),
    ).toEqual([]);
  });
});

describe('a mechanic hears of', () => {
  let mechanic, order;
  const assignTo = mechanicId =>
    admin.put(`/orders/${order.id}/mechanic`, { mechanicId });

  beforeEach(async () => {
    mechanic = await newMechanic(admin);
    order = await newOrder(admin, await newCustomer(admin));
  });

  test('an order given to them', async () => {
    expect(
      await areasAfter(mechanic, () => assignTo(mechanic.user.id)),
    ).toContain('orders');
  });

  test('an order taken from them', async () => {
    await assignTo(mechanic.user.id);
    expect(await areasAfter(mechanic, () => assignTo(null))).toContain(
      'orders',
    );
  });

  test("nothing of someone else's order", async () => {
    expect(
      await areasAfter(mechanic, () => moveTo(admin, order, 'ready')),
    ).toEqual([]);
  });

  test('a new permission', async () => {
    const grant = () =>
      admin.put(`/team/${mechanic.user.id}/permissions`, {
        ...mechanic.user.permissions,
        canSeeIncome: true,
      });
    expect(await areasAfter(mechanic, grant)).toContain('account');
  });
});

test("someone at the counter hears of a colleague's decision", async () => {
  const colleague = await newMechanic(admin, { canManageAppointments: true });
  const request = await newRequest(
    await newRider(server),
    admin,
    wednesday('09:00'),
  );
  expect(
    await areasAfter(colleague, () => decide(admin, request, 'confirm')),
  ).toContain('appointments');
});

test('an owner hears of an order for their linked motorcycle', async () => {
  const rider = await newRider(server);
  const { customerId } = await newConfirmed(rider, admin, wednesday('09:00'));
  const customer = await admin.get(`/customers/${customerId}`);
  expect(await areasAfter(rider, () => newOrder(admin, customer))).toContain(
    'motorcycles',
  );
});

test('a write of many rows is announced once', async () => {
  const rows = Array.from({ length: 200 }, (_, n) => ({
    name: `Repuesto ${n}`,
    qty: 1,
  }));
  await admin.post('/inventory/import', { rows });
  expect(
    await server.db.all(
      `SELECT FROM changes WHERE audience = $1 AND topic = 'inventory'`,
      [admin.workshop.id],
    ),
  ).toHaveLength(1);
});

test('every table announces its changes, but those that no screen follows', async () => {
  const silent = await server.db.all(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'
     AND NOT EXISTS (SELECT FROM pg_trigger WHERE tgrelid = to_regclass(tablename) AND tgname LIKE 'announce%')
     ORDER BY tablename`,
  );
  expect(silent.map(({ name }) => name)).toEqual([
    'applied_changes',
    'attempts',
    'book_revisions',
    'book_sizes',
    'changes',
    'chat_messages',
    'customer_imports',
    'daily_income',
    'deleted_account_sessions',
    'inquiry_messages',

    'link_codes',
    'media',
    'migrations',
    'order_lines',
  ]);
});
