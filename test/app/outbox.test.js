import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { dataFile, dataFiles } from '../../dev/standIns/files';
import { fakePhone } from '../fakes/phone';
import { ONE_PIXEL_PNG } from '../fakes/pictures';
import { newAdmin, newCustomer, PASSWORD } from '../support/builders';
import { save, saveEdit, trayOf, withId } from '../support/commands';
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
const TAKEN_PLATE = [withId({ plate: 'KDT40F', brand: 'AKT', model: 'NKD' })];

const register = (name, fields) =>
  save(
    runtime,
    'registerCustomer',
    withId({ name, phone: PHONE, consent: true, ...fields }),
    name,
  );
const rename = (customer, name) =>
  saveEdit(runtime, 'editCustomer', customer, { name });
const tray = () => trayOf(runtime);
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
  expect(await namesInTheBook()).toEqual(['Luz Peña']);
});

test('a change whose answer was lost leaves the tray at the retry', async () => {
  failWith('loseReply');
  await register('Luz Peña');

  await reconnect();

  expect(tray()).toEqual([]);
});

describe('with three changes waiting', () => {
  beforeEach(async () => {
    failWith('dropRequest');
    for (const name of ['Ana', 'Beto', 'Caro']) {
      await register(name);
    }
  });

  test('a 500 from the server only delays them', async () => {
    failWith('serverError');
    await runtime.outbox.flush();

    await reconnect();

    expect(await namesInTheBook()).toEqual(['Ana', 'Beto', 'Caro']);
  });

  test('one that the server fails on holds up no unrelated one', async () => {
    const faults = ['serverError'];
    phone.network.fault = () => faults.pop();

    await runtime.outbox.flush();

    expect(await namesInTheBook()).toEqual(['Beto', 'Caro']);
  });

  describe('and the second damaged in storage', () => {
    beforeEach(async () => {
      phone.stored.set(
        `outbox/${admin.user.id}/${tray()[1].id}`,
        '{"format":2,"value":{"Bet',
      );
      await restart();
      await reconnect();
    });

    test('the app starts and sends the others', async () => {
      expect(await namesInTheBook()).toEqual(['Ana', 'Caro']);
    });

    test('the tray keeps what is left of it', () => {
      expect(tray()).toMatchObject([
        {
          type: 'unreadable',
          payload: { text: expect.stringContaining('Bet') },
        },
      ]);
    });
  });
});

test('a write refreshes only what it touched', async () => {
  runtime.queryClient.setQueryData(['customers'], []);
  runtime.queryClient.setQueryData(['inventory'], []);

  await register('Luz Peña');

  const stale = runtime.queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.isInvalidated });
  expect(stale).toMatchObject([{ queryKey: ['customers'] }]);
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
  expect(await saving).toEqual({ outcome: 'waiting' });
});

describe('an upload whose file cannot be read', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const file = dataFile('logo.png', 'image/png', ONE_PIXEL_PNG);
    phone.device.files.appendToForm = () =>
      Promise.reject(new Error('Unreadable'));
    await save(runtime, 'upload', { file, fields: { kind: 'logo' } }).catch(
      () => {},
    );
  });

  test('holds up no other change', async () => {
    expect(await register('Luz Peña')).toHaveProperty('outcome', 'saved');
  });

  test('can be tried again from the tray', async () => {
    phone.device.files.appendToForm = dataFiles.appendToForm;
    await runtime.outbox.retry(tray()[0]);
    expect(tray()).toEqual([]);
  });
});

test('a change discarded on its way does not come back with its refusal', async () => {
  await newCustomer(admin);
  failWith('dropRequest');
  await register('Luz', { motorcycles: TAKEN_PLATE });
  phone.network.fault = () => {
    runtime.outbox.discard(tray()[0]);
  };
  await runtime.outbox.flush();
  expect(tray()).toEqual([]);
});

test('two offline edits of one record do not conflict with each other', async () => {
  const customer = await newCustomer(admin);
  failWith('dropRequest');
  await rename(customer, 'José Muñoz');
  await rename({ ...customer, name: 'José Muñoz' }, 'José A. Muñoz');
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
    {
      payload: {
        edit: {
          from: { name: 'From elsewhere' },
          to: { name: 'From the phone' },
        },
      },
      error: { code: 'staleVersion' },
    },
  ]);
});

test('a change waits for the refused record that it names', async () => {
  await newCustomer(admin);
  const id = randomUUID();
  failWith('dropRequest');
  await register('Luz', { id, motorcycles: TAKEN_PLATE });
  await rename({ id, version: 1 }, 'Luz Peña');
  await reconnect();
  expect(tray().map(({ error }) => Boolean(error))).toEqual([true, false]);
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

  test('another user does not see them', async () => {
    await restart(await newAdmin(server));

    expect(tray()).toEqual([]);
  });

  test('another user does not send them', async () => {
    admin = await newAdmin(server);
    await restart(admin);

    await reconnect();

    expect(await namesInTheBook()).toEqual([]);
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
    expect(tray().map(({ title, error }) => error && title)).toEqual(refusable);
  }

  await fc.assert(fc.asyncProperty(steps, faults, play), {
    seed: 7,
    numRuns: 20,
    endOnFailure: true,
  });
}, 240_000);
