import { randomUUID } from 'node:crypto';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
} from '../support/builders';
import { moveTo, part } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

const namesAt = async path =>
  (await admin.get(path)).items.map(item => item.name);
const edit = (item, changes, staff = admin) =>
  staff.try('PUT', `/inventory/${item.id}`, { ...item, ...changes });

async function namesPageByPage(path, q = '') {
  const names = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await admin.get(`${path}?q=${q}&limit=1&cursor=${cursor}`);
    names.push(...page.items.map(item => item.name));
    cursor = page.nextCursor;
  }
  return names;
}

describe('an item', () => {
  test.each([
    [3.001, false],
    [3, true],
    [0, true],
  ])('with %s in stock and a minimum of 3 has low = %s', async (qty, low) => {
    expect(await newItem(admin, { qty })).toMatchObject({ qty, low });
  });

  test('sent twice with one id is saved once', async () => {
    const id = randomUUID();
    await Promise.all([newItem(admin, { id }), newItem(admin, { id })]);
    expect(await namesAt('/inventory')).toHaveLength(1);
  });

  test('cannot take another’s SKU, whatever its case', async () => {
    await newItem(admin, { sku: 'PIÑÓN-14' });
    expect(await edit(await newItem(admin), { sku: 'piñón-14' })).toMatchObject(
      {
        status: 409,
        body: { fields: { sku: 'skuTaken' } },
      },
    );
  });

  test('may have a SKU that another workshop uses', async () => {
    const theirs = await newItem(await newAdmin(server));
    expect((await newItem(admin)).sku).toBe(theirs.sku);
  });

  test('cannot have stock below zero', async () => {
    expect((await edit(await newItem(admin), { qty: -1 })).body.fields).toEqual(
      { qty: 'tooSmall' },
    );
  });

  test.each(['GET', 'PUT', 'DELETE'])(
    'of another workshop answers %s with 404',
    async method => {
      const theirs = await newItem(await newAdmin(server));
      const reply = await admin.try(
        method,
        `/inventory/${theirs.id}`,
        method === 'PUT' ? theirs : undefined,
      );
      expect(reply.status).toBe(404);
    },
  );

  test('cannot name another workshop’s supplier', async () => {
    const theirs = await (
      await newAdmin(server)
    ).post('/suppliers', { name: 'El Paisa' });
    expect(
      (await edit(await newItem(admin), { supplierId: theirs.id })).status,
    ).toBe(404);
  });
});

describe('the list', () => {
  beforeEach(async () => {
    await newItem(admin, { sku: 'NGK-7', name: 'Bujía iridium', qty: 1 });
    await newItem(admin, { sku: null, name: 'Árbol de levas' });
    await newItem(admin, { sku: null, name: 'aceite 100% sintético' });
  });

  test('pages by name, without regard to case or accents', async () => {
    expect(await namesPageByPage('/inventory')).toEqual([
      'aceite 100% sintético',
      'Árbol de levas',
      'Bujía iridium',
    ]);
  });

  test('can show only what is low', async () => {
    expect(await namesAt('/inventory?low=true')).toEqual(['Bujía iridium']);
  });

  test.each([
    ['BUJIA', ['Bujía iridium']],
    ['levas árb', ['Árbol de levas']],
    ['ngk-7', ['Bujía iridium']],
    ['ridi', ['Bujía iridium']],
    ['%', ['aceite 100% sintético']],
    ['_', []],
    ['\\', []],
  ])('searched for %s gives %j', async (q, names) => {
    expect(await namesAt(`/inventory?q=${encodeURIComponent(q)}`)).toEqual(
      names,
    );
  });
});

describe('a mechanic', () => {
  test('without any permission reads all of an item but its cost', async () => {
    const item = await newItem(admin);
    const { items } = await (await newMechanic(admin)).get('/inventory');
    expect(items).toEqual([{ ...item, cost: undefined }]);
  });

  test.each([
    ['canSeeIncome', undefined],
    ['canCreateOrders', undefined],
    ['canEditInventory', 24_000],
  ])('with %s is told a cost of %s', async (permission, cost) => {
    const { id } = await newItem(admin);
    const mechanic = await newMechanic(admin, { [permission]: true });
    expect((await mechanic.get(`/inventory/${id}`)).cost).toBe(cost);
  });

  test.each([
    [false, 403],
    [true, 200],
  ])(
    'whose canEditInventory is %s gets %i for an edit',
    async (canEditInventory, status) => {
      const mechanic = await newMechanic(admin, { canEditInventory });
      expect(
        (await edit(await newItem(admin), { qty: 9 }, mechanic)).status,
      ).toBe(status);
    },
  );
});

describe('a supplier', () => {
  let supplier;
  const rename = name =>
    admin.try('PUT', `/suppliers/${supplier.id}`, { ...supplier, name });

  beforeEach(async () => {
    supplier = await admin.post('/suppliers', { name: 'El Paisa' });
  });

  test('is listed by name', async () => {
    await admin.post('/suppliers', { name: 'Ávila Motos' });
    expect(await namesPageByPage('/suppliers')).toEqual([
      'Ávila Motos',
      'El Paisa',
    ]);
  });

  test('cannot repeat another’s name', async () => {
    const reply = await admin.try('POST', '/suppliers', { name: 'EL PAISA' });
    expect(reply.body.fields).toEqual({ name: 'supplierNameTaken' });
  });

  test('shows their new name on their items', async () => {
    const { id } = await newItem(admin, { supplierId: supplier.id });
    await rename('La Paisa');
    expect((await admin.get(`/inventory/${id}`)).supplierName).toBe('La Paisa');
  });

  test('refuses an edit from an older version', async () => {
    await rename('La Paisa');
    expect((await rename('Los Paisas')).body.code).toBe('staleVersion');
  });

  test('leaves their items behind when deleted', async () => {
    const { id } = await newItem(admin, { supplierId: supplier.id });
    await admin.delete(`/suppliers/${supplier.id}`);
    expect((await admin.get(`/inventory/${id}`)).supplierId).toBeNull();
  });
});

test("an item's use names its open orders, also to a mechanic who has none of them", async () => {
  const item = await newItem(admin);
  const customer = await newCustomer(admin);
  const lines = [part(item, 1), part(item, 1)];
  await moveTo(admin, await newOrder(admin, customer, { lines }), 'delivered');
  await newOrder(admin, customer, { lines });
  await newOrder(admin, customer);
  const keeper = await newMechanic(admin, { canEditInventory: true });
  expect(await keeper.get(`/inventory/${item.id}/use`)).toEqual({
    orderNumbers: [2],
  });
});

test('a search pages through the names that start with it, then the others', async () => {
  const names = [
    'Filtro de aceite',
    'Filtro de aire',
    'Caja del filtro',
    'Empaque del filtro',
    'Tapa del filtro',
  ];
  await Promise.all(names.map(name => newItem(admin, { name, sku: null })));
  expect(await namesPageByPage('/inventory', 'FILTRO')).toEqual(names);
});

test('a rare word is found at both ends of a long inventory', async () => {
  const names = Array.from({ length: 1_100 }, (_, n) => `Guaya ${n}`);
  const rows = ['Aceite Motul', ...names, 'Valvulina Motul'].map(name => ({
    name,
  }));
  await admin.post('/inventory/import', { rows });
  expect(await namesAt('/inventory?q=motul')).toEqual([
    'Aceite Motul',
    'Valvulina Motul',
  ]);
});
