import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
  PASSWORD,
} from '../support/builders';
import {
  bookMileage,
  labor,
  moveTo,
  part,
  tryToEdit,
  tryToMove,
} from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;
let customer;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
});

describe('editing an order', () => {
  test('replaces its lines and total', async () => {
    const order = await newOrder(admin, customer);
    const lines = [part(await newItem(admin), 2), labor(10_000)];
    const { body } = await tryToEdit(admin, order, { lines });
    expect(body).toMatchObject({ lines, total: 74_000 });
  });

  test('corrects a mistyped mileage in the book too', async () => {
    const order = await newOrder(admin, customer, { kmIn: 126_500 });
    await tryToEdit(admin, order, { kmIn: 12_650 });
    expect(await bookMileage(admin, customer)).toBe(12_650);
  });

  test('is refused when someone else edited first', async () => {
    const order = await newOrder(admin, customer);
    await tryToEdit(admin, order, { complaint: 'Primero' });
    const { body } = await tryToEdit(admin, order, { complaint: 'Segundo' });
    expect(body.code).toBe('staleVersion');
  });

  test('does not conflict with a change of status', async () => {
    const order = await newOrder(admin, customer);
    await moveTo(admin, order, 'ready');
    expect((await tryToEdit(admin, order, { lines: [] })).status).toBe(200);
  });

  test('is refused after delivery', async () => {
    const order = await newOrder(admin, customer);
    await moveTo(admin, order, 'delivered');
    const { body } = await tryToEdit(admin, order, { lines: [] });
    expect(body.code).toBe('orderClosed');
  });

  test('records a deposit and an expected day', async () => {
    const agreed = { deposit: 20_000, promisedOn: '2027-02-05' };
    const { body } = await tryToEdit(
      admin,
      await newOrder(admin, customer),
      agreed,
    );
    expect(body).toMatchObject(agreed);
  });
});

describe('the status', () => {
  test('may skip steps', async () => {
    const order = await newOrder(admin, customer);
    expect((await moveTo(admin, order, 'ready')).status).toBe('ready');
  });

  test('does not go back', async () => {
    const order = await newOrder(admin, customer);
    await moveTo(admin, order, 'ready');
    expect(await tryToMove(admin, order, 'diagnosing')).toMatchObject({
      status: 422,
      body: { code: 'statusMovesForward' },
    });
  });

  test.each([
    ['delivered', 'cancelled'],
    ['cancelled', 'delivered'],
  ])('once %s cannot become %s', async (first, second) => {
    const order = await newOrder(admin, customer);
    await moveTo(admin, order, first);
    expect((await tryToMove(admin, order, second)).body.code).toBe(
      'orderClosed',
    );
  });
});

describe('an order outlives', () => {
  test("its customer's erased data", async () => {
    const { id } = await newOrder(admin, customer);
    await admin.delete(`/customers/${customer.id}`);
    expect(await admin.get(`/orders/${id}`)).toMatchObject({
      customerName: null,
      customerPhone: null,
      total: 40_000,
    });
  });

  test("its mechanic's account, unassigned", async () => {
    const mechanic = await newMechanic(admin, { canCreateOrders: true });
    const { id } = await newOrder(mechanic, customer);
    await mechanic.delete('/me', { password: PASSWORD });
    expect((await admin.get(`/orders/${id}`)).mechanicId).toBeNull();
  });

  test('an item that it used', async () => {
    const item = await newItem(admin);
    const { id } = await newOrder(admin, customer, { lines: [part(item, 1)] });
    await admin.delete(`/inventory/${item.id}`);
    expect((await admin.get(`/orders/${id}`)).lines).toMatchObject([
      { description: item.name, itemId: null },
    ]);
  });
});
