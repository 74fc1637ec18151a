import { newConfirmed, wednesday } from '../support/appointments';
import { newAdmin, newCustomer, newOrder, newOwner } from '../support/builders';
import { linkByCode, motorcyclePath } from '../support/customers';
import { moveTo } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let owner, motorcycle, path;

beforeEach(async () => {
  owner = await newOwner(server);
  motorcycle = await owner.post('/motorcycles', {
    plate: 'KDT40F',
    brand: 'AKT',
    model: 'NKD 125',
  });
  path = `/motorcycles/${motorcycle.id}`;
});

describe('a motorcycle with only its plate, brand and line', () => {
  test('has no state', () => {
    expect(motorcycle).toMatchObject({
      health: null,
      reminders: [],
      currentKm: null,
    });
  });

  test('can be booked and confirmed', async () => {
    const appointment = await newConfirmed(
      Object.assign(owner, { motorcycle }),
      await newAdmin(server),
      wednesday('09:00'),
    );

    expect(appointment).toMatchObject({
      status: 'confirmed',
      motorcycle: { plate: 'KDT40F' },
    });
  });

  test('is not called ok on its inspection alone', async () => {
    expect(
      (await owner.put(path, { version: 1, lastInspectionDate: '2027-01-04' }))
        .health,
    ).toBeNull();
  });

  test('gets a state with its first oil change', async () => {
    await owner.post(`${path}/records`, {
      type: 'oil',
      date: '2027-02-01',
      km: 8_000,
    });

    expect((await owner.get(path)).health).toBe('ok');
  });
});

describe('a linked motorcycle with an open order', () => {
  let admin, customer, order;

  beforeEach(async () => {
    admin = await newAdmin(server);
    customer = await newCustomer(admin);
    await linkByCode(admin, customer, owner, motorcycle);
    order = await newOrder(admin, customer, { promisedOn: '2027-02-04' });
  });

  const inService = async () => (await owner.get(path)).inService;

  test('shows its status and expected day, and nothing else of it', async () => {
    await moveTo(admin, order, 'ready');

    expect(await inService()).toEqual({
      workshopName: 'Motos La 70',
      status: 'ready',
      promisedOn: '2027-02-04',
    });
  });

  test('shows nothing once it is delivered', async () => {
    await moveTo(admin, order, 'delivered');

    expect(await inService()).toBeNull();
  });

  test('shows nothing once it is unlinked', async () => {
    await admin.delete(`${motorcyclePath(customer)}/link`);

    expect(await inService()).toBeNull();
  });
});
