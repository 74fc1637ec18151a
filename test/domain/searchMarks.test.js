import { marksFor } from '@guaya/domain';
import {
  bracketed,
  customerRecord,
  JOSE,
  motorcycleRecord,
  WILMER,
} from '../support/book';

test.each([
  ['munoz', 'José Andrés [Muñoz] Peña'],
  ['mu jos', '[Jos]é Andrés [Mu]ñoz Peña'],
  ['munos', 'José Andrés [Muñoz] Peña'],
  ['anrdes', 'José [Andrés] Muñoz Peña'],
  ['josemunoz', '[José] Andrés [Muñoz] Peña'],
  ['', 'José Andrés Muñoz Peña'],
])('“%s” marks the name as %s', (query, marked) => {
  expect(marksFor(JOSE, query).nameWords.map(bracketed).join(' ')).toBe(marked);
});

test.each([
  ['0142', '310 555 [0142]'],
  ['31055', '[310 55]5 0142'],
  ['573105550142', '[310 555 0142]'],
])('%s marks the phone as %s', (query, marked) => {
  expect(bracketed(marksFor(JOSE, query).phone)).toBe(marked);
});

test('a document is marked across its dots', () => {
  expect(bracketed(marksFor(JOSE, '102030').document)).toBe('[1.020.30]4.050');
});

test.each(['kdt-40f', 'kdt 40f', 'kdt', '40f', 'KDT4OF', 'jose kdt'])(
  '%s marks that plate and no other',
  query => {
    const jose = customerRecord(JOSE.name, { plates: ['HJK21E', 'KDT40F'] });

    expect(marksFor(jose, query).motorcycleIds).toEqual(['id of KDT40F']);
  },
);

test('a whole plate typed in two parts marks none that shares only one', () => {
  const fleet = customerRecord('El Rápido', {
    plates: ['KDT39F', 'KDT40F', 'HJK40F'],
  });

  expect(marksFor(fleet, 'kdt 40f').motorcycleIds).toEqual(['id of KDT40F']);
});

test('the phone that matched is the one shown', () => {
  const jose = { ...JOSE, otherPhones: ['+576044441234'] };

  expect(bracketed(marksFor(jose, '1234').phone)).toBe('604 444 [1234]');
});

test.each([
  ['nkd rojo', 'AKT [NKD] 125 [Roja]'],
  ['wilmer ak', '[AK]T NKD 125 Roja'],
  ['wilmer', 'AKT NKD 125 Roja'],
])('“%s” marks the motorcycle as %s', (query, marked) => {
  const [{ description }] = marksFor(WILMER, query).fleet;

  expect(description.map(bracketed).join(' ')).toBe(marked);
});

test('a line and a colour single out the motorcycle that has both', () => {
  const fleet = customerRecord('Domicilios Rojas', {
    motorcycles: [
      motorcycleRecord('AAA11A', 'AKT', 'NKD 125', 'Negra'),
      motorcycleRecord('BBB22B', 'AKT', 'NKD 125', 'Roja'),
      motorcycleRecord('CCC33C', 'Honda', 'Navi', 'Roja'),
    ],
  });

  expect(marksFor(fleet, 'nkd roja').motorcycleIds).toEqual(['id of BBB22B']);
});

test.each([
  ['don wilmer', '[Wilmer] Zapata'],
  ['wil mer zapata', '[Wilmer] [Zapata]'],
])('“%s”, as people say it, marks %s', (query, marked) => {
  expect(marksFor(WILMER, query).nameWords.map(bracketed).join(' ')).toBe(
    marked,
  );
});
