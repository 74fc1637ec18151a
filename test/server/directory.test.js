import { isOpenAt } from '@guaya/domain';
import { indexNewWorkshops } from '../../server/src/workshops/indexing';
import { bookAtCounter, today } from '../support/appointments';
import { newAdmin, newCustomer, newOwner, WORKSHOP } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const HERE = { lat: 6.25, lon: -75.58 };

let owner;

beforeAll(async () => {
  owner = await newOwner(server);
});

beforeEach(() => server.db.run('UPDATE workshops SET listed = false'));

const search = query => owner.get(`/workshops?${new URLSearchParams(query)}`);

async function namesFound(query) {
  return (await search(query)).items.map(({ name }) => name);
}

async function everyPage(query) {
  const { items, nextCursor } = await search(query);
  return nextCursor
    ? [...items, ...(await everyPage({ ...query, cursor: nextCursor }))]
    : items;
}

/** Workshops within 10 km of here, many of them sharing a spot. */
async function addCrowd(size, name = 'Taller') {
  await server.db.run(
    `INSERT INTO workshops (name, address, city, lat, lon, phone, hours, listed)
     SELECT $3, 'Calle 1', 'Medellín', 6.2 + n % 7 * 0.017, -75.63 + n % 3 * 0.043,
       '+576045550100', $2, true
     FROM generate_series(1, $1::int) n`,
    [size, WORKSHOP.hours, name],
  );
  await indexNewWorkshops(server.db);
}

describe('order', () => {
  test('the nearest workshop comes first', async () => {
    await newAdmin(server, { name: 'Bogotá', lat: 4.65, lon: -74.06 });
    await newAdmin(server, { name: 'Laureles', lat: 6.245, lon: -75.59 });
    await newAdmin(server, { name: 'Bello', lat: 6.33, lon: -75.56 });

    expect(await namesFound(HERE)).toEqual(['Laureles', 'Bello', 'Bogotá']);
  });

  test('a hundredth of a degree north is 1.11 km away', async () => {
    await newAdmin(server, { ...HERE, lat: 6.26 });

    const { items } = await search(HERE);

    expect(items[0].distanceKm).toBeCloseTo(1.11);
  });

  test('without a position, workshops are listed with no distance', async () => {
    await newAdmin(server);

    expect((await search({})).items).toMatchObject([{ distanceKm: null }]);
  });

  test.each([
    ['by distance', HERE],
    ['without a position', {}],
    ['through a filter', { ...HERE, openNow: true }],
  ])('paging %s gives each workshop once, ties included', async (_, query) => {
    await addCrowd(90);

    const ids = (await everyPage({ ...query, limit: 7 })).map(({ id }) => id);

    expect(ids).toHaveLength(90);
    expect(new Set(ids).size).toBe(90);
  });

  test('distances never fall from one page to the next', async () => {
    await addCrowd(90);

    const listings = await everyPage({ ...HERE, limit: 7 });

    const distances = listings.map(({ distanceKm }) => distanceKm);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  });

  test('a latitude without its longitude is refused', async () => {
    expect((await owner.try('GET', '/workshops?lat=6.25')).status).toBe(400);
  });

  test.each([
    { lat: -90, lon: 180 },
    { lat: 5e-324, lon: -5e-324 },
  ])('a search from %j finds the workshop', async position => {
    await newAdmin(server);

    expect(await namesFound(position)).toEqual([WORKSHOP.name]);
  });
});

describe('by name', () => {
  const NAME = 'Motoservicio El Ñato 80';

  beforeEach(async () => {
    await newAdmin(server, { name: NAME, services: ['brakes'] });
    await addCrowd(3);
  });

  test.each([
    'ÑATO',
    'nato',
    'motos',
    'ñat motoserv',
    '80',
    'ñato80',
    'ñato zapata',
    'brakes',
  ])('%s finds it', async q => {
    expect(await namesFound({ ...HERE, q })).toEqual([NAME]);
  });

  test.each(['zapata', 'mon', '%', "'", '\\', 'x:* | !y', '🏍️'])(
    '%s finds nothing',
    async q => {
      expect(await namesFound({ ...HERE, q })).toEqual([]);
    },
  );
});

test('a match is found behind hundreds of nearer workshops', async () => {
  await addCrowd(600);
  await newAdmin(server, { name: 'Motos Amazonas', lat: -4.2, lon: -69.94 });

  expect(await namesFound({ ...HERE, q: 'amazonas' })).toEqual([
    'Motos Amazonas',
  ]);
});

test.each([
  ['few', 30],
  ['many', 250],
])(
  'paging through a loose search gives each of %s workshops once',
  async (_, size) => {
    await addCrowd(size);

    const found = await everyPage({
      ...HERE,
      q: 'calle 1 anganoy medelin',
      limit: 25,
    });

    expect(new Set(found.map(({ id }) => id)).size).toBe(size);
    expect(found).toHaveLength(size);
  },
);

describe('a word that was searched for a moment ago', () => {
  test.each([
    ['nobody', 0, 'Motorepa'],
    ['few', 3, 'Motolandia'],
    ['many', 150, 'Motomundo'],
  ])('and that %s had, finds a new workshop', async (_, size, q) => {
    await addCrowd(size, q);
    await search({ q });

    await newAdmin(server, { name: `${q} Nuevo`, ...HERE });

    expect((await namesFound({ ...HERE, q }))[0]).toBe(`${q} Nuevo`);
  });

  test('finds none of the many that have left the directory since', async () => {
    await addCrowd(150, 'Motoexpress');
    await search({ q: 'motoexpress' });

    await server.db.run('UPDATE workshops SET listed = false');

    expect(await namesFound({ q: 'motoexpress' })).toEqual([]);
  });
});

describe('a workshop whose name is only a service or a town', () => {
  const ACROSS_TOWN = { lat: 6.35, lon: -75.5 };

  test.each([
    ['Taller El Carburador', 'el carburador'],
    ['Motos Medellín', 'motos medellin'],
    ['Moto Taller', 'moto taller medellin'],
  ])('%s comes first for "%s", and once', async (name, q) => {
    await newAdmin(server, {
      name: 'Vecino',
      ...HERE,
      services: ['fuelSystem'],
    });
    await newAdmin(server, { name, ...ACROSS_TOWN });

    const found = await everyPage({ ...HERE, q, limit: 1 });

    expect(found.map(listing => listing.name)).toEqual([name, 'Vecino']);
  });

  test('does not come first from another city', async () => {
    await newAdmin(server, { name: 'Vecino', services: ['oilChange'] });
    await newAdmin(server, {
      name: 'Cambio de Aceite',
      lat: 3.44,
      lon: -76.52,
    });

    expect(await namesFound({ ...HERE, q: 'cambio de aceite' })).toEqual([
      'Vecino',
      'Cambio de Aceite',
    ]);
  });
});

test.each([
  ['K.T.M. Racing', 'ktm'],
  ['JM Motos', 'j & m'],
  ['Motosport', 'sport'],
])('%s is found as "%s"', async (name, q) => {
  await newAdmin(server, { name });

  expect(await namesFound({ q })).toEqual([name]);
});

test('a renamed workshop is found by its new name', async () => {
  const admin = await newAdmin(server);

  await admin.put('/workshop', { ...WORKSHOP, name: 'Dos Ruedas' });

  expect(await namesFound({ q: 'ruedas' })).toEqual(['Dos Ruedas']);
});

test('the service filter keeps the workshops that offer it', async () => {
  await newAdmin(server, { name: 'Frenos', services: ['oilChange', 'brakes'] });
  await newAdmin(server, { name: 'Llantas', services: ['tyres'] });

  expect(await namesFound({ ...HERE, service: 'brakes' })).toEqual(['Frenos']);
});

test.each([
  ['as it opens', '2027-02-03T08:15', true],
  ['a minute before it opens', '2027-02-03T08:14', false],
  ['a minute before it closes', '2027-02-03T20:44', true],
  ['as it closes', '2027-02-03T20:45', false],
  ['at lunch', '2027-02-02T13:00', false],
  ['on its day off', '2027-02-07T10:00', false],
  ['on a closed date', '2027-02-05T10:00', false],
  ['on a holiday', '2027-01-11T10:00', false],
])(
  'the filter and the listing agree on "open now" %s',
  async (_, clock, isOpen) => {
    const admin = await newAdmin(server, {
      hours: { ...WORKSHOP.hours, wed: [{ from: '08:15', to: '20:45' }] },
    });
    await admin.put('/workshop/closures', {
      opensOnHolidays: false,
      closedDates: [{ from: '2027-02-05', to: '2027-02-05' }],
    });
    server.now = new Date(`${clock}-05:00`);

    const listing = await owner.get(`/workshops/${admin.workshop.id}`);

    expect(isOpenAt(listing, server.now)).toBe(isOpen);
    expect(await namesFound({ ...HERE, openNow: true })).toHaveLength(
      isOpen ? 1 : 0,
    );
  },
);

test('a listing knows that the next open day comes after a holiday', async () => {
  await newAdmin(server);
  server.now = new Date('2027-01-09T20:00-05:00');

  const { items } = await search(HERE);

  expect(items[0].today.nextOpenDay).toBe('2027-01-12');
});

describe("a card's next free time", () => {
  const nextFreeAt = async () => (await search(HERE)).items[0].nextFreeAt;

  test('skips a slot that is taken', async () => {
    const admin = await newAdmin(server);
    await bookAtCounter(admin, await newCustomer(admin), today('10:30'));

    expect(await nextFreeAt()).toBe(today('11:00'));
  });

  test("leaves the workshop's minimum notice", async () => {
    await newAdmin(server, { minNoticeMinutes: 75 });

    expect(await nextFreeAt()).toBe(today('11:30'));
  });

  test('is found beyond a fortnight of holidays', async () => {
    const admin = await newAdmin(server);
    await admin.put('/workshop/closures', {
      closedDates: [{ from: '2027-02-01', to: '2027-02-15' }],
    });

    expect(await nextFreeAt()).toBe('2027-02-16T13:00:00.000Z');
  });

  test('is null for a workshop that is shut for months', async () => {
    const admin = await newAdmin(server);
    await admin.put('/workshop/closures', {
      closedDates: [{ from: '2027-02-01', to: '2027-12-31' }],
    });

    expect(await nextFreeAt()).toBeNull();
  });
});

test("a listing does not give away the workshop's signature", async () => {
  const { workshop } = await newAdmin(server);

  expect(await owner.get(`/workshops/${workshop.id}`)).not.toHaveProperty(
    'signatureKey',
  );
});

describe('an unlisted workshop', () => {
  let workshop;

  beforeEach(async () => {
    ({ workshop } = await newAdmin(server, { listed: false }));
  });

  test.each([
    '/workshops',
    '/workshops?lat=6.25&lon=-75.58',
    '/workshops?q=motos',
    '/geocode?q=medellin',
    '/geocode?q=cra 70',
  ])('is not in %s', async path => {
    expect((await owner.get(path)).items).toEqual([]);
  });

  test.each(['', '/days', '/slots?date=2027-02-03'])(
    'answers 404 at /workshops/:id%s',
    async rest => {
      expect(
        (await owner.try('GET', `/workshops/${workshop.id}${rest}`)).status,
      ).toBe(404);
    },
  );
});
