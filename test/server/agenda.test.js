import { randomUUID } from 'node:crypto';
import {
  bookAtCounter,
  counterFields,
  newConfirmed,
  newRequest,
  newRider,
  reread,
  today,
  tryDeciding,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { linkByCode, newLuz } from '../support/customers';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const NINE = wednesday('09:00');
let admin, customer;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
});

const weekFrom = day => admin.get(`/agenda?from=${day}`);

async function agendaOn(day) {
  return (await weekFrom(day)).days[0];
}

async function tryBooking(start, fields) {
  const booking = { ...counterFields(customer, start), ...fields };
  const { status, body } = await admin.try('POST', '/agenda', booking);
  return [status, body.code];
}

describe('the agenda', () => {
  test('names who comes and with which plate, from the book or from the request', async () => {
    await bookAtCounter(admin, customer, NINE);
    await newRequest(await newRider(server), admin, wednesday('10:00'));
    expect((await weekFrom('2027-02-01')).entries).toMatchObject([
      { status: 'confirmed', name: customer.name, plate: 'KDT40F' },
      { status: 'requested', name: 'Camila Torres', plate: 'HJK21E' },
    ]);
  });

  test("leaves out other workshops' appointments", async () => {
    await newConfirmed(await newRider(server), await newAdmin(server), NINE);
    expect((await weekFrom('2027-02-01')).entries).toEqual([]);
  });

  test('offers 11:30 and 17:30, but not 12:00 or 18:00', async () => {
    const { freeTimes } = await agendaOn('2027-02-03');
    const edges = ['11:30', '12:00', '17:30', '18:00'];
    expect(edges.filter(time => freeTimes.includes(time))).toEqual([
      '11:30',
      '17:30',
    ]);
  });

  test('no longer offers a slot that is booked', async () => {
    await bookAtCounter(admin, customer, NINE);
    expect((await agendaOn('2027-02-03')).freeTimes).not.toContain('09:00');
  });

  test('has no slots on a holiday, and names it', async () => {
    expect(await agendaOn('2027-03-22')).toMatchObject({
      freeTimes: [],
      closure: { kind: 'holiday', name: { es: expect.stringMatching(/José/) } },
    });
  });

  test('has no slots while closed from 24 to 31 December, and says why', async () => {
    const closed = { from: '2027-12-24', to: '2027-12-31', note: 'Vacaciones' };
    await admin.put('/workshop/closures', {
      opensOnHolidays: false,
      closedDates: [closed],
    });
    server.now = new Date('2027-12-01T15:00:00Z');
    const shut = { freeTimes: [], closure: { note: 'Vacaciones' } };
    expect(
      await Promise.all(['2027-12-23', closed.from, closed.to].map(agendaOn)),
    ).toMatchObject([
      { freeTimes: expect.arrayContaining(['08:00']) },
      shut,
      shut,
    ]);
  });
});

describe('a booking at the counter', () => {
  test('is confirmed at once, and listed under its customer', async () => {
    await bookAtCounter(admin, customer, NINE);
    await bookAtCounter(admin, await newLuz(admin), wednesday('10:00'));
    expect(
      (await admin.get(`/appointments?customerId=${customer.id}`)).items,
    ).toMatchObject([{ status: 'confirmed', start: NINE }]);
  });

  test('that is sent twice is one appointment', async () => {
    const booking = { ...counterFields(customer, NINE), id: randomUUID() };
    const first = await admin.post('/agenda', booking);
    expect(await admin.post('/agenda', booking)).toEqual(first);
  });

  test('can give a walk-in the slot under way', async () => {
    server.now = new Date(today('10:20'));
    expect((await bookAtCounter(admin, customer, today('10:00'))).status).toBe(
      'confirmed',
    );
  });

  test('cannot take a slot that is over', async () => {
    expect(await tryBooking(today('09:30'))).toEqual([422, 'slotPassed']);
  });

  test('works in a workshop that is not listed', async () => {
    const unlisted = await newAdmin(server, { listed: false });
    const booked = await bookAtCounter(
      unlisted,
      await newCustomer(unlisted),
      NINE,
    );
    expect(booked.status).toBe('confirmed');
  });

  test("cannot name another workshop's customer", async () => {
    const { id } = await newLuz(await newAdmin(server));
    expect(
      await tryBooking(NINE, { customerId: id, motorcycleId: null }),
    ).toEqual([404, 'notFound']);
  });

  test("cannot name another customer's motorcycle", async () => {
    const { id } = await newLuz(admin);
    expect(await tryBooking(NINE, { customerId: id })).toEqual([
      404,
      'notFound',
    ]);
  });

  test('reaches the app of an owner whose motorcycle is linked', async () => {
    const rider = await newRider(server, {}, { plate: 'KDT40F' });
    await linkByCode(admin, customer, rider, rider.motorcycle);
    await bookAtCounter(admin, customer, NINE);
    expect((await rider.get('/appointments')).items).toMatchObject([
      { status: 'confirmed', start: NINE },
    ]);
  });

  test('does not reach an owner who only has the same plate and phone', async () => {
    const rider = await newRider(
      server,
      { phone: customer.phone },
      { plate: 'KDT40F' },
    );
    await bookAtCounter(admin, customer, NINE);
    expect((await rider.get('/appointments')).items).toEqual([]);
  });

  test('cannot be proposed another time, since nobody could accept it', async () => {
    const booked = await bookAtCounter(admin, customer, NINE);
    expect(
      await tryDeciding(admin, booked, 'reschedule', {
        start: wednesday('10:00'),
      }),
    ).toEqual([422, 'nobodyToAsk']);
  });
});

test('an order opened on arrival completes the appointment, which then leads to it', async () => {
  const appointment = await bookAtCounter(admin, customer, today('10:30'));
  const order = await newOrder(admin, customer, {
    appointmentId: appointment.id,
  });
  expect(await reread(admin, appointment)).toMatchObject({
    status: 'done',
    orderId: order.id,
  });
});
