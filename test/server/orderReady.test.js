import { noticeKindsOf } from '../support/appointments';
import {
  newAdmin,
  newCustomer,
  newMotorcycle,
  newOrder,
  newOwner,
} from '../support/builders';
import { linkByCode, motorcyclePath, newLuz } from '../support/customers';
import { moveTo } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;
let customer;
let rider;
let motorcycle;
let order;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
  rider = await newOwner(server);
  motorcycle = await newMotorcycle(rider, { plate: 'KDT40F' });
  order = await newOrder(admin, customer);
});

test('a linked rider is notified of the ready status alone, and once', async () => {
  await linkByCode(admin, customer, rider, motorcycle);
  for (const status of ['inProgress', 'ready', 'ready']) {
    await moveTo(admin, order, status);
  }
  expect(await noticeKindsOf(rider)).toEqual(['orderReady']);
});

test('a rider who only has the same plate is not notified', async () => {
  await moveTo(admin, order, 'ready');
  expect(await noticeKindsOf(rider)).toEqual([]);
});

test("a buyer is not notified of the seller's order", async () => {
  const { id } = await newLuz(admin, { motorcycles: [] });
  await admin.post(`${motorcyclePath(customer)}/transfer`, {
    toCustomerId: id,
  });
  await linkByCode(
    admin,
    await admin.get(`/customers/${id}`),
    rider,
    motorcycle,
  );
  await moveTo(admin, order, 'ready');
  expect(await noticeKindsOf(rider)).toEqual([]);
});
