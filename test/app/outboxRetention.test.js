import { fakePhone } from '../fakes/phone';
import { newAdmin, newMechanic, PASSWORD } from '../support/builders';
import { save, trayOf, withId } from '../support/commands';
import { fakePhoneDate } from '../support/phoneDate';
import { server, startRuntime } from '../support/runtime';

fakePhoneDate();

let admin, mechanic, phone, runtime;

beforeEach(async () => {
  admin = await newAdmin(server);
  mechanic = await newMechanic(admin, { canCreateOrders: true });
  phone = fakePhone();
  runtime = await startRuntime(phone, mechanic);
  phone.network.online = false;
  await save(
    runtime,
    'registerCustomer',
    withId({ name: 'Luz Peña', phone: '3005550111', consent: true }),
  );
  phone.network.online = true;
});

afterEach(() => runtime.outbox.close());

const storedText = () => [...phone.stored.values()].join();
const setActive = active =>
  admin.put(`/team/${mechanic.user.id}/active`, { active });

async function restartAfter(days) {
  runtime.outbox.close();
  jest.setSystemTime(Date.now() + days * 86_400_000);
  runtime = await startRuntime(phone);
}

test('unsent changes outlast a deactivation, and go once their user is back', async () => {
  await setActive(false);
  await runtime.outbox.flush();
  await setActive(true);

  runtime = await startRuntime(phone, mechanic);
  await runtime.outbox.flush();

  expect((await admin.get('/customers')).items).toMatchObject([
    { name: 'Luz Peña' },
  ]);
});

test('they wait 30 days for a user who signed out', async () => {
  await runtime.account.signOut();

  await restartAfter(30);

  expect(storedText()).toContain('Luz Peña');
});

test('they are removed after that', async () => {
  await runtime.account.signOut();

  await restartAfter(31);

  expect([...phone.stored.keys()]).toEqual(['phone/preferences']);
});

test('they do not expire while their user is signed in', async () => {
  await restartAfter(60);

  expect(trayOf(runtime)).toHaveLength(1);
});

test('they go at once when the account is deleted on another phone', async () => {
  await mechanic.delete('/me', { password: PASSWORD });

  await runtime.outbox.flush();

  expect([...phone.stored.keys()]).toEqual(['phone/preferences']);
});
