import { inventCustomers } from '../../dev/demo/people';
import { fakePhone } from '../fakes/phone';
import { newAdmin, newCustomer, newMechanic } from '../support/builders';
import { newLuz } from '../support/customers';
import { server, startRuntime } from '../support/runtime';

let phone;

beforeEach(() => {
  phone = fakePhone();
});

/** Signs in, or restarts without `as`, and reads the stored copy. */
async function start(as) {
  const runtime = await startRuntime(phone, as);
  await runtime.book.open();
  return runtime;
}

async function startCaughtUp(as) {
  const runtime = await start(as);
  await runtime.book.catchUp();
  return runtime;
}

function storedText() {
  return [...phone.stored.values()].join();
}

function changeStored(key, change) {
  const stored = JSON.parse(phone.stored.get(key));
  phone.stored.set(
    key,
    JSON.stringify({ ...stored, value: change(stored.value) }),
  );
}

/** Runs `step` before each write to the phone's storage. */
function beforeStoring(step) {
  const { storage } = phone.device;
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    step(key);
    return setItem(key, value);
  };
}

function failToStore(pattern) {
  beforeStoring(key => {
    if (pattern.test(key)) {
      throw new Error('The disk is full.');
    }
  });
}

describe('a book of 1,050 customers', () => {
  let admin;

  beforeAll(async () => {
    admin = await newAdmin(server);
    const rows = inventCustomers(1_050, 1).map(customer => ({
      name: customer.name,
      phone: customer.phone,
    }));
    await admin.post('/customers/import', { consent: true, rows });
  });

  async function loseSignalAfterOnePage() {
    const { book } = await start(admin);
    phone.network.fault = () =>
      phone.network.requests.length === 2 && 'dropRequest';
    await book.catchUp().catch(() => {});
    return book;
  }

  test('is whole after a restart, without the network', async () => {
    await startCaughtUp(admin);
    phone.network.online = false;

    expect((await start()).book.current.size).toBe(1_050);
  });

  test('is not searched while part of it is missing', async () => {
    expect((await loseSignalAfterOnePage()).current).toBeNull();
  });

  test('carries on after a restart from the page that it had reached', async () => {
    await loseSignalAfterOnePage();

    const { book } = await startCaughtUp();

    expect(book.current.size).toBe(1_050);
    expect(phone.network.requests).toHaveLength(3);
  });

  test('rewrites one chunk for one change', async () => {
    const { book } = await startCaughtUp(admin);
    const [newest] = book.current.recent(1);
    await admin.put(`/customers/${newest.id}`, {
      ...newest,
      notes: 'Paga por Nequi',
    });
    const written = [];
    beforeStoring(key => written.push(key));

    await book.catchUp();

    expect(written).toEqual([
      expect.stringMatching(/^user\/book\/\d$/),
      'user/book/header',
    ]);
  });

  test('is read again if a stored chunk is damaged', async () => {
    await startCaughtUp(admin);
    phone.stored.set('user/book/1', '{"format":1,"val');

    await startCaughtUp();

    expect((await start()).book.current.size).toBe(1_050);
  });

  test('leaves nothing behind when the user signs out while it arrives', async () => {
    const { book, account } = await start(admin);
    let signingOut;
    beforeStoring(() => (signingOut ??= account.signOut()));

    await book.catchUp().catch(() => {});
    await signingOut;

    expect([...phone.stored.keys()]).toEqual(['phone/preferences']);
  });
});

describe('a book with José in it', () => {
  let admin, jose;

  beforeEach(async () => {
    admin = await newAdmin(server);
    jose = await newCustomer(admin);
  });

  test('stores nothing when nothing has changed', async () => {
    const { book } = await startCaughtUp(admin);
    const written = [];
    beforeStoring(key => written.push(key));

    await book.catchUp();

    expect(written).toEqual([]);
  });

  test('keeps nothing of him once he is erased', async () => {
    const { book } = await startCaughtUp(admin);
    await admin.delete(`/customers/${jose.id}`);

    await book.catchUp();

    expect(storedText()).not.toContain('Muñoz');
  });

  test('starts over when the server does not know its revision, as after a restore', async () => {
    await startCaughtUp(admin);
    const lost = await newLuz(await newAdmin(server));
    changeStored('user/book/0', () => [jose, lost]);
    changeStored('user/book/header', header => ({
      ...header,
      revision: lost.id,
    }));

    const { book } = await startCaughtUp();

    expect(book.current.all()).toMatchObject([{ id: jose.id }]);
    expect(storedText()).not.toContain(lost.name);
  });

  test('is dropped if it was stored in another shape', async () => {
    await startCaughtUp(admin);
    changeStored('user/book/header', header => ({ ...header, shape: 'older' }));

    expect((await start()).book.current).toBeNull();
  });

  test('misses no change when the app dies halfway through saving it', async () => {
    const { book } = await startCaughtUp(admin);
    await newLuz(admin);
    failToStore(/book\/0/);
    await book.catchUp();

    expect((await startCaughtUp()).book.current.size).toBe(2);
  });

  test('is searched from memory on a phone that is full', async () => {
    failToStore(/book/);

    const { book } = await startCaughtUp(admin);

    expect(book.current.search('munoz', 5).matches).toMatchObject([
      { id: jose.id },
    ]);
  });

  test('is not there for the next user of the phone', async () => {
    const { book, account } = await startCaughtUp(admin);
    await account.signOut();

    await account.begin((await newAdmin(server)).signedIn);
    await book.open();
    await book.catchUp();

    expect(book.current.size).toBe(0);
  });

  test('is wiped when a mechanic loses the permission', async () => {
    const mechanic = await newMechanic(admin, { canCreateOrders: true });
    const { book, account } = await startCaughtUp(mechanic);
    await admin.put(`/team/${mechanic.user.id}/permissions`, {
      ...mechanic.user.permissions,
      canCreateOrders: false,
    });

    await account.refresh();

    expect(book.current).toBeNull();
    expect(storedText()).not.toContain('Muñoz');
  });
});
