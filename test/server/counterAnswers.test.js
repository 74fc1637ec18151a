import {
  bookAtCounter,
  decide,
  newConfirmed,
  newRider,
  wednesday,
} from '../support/appointments';
import {
  newAdmin,
  newCustomer,
  newMechanic,
  newOrder,
} from '../support/builders';
import { motorcyclePath, newLuz } from '../support/customers';
import { moveTo } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin, jose;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin);
});

/** The customers that a current copy of the book is sent after `change`. */
async function sentAfter(change) {
  const { revision } = await admin.get('/customers/changes');
  await change();
  return (await admin.get(`/customers/changes?since=${revision}`)).customers;
}

function withStatus(orderStatus, { id } = jose) {
  return [{ id, motorcycles: [{ orderStatus }] }];
}

describe("a motorcycle's order status", () => {
  test('reaches copies of the book when an order is opened', async () => {
    expect(await sentAfter(() => newOrder(admin, jose))).toMatchObject(
      withStatus('received'),
    );
  });

  test.each([
    ['ready', 'ready'],
    ['delivered', null],
    ['cancelled', null],
  ])('follows an order that is moved to %s', async (status, shown) => {
    const order = await newOrder(admin, jose);

    expect(await sentAfter(() => moveTo(admin, order, status))).toMatchObject(
      withStatus(shown),
    );
  });

  test('is that of the other open order once the latest is cancelled', async () => {
    await moveTo(admin, await newOrder(admin, jose), 'waitingParts');
    const latest = await newOrder(admin, jose);

    expect(
      await sentAfter(() => moveTo(admin, latest, 'cancelled')),
    ).toMatchObject(withStatus('waitingParts'));
  });

  test('reaches the buyer of a motorcycle that was sold in the workshop', async () => {
    const order = await newOrder(admin, jose);
    const luz = await newLuz(admin, { motorcycles: [] });
    await admin.post(`${motorcyclePath(jose)}/transfer`, {
      toCustomerId: luz.id,
    });

    expect(await sentAfter(() => moveTo(admin, order, 'ready'))).toMatchObject(
      withStatus('ready', luz),
    );
  });

  test('is shown to a mechanic who is not assigned the order', async () => {
    const mechanic = await newMechanic(admin, { canCreateOrders: true });
    await newOrder(admin, jose);

    expect((await mechanic.get('/customers?q=jose')).items).toMatchObject(
      withStatus('received'),
    );
  });

  test('leaves the versions alone, so that an open edit still saves', async () => {
    const order = await newOrder(admin, jose);
    const { version, motorcycles } = await admin.get(`/customers/${jose.id}`);

    expect(await sentAfter(() => moveTo(admin, order, 'ready'))).toMatchObject([
      { version, motorcycles: [{ version: motorcycles[0].version }] },
    ]);
  });
});

describe("a customer's appointment times", () => {
  test('reach copies of the book, earliest first', async () => {
    await bookAtCounter(admin, jose, wednesday('11:00'));

    expect(
      await sentAfter(() => bookAtCounter(admin, jose, wednesday('09:00'))),
    ).toMatchObject([
      { appointmentTimes: [wednesday('09:00'), wednesday('11:00')] },
    ]);
  });

  test('come with an owner who is filed by their booking', async () => {
    const rider = await newRider(server);

    expect(
      await sentAfter(() => newConfirmed(rider, admin, wednesday('09:00'))),
    ).toMatchObject([{ appointmentTimes: [wednesday('09:00')] }]);
  });

  test('follow an appointment that is moved', async () => {
    const appointment = await bookAtCounter(admin, jose, wednesday('09:00'));
    const move = { start: wednesday('10:00'), agreed: true };

    expect(
      await sentAfter(() => decide(admin, appointment, 'reschedule', move)),
    ).toMatchObject([{ appointmentTimes: [move.start] }]);
  });

  test('lose an appointment that is cancelled', async () => {
    const appointment = await bookAtCounter(admin, jose, wednesday('09:00'));

    expect(
      await sentAfter(() => decide(admin, appointment, 'cancel', {})),
    ).toMatchObject([{ appointmentTimes: [] }]);
  });
});
