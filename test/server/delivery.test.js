import {
  newAdmin,
  newCustomer,
  newItem,
  newMotorcycle,
  newOrder,
  newOwner,
} from '../support/builders';
import { linkByCode, motorcyclePath, newLuz } from '../support/customers';
import { labor, moveTo, part } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;
let customer;
let oil;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
  oil = await newItem(admin, { qty: 5 });
});

const orderOf = (...lines) => newOrder(admin, customer, { lines });
const deliver = (order, staff = admin) => moveTo(staff, order, 'delivered');
const tryToDeliver = ({ id, version }) =>
  admin.try('POST', `/orders/${id}/status`, { status: 'delivered', version });
const stockOf = async item => (await admin.get(`/inventory/${item.id}`)).qty;

async function linkOwnerTo(holder) {
  const owner = await newOwner(server);
  const motorcycle = await newMotorcycle(owner, { plate: 'KDT40F' });
  await linkByCode(admin, holder, owner, motorcycle);
  const path = `/motorcycles/${motorcycle.id}`;
  return {
    motorcycle: () => owner.get(path),
    history: async () => (await owner.get(`${path}/records`)).items,
  };
}

describe('stock', () => {
  test('falls by the sum of the lines that name an item, exactly', async () => {
    await deliver(await orderOf(part(oil, 0.1), labor(1), part(oil, 0.2)));
    expect(await stockOf(oil)).toBe(4.7);
  });

  test('that two lines exceed together blocks the delivery, naming the item', async () => {
    const order = await orderOf(part(oil, 3), part(oil, 2.5));
    expect(await tryToDeliver(order)).toMatchObject({
      status: 422,
      body: {
        message:
          'Not enough stock of Aceite 20W50: the order uses 5,5 and there are 5.',
      },
    });
  });

  test('that is short leaves everything as it was', async () => {
    const chain = await newItem(admin, { sku: 'CAD', name: 'Cadena', qty: 0 });
    const order = await orderOf(part(oil, 1), part(chain, 1));
    await tryToDeliver(order);
    expect(await admin.get(`/orders/${order.id}`)).toEqual(order);
    expect(await stockOf(oil)).toBe(5);
  });

  test('stays when the order is cancelled', async () => {
    await moveTo(admin, await orderOf(part(oil, 2)), 'cancelled');
    expect(await stockOf(oil)).toBe(5);
  });

  test('is not put back by an item form opened before the delivery', async () => {
    await deliver(await orderOf(part(oil, 2)));
    const { body } = await admin.try('PUT', `/inventory/${oil.id}`, oil);
    expect(body.code).toBe('staleVersion');
  });

  test('is exact after 50 simultaneous deliveries through two servers', async () => {
    const staff = [admin, admin.at((await server.another()).url)];
    const items = await Promise.all(
      ['A', 'B', 'C', 'D'].map(sku => newItem(admin, { sku, qty: 100 })),
    );
    const forwards = items.map(item => part(item, 1.5));
    const orders = await Promise.all(
      Array.from({ length: 50 }, (_, n) =>
        orderOf(...(n % 2 ? forwards : forwards.toReversed())),
      ),
    );
    await Promise.all(orders.map((order, n) => deliver(order, staff[n % 2])));
    expect(await Promise.all(items.map(stockOf))).toEqual([25, 25, 25, 25]);
  });

  test('goes to as many simultaneous deliveries as it covers', async () => {
    const orders = await Promise.all(
      [1, 2, 3, 4].map(() => orderOf(part(oil, 2))),
    );
    const replies = await Promise.all(orders.map(tryToDeliver));
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 200, 422, 422,
    ]);
  });
});

test('a delivery of 2 from stock 5 sent twice leaves stock 3 and one record', async () => {
  const { history } = await linkOwnerTo(customer);
  const order = await orderOf(part(oil, 2));
  await Promise.all([deliver(order), deliver(order)]);
  expect(await stockOf(oil)).toBe(3);
  expect(await history()).toHaveLength(1);
});

test('a delivery is refused if the lines changed since they were seen', async () => {
  const order = await orderOf(labor(10_000));
  await admin.put(`/orders/${order.id}`, { ...order, lines: [labor(90_000)] });
  expect((await tryToDeliver(order)).body.code).toBe('staleVersion');
});

describe("the owner's history", () => {
  test("gains the work and its cost, on Bogotá's day", async () => {
    const { history } = await linkOwnerTo(customer);
    server.now = new Date('2027-02-03T02:00:00Z');
    await deliver(await orderOf(part(oil, 1), labor(8_000)));
    expect(await history()).toMatchObject([
      {
        date: '2027-02-02',
        km: 12_000,
        notes: 'Aceite 20W50, Mano de obra',
        cost: 40_000,
        source: 'workshop',
      },
    ]);
  });

  test.each([
    [true, 'ok'],
    [false, 'overdue'],
  ])(
    'with the oil change tick %s leaves the reminder %s',
    async (isOilChange, health) => {
      const { motorcycle } = await linkOwnerTo(customer);
      await deliver(
        await newOrder(admin, customer, { kmIn: 13_000, isOilChange }),
      );
      expect((await motorcycle()).health).toBe(health);
    },
  );

  test('gains nothing from a matching plate without a link', async () => {
    const owner = await newOwner(server);
    const { id } = await newMotorcycle(owner, { plate: 'KDT40F' });
    await deliver(await orderOf(labor(8_000)));
    expect((await owner.get(`/motorcycles/${id}/records`)).items).toEqual([]);
  });
});

describe('after the motorcycle is sold', () => {
  async function sellToLuz() {
    const { id } = await newLuz(admin);
    await admin.post(`${motorcyclePath(customer)}/transfer`, {
      toCustomerId: id,
    });
    return admin.get(`/customers/${id}`);
  }

  test('a past order still names the seller', async () => {
    const { id } = await deliver(await orderOf(labor(8_000)));
    await sellToLuz();
    expect((await admin.get(`/orders/${id}`)).customerName).toBe(customer.name);
  });

  test("the seller's open order does not reach the buyer's history", async () => {
    const order = await orderOf(labor(8_000));
    const buyer = await linkOwnerTo(await sellToLuz());
    expect((await deliver(order)).link).toBe('gone');
    expect(await buyer.history()).toEqual([]);
  });
});
