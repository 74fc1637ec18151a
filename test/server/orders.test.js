import { randomUUID } from 'node:crypto';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
  PASSWORD,
} from '../support/builders';
import { labor, moveTo, part } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;
let customer;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
});

const tryToOpen = fields =>
  admin.try('POST', '/orders', {
    customerId: customer.id,
    motorcycleId: customer.motorcycles[0].id,
    kmIn: 12_000,
    complaint: 'No prende',
    lines: [],
    ...fields,
  });
const tryToEdit = (order, fields, staff = admin) =>
  staff.try('PUT', `/orders/${order.id}`, { ...order, ...fields });
const tryToMove = (order, status, staff = admin) =>
  staff.try('POST', `/orders/${order.id}/status`, { status });
const tryToAssign = (order, mechanicId) =>
  admin.try('PUT', `/orders/${order.id}/mechanic`, { mechanicId });
const numbersIn = async (query, staff = admin) =>
  (await staff.get(`/orders?${query}`)).items.map(order => order.number);
const bookMileage = async () =>
  (await admin.get(`/customers/${customer.id}`)).motorcycles[0].currentKm;

describe('opening an order', () => {
  test('works out the total itself', async () => {
    const order = await newOrder(admin, customer, {
      lines: [labor(32_000, 1.5), labor(40_000)],
      total: 1,
    });
    expect(order.total).toBe(88_000);
  });

  test('holds a total beyond 32 bits', async () => {
    const lines = [labor(1_000_000_000, 5)];
    expect((await newOrder(admin, customer, { lines })).total).toBe(5e9);
  });

  test('numbers simultaneous orders without repeats or gaps', async () => {
    await Promise.all([1, 2, 3, 4, 5, 6].map(() => newOrder(admin, customer)));
    expect(await numbersIn('')).toEqual([6, 5, 4, 3, 2, 1]);
  });

  test('numbers each workshop from 1', async () => {
    await newOrder(admin, customer);
    const other = await newAdmin(server);
    expect((await newOrder(other, await newCustomer(other))).number).toBe(1);
  });

  test('makes one order of an id sent twice', async () => {
    const id = randomUUID();
    await Promise.all([tryToOpen({ id }), tryToOpen({ id })]);
    expect(await numbersIn('')).toEqual([1]);
  });

  test("is the customer's last visit", async () => {
    await newOrder(admin, customer);
    const { lastVisitAt } = await admin.get(`/customers/${customer.id}`);
    expect(lastVisitAt).toBe(server.now.toISOString());
  });

  test("raises the book's mileage and never lowers it", async () => {
    await newOrder(admin, customer, { kmIn: 12_000 });
    await newOrder(admin, customer, { kmIn: 9_000 });
    expect(await bookMileage()).toBe(12_000);
  });

  test("refuses another customer's motorcycle", async () => {
    const luz = await newCustomer(admin, { name: 'Luz', motorcycles: [] });
    expect(await tryToOpen({ customerId: luz.id })).toMatchObject({
      status: 422,
      body: { code: 'motorcycleChangedHands' },
    });
  });

  test("refuses another workshop's customer", async () => {
    const theirs = await newCustomer(await newAdmin(server));
    const reply = await tryToOpen({
      customerId: theirs.id,
      motorcycleId: theirs.motorcycles[0].id,
    });
    expect(reply.status).toBe(404);
  });

  test("refuses another workshop's item, and names its line", async () => {
    const theirs = await newItem(await newAdmin(server));
    const reply = await tryToOpen({ lines: [labor(1), part(theirs, 1)] });
    expect(reply.status).toBe(404);
    expect(reply.body.fields).toEqual({ 'lines.1.itemId': 'itemGone' });
  });
});

describe('an order for an appointment', () => {
  const book = (staff, { id: customerId }) =>
    staff.post('/agenda', {
      customerId,
      start: '2027-02-02T11:00:00-05:00',
      reason: 'Frenos',
    });

  test('completes it', async () => {
    const { id: appointmentId } = await book(admin, customer);
    const order = await newOrder(admin, customer, { appointmentId });
    expect(await admin.get(`/appointments/${appointmentId}`)).toMatchObject({
      status: 'done',
      orderId: order.id,
    });
  });

  test('is refused when it already has one', async () => {
    const { id: appointmentId } = await book(admin, customer);
    await tryToOpen({ appointmentId });
    const { body } = await tryToOpen({ appointmentId });
    expect(body.code).toBe('appointmentHasOrder');
  });

  test("is refused when it is another workshop's", async () => {
    const other = await newAdmin(server);
    const { id: appointmentId } = await book(other, await newCustomer(other));
    expect((await tryToOpen({ appointmentId })).status).toBe(404);
  });
});

describe('editing an order', () => {
  test('replaces its lines and total', async () => {
    const order = await newOrder(admin, customer);
    const lines = [part(await newItem(admin), 2), labor(10_000)];
    const { body } = await tryToEdit(order, { lines });
    expect(body).toMatchObject({ lines, total: 74_000 });
  });

  test('corrects a mistyped mileage in the book too', async () => {
    const order = await newOrder(admin, customer, { kmIn: 126_500 });
    await tryToEdit(order, { kmIn: 12_650 });
    expect(await bookMileage()).toBe(12_650);
  });

  test('is refused when someone else edited first', async () => {
    const order = await newOrder(admin, customer);
    await tryToEdit(order, { complaint: 'Primero' });
    const { body } = await tryToEdit(order, { complaint: 'Segundo' });
    expect(body.code).toBe('staleVersion');
  });

  test('does not conflict with a change of status', async () => {
    const order = await newOrder(admin, customer);
    await moveTo(admin, order, 'ready');
    expect((await tryToEdit(order, { lines: [] })).status).toBe(200);
  });

  test('is refused after delivery', async () => {
    const order = await newOrder(admin, customer);
    await moveTo(admin, order, 'delivered');
    const { body } = await tryToEdit(order, { lines: [] });
    expect(body.code).toBe('orderClosed');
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
    expect(await tryToMove(order, 'diagnosing')).toMatchObject({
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
    expect((await tryToMove(order, second)).body.code).toBe('orderClosed');
  });
});

describe('the list', () => {
  async function ordersIn(...statuses) {
    const orders = [];
    for (const status of statuses) {
      orders.push(await moveTo(admin, await newOrder(admin, customer), status));
    }
    return orders;
  }

  async function numbersPageByPage(query) {
    const numbers = [];
    let cursor = '';
    while (cursor !== null) {
      const page = await admin.get(`/orders?${query}&limit=1&cursor=${cursor}`);
      numbers.push(...page.items.map(order => order.number));
      cursor = page.nextCursor;
    }
    return numbers;
  }

  test('filters by one status', async () => {
    await ordersIn('received', 'ready', 'cancelled');
    expect(await numbersIn('status=ready')).toEqual([2]);
  });

  test('pages through the open orders, newest first', async () => {
    await ordersIn('received', 'delivered', 'ready', 'cancelled');
    expect(await numbersPageByPage('status=open')).toEqual([3, 1]);
  });

  test('pages through delivered orders by when they were delivered', async () => {
    const [first] = await ordersIn('ready', 'delivered', 'delivered');
    server.now = new Date('2027-02-02T16:00:00Z');
    await moveTo(admin, first, 'delivered');
    expect(await numbersPageByPage('status=delivered')).toEqual([1, 3, 2]);
  });

  test("starts a day of deliveries at Bogotá's midnight", async () => {
    server.now = new Date('2027-02-03T04:59:00Z');
    await ordersIn('delivered');
    server.now = new Date('2027-02-03T05:00:00Z');
    await ordersIn('delivered');
    expect(await numbersIn('deliveredSince=2027-02-03')).toEqual([2]);
  });

  test('filters by customer', async () => {
    const luz = await newCustomer(admin, {
      name: 'Luz Peña',
      motorcycles: [{ plate: 'LUZ10A', brand: 'AKT', model: 'NKD 125' }],
    });
    await newOrder(admin, luz);
    await newOrder(admin, customer);
    expect(await numbersIn(`customerId=${luz.id}`)).toEqual([1]);
  });
});

describe('a mechanic', () => {
  let mechanic;
  beforeEach(async () => {
    mechanic = await newMechanic(admin, { canCreateOrders: true });
  });

  test('is assigned the orders they open', async () => {
    const mechanicId = (await newMechanic(admin)).user.id;
    const order = await newOrder(mechanic, customer, { mechanicId });
    expect(order.mechanicId).toBe(mechanic.user.id);
  });

  test("finds only their own among a customer's orders", async () => {
    await newOrder(admin, customer);
    await newOrder(admin, customer, { mechanicId: mechanic.user.id });
    expect(await numbersIn(`customerId=${customer.id}`, mechanic)).toEqual([2]);
  });

  test('cannot read, edit or move an order that was taken from them', async () => {
    const order = await newOrder(mechanic, customer);
    await tryToAssign(order, null);
    const replies = [
      await mechanic.try('GET', `/orders/${order.id}`),
      await tryToEdit(order, {}, mechanic),
      await tryToMove(order, 'ready', mechanic),
    ];
    expect(replies.map(reply => reply.status)).toEqual([404, 404, 404]);
  });

  test('edits an assigned order without any permission', async () => {
    const helper = await newMechanic(admin);
    const order = await newOrder(admin, customer);
    await tryToAssign(order, helper.user.id);
    expect((await tryToEdit(order, { lines: [] }, helper)).status).toBe(200);
  });

  test('of another workshop cannot be assigned', async () => {
    const outsider = await newMechanic(await newAdmin(server));
    const order = await newOrder(admin, customer);
    expect((await tryToAssign(order, outsider.user.id)).status).toBe(404);
  });

  test('who is deactivated cannot be assigned', async () => {
    await admin.put(`/team/${mechanic.user.id}/active`, { active: false });
    const order = await newOrder(admin, customer);
    const { body } = await tryToAssign(order, mechanic.user.id);
    expect(body.code).toBe('mechanicInactive');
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
