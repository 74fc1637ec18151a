import { randomUUID } from 'node:crypto';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { save, withId } from '../support/commands';
import { CounterPhone } from '../support/CounterPhone';
import { motorcycleRefOf } from '../support/customers';
import { labor } from '../support/orders';
import { server } from '../support/runtime';

let admin, jose, counter;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin);
  counter = new CounterPhone(jose.id, (await newOrder(admin, jose)).id);
  await counter.start(admin);
  await counter.sync();
  counter.phone.network.online = false;
});

afterEach(() => counter.stop());

async function sendAll() {
  counter.phone.network.online = true;
  await counter.sync();
  return admin.get(`/customers/${counter.customerId}`);
}

test('a colour edited after opening an order is applied with it', async () => {
  await counter.openOrder({ complaint: 'No prende', kmIn: 13_000 });
  await counter.editMotorcycle({ color: 'Roja' });

  expect((await sendAll()).motorcycles).toMatchObject([
    { color: 'Roja', currentKm: 13_000 },
  ]);
});

test('a colour edited after a transfer is applied with it', async () => {
  const motorcycle = {
    ...jose.motorcycles[0],
    id: randomUUID(),
    takesOver: motorcycleRefOf(jose),
  };
  const luz = withId({
    name: 'Luz',
    phone: '3005550111',
    consent: true,
    motorcycles: [motorcycle],
  });
  await save(counter.runtime, 'registerCustomer', luz);
  counter.customerId = luz.id;
  await counter.editMotorcycle({ color: 'Roja' });

  expect((await sendAll()).motorcycles).toMatchObject([
    { plate: 'KDT40F', color: 'Roja', currentKm: 12_000 },
  ]);
});

test('a discarded phone is not sent with a later edit of the name', async () => {
  await counter.editCustomer({ phone: '+573205550100' });
  await counter.editCustomer({ name: 'José Muñoz' });

  await counter.runtime.outbox.discard(counter.tray[0]);

  expect(await sendAll()).toMatchObject({
    name: 'José Muñoz',
    phone: jose.phone,
  });
});

test('a discarded line is not sent with a later one', async () => {
  for (const price of [15_000, 20_000]) {
    await counter.editOrder(({ lines }) => ({
      lines: [...lines, withId(labor(price))],
    }));
  }

  await counter.runtime.outbox.discard(counter.tray[0]);
  await sendAll();

  expect((await admin.get(`/orders/${counter.orderId}`)).total).toBe(60_000);
});
