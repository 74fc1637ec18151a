import { unpackChanges } from '@guaya/domain';
import { startServerProcess } from '../../dev/server/serverProcess';
import { BookCopies } from '../../server/src/search/BookCopies';
import { newAdmin, newCustomer } from '../support/builders';
import { motorcyclePath, newLuz } from '../support/customers';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

function changesSince(staff, revision) {
  return staff.get(`/customers/changes${revision ? `?since=${revision}` : ''}`);
}

async function newBook(size) {
  const admin = await newAdmin(server);
  await server.db.run(
    `INSERT INTO customers (workshop_id, name, phone)
     SELECT $1, 'Cliente ' || n, '+573105550142' FROM generate_series(1, $2::int) n`,
    [admin.workshop.id, size],
  );
  return admin;
}

/** Leaves the database as restoring a backup from before the last registration would. */
async function restoreToBefore(customer) {
  const { revision } = await server.db.one(
    'DELETE FROM customers WHERE id = $1 RETURNING revision',
    [customer.id],
  );
  await server.db.run('DELETE FROM book_revisions WHERE number = $1', [
    revision,
  ]);
  await server.db.run(`SELECT setval('book_revisions_number_seq', $1, false)`, [
    revision,
  ]);
}

describe('the changes since a revision', () => {
  let admin, jose, revision;

  beforeEach(async () => {
    admin = await newBook(2);
    jose = await newCustomer(admin);
    ({ revision } = await changesSince(admin));
  });

  test('are none while only other workshops write', async () => {
    await newCustomer(await newAdmin(server));

    expect(await changesSince(admin, revision)).toEqual({
      startsOver: false,
      customers: [],
      removedIds: [],
      revision,
      hasMore: false,
    });
  });

  test('hold a new customer and nobody else', async () => {
    const luz = await newLuz(admin);

    expect(await changesSince(admin, revision)).toMatchObject({
      startsOver: false,
      customers: [{ id: luz.id, name: luz.name }],
    });
  });

  test('hold a customer whose motorcycle was removed', async () => {
    await admin.delete(motorcyclePath(jose));

    expect((await changesSince(admin, revision)).customers).toMatchObject([
      { id: jose.id, motorcycles: [] },
    ]);
  });

  test('give only the id of an erased customer', async () => {
    await admin.delete(`/customers/${jose.id}`);

    expect(await changesSince(admin, revision)).toMatchObject({
      customers: [],
      removedIds: [jose.id],
    });
  });
});

describe('a long book', () => {
  let pages;

  beforeAll(async () => {
    const admin = await newBook(1_050);
    const first = await changesSince(admin);
    pages = [first, await changesSince(admin, first.revision)];
  });

  test('comes in pages that say whether more follow', () => {
    expect(pages).toMatchObject([{ hasMore: true }, { hasMore: false }]);
  });

  test('holds everyone once', () => {
    const ids = pages.flatMap(({ customers }) => customers).map(({ id }) => id);

    expect(ids).toHaveLength(1_050);
    expect(new Set(ids).size).toBe(1_050);
  });
});

describe('after a backup is restored', () => {
  test('a copy newer than the book starts over', async () => {
    const admin = await newBook(1);
    const luz = await newLuz(admin);
    const { revision } = await changesSince(admin);

    await restoreToBefore(luz);

    expect(await changesSince(admin, revision)).toMatchObject({
      startsOver: true,
      customers: [{ name: 'Cliente 1' }],
    });
  });

  test('the server’s copy starts over, even once a new write has reached the same number', async () => {
    const admin = await newAdmin(server);
    const luz = await newLuz(admin);
    await admin.get('/customers');

    await restoreToBefore(luz);
    const ana = await newLuz(admin, { name: 'Ana Gil' });

    expect((await admin.get('/customers')).items).toEqual([ana]);
  });
});

test('a change through one server process shows in the next search through another', async () => {
  const otherProcess = await startServerProcess(server.databaseUrl);
  try {
    const admin = await newAdmin(server);
    const elsewhere = admin.at(otherProcess.url);
    const jose = await newCustomer(admin);
    await elsewhere.get('/customers?q=jose');

    await admin.put(`/customers/${jose.id}`, { ...jose, name: 'José Cano' });

    expect((await elsewhere.get('/customers?q=cano')).items).toMatchObject([
      { id: jose.id, name: 'José Cano' },
    ]);
  } finally {
    await otherProcess.kill();
  }
});

test('a page of large fleets is cut short, and the next one brings the rest', async () => {
  const admin = await newBook(26);
  await server.db.run(
    `INSERT INTO customer_motorcycles (workshop_id, customer_id, plate)
     SELECT $1, id, row_number() OVER () FROM customers, generate_series(1, 200) WHERE workshop_id = $1`,
    [admin.workshop.id],
  );

  const first = await changesSince(admin);
  const second = await changesSince(admin, first.revision);

  expect(
    [first, second].map(page => [page.customers.length, page.hasMore]),
  ).toEqual([
    [25, true],
    [1, false],
  ]);
});

test('a search answers with the whole of a long note', async () => {
  const admin = await newBook(0);
  const { notes } = await newLuz(admin, { notes: 'ñ'.repeat(2_000) });

  expect((await admin.get('/customers?q=luz')).items).toMatchObject([
    { notes },
  ]);
});

describe('a process with room for about 100 plain customers', () => {
  let read;

  beforeEach(() => {
    const copies = new BookCopies(server.db, 100_000);
    read = admin => copies.current(admin.workshop.id);
  });

  test('applies a write to the index that it has', async () => {
    const admin = await newBook(60);
    const index = await read(admin);
    await newLuz(admin);

    await read(admin);

    expect(index.size).toBe(61);
  });

  test('drops the book searched longest ago to make room', async () => {
    const admin = await newBook(60);
    const index = await read(admin);

    await read(await newBook(60));

    expect((await read(admin)) === index).toBe(false);
  });

  test('counts a customer by their size', async () => {
    const admin = await newBook(60);
    const index = await read(admin);
    const wordy = await newBook(30);
    await server.db.run(
      `UPDATE customers SET address = repeat('a', 200), notes = repeat('n', 200) WHERE workshop_id = $1`,
      [wordy.workshop.id],
    );

    await read(wordy);

    expect((await read(admin)) === index).toBe(false);
  });

  test('holds a book whatever the length of its notes', async () => {
    const admin = await newBook(60);
    await server.db.run(
      `UPDATE customers SET notes = repeat('n', 2000) WHERE workshop_id = $1`,
      [admin.workshop.id],
    );

    expect((await read(admin)).size).toBe(60);
  });

  test('refuses to search a book that cannot fit', async () => {
    await expect(read(await newBook(150))).rejects.toMatchObject({
      statusCode: 503,
    });
  });
});

test('the packed layout unpacks to the same changes', async () => {
  const admin = await newAdmin(server);
  await newCustomer(admin, {
    motorcycles: [{ plate: 'AAA11A' }, { plate: 'BBB22B', year: 2020 }],
  });
  await newCustomer(admin, { motorcycles: [], otherPhones: ['3115550143'] });
  await newCustomer(admin, { motorcycles: [{ plate: 'CCC33C' }] });
  const packed = await admin.get('/customers/changes?layout=packed');
  expect(unpackChanges(packed)).toEqual(await changesSince(admin));
});
