import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { moveTo, numbersListed } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;
let customer;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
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
    expect(await numbersListed(admin, 'status=ready')).toEqual([2]);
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
    expect(await numbersListed(admin, 'deliveredSince=2027-02-03')).toEqual([
      2,
    ]);
  });

  test('filters by customer', async () => {
    const luz = await newCustomer(admin, {
      name: 'Luz Peña',
      motorcycles: [{ plate: 'LUZ10A', brand: 'AKT', model: 'NKD 125' }],
    });
    await newOrder(admin, luz);
    await newOrder(admin, customer);
    expect(await numbersListed(admin, `customerId=${luz.id}`)).toEqual([1]);
  });

  test('holds each order whole', async () => {
    const order = await newOrder(admin, customer);
    expect((await admin.get('/orders')).items).toEqual([order]);
  });
});
