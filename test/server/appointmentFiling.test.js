import {
  decide,
  newConfirmed,
  newRequest,
  newRider,
  reread,
  tryDeciding,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer, newMotorcycle } from '../support/builders';
import { linkByCode, newLuz } from '../support/customers';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const NINE = wednesday('09:00');
const TEN = wednesday('10:00');
const HER_PHONE = { phone: '311 555 0199' };
const HER_PLATE = {
  motorcycles: [{ plate: 'HJK21E', brand: 'Yamaha', model: 'FZ 2.0' }],
};
const JOSE = 'José Andrés Muñoz Peña';
let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
});

/** The book as `name: plate, linked plate` lines. */
async function bookLines() {
  const { items } = await admin.get('/customers');
  return items
    .map(({ name, motorcycles }) => {
      const plates = motorcycles.map(({ plate, linked }) =>
        linked ? `linked ${plate}` : plate,
      );
      return `${name}: ${plates.join(', ') || 'none'}`;
    })
    .sort();
}

async function confirmWithSecondMotorcycle(plate) {
  const { id } = await newMotorcycle(rider, { plate });
  return newConfirmed(rider, admin, TEN, { motorcycleId: id });
}

describe('a new rider', () => {
  const FILED = ['Camila Torres: linked HJK21E'];

  test('is filed on confirming, with nothing retyped', async () => {
    const { customerId, customerMotorcycleId } = await newConfirmed(
      rider,
      admin,
      NINE,
    );
    expect(await admin.get(`/customers/${customerId}`)).toMatchObject({
      name: 'Camila Torres',
      phone: '+573115550199',
      motorcycles: [
        {
          id: customerMotorcycleId,
          plate: 'HJK21E',
          brand: 'Yamaha',
          model: 'FZ 150',
          linked: true,
        },
      ],
    });
  });

  test('is filed on accepting a proposed time', async () => {
    const request = await newRequest(rider, admin, NINE);
    await decide(admin, request, 'reschedule', { start: TEN });
    await decide(rider, request, 'accept', { start: TEN });
    expect(await bookLines()).toEqual(FILED);
  });

  test('is filed when a time is agreed by phone', async () => {
    const request = await newRequest(rider, admin, NINE);
    await decide(admin, request, 'reschedule', { start: TEN, agreed: true });
    expect(await bookLines()).toEqual(FILED);
  });

  test('is filed once when two of their requests are confirmed together', async () => {
    const requests = [
      await newRequest(rider, admin, NINE),
      await newRequest(rider, admin, TEN),
    ];
    await Promise.all(
      requests.map(request => decide(admin, request, 'confirm')),
    );
    expect(await bookLines()).toEqual(FILED);
  });

  test('cannot be filed while the request only waits', async () => {
    const request = await newRequest(rider, admin, NINE);
    expect(await tryDeciding(admin, request, 'file')).toEqual([
      409,
      'appointmentChanged',
    ]);
  });

  test('who has deleted the motorcycle is filed without it', async () => {
    const request = await newRequest(rider, admin, NINE);
    await rider.delete(`/motorcycles/${rider.motorcycle.id}`);
    await decide(admin, request, 'confirm');
    expect(await bookLines()).toEqual(['Camila Torres: none']);
  });
});

describe('a returning rider', () => {
  let first;

  beforeEach(async () => {
    first = await newConfirmed(rider, admin, NINE);
  });

  test('keeps their record, even if a relative now shares their phone', async () => {
    await newLuz(admin, HER_PHONE);
    expect((await newConfirmed(rider, admin, TEN)).customerId).toBe(
      first.customerId,
    );
  });

  test('has a second motorcycle added to their record', async () => {
    await confirmWithSecondMotorcycle('BBB22B');
    expect(await bookLines()).toEqual([
      'Camila Torres: linked HJK21E, linked BBB22B',
    ]);
  });

  test("who brings another customer's plate raises the question", async () => {
    await newCustomer(admin);
    expect(
      (await confirmWithSecondMotorcycle('KDT40F')).lookalikes,
    ).toMatchObject([{ name: JOSE }]);
  });

  test("who bought another customer's motorcycle gets it on their own record", async () => {
    await newCustomer(admin);
    await decide(admin, await confirmWithSecondMotorcycle('KDT40F'), 'file', {
      changedHands: true,
    });
    expect(await bookLines()).toEqual([
      'Camila Torres: linked HJK21E, linked KDT40F',
      `${JOSE}: none`,
    ]);
  });
});

test('a rider linked by code is filed under that record without a question', async () => {
  const customer = await newCustomer(admin, HER_PLATE);
  await linkByCode(admin, customer, rider, rider.motorcycle);
  expect((await newConfirmed(rider, admin, NINE)).customerId).toBe(customer.id);
});

describe.each([
  ['plate', HER_PLATE],
  ['phone', HER_PHONE],
])("when a customer already has the rider's %s", (_, fields) => {
  let customer, appointment;

  beforeEach(async () => {
    customer = await newCustomer(admin, fields);
    appointment = await newConfirmed(rider, admin, NINE);
  });

  test('the confirmation stands and shows both people', () => {
    expect(appointment).toMatchObject({
      status: 'confirmed',
      customerId: null,
      person: { name: 'Camila Torres' },
      lookalikes: [{ id: customer.id, name: JOSE }],
    });
  });

  test('the book is untouched until the admin answers', async () => {
    expect((await admin.get('/customers')).items).toEqual([customer]);
  });

  test('"the same person" links the motorcycle on that record', async () => {
    await decide(admin, appointment, 'file', { customerId: customer.id });
    expect(await bookLines()).toEqual([
      expect.stringMatching(/^José.*linked HJK21E$/),
    ]);
  });

  test('the rider sees nothing of that customer, before or after', async () => {
    const before = await reread(rider, appointment);
    await decide(admin, appointment, 'file', { customerId: customer.id });
    const seen = JSON.stringify([
      before,
      await reread(rider, appointment),
      await rider.get('/appointments'),
    ]);
    expect(seen).not.toMatch(new RegExp(`José|FZ 2.0|KDT40F|${customer.id}`));
  });
});

describe("the answer about a customer with the rider's plate", () => {
  let customer, appointment;

  beforeEach(async () => {
    customer = await newCustomer(admin, HER_PLATE);
    appointment = await newConfirmed(rider, admin, NINE);
  });

  test('can pass the motorcycle to a new record', async () => {
    await decide(admin, appointment, 'file', { changedHands: true });
    expect(await bookLines()).toEqual([
      'Camila Torres: linked HJK21E',
      `${JOSE}: none`,
    ]);
  });

  test('can leave the motorcycle where it is, unlinked', async () => {
    await decide(admin, appointment, 'file', { changedHands: false });
    expect(await bookLines()).toEqual([
      'Camila Torres: none',
      `${JOSE}: HJK21E`,
    ]);
  });

  test("also settles the rider's other appointment", async () => {
    const other = await newConfirmed(rider, admin, TEN);
    await decide(admin, appointment, 'file', { customerId: customer.id });
    expect((await reread(admin, other)).customerId).toBe(customer.id);
  });

  test('is taken only once', async () => {
    await decide(admin, appointment, 'file');
    expect(await tryDeciding(admin, appointment, 'file')).toEqual([
      409,
      'appointmentChanged',
    ]);
  });

  test("cannot name another workshop's customer", async () => {
    const { id } = await newCustomer(await newAdmin(server), HER_PLATE);
    expect(
      await tryDeciding(admin, appointment, 'file', { customerId: id }),
    ).toEqual([404, 'notFound']);
  });
});

test("an erased customer's appointments no longer name them or their motorcycle", async () => {
  const appointment = await newConfirmed(rider, admin, NINE);
  await admin.delete(`/customers/${appointment.customerId}`);
  expect(await reread(admin, appointment)).toMatchObject({
    person: null,
    motorcycle: null,
  });
});
