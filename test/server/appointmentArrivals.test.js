import {
  bookAtCounter,
  decide,
  freeTimesFor,
  newConfirmed,
  newRider,
  reread,
  today,
  tryDeciding,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { motorcyclePath, newLuz } from '../support/customers';
import { moveTo } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let admin, customer, appointment;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
});

const statusOf = async booked => (await reread(admin, booked)).status;

describe('an order that names no appointment', () => {
  test("counts as the arrival for its motorcycle's appointment of today", async () => {
    appointment = await bookAtCounter(admin, customer, today('10:30'));

    const order = await newOrder(admin, customer);

    expect(await reread(admin, appointment)).toMatchObject({
      status: 'done',
      orderId: order.id,
    });
  });

  test("counts for its customer's appointment that names no motorcycle", async () => {
    appointment = await bookAtCounter(
      admin,
      { ...customer, motorcycles: [] },
      today('10:30'),
    );

    await newOrder(admin, customer);

    expect(await statusOf(appointment)).toBe('done');
  });

  test('counts for an owner with that plate who is not filed yet', async () => {
    const rider = await newRider(server, {}, { plate: 'KDT40F' });
    appointment = await newConfirmed(rider, admin, today('10:30'));

    await newOrder(admin, customer);

    expect(await statusOf(appointment)).toBe('done');
  });

  test('joins an appointment that the counter has marked done', async () => {
    appointment = await bookAtCounter(admin, customer, today('10:30'));
    await decide(admin, appointment, 'done');

    const order = await newOrder(admin, customer);

    expect((await reread(admin, appointment)).orderId).toBe(order.id);
  });

  test("leaves tomorrow's appointment standing", async () => {
    appointment = await bookAtCounter(admin, customer, wednesday('09:00'));

    await newOrder(admin, customer);

    expect(await statusOf(appointment)).toBe('confirmed');
  });

  test("leaves someone else's appointment standing", async () => {
    appointment = await newConfirmed(
      await newRider(server),
      admin,
      today('10:30'),
    );

    await newOrder(admin, customer);

    expect(await statusOf(appointment)).toBe('confirmed');
  });
});

describe('someone who comes a day early', () => {
  const NINE = wednesday('09:00');

  beforeEach(async () => {
    appointment = await bookAtCounter(admin, customer, NINE);
    await decide(admin, appointment, 'done');
  });

  test('frees the time that they had', async () => {
    expect(await freeTimesFor(admin, admin, NINE)).toContain('09:00');
  });

  test('takes it back if that was a mistake', async () => {
    await decide(admin, appointment, 'reopen');

    expect(await freeTimesFor(admin, admin, NINE)).not.toContain('09:00');
  });

  test('cannot take it back from someone else', async () => {
    await newConfirmed(await newRider(server), admin, NINE);

    expect(await tryDeciding(admin, appointment, 'reopen')).toEqual([
      409,
      'placeGivenAway',
    ]);
  });
});

describe('someone who was marked a no-show', () => {
  beforeEach(async () => {
    appointment = await bookAtCounter(admin, customer, today('10:00'));
    await decide(admin, appointment, 'no-show');
  });

  test('is received, even if a walk-in has had their place', async () => {
    await bookAtCounter(admin, await newLuz(admin), today('10:00'));

    await newOrder(admin, customer, { appointmentId: appointment.id });

    expect(await reread(admin, appointment)).toMatchObject({
      status: 'done',
      cancellation: null,
    });
  });

  test('can be expected again', async () => {
    expect(await decide(admin, appointment, 'reopen')).toMatchObject({
      status: 'confirmed',
      cancellation: null,
    });
  });
});

describe('an appointment with an order', () => {
  let order;

  beforeEach(async () => {
    appointment = await bookAtCounter(admin, customer, today('10:30'));
    order = await newOrder(admin, customer, { appointmentId: appointment.id });
  });

  const cancelOrder = () => moveTo(admin, order, 'cancelled');

  test('cannot be undone', async () => {
    expect(await tryDeciding(admin, appointment, 'reopen')).toEqual([
      409,
      'appointmentHasOrder',
    ]);
  });

  test('can be undone once the order is cancelled', async () => {
    await cancelOrder();

    expect((await decide(admin, appointment, 'reopen')).status).toBe(
      'confirmed',
    );
  });

  test('takes another order once the first is cancelled', async () => {
    await cancelOrder();

    const second = await newOrder(admin, customer, {
      appointmentId: appointment.id,
    });

    expect((await reread(admin, appointment)).orderId).toBe(second.id);
  });
});

test('an appointment names the customer to whom its motorcycle has passed', async () => {
  appointment = await bookAtCounter(admin, customer, today('10:30'));
  const luz = await newLuz(admin);

  await admin.post(`${motorcyclePath(customer)}/transfer`, {
    toCustomerId: luz.id,
  });

  expect(await reread(admin, appointment)).toMatchObject({
    customerMotorcycleId: null,
    motorcycleHolder: { customerId: luz.id, name: luz.name },
  });
});
