import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { motorcyclePath, newLuz } from '../support/customers';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

const ANA = { name: 'Ana Gil', phone: '320 555 0101', plate: 'ABC12D' };
const JOSE = { name: 'José Andrés Muñoz Peña', phone: '310 555 0142' };

const save = (rows, staff = admin) =>
  staff.post('/customers/import', { consent: true, rows });
const undo = ({ id }) => admin.post(`/customers/import/${id}/undo`);
const bookOf = async staff => (await staff.get('/customers')).items;
const people = count =>
  Array.from({ length: count }, (_, n) => ({
    name: `Cliente ${n}`,
    phone: '3105550142',
  }));

test('one person on three rows is one customer, with two motorcycles and the latest visit', async () => {
  const result = await save([
    { ...ANA, lastVisit: '2025-11-20' },
    { ...ANA, lastVisit: '2026-02-03' },
    { ...ANA, plate: 'HJK21E', lastVisit: '2025-06-01' },
  ]);

  expect(result).toMatchObject({ created: 1, updated: 0 });
  expect(await bookOf(admin)).toMatchObject([
    {
      lastVisitAt: '2026-02-03T05:00:00.000Z',
      motorcycles: [{ plate: 'ABC12D' }, { plate: 'HJK21E' }],
    },
  ]);
});

test('consent is recorded as for one customer', async () => {
  await save([ANA]);
  const [ana] = await bookOf(admin);

  expect(await admin.get(`/customers/${ana.id}/consent`)).toEqual({
    recordedBy: 'Marta Ospina',
    recordedAt: expect.any(String),
  });
});

describe('a known customer', () => {
  test('gains what they lacked', async () => {
    await newCustomer(admin);

    const result = await save([
      {
        ...JOSE,
        phone: '3115550143',
        nationalId: '1020304050',
        plate: 'KDT40F',
        year: 2021,
      },
    ]);

    expect(result).toMatchObject({ created: 0, updated: 1 });
    expect(await bookOf(admin)).toMatchObject([
      {
        otherPhones: ['+573115550143'],
        nationalId: '1020304050',
        motorcycles: [{ year: 2021 }],
        version: 2,
      },
    ]);
  });

  test('has nothing overwritten', async () => {
    const jose = await newCustomer(admin, { email: 'jose@example.com' });

    await save([
      {
        ...JOSE,
        name: 'JOSE ANDRES MUNOZ PENA',
        email: 'otro@example.com',
        plate: 'KDT40F',
        brand: 'AKT',
      },
    ]);

    expect(await admin.get(`/customers/${jose.id}`)).toEqual(jose);
  });

  test('is found by any of their phones', async () => {
    await newCustomer(admin, { otherPhones: ['3115550143'] });

    expect(await save([{ ...JOSE, phone: '3115550143' }])).toMatchObject({
      created: 0,
    });
  });

  test('who gains only a motorcycle reaches the copies of the book', async () => {
    await newCustomer(admin);
    const { revision } = await admin.get('/customers/changes');

    await save([{ ...JOSE, plate: 'ABC12D' }]);

    const { customers } = await admin.get(
      `/customers/changes?since=${revision}`,
    );
    expect(customers[0].motorcycles).toHaveLength(2);
  });
});

test('a plate that someone else has stays theirs, and the person is saved', async () => {
  await newCustomer(admin);

  await save([{ ...ANA, plate: 'KDT40F' }]);

  expect(await bookOf(admin)).toMatchObject([
    { name: 'Ana Gil', motorcycles: [] },
    { name: JOSE.name, motorcycles: [{ plate: 'KDT40F' }] },
  ]);
});

test('importing twice changes nothing', async () => {
  const rows = [
    { ...ANA, notes: 'Placa: ABC12', lastVisit: '2026-02-03' },
    JOSE,
  ];
  await save(rows);
  const before = await admin.get('/customers/changes');

  expect(await save(rows)).toMatchObject({ created: 0, updated: 0 });
  expect(await admin.get('/customers/changes')).toEqual(before);
});

test('two processes importing one file at once add each customer once', async () => {
  const other = await server.another();

  const results = await Promise.all([
    save(people(600)),
    save(people(600), admin.at(other.url)),
  ]);

  expect(results.map(result => result.created).sort()).toEqual([0, 600]);
});

test('another workshop’s record of the same person is untouched', async () => {
  const other = await newAdmin(server);
  const theirs = await newCustomer(other);

  await save([{ ...JOSE, email: 'jose@example.com' }]);

  expect(await other.get(`/customers/${theirs.id}`)).toEqual(theirs);
});

test('a failure among the motorcycles saves no customer either', async () => {
  await server.db.run(
    `ALTER TABLE customer_motorcycles ADD CHECK (plate <> 'FAL11A')`,
  );
  const silent = await server.another({ logStream: undefined });

  await expect(
    save([ANA, { ...JOSE, plate: 'FAL11A' }], admin.at(silent.url)),
  ).rejects.toThrow('500');

  expect(await bookOf(admin)).toEqual([]);
});

test('an import that would overfill the book is refused whole', async () => {
  await newCustomer(admin);
  await server.db.run(
    'UPDATE book_sizes SET max_records = 3 WHERE workshop_id = $1',
    [admin.workshop.id],
  );

  await expect(save([ANA])).rejects.toThrow('bookFull');

  expect(await bookOf(admin)).toHaveLength(1);
});

test('20,000 rows are taken', async () => {
  expect(await save(Array(20_000).fill(ANA))).toMatchObject({ created: 1 });
});

test.each([
  ['no consent', { consent: false }, { consent: 'consentMissing' }],
  [
    'a flood of motorcycles, unread',
    { rows: [{ ...ANA, otherMotorcycles: Array(100_000).fill({}) }] },
    { rows: 'tooMany' },
  ],
  ['20,001 rows', { rows: people(20_001) }, { rows: 'tooMany' }],
  [
    'a row with no phone or plate',
    { rows: [ANA, { name: 'Luz' }] },
    { 'rows.1.phone': 'phoneOrPlateMissing' },
  ],
  [
    'a wrong NIT',
    { rows: [{ ...ANA, nationalId: '800.197.268-5' }] },
    { 'rows.0.nationalId': 'nitCheckDigitWrong' },
  ],
])('it refuses %s', async (_, fault, fields) => {
  const reply = await admin.try('POST', '/customers/import', {
    consent: true,
    rows: [ANA],
    ...fault,
  });

  expect(reply).toMatchObject({ status: 400, body: { fields } });
});

describe('undo', () => {
  test('removes those whom the import created, and not those it completed', async () => {
    await newCustomer(admin);
    const imported = await save([ANA, { ...JOSE, email: 'jose@example.com' }]);

    expect(await undo(imported)).toEqual({ removed: 1, kept: 0 });
    expect(await bookOf(admin)).toMatchObject([{ name: JOSE.name }]);
  });

  test.each(
    Object.entries({
      'has an order': ana => newOrder(admin, ana),
      'has an appointment': ana =>
        admin.post('/agenda', {
          customerId: ana.id,
          start: '2027-02-03T09:00:00-05:00',
          reason: 'Frenos',
        }),
      'was edited': ana =>
        admin.put(`/customers/${ana.id}`, { notes: 'Fía', version: 1 }),
      'was given a tag': ana =>
        admin.put(`${motorcyclePath(ana)}/tag`, { nfcTagId: '04A2249B5C6180' }),
      'was given a motorcycle': ana =>
        admin.post(`/customers/${ana.id}/motorcycles`, { plate: 'HJK21E' }),
      'took in a duplicate': async ana =>
        admin.post(`/customers/${ana.id}/merge`, {
          duplicateId: (await newLuz(admin)).id,
        }),
    }),
  )('keeps a customer who %s', async (_, use) => {
    const imported = await save([ANA, JOSE]);
    await use((await bookOf(admin))[0]);

    expect(await undo(imported)).toEqual({ removed: 1, kept: 1 });
    expect(await bookOf(admin)).toMatchObject([{ name: 'Ana Gil' }]);
  });

  test('frees the plates and documents for another try', async () => {
    const rows = [{ ...ANA, nationalId: '43111222' }];
    await undo(await save(rows));

    await save(rows);

    expect(await bookOf(admin)).toMatchObject([
      { nationalId: '43111222', motorcycles: [{ plate: 'ABC12D' }] },
    ]);
  });

  test('gives the same answer when it is repeated', async () => {
    const imported = await save([ANA]);
    const first = await undo(imported);

    expect(await undo(imported)).toEqual(first);
  });

  test('is offered only for imports that added someone and still stand', async () => {
    const standing = await save([ANA]);
    await save([ANA]);
    await undo(await save([JOSE]));

    expect((await admin.get('/customers/import')).items).toMatchObject([
      standing,
    ]);
  });
});
