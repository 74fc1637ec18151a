import { marksFor } from '@guaya/domain';
import {
  customerRecord,
  indexOf,
  motorcycleRecord,
  namesFound,
  WILMER,
} from '../support/book';

const MARTA = 'Marta O’Byrne Ruiz';
const JUAN = 'Juan De la Cruz';
const FERNANDA = 'Mª Fernanda Peña';
const ISABELLA = 'Isabella Quintero';
const book = indexOf(WILMER, MARTA, JUAN, FERNANDA, ISABELLA, 'Nubia Rojas');

describe('spaces', () => {
  test.each([
    ['o byrne', MARTA],
    ['marta o byr', MARTA],
    ['delacruz', JUAN],
    ['dela cruz', JUAN],
    ['juandelacruz', JUAN],
    ['isabe lla quintero', ISABELLA],
    ['isabell aquintero', ISABELLA],
    ['isabelquintero', ISABELLA],
    ['isabe lla quintreo', ISABELLA],
    ['wilmer kdt 40 f', WILMER.name],
  ])('%s finds %s', (query, name) => {
    expect(namesFound(book, query)).toEqual([name]);
  });

  test('a surname stored as one word is found as three', () => {
    expect(namesFound(indexOf('Ana Delacruz'), 'de la cruz')).toEqual([
      'Ana Delacruz',
    ]);
  });

  test('a wrong plate is not cut into a brand and the rest of the right one', () => {
    expect(namesFound(book, 'akt40f')).toEqual([]);
  });

  test('a query that can be spaced in countless ways is answered', () => {
    expect(namesFound(indexOf('Aaa Aaaa Aaaaa'), 'a'.repeat(99) + 'b')).toEqual(
      [],
    );
  });
});

describe('abbreviations', () => {
  test.each(['maria fernanda', 'ma fernanda', 'm.ª fernanda', 'maria fda'])(
    '%s finds Mª Fernanda',
    query => {
      expect(namesFound(book, query)).toEqual([FERNANDA]);
    },
  );

  test.each([
    ['Fco', 'Francisco'],
    ['Hdez', 'Hernández'],
    ['Lucho', 'Luis'],
  ])('%s and %s find each other', (short, full) => {
    const both = indexOf(short, full);

    expect(namesFound(both, short)).toEqual([short, full]);
    expect(namesFound(both, full)).toEqual([full, short]);
  });
});

describe('titles and labels', () => {
  test.each([
    'don wilmer',
    'sr zapata',
    'Sr. Wilmer Zapata',
    'placa kdt40f',
    'placa kdt 40f',
    'cedula 1020304050',
    'cc1020304050',
    'CC1.020.304.050',
    'cel 312 555 0199',
    'don wilmer el de la nkd roja',
  ])('%s finds Wilmer', query => {
    expect(namesFound(book, query)).toEqual([WILMER.name]);
  });

  test('someone who has the title in their name comes first', () => {
    const index = indexOf('Pollo Rico', 'Don Pollo');

    expect(namesFound(index, 'don pollo')).toEqual(['Don Pollo', 'Pollo Rico']);
  });

  test('a last word is taken for a name in the making, not for a title', () => {
    const index = indexOf('Wilmer Donado', WILMER);

    expect(namesFound(index, 'wilmer don')).toEqual(['Wilmer Donado']);
  });

  test('a passport that starts as a label does is still found', () => {
    const visitor = customerRecord('Ian Smith', {
      documentType: 'passport',
      nationalId: 'CC123456',
    });

    expect(namesFound(indexOf(visitor), 'cc123456')).toEqual(['Ian Smith']);
  });
});

describe('by motorcycle', () => {
  const riding = (name, ...motorcycles) =>
    customerRecord(name, {
      motorcycles: motorcycles.map(fields => motorcycleRecord(...fields)),
    });

  test.each([
    'nkd',
    'akt',
    'nkd roja',
    'nkd rojo',
    'wilmer nkd',
    'nkd125',
    'akt 125',
    'nkd 0199',
  ])('%s finds Wilmer, and shows that motorcycle', query => {
    expect(namesFound(book, query)).toEqual([WILMER.name]);
    expect(marksFor(WILMER, query).motorcycleIds).toEqual(['id of KDT40F']);
  });

  test('a name comes before a colour', () => {
    expect(namesFound(book, 'roja')).toEqual(['Nubia Rojas', WILMER.name]);
  });

  test('a line that only begins with the same sound does not hide a mistyped name', () => {
    const index = indexOf(
      'Ana Díaz',
      riding('Luz Peña', ['AAA11A', 'Bajaj', 'Discover 125']),
    );

    expect(namesFound(index, 'diz')).toEqual(['Ana Díaz']);
  });

  test('a plate comes before a line', () => {
    const index = indexOf(
      WILMER,
      customerRecord('Luz Peña', { plates: ['NKD12A'] }),
    );

    expect(namesFound(index, 'nkd')).toEqual(['Luz Peña', WILMER.name]);
  });

  test('a red NKD comes before the black one of someone named Rojas', () => {
    const index = indexOf(
      WILMER,
      riding('Nubia Rojas', ['AAA11A', 'AKT', 'NKD 125', 'Negra']),
    );

    expect(namesFound(index, 'nkd roja')).toEqual([WILMER.name, 'Nubia Rojas']);
  });

  test('line and colour have to be of the same motorcycle', () => {
    const luz = riding(
      'Luz Peña',
      ['AAA11A', 'AKT', 'NKD 125', 'Negra'],
      ['BBB22B', 'Honda', 'Navi', 'Roja'],
    );

    expect(namesFound(indexOf(luz), 'nkd roja')).toEqual([]);
  });

  test.each(['susuki', 'suzuky gixer', 'gixxer150', 'blanca'])(
    '%s finds a white Suzuki Gixxer 150',
    query => {
      const index = indexOf(
        WILMER,
        riding('Luz Peña', ['AAA11A', 'Suzuki', 'Gixxer 150', 'Blanco perla']),
      );

      expect(namesFound(index, query)).toEqual(['Luz Peña']);
    },
  );

  test('a motorcycle that was sold no longer finds its seller', () => {
    expect(
      namesFound(indexOf(WILMER, { ...WILMER, motorcycles: [] }), 'nkd'),
    ).toEqual([]);
  });
});

describe('a record', () => {
  test.each(['6044441234', '+57 604 444 1234', 'wilmer 1234'])(
    'is found by its other phone as %s',
    query => {
      const index = indexOf({ ...WILMER, otherPhones: ['+576044441234'] });

      expect(namesFound(index, query)).toEqual([WILMER.name]);
    },
  );

  test('with no phone, brand or line is found by its plate', () => {
    const juan = customerRecord('Juan', {
      phone: null,
      motorcycles: [motorcycleRecord('HJK21E', null, null)],
    });

    expect(namesFound(indexOf(juan), 'hjk21e')).toEqual(['Juan']);
  });
});
