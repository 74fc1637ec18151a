import {
  newAdmin,
  newCustomer,
  newMechanic,
  newOrder,
} from '../support/builders';
import { numbersListed, tryToEdit, tryToMove } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;
let customer;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
});

const tryToAssign = (order, mechanicId) =>
  admin.try('PUT', `/orders/${order.id}/mechanic`, { mechanicId });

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
    expect(await numbersListed(mechanic, `customerId=${customer.id}`)).toEqual([
      2,
    ]);
  });

  test('cannot read, edit or move an order that was taken from them', async () => {
    const order = await newOrder(mechanic, customer);
    await tryToAssign(order, null);
    const replies = [
      await mechanic.try('GET', `/orders/${order.id}`),
      await tryToEdit(mechanic, order, {}),
      await tryToMove(mechanic, order, 'ready'),
    ];
    expect(replies.map(reply => reply.status)).toEqual([404, 404, 404]);
  });

  test('edits an assigned order without any permission', async () => {
    const helper = await newMechanic(admin);
    const order = await newOrder(admin, customer);
    await tryToAssign(order, helper.user.id);
    expect((await tryToEdit(helper, order, { lines: [] })).status).toBe(200);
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
