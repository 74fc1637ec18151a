import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
} from '../support/builders';
import { part } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

const OIL = { sku: 'ace-20w50', name: 'Aceite 20W50', price: 35_000 };
const PLUG = { sku: 'NGK-7', name: 'Bujía', price: 9_900 };

const save = (rows, staff = admin) =>
  staff.try('POST', '/inventory/import', { rows });
const itemsOf = async staff => (await staff.get('/inventory')).items;
const nuts = count =>
  Array.from({ length: count }, (_, n) => ({
    sku: `T-${n}`,
    name: 'Tuerca',
    qty: 100,
  }));

test('a price list updates prices, leaves the rest, and starts new items at 0', async () => {
  await newItem(admin);
  expect((await save([OIL, PLUG])).body).toEqual({ created: 1, updated: 1 });
  expect(await itemsOf(admin)).toMatchObject([
    { sku: 'ACE-20W50', price: 35_000, qty: 5, minQty: 3, cost: 24_000 },
    { sku: 'NGK-7', price: 9_900, qty: 0 },
  ]);
});

test('a quantity replaces the stock, even when it is 0', async () => {
  await newItem(admin);
  await save([{ ...OIL, qty: 0 }]);
  expect(await itemsOf(admin)).toMatchObject([{ qty: 0, version: 2 }]);
});

test('000856 and 856 are saved as two items', async () => {
  await save([{ ...OIL, sku: '000856' }]);
  expect((await save([{ ...OIL, sku: '856' }])).body.created).toBe(1);
});

test('the same import again changes nothing, even for rows without a SKU', async () => {
  const rows = [OIL, { name: 'Estopa', qty: 1.5, supplier: 'El Paisa' }];
  await save(rows);
  const before = await itemsOf(admin);
  await save(rows);
  expect(await itemsOf(admin)).toEqual(before);
});

describe('an item whose name exists', () => {
  const UNCODED = { name: 'ACEITE 20w50', price: 35_000 };

  test('is updated, and keeps its SKU, when the row has none', async () => {
    await newItem(admin);

    await save([UNCODED]);

    expect(await itemsOf(admin)).toMatchObject([
      { sku: 'ACE-20W50', price: 35_000 },
    ]);
  });

  test('is updated, and gains the SKU, when only the row has one', async () => {
    await newItem(admin, { sku: null });

    await save([OIL]);

    expect(await itemsOf(admin)).toMatchObject([{ sku: 'ace-20w50', qty: 5 }]);
  });

  test('is updated by one row only', async () => {
    await newItem(admin, { sku: null });

    expect((await save([OIL, { ...OIL, sku: 'B' }])).body).toEqual({
      created: 1,
      updated: 1,
    });
  });

  test('under several SKUs is not guessed', async () => {
    await save([OIL, { ...OIL, sku: 'B' }]);

    expect(await save([UNCODED])).toMatchObject({
      status: 409,
      body: { code: 'importNeedsSku' },
    });
  });
});

test('suppliers are matched however they are cased, and new ones added once', async () => {
  await admin.post('/suppliers', { name: 'El Paisa' });
  await save([
    { ...OIL, supplier: 'EL PAISA' },
    { ...PLUG, supplier: 'Ávila' },
    { name: 'Estopa', supplier: 'avila' },
  ]);
  expect((await itemsOf(admin)).map(item => item.supplierName)).toEqual([
    'El Paisa',
    'Ávila',
    'Ávila',
  ]);
});

test('another workshop’s item with that SKU is untouched', async () => {
  const other = await newAdmin(server);
  const theirs = await newItem(other);
  await save([OIL]);
  expect(await itemsOf(other)).toEqual([theirs]);
});

test('the preview tells updates from new items, and saves nothing', async () => {
  const item = await newItem(admin);
  expect(
    await admin.post('/inventory/import/preview', { rows: [PLUG, OIL] }),
  ).toEqual({ updates: [false, true] });
  expect(await itemsOf(admin)).toEqual([item]);
});

test('a failure in its last statement undoes the earlier ones', async () => {
  const item = await newItem(admin);
  await server.db.run(
    `ALTER TABLE inventory_items ADD CHECK (name <> 'Falla')`,
  );
  const silent = await server.another({ logStream: undefined });
  await save([OIL, { name: 'Falla' }], admin.at(silent.url));
  expect(await itemsOf(admin)).toEqual([item]);
});

test('two processes importing one file at once add each item once', async () => {
  const other = await server.another();
  const replies = await Promise.all([
    save(nuts(300)),
    save(nuts(300), admin.at(other.url)),
  ]);
  expect(replies.map(reply => reply.body.created).sort()).toEqual([0, 300]);
});

test('imports and deliveries over the same items do not deadlock', async () => {
  await save(nuts(20));
  const lines = (await itemsOf(admin)).map(item => part(item, 1));
  const customer = await newCustomer(admin);
  const orders = await Promise.all(
    Array.from({ length: 10 }, () => newOrder(admin, customer, { lines })),
  );
  const replies = await Promise.all(
    orders.flatMap(order => [
      admin.try('POST', `/orders/${order.id}/status`, { status: 'delivered' }),
      save(nuts(20)),
    ]),
  );
  expect(replies.map(reply => reply.status)).toEqual(Array(20).fill(200));
});

test('5,000 rows with every text at its longest are saved', async () => {
  const rows = nuts(5_000).map(({ sku }) => ({
    sku: sku.padEnd(60, 'ñ'),
    name: 'ñ'.repeat(200),
    supplier: 'ñ'.repeat(120),
  }));
  expect((await save(rows)).body).toEqual({ created: 5_000, updated: 0 });
});

test.each([
  ['5,001 rows', nuts(5_001), { rows: 'tooMany' }],
  ['a flood of bad rows, unread', Array(100_000).fill({}), { rows: 'tooMany' }],
  [
    'one SKU twice',
    [OIL, { ...OIL, sku: 'ACE-20W50' }],
    { rows: 'importRepeatsItem' },
  ],
  [
    'a row without a name',
    [OIL, { ...PLUG, name: '' }],
    { 'rows.1.name': 'required' },
  ],
  ['a row that is null', [null], { 'rows.0': 'invalid' }],
])('it refuses %s', async (_, rows, fields) => {
  const { status, body } = await save(rows);
  expect(status).toBe(400);
  expect(body.fields).toEqual(fields);
});

test('a mechanic needs permission to import', async () => {
  expect((await save([OIL], await newMechanic(admin))).status).toBe(403);
});
