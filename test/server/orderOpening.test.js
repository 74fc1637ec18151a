import { randomUUID } from 'node:crypto';
import { newAdmin, newCustomer, newItem, newOrder } from '../support/builders';
import {
  bookMileage,
  labor,
  moveTo,
  numbersListed,
  part,
} from '../support/orders';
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
    expect(await numbersListed(admin)).toEqual([6, 5, 4, 3, 2, 1]);
  });

  test('numbers each workshop from 1', async () => {
    await newOrder(admin, customer);
    const other = await newAdmin(server);
    expect((await newOrder(other, await newCustomer(other))).number).toBe(1);
  });

  test('makes one order of an id sent twice', async () => {
    const id = randomUUID();
    await Promise.all([tryToOpen({ id }), tryToOpen({ id })]);
    expect(await numbersListed(admin)).toEqual([1]);
  });

  test("is the customer's last visit", async () => {
    await newOrder(admin, customer);
    const { lastVisitAt } = await admin.get(`/customers/${customer.id}`);
    expect(lastVisitAt).toBe(server.now.toISOString());
  });

  test("raises the book's mileage and never lowers it", async () => {
    await newOrder(admin, customer, { kmIn: 12_000 });
    await newOrder(admin, customer, { kmIn: 9_000 });
    expect(await bookMileage(admin, customer)).toBe(12_000);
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

  test('has no deposit or expected day unless they are given', async () => {
    expect(await newOrder(admin, customer)).toMatchObject({
      deposit: 0,
      promisedOn: null,
    });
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

  test('is opened when its earlier one was cancelled', async () => {
    const { id: appointmentId } = await book(admin, customer);
    await moveTo(
      admin,
      await newOrder(admin, customer, { appointmentId }),
      'cancelled',
    );
    const { id } = await newOrder(admin, customer, { appointmentId });
    expect((await admin.get(`/appointments/${appointmentId}`)).orderId).toBe(
      id,
    );
  });

  test("is refused when it is another workshop's", async () => {
    const other = await newAdmin(server);
    const { id: appointmentId } = await book(other, await newCustomer(other));
    expect((await tryToOpen({ appointmentId })).status).toBe(404);
  });
});
