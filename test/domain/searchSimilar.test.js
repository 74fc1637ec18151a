import { differencesFor, marksFor } from '@guaya/domain';
import fc from 'fast-check';
import {
  bracketed,
  customerRecord,
  indexOf,
  namesFound,
  namesSimilar,
  WILMER,
} from '../support/book';

const ISABELLA = customerRecord('Isabella Quintero');
const book = indexOf(
  WILMER,
  ISABELLA,
  'Marta O’Byrne Ruiz',
  'Juan De la Cruz',
  'Mª Fernanda Peña',
  'Nubia Rojas',
);

function family(givenName, surnames) {
  return surnames.map(surname => `${givenName} ${surname}`);
}

test.each([
  ['wilmer andres zapata', WILMER.name],
  ['wilson zapata', WILMER.name],
  ['don wilmer andres zapata gil', WILMER.name],
  ['wilmer nkd azul', WILMER.name],
  ['isabela kinterro gil', ISABELLA.name],
  ['isabe lla quintero gil', ISABELLA.name],
  ['qiuntreo', ISABELLA.name],
])('%s finds nobody, and %s is similar', (query, name) => {
  expect(namesFound(book, query)).toEqual([]);
  expect(namesSimilar(book, query)).toEqual([name]);
});

test.each([
  ['ktd40f', 'K[DT]40F'],
  ['kdt04f', 'KDT[40]F'],
  ['kdt40e', 'KDT40[F]'],
  ['placa xdt 40f', '[K]DT40F'],
  ['3125550198', '312 555 019[9]'],
  ['+57 315 255 0199', '31[2 5]55 0199'],
  ['312555099', '312 555 0[1]99'],
  ['1020304060', '1.020.304.0[5]0'],
])('%s never finds Wilmer, who is similar with %s marked', (query, marked) => {
  const { phone, document, fleet } = differencesFor(WILMER, query);

  expect(namesFound(book, query)).toEqual([]);
  expect(namesSimilar(book, query)).toEqual([WILMER.name]);
  expect(
    [phone, document, fleet[0].plate]
      .filter(({ match }) => match)
      .map(bracketed),
  ).toEqual([marked]);
});

test('a slip at any place of a phone leaves its owner similar', () => {
  const digits = '3125550199';
  const slips = [...digits].flatMap((digit, at) => [
    `${digits.slice(0, at)}7${digits.slice(at + 1)}`,
    digits.slice(0, at) + digits.charAt(at + 1) + digit + digits.slice(at + 2),
  ]);

  expect(
    slips.filter(
      slip => slip !== digits && namesSimilar(book, slip).length === 0,
    ),
  ).toEqual([]);
});

test.each(['zzzz', '999', 'ktd04f', '3125550288', 'don'])(
  '%s finds nobody, and nobody is similar',
  query => {
    expect(book.answer(query, { limit: 20 })).toEqual({
      matches: [],
      similar: [],
    });
  },
);

test('someone who matches is not also similar', () => {
  const index = indexOf(WILMER, 'Wilson Zapata');

  expect(namesFound(index, 'wilson zapata')).toEqual(['Wilson Zapata']);
  expect(namesSimilar(index, 'wilson zapata')).toEqual([WILMER.name]);
});

test('nobody is similar once five match, however few are asked for', () => {
  const index = indexOf(
    WILMER,
    ...family('Wilson Zapata', ['Gil', 'Paz', 'Ruiz', 'Cano', 'Mora']),
  );

  expect(index.answer('wilson zapata', { limit: 1 }).similar).toEqual([]);
});

test('a rare word counts for more than a common one', () => {
  const index = indexOf(
    'Luis Atehortúa',
    ...family('Juan', ['Gil', 'Paz', 'Ruiz']),
  );

  expect(namesSimilar(index, 'juan atehortua')[0]).toBe('Luis Atehortúa');
});

test('a rare misspelling does not count for more than the word as typed', () => {
  const index = indexOf(
    'Marja Gil',
    'María Gil',
    ...family('María', ['Paz', 'Ruiz', 'Cano']),
  );

  expect(namesSimilar(index, 'maria teresa gil')).toEqual([
    'María Gil',
    'Marja Gil',
  ]);
});

test('a name that was typed in full comes before one that has other words too', () => {
  const index = indexOf(WILMER, 'Wilmer Darío Zapata Cano');

  expect(namesSimilar(index, 'wilmer andres zapata')[0]).toBe(WILMER.name);
});

test('the words in the order typed come before the same in another order', () => {
  const index = indexOf('Juan Gómez Pérez', 'Juan Pérez Gómez');

  expect(namesSimilar(index, 'juan david perez gomez')[0]).toBe(
    'Juan Pérez Gómez',
  );
});

test('one word in common out of three is no resemblance', () => {
  expect(namesSimilar(book, 'pedro antonio zapata')).toEqual([]);
});

test('a colour in common is no resemblance', () => {
  expect(namesSimilar(indexOf(WILMER), 'pedro roja')).toEqual([]);
});

test.each([
  ['wilmer zapata gil cano', true],
  ['wilson zapata', true],
  ['ktd40f', true],
  ['wilmer andres zapata', false],
  ['wilson zapico gil cano', false],
  ['pedro zapata', false],
])(
  'whether “%s” is close enough to Wilmer Zapata Gil to warn of is %s',
  (query, isClose) => {
    const index = indexOf({ ...WILMER, name: 'Wilmer Zapata Gil' });

    expect(index.answer(query, { limit: 20 }).similar).toMatchObject([
      { isClose },
    ]);
  },
);

test('a whole phone is a resemblance, whatever name comes with it', () => {
  expect(namesSimilar(book, 'pedro antonio 3125550199')).toEqual([WILMER.name]);
});

test.each([
  ['wilmer andres zapata', 'Wilmer Zapata', ['andres']],
  ['wilson zapata', '[Wilmer] Zapata', []],
  ['pedro zapata', '[Wilmer] Zapata', ['pedro']],
  ['sr wilmer zpaato', 'Wilmer [Zapata]', []],
])('against “%s”, the name reads %s and lacks %j', (query, marked, lacking) => {
  const differences = differencesFor(WILMER, query);

  expect(differences.nameWords.map(bracketed).join(' ')).toBe(marked);
  expect(differences.lacking).toEqual(lacking);
});

test('marks and differences show any name whole, whatever the query', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 30 });
  const whole = ({ nameWords }) =>
    nameWords
      .map(({ before, match, after }) => before + match + after)
      .join(' ');

  fc.assert(
    fc.property(text, text, (name, rest) => {
      const customer = { ...WILMER, name };
      const query = `${name} ${rest}`;

      expect(whole(marksFor(customer, query))).toBe(name.normalize());
      expect(whole(differencesFor(customer, query))).toBe(name.normalize());
    }),
    { seed: 3 },
  );
});
