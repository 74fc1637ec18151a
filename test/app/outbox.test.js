import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { dataFile, dataFiles } from '../../dev/standIns/files';
import { customerCalls } from '../../src/services/customers.service';
import { fakePhone } from '../fakes/phone';
import { ONE_PIXEL_PNG } from '../fakes/pictures';
import { newAdmin, newCustomer, PASSWORD } from '../support/builders';
import { server, startRuntime } from '../support/runtime';

let admin, phone, runtime;

async function signInOnANewPhone() {
  admin = await newAdmin(server);
  phone = fakePhone();
  runtime = await startRuntime(phone, admin);
}

async function restart(as) {
  runtime.outbox.close();
  runtime = await startRuntime(phone, as);
}

beforeEach(signInOnANewPhone);
afterEach(() => runtime.outbox.close());

const PHONE = '3105550142';
const TAKEN_PLATE = [{ plate: 'KDT40F', brand: 'AKT', model: 'NKD' }];

const save = (title, call) =>
  runtime.outbox.save({ kind: 'customer', title, call });
const register = (name, fields) =>
  save(
    name,
    customerCalls.register({ name, phone: PHONE, consent: true, ...fields }),
  );
const rename = ({ id, version }, name) =>
  save(name, customerCalls.edit(id, { name, phone: PHONE, version }));
const tray = () => runtime.store.getState().outbox;
const failWith = fault => (phone.network.fault = () => fault);

async function reconnect() {
  failWith(undefined);
  await runtime.outbox.flush();
}

async function namesInTheBook() {
  const { items } = await admin.get('/customers?limit=100');
  return items.map(({ name }) => name);
}

test('a change survives a restart, and is sent when the signal returns', async () => {
  failWith('dropRequest');
  await register('Luz Peña');
  await restart();
  await reconnect();
  expect(await namesInTheBook()).toEqual(['Luz Peña']);
});

test('a retry after a lost answer makes no second record', async () => {
  failWith('loseReply');
  await register('Luz Peña');
  await reconnect();
  expect([await namesInTheBook(), tray()]).toEqual([['Luz Peña'], []]);
});

test('a change that the phone cannot store is not called saved', async () => {
  phone.device.storage.setItem = () => Promise.reject(new Error('Disk full'));
  await expect(register('Luz Peña')).rejects.toThrow('Disk full');
});

test('retries back off', async () => {
  jest.useFakeTimers();
  failWith('dropRequest');
  await register('Luz Peña');
  await jest.advanceTimersByTimeAsync((2 + 4 + 8 + 16) * 1000);
  jest.useRealTimers();
  expect(phone.network.requests).toHaveLength(5);
});

test('a form waits 15 s at most, however long the queue takes', async () => {
  jest.useFakeTimers();
  failWith('hang');
  const saving = register('Luz Peña');
  await jest.advanceTimersByTimeAsync(15_000);
  jest.useRealTimers();
  expect(await saving).toBeNull();
});

describe('an upload whose file cannot be read', () => {
  beforeEach(async () => {
    const file = dataFile('logo.png', 'image/png', ONE_PIXEL_PNG);
    phone.device.files.appendToForm = () =>
      Promise.reject(new Error('Unreadable'));
    await save('Logo', {
      method: 'POST',
      path: '/media',
      body: { kind: 'logo' },
      file,
    }).catch(() => {});
  });

  test('holds up no other change', async () => {
    expect(await register('Luz Peña')).toHaveProperty('id');
  });

  test('can be tried again from the tray', async () => {
    phone.device.files.appendToForm = dataFiles.appendToForm;
    await runtime.outbox.retry(tray()[0].id);
    expect(tray()).toEqual([]);
  });
});

test('a change discarded on its way does not come back with its refusal', async () => {
  await newCustomer(admin);
  failWith('dropRequest');
  await register('Luz', { motorcycles: TAKEN_PLATE });
  phone.network.fault = () => {
    runtime.outbox.discardAll();
  };
  await runtime.outbox.flush();
  expect(tray()).toEqual([]);
});

test('two offline edits of one record do not conflict with each other', async () => {
  const customer = await newCustomer(admin);
  failWith('dropRequest');
  await rename(customer, 'José Muñoz');
  await rename(customer, 'José A. Muñoz');
  await reconnect();
  expect(await namesInTheBook()).toEqual(['José A. Muñoz']);
});

test('on a conflict the server wins, and the change is reported', async () => {
  const customer = await newCustomer(admin);
  failWith('dropRequest');
  await rename(customer, 'From the phone');
  await admin.put(`/customers/${customer.id}`, {
    ...customer,
    name: 'From elsewhere',
  });
  await reconnect();
  expect(await namesInTheBook()).toEqual(['From elsewhere']);
  expect(tray()).toMatchObject([
    { title: 'From the phone', refusal: { code: 'staleVersion' } },
  ]);
});

test('a change waits for the refused record that it names', async () => {
  await newCustomer(admin);
  const id = randomUUID();
  failWith('dropRequest');
  await register('Luz', { id, motorcycles: TAKEN_PLATE });
  await rename({ id, version: 1 }, 'Luz Peña');
  await reconnect();
  expect(tray().map(({ refusal }) => Boolean(refusal))).toEqual([true, false]);
});

describe('after the sign-in has expired', () => {
  beforeEach(async () => {
    await admin.post('/auth/logout', admin.signedIn);
    await register('Luz Peña');
  });

  test('the same user signs in and the changes are sent', async () => {
    const { email } = admin.user;
    Object.assign(
      admin.signedIn,
      await admin.post('/auth/login', { email, password: PASSWORD }),
    );
    await restart(admin);
    await reconnect();
    expect(await namesInTheBook()).toEqual(['Luz Peña']);
  });

  test('another user neither sees nor sends them', async () => {
    admin = await newAdmin(server);
    await restart(admin);
    await reconnect();
    expect([await namesInTheBook(), tray()]).toEqual([[], []]);
  });
});

test('each of 1,000 changes is applied once or reported, through faults and restarts', async () => {
  const step = fc.record({
    isRefusable: fc.boolean(),
    restartsAfter: fc.boolean(),
  });
  const steps = fc.array(step, { minLength: 50, maxLength: 50 });
  const faults = fc.infiniteStream(
    fc.constantFrom(null, null, 'dropRequest', 'loseReply', 'timeOut'),
  );

  async function play(plan, nextFaults) {
    await signInOnANewPhone();
    await newCustomer(admin, { name: 'Holder' });
    phone.network.fault = () => nextFaults.next().value;

    // No change carries an id, so one applied twice would show as two customers.
    const names = plan.map((_, index) => `Cliente ${index}`);
    for (const [index, { isRefusable, restartsAfter }] of plan.entries()) {
      await register(names[index], {
        motorcycles: isRefusable ? TAKEN_PLATE : [],
      }).catch(() => {});
      if (restartsAfter) {
        await restart();
      }
    }
    await reconnect();

    const refusable = names.filter((_, index) => plan[index].isRefusable);
    const acceptable = names.filter(name => !refusable.includes(name));
    expect((await namesInTheBook()).sort()).toEqual(
      [...acceptable, 'Holder'].sort(),
    );
    expect(tray().map(({ title, refusal }) => refusal && title)).toEqual(
      refusable,
    );
  }

  await fc.assert(fc.asyncProperty(steps, faults, play), {
    seed: 7,
    numRuns: 20,
    endOnFailure: true,
  });
}, 240_000);
