import { newAdmin, newOwner } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const LA_70 = {
  address: 'Carrera 70 # 44-21',
  city: 'Medellín',
  lat: 6.25,
  lon: -75.59,
};
const LA_44 = {
  address: 'Cra. 44 No. 70-21',
  city: 'medellin',
  lat: 6.27,
  lon: -75.55,
};
const LAURELES = {
  address: 'Transversal 39B N° 5-10, Laureles',
  city: 'Medellín',
  lat: 6.24,
  lon: -75.6,
};
const LA_80 = {
  address: 'AC 80 # 69A-35',
  city: 'Bogotá D.C.',
  lat: 4.69,
  lon: -74.08,
};
const SALIDA = {
  address: 'Autopista Medellín km 2',
  city: 'Cota',
  lat: 4.74,
  lon: -74.14,
};

let owner;

beforeAll(async () => {
  owner = await newOwner(server);
  for (const place of [LA_70, LA_44, LAURELES, LA_80, SALIDA]) {
    await newAdmin(server, place);
  }
});

async function geocode(q) {
  return (await owner.get(`/geocode?${new URLSearchParams({ q })}`)).items;
}

test.each([
  ['cra 70 medellin', LA_70],
  ['Carrera 70, Medellín', LA_70],
  ['KR70', LA_70],
  ['medellin cr 70', LA_70],
  ['kra 70 nro 44 21', LA_70],
  ['cra 70 mede', LA_70],
  ['carrera 44 # 70-21', LA_44],
  ['tv 39 b # 5-10', LAURELES],
  ['laureles', LAURELES],
  ['Av. Calle 80, Bogotá', LA_80],
  ['cll 80 bogota dc', LA_80],
  ['autopista medellin', SALIDA],
])('%s finds its address and no other', async (q, place) => {
  expect(await geocode(q)).toEqual([place]);
});

test.each(['MEDELLÍN', 'mede'])(
  '%s is one place, amid the workshops of that city',
  async q => {
    expect(await geocode(q)).toEqual([
      { address: null, city: 'Medellín', lat: 6.25, lon: -75.59 },
    ]);
  },
);

test('an address with no workshop on it falls back to its city', async () => {
  expect(await geocode('Calle 10 Sur # 43A-12, Medellín')).toMatchObject([
    { address: null, city: 'Medellín' },
  ]);
});

test('Carrera 7 is not Carrera 70', async () => {
  expect(await geocode('cra 7')).toEqual([]);
});

test.each(['', 'Leticia', 'carrera', '%', "'", '\\', '& | ! :*', '🏍️'])(
  '"%s" finds nothing, without an error',
  async q => {
    expect(await geocode(q)).toEqual([]);
  },
);

describe('one wrong pin', () => {
  const IN_ARAUCA = { address: 'Vereda Alta', lat: 7, lon: -71 };

  test('does not move a small town that had a workshop', async () => {
    await newAdmin(server, {
      city: 'Sonsón',
      address: 'El Parque',
      lat: 5.71,
      lon: -75.31,
    });
    await newAdmin(server, { city: 'Sonsón', ...IN_ARAUCA });

    expect(await geocode('sonson')).toMatchObject([{ lat: 5.71, lon: -75.31 }]);
  });

  test('is outvoted by two later ones', async () => {
    const right = {
      city: 'Jericó',
      address: 'El Parque',
      lat: 5.79,
      lon: -75.79,
    };
    for (const place of [{ ...right, ...IN_ARAUCA }, right, right]) {
      await newAdmin(server, place);
    }

    expect(await geocode('jerico')).toMatchObject([{ lat: 5.79, lon: -75.79 }]);
  });

  test('does not move a large town, even as its only one', async () => {
    await newAdmin(server, { city: 'Neiva', ...IN_ARAUCA });

    expect(await geocode('neiva')).toMatchObject([{ lat: 2.93, lon: -75.28 }]);
  });

  test('that was stored abroad puts no town there', async () => {
    const { workshop } = await newAdmin(server, {
      city: 'Urrao',
      ...IN_ARAUCA,
    });
    await server.db.run(
      'UPDATE workshops SET lat = 48.86, lon = 2.35 WHERE id = $1',
      [workshop.id],
    );

    expect(await geocode('urrao')).toEqual([]);
  });
});
