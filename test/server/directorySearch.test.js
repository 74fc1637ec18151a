import { newAdmin, newOwner } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const BOGOTA = { city: 'Bogotá', lat: 4.65, lon: -74.06 };
const MEDELLIN = { city: 'Medellín', lat: 6.24, lon: -75.58 };
const CUCUTA = { city: 'Cúcuta', lat: 7.9, lon: -72.52 };

const PINON = 'Motos El Piñón';
const BIELA = 'Taller La Biela';
const SERVIMOTOS = 'Servimotos';
const DLUXE = "D'Luxe MotoSport";
const FRONTERA = 'Moto Centro La 14';
const SERVITECA = 'Serviteca Pereira';

// prettier-ignore
const LISTED = [
  { name: PINON, ...BOGOTA, address: 'Carrera 14 # 63-40', services: ['oilChange', 'tyres'] },
  { name: BIELA, ...BOGOTA, city: 'bogota d.c.', address: 'Autopista Medellín km 2' },
  { name: SERVIMOTOS, ...MEDELLIN, address: 'Cra. 70 No. 44-21, Laureles' },
  { name: DLUXE, ...MEDELLIN, address: 'Calle 70 # 52-10', services: ['wash', 'Suspensión trasera'] },
  { name: FRONTERA, ...CUCUTA, address: 'Calle 2 # 5-10, Chapinero' },
  { name: SERVITECA, city: 'Sonsón', lat: 5.71, lon: -75.31, address: 'Calle 7 # 6-20' },
];

let owner;

beforeAll(async () => {
  owner = await newOwner(server);
  for (const workshop of LISTED) {
    await newAdmin(server, workshop);
  }
});

async function search(query) {
  return (await owner.get(`/workshops?${new URLSearchParams(query)}`)).items;
}

async function namesFound(q) {
  return (await search({ q })).map(({ name }) => name).sort();
}

describe.each([
  [
    'a city',
    [
      ['medellin', [DLUXE, SERVIMOTOS]],
      ['Medellín, Antioquia', [DLUXE, SERVIMOTOS]],
      ['motos medellin', [DLUXE, SERVIMOTOS]],
      ['medelin', [DLUXE, SERVIMOTOS]],
      ['Bogotá, Colombia', [PINON, BIELA]],
      ['Chapinero, Bogotá', [PINON, BIELA]],
      ['Sonsón, Antioquia', [SERVITECA]],
      ['leticia', []],
    ],
  ],
  [
    'a name',
    [
      ['taller piñon', [PINON]],
      ['pinion', [PINON]],
      ['taler piñon', [PINON]],
      ['viela', [BIELA]],
      ['beila', [BIELA]],
      ['servi motos', [SERVIMOTOS]],
      ['moto sport', [DLUXE]],
      ['dluxe', [DLUXE]],
      ['d’luxe', [DLUXE]],
      ['luxe', [DLUXE]],
      ['motocentro', [FRONTERA]],
      ['la 14', [FRONTERA]],
      ['pereira', [SERVITECA]],
      ['taller zzzz', []],
    ],
  ],
  [
    'a service',
    [
      ['llantas', [PINON]],
      ['pinchazo', [PINON]],
      ['yantas', [PINON]],
      ['llan', [PINON]],
      ['monta llantas', [PINON]],
      ['cambio de aceite', [PINON]],
      ['oil change', [PINON]],
      ['suspension trasera', [DLUXE]],
      ['amortiguadores', [DLUXE]],
    ],
  ],
  [
    'an address',
    [
      ['kr 70 # 44-21', [SERVIMOTOS]],
      ['calle 70', [DLUXE]],
      ['barrio laureles', [SERVIMOTOS]],
    ],
  ],
  [
    'several things at once',
    [
      ['biela bogota', [BIELA]],
      ['bogota biela', [BIELA]],
      ['pinchazo en bogota piñon', [PINON]],
      ['lavado medellin', [DLUXE]],
      ['la biela de don efrain', [BIELA]],
      ['llantas medellin', []],
    ],
  ],
])('typing %s', (_, cases) => {
  test.each(cases)('"%s" finds %j', async (q, names) => {
    expect(await namesFound(q)).toEqual(names);
  });
});

test('words that fit any workshop list them all', async () => {
  expect(await namesFound('taller de motos cerca')).toHaveLength(LISTED.length);
});

test('a word that had to be left out is reported', async () => {
  const [first] = await search({ q: 'Chapinero, Bogotá' });

  expect(first.ignoredWords).toEqual(['chapinero']);
});

test("a town's department is understood, not left out", async () => {
  const [first] = await search({ q: 'cucuta norte de santander' });

  expect(first.ignoredWords).toEqual([]);
});

test('a filter that excludes the workshop named does not widen the search', async () => {
  expect(await search({ q: 'biela bogota', service: 'tyres' })).toEqual([]);
});

test.each([
  [{ q: 'pinchazo' }, 'tyres'],
  [{ q: 'suspension trasera' }, 'Suspensión trasera'],
  [{ service: 'oilChange' }, 'oilChange'],
  [{ service: 'suspension' }, 'Suspensión trasera'],
  [{ q: 'piñon' }, null],
])('the service that %j asks for is %s', async (query, matchedService) => {
  expect(await search(query)).toMatchObject([{ matchedService }]);
});

test('a box full of words is answered', async () => {
  const nonsense = 'qq ww rr tt pp ss ff gg hh jj kk zz xx vv bb nn mm';

  expect(await namesFound(`biela ${nonsense}`)).toEqual([BIELA]);
});
