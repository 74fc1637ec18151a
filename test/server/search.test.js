import {
  newAdmin,
  newCustomer,
  newMechanic,
  newOrder,
} from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const JOSE = 'José Andrés Muñoz Peña';

function register(admin, name) {
  return newCustomer(admin, { name, phone: '320 555 0888', motorcycles: [] });
}

async function namesFound(staff, query) {
  const { items } = await staff.get(
    `/customers?q=${encodeURIComponent(query)}`,
  );
  return items.map(({ name }) => name);
}

async function namesOnEveryPage(staff, path) {
  const names = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await staff.get(`${path}&cursor=${cursor}`);
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  }
  return names;
}

test('a search answers with whole customers and their motorcycles', async () => {
  const admin = await newAdmin(server);
  const jose = await newCustomer(admin);
  await register(admin, 'Luz Peña');

  expect(await admin.get('/customers?q=munoz')).toEqual({
    items: [jose],
    similar: [],
    nextCursor: null,
  });
});

test('a plate with a slip finds nobody, and answers with its whole owner as similar', async () => {
  const admin = await newAdmin(server);
  const jose = await newCustomer(admin, { notes: 'Larga. '.repeat(50) });

  expect(await admin.get('/customers?q=ktd40f')).toEqual({
    items: [],
    similar: [jose],
    nextCursor: null,
  });
});

test('another workshop’s customers are never similar', async () => {
  await newCustomer(await newAdmin(server));
  const other = await newAdmin(server);

  expect((await other.get('/customers?q=ktd40f')).similar).toEqual([]);
});

test('only the first page of a search has similar customers', async () => {
  const admin = await newAdmin(server);
  for (const name of ['Luz Gil', 'Luz Gil Paz', 'Luz Cano']) {
    await register(admin, name);
  }
  const path = '/customers?q=luz+gil&limit=1';

  const first = await admin.get(path);
  const second = await admin.get(`${path}&cursor=${first.nextCursor}`);

  expect([first.similar, second.similar]).toMatchObject([
    [{ name: 'Luz Cano' }],
    [],
  ]);
});

test.each(['', '&q=pena'])('a filter narrows the list%s', async query => {
  const admin = await newAdmin(server);
  await newOrder(admin, await newCustomer(admin));
  await register(admin, 'Luz Peña');

  expect(
    await namesOnEveryPage(admin, `/customers?filter=inShop${query}`),
  ).toEqual([JOSE]);
});

test('a filter that does not exist is refused', async () => {
  const admin = await newAdmin(server);

  expect((await admin.try('GET', '/customers?filter=rich')).status).toBe(400);
});

test.each(['%', '_', "'", '\\', '🏍️'])(
  '%s finds nobody, and is no error',
  async query => {
    const admin = await newAdmin(server);
    await newCustomer(admin);

    expect(await namesFound(admin, query)).toEqual([]);
  },
);

test('another workshop’s customers are never found', async () => {
  await newCustomer(await newAdmin(server));

  expect(await namesFound(await newAdmin(server), 'munoz')).toEqual([]);
});

test('a mechanic who may not create orders may not search', async () => {
  const mechanic = await newMechanic(await newAdmin(server));

  expect((await mechanic.try('GET', '/customers?q=jose')).status).toBe(403);
});

test('without a query, everyone is listed by name, page after page', async () => {
  const admin = await newAdmin(server);
  for (const name of [
    'Óscar Ruiz',
    'Ñeco Díaz',
    'álvaro Paz',
    'Nury Gil',
    'Beto Gil',
  ]) {
    await register(admin, name);
  }

  expect(await namesOnEveryPage(admin, '/customers?limit=2')).toEqual([
    'álvaro Paz',
    'Beto Gil',
    'Nury Gil',
    'Ñeco Díaz',
    'Óscar Ruiz',
  ]);
});

test('the pages of a search hold each match once, best first', async () => {
  const admin = await newAdmin(server);
  for (const name of ['Marya Gil', 'María Paz', 'Mariana Ruiz', 'Mario Díaz']) {
    await register(admin, name);
  }

  expect(await namesOnEveryPage(admin, '/customers?q=maria&limit=1')).toEqual([
    'María Paz',
    'Mariana Ruiz',
    'Marya Gil',
    'Mario Díaz',
  ]);
});

test('a cursor that is not ours is refused', async () => {
  const admin = await newAdmin(server);

  const reply = await admin.try('GET', '/customers?q=jose&cursor=nonsense');

  expect(reply).toMatchObject({ status: 400, body: { code: 'malformed' } });
});

describe('after a search has read the book', () => {
  let admin, jose;

  beforeEach(async () => {
    admin = await newAdmin(server);
    jose = await newCustomer(admin);
    await namesFound(admin, 'jose');
  });

  test('a renamed customer is no longer found by the old name', async () => {
    await admin.put(`/customers/${jose.id}`, { ...jose, name: 'José Cano' });

    expect(await namesFound(admin, 'munoz')).toEqual([]);
  });

  test('a sold motorcycle’s plate finds the buyer alone', async () => {
    const luz = await register(admin, 'Luz Peña');
    await admin.post(
      `/customers/${jose.id}/motorcycles/${jose.motorcycles[0].id}/transfer`,
      { toCustomerId: luz.id },
    );

    expect(await namesFound(admin, 'KDT40F')).toEqual(['Luz Peña']);
  });

  test('an erased customer is no longer found', async () => {
    await admin.delete(`/customers/${jose.id}`);

    expect(await namesFound(admin, 'jose')).toEqual([]);
  });

  test('two merged records are found as one', async () => {
    const duplicate = await register(admin, 'Jose Muñoz');
    await admin.post(`/customers/${jose.id}/merge`, {
      duplicateId: duplicate.id,
    });

    expect(await namesFound(admin, 'jose')).toEqual([JOSE]);
  });

  test('each of many who register at once finds their own customer straight away', async () => {
    const names = Array.from({ length: 30 }, (_, n) => `Flota ${7000 + n}`);

    const found = await Promise.all(
      names.map(name =>
        register(admin, name).then(() => namesFound(admin, name)),
      ),
    );

    expect(found.flat()).toEqual(names);
  });
});
