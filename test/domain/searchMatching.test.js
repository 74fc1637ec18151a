import fc from 'fast-check';
import { customerRecord, indexOf, JOSE, namesFound } from '../support/book';

const YEISON = 'Yeison Rodríguez Vásquez';
const book = indexOf(JOSE, YEISON);

test.each([
  'munoz',
  'MUÑOZ',
  'jose munoz',
  'pena jose',
  'jos mu',
  'Muñoz, José',
  '3105550142',
  '+57 310 555 0142',
  '573105550142',
  '(310) 555-0142',
  '+57 310',
  '0142',
  '1.020.304.050',
  '102030',
  'C.C. 1.020.304.050',
  'kdt-40f',
  'kdt 40f',
  'kdt 40 f',
  'kdt',
  '40f',
  'KDT4OF',
  'kdt 4of',
  'jose kdt',
  'munoz 0142',
  'jose kdt 40f',
  '3105550142 1020304050',
  'josemunoz',
  'pena joseand',
])('%s finds José', query => {
  expect(namesFound(book, query)).toEqual([JOSE.name]);
});

test.each([
  'Rodrigez',
  'Rodirguez',
  'Jeison',
  'basquez',
  'odriguez',
  'rodirg',
  'jeis',
  'baskes',
  'basqeuz',
])('%s finds Yeison', query => {
  expect(namesFound(book, query)).toEqual([YEISON]);
});

test.each(['%', '_', "'", '\\', '🏍️', '.*', '', 'jose vasquez'])(
  '“%s” finds nobody',
  query => {
    expect(namesFound(book, query)).toEqual([]);
  },
);

test.each([
  '3105550143',
  '310 555 0124',
  '1.020.304.030',
  '102040',
  'KDT41F',
  'kdt 04f',
  'jose 0143',
  '3105550142 1020304051',
])('the wrong digit in %s is not forgiven', query => {
  expect(namesFound(book, query)).toEqual([]);
});

test.each([
  ['Jhon', 'Yon'],
  ['John', 'Jhon'],
  ['Yeison', 'Jeisson'],
  ['Vásquez', 'Basquez'],
  ['Christian', 'Kristian'],
  ['Giovanny', 'Yovani'],
  ['Ximena', 'Gimena'],
  ['Estiven', 'Stiben'],
  ['Mayerly', 'Mallerli'],
  ['Hernández', 'Ernandes'],
  ['William', 'Wilian'],
])('%s and %s find each other', (one, other) => {
  const both = indexOf(one, other);

  expect(namesFound(both, one)).toEqual([one, other]);
  expect(namesFound(both, other)).toEqual([other, one]);
});

test.each(['K0I10F', 'ko110f', 'KOIIOF'])(
  '%s finds the plate KOI10F',
  query => {
    const index = indexOf(customerRecord('Luz Peña', { plates: ['KOI10F'] }));

    expect(namesFound(index, query)).toEqual(['Luz Peña']);
  },
);

test.each([
  '800197268',
  '800.197.268-4',
  'NIT 8001972684',
  'rapido sas',
  'rapido s.a.s',
])('%s finds a company', query => {
  const company = customerRecord('El Rápido S.A.S.', {
    documentType: 'NIT',
    nationalId: '800197268',
  });

  expect(namesFound(indexOf(company), query)).toEqual([company.name]);
});

test('a passport is found with a space after its letters', () => {
  const visitor = customerRecord('Ian Smith', {
    documentType: 'passport',
    nationalId: 'AO123456',
  });

  expect(namesFound(indexOf(visitor), 'ao 123456')).toEqual(['Ian Smith']);
});

test('a cédula that starts with 57 is not taken for a country code', () => {
  const index = indexOf(customerRecord('Luz Peña', { nationalId: '57301234' }));

  expect(namesFound(index, '57.301.234')).toEqual(['Luz Peña']);
});

test('57 alone does not match every phone', () => {
  expect(namesFound(book, '57')).toEqual([]);
});

test('a word typed twice needs it twice in the name', () => {
  const index = indexOf('Ana Gómez Gómez', 'Ana Gómez Ruiz');

  expect(namesFound(index, 'gomez gomez')).toEqual(['Ana Gómez Gómez']);
});

test('a short term leaves the word that a longer one needs', () => {
  expect(namesFound(indexOf('María Marulanda'), 'mar maria')).toEqual([
    'María Marulanda',
  ]);
});

test('a word is not split when it is someone’s name as it stands', () => {
  const index = indexOf('Luzmila Gil', 'Luz Milagros Paz');

  expect(namesFound(index, 'luzmila')).toEqual(['Luzmila Gil']);
});

test('any text can be a name or a query without an error', () => {
  const text = fc.string({ unit: 'binary', maxLength: 100 });
  fc.assert(
    fc.property(text, text, (name, query) => {
      expect(() => indexOf(JOSE, name).search(query, 20)).not.toThrow();
    }),
    { seed: 3 },
  );
});

test('a lone digit finds only those who have it', () => {
  expect(namesFound(book, '4')).toEqual([JOSE.name]);
});
