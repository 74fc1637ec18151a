import { inventCustomers } from '../../dev/demo/people';
import { SeededRandom } from '../../dev/demo/SeededRandom';
import { customerRecord, indexOf, JOSE, namesFound } from '../support/book';

function namesOf(customers) {
  return customers.map(({ name }) => name);
}

test('exact ranks above prefix, prefix above sound-alike, sound-alike above typo', () => {
  const index = indexOf('Mario Gil', 'Marya Gil', 'Mariana Gil', 'María Gil');

  expect(namesFound(index, 'maria')).toEqual([
    'María Gil',
    'Mariana Gil',
    'Marya Gil',
    'Mario Gil',
  ]);
});

test.each(['Rodrigez', 'Rodirguez', 'Jeison', 'Basquez'])(
  'Yeison comes below someone really named %s',
  word => {
    const index = indexOf('Yeison Rodríguez Vásquez', `Luis ${word}`);

    expect(namesFound(index, word)).toEqual([
      `Luis ${word}`,
      'Yeison Rodríguez Vásquez',
    ]);
  },
);

test('a missed letter is a likelier typo than an extra one', () => {
  expect(namesFound(indexOf('Juan Díaz', 'Julián Díaz'), 'julan')).toEqual([
    'Julián Díaz',
    'Juan Díaz',
  ]);
});

test('among sound-alikes, the closer spelling is first', () => {
  expect(namesFound(indexOf('Cristian', 'Christian'), 'chrystian')).toEqual([
    'Christian',
    'Cristian',
  ]);
});

test('typos are not tried once five customers match', () => {
  const marias = ['Gil', 'Paz', 'Ruiz', 'Cano', 'Mora'].map(
    name => `María ${name}`,
  );

  expect(namesFound(indexOf('Mario Gil', ...marias), 'maria')).not.toContain(
    'Mario Gil',
  );
});

test('a whole name ranks above the same words in another order, and above a longer name', () => {
  const ranked = [
    'Juan Pérez Gómez',
    'Juan Gómez Pérez',
    'Juan David Pérez Gómez',
  ];

  expect(namesFound(indexOf(...ranked), 'juan perez gomez')).toEqual(ranked);
});

test('among equal matches, whoever came last is first', () => {
  const index = indexOf(
    customerRecord('Juan Cano', { createdAt: '2026-06-01T12:00:00Z' }),
    customerRecord('Juan Gil', { lastVisitAt: '2026-12-01T12:00:00Z' }),
    'Juan Paz',
  );

  expect(namesFound(index, 'juan')).toEqual([
    'Juan Gil',
    'Juan Cano',
    'Juan Paz',
  ]);
});

test('four digits are first taken for the end of a phone', () => {
  const index = indexOf(
    JOSE,
    customerRecord('Luz Peña', { phone: '+573208883105' }),
  );

  expect(namesFound(index, '3105')).toEqual(['Luz Peña', JOSE.name]);
});

test('a plate as typed ranks above one that needs O read as 0', () => {
  const index = indexOf(
    customerRecord('Luz Peña', { plates: ['ABC120'] }),
    customerRecord('Ana Gil', { plates: ['ABC12O'] }),
  );

  expect(namesFound(index, 'abc12o')).toEqual(['Ana Gil', 'Luz Peña']);
});

test('ana 123 is first a plate, then an Ana with those digits', () => {
  const index = indexOf(
    customerRecord('Ana Gil', { nationalId: '43123999' }),
    customerRecord('Luz Peña', { plates: ['ANA123'] }),
  );

  expect(namesFound(index, 'ana 123')).toEqual(['Luz Peña', 'Ana Gil']);
});

test('the list is in Spanish order, with Ñ after N and accents ignored', () => {
  const sorted = [
    'álvaro',
    'Ana',
    'Ana Munt',
    'Ana Muñoz',
    'Anabel',
    'Nury',
    'Ñeco',
    'Óscar',
    'Otto',
  ];

  expect(namesOf(indexOf(...sorted.toReversed()).alphabetical(20))).toEqual(
    sorted,
  );
});

test('recent customers are those who last visited or were last registered', () => {
  const index = indexOf(
    'Ana Gil',
    customerRecord('Luz Peña', { createdAt: '2026-06-01T12:00:00Z' }),
    customerRecord('Juan Paz', { lastVisitAt: '2026-12-01T12:00:00Z' }),
  );

  expect(namesOf(index.recent(2))).toEqual(['Juan Paz', 'Luz Peña']);
});

test('an index changed a thousand times answers as one built afresh', () => {
  const random = new SeededRandom(1);
  const invented = inventCustomers(1_000, 1);
  const changed = indexOf();

  for (const fields of invented) {
    changed.put(
      customerRecord(fields.name, { ...fields, id: random.digits(2) }),
    );
    changed.remove(random.digits(2));
  }
  const queries = invented
    .slice(-200)
    .flatMap(({ name, phone, motorcycles }) => [
      name.split(' ')[0],
      phone.slice(-3),
      motorcycles[0]?.model ?? name,
    ]);
  const answersOf = index => [
    index.alphabetical(100),
    ...queries.map(query => index.answer(query, { limit: 100 })),
  ];

  expect(answersOf(changed)).toEqual(
    answersOf(indexOf(...changed.customers())),
  );
});

describe('in a book of hundreds', () => {
  const invented = inventCustomers(600, 2).map((fields, n) =>
    customerRecord(fields.name, {
      ...fields,
      createdAt: `2026-01-0${1 + (n % 9)}T12:00:00Z`,
    }),
  );
  const index = indexOf(...invented);

  test('the list from A to Z is the same in pages as all at once', () => {
    const paged = [];
    let page = index.alphabetical(7);
    while (page.length > 0) {
      paged.push(...page);
      page = index.alphabetical(7, page.at(-1));
    }

    expect(paged).toEqual(index.alphabetical(Infinity));
  });

  test.each(['3', 'ma', 'ro', 'roja', 'yamaha n', 'de la', 'j 1'])(
    '“%s” gives the same order in pages as all at once',
    query => {
      const paged = [];
      for (
        let page = index.search(query, 7);
        page.length > 0;
        page = index.search(query, 7, page.at(-1))
      ) {
        paged.push(...page);
      }

      expect(paged.map(({ id }) => id)).toEqual(
        index.search(query, Infinity).map(({ id }) => id),
      );
    },
  );
});
