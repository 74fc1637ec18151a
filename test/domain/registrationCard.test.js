import { documentTypeOnCard, readRegistrationCard } from '@guaya/domain';
import fc from 'fast-check';
import { BLURRED_CARD, COMPANYS_CARD, PERSONS_CARD } from '../support/cards';

const readWith = (printed, instead) =>
  readRegistrationCard(PERSONS_CARD.replace(printed, instead));

test('a person’s card is read through its misspelt labels', () => {
  expect(readRegistrationCard(PERSONS_CARD)).toEqual({
    plate: 'KDT40F',
    brand: 'Bajaj',
    model: 'Boxer CT 100',
    year: 2021,
    color: 'Negro nebulosa',
    name: 'Muñoz Peña Jose Andres',
    nationalId: '1020304050',
  });
});

test('a company’s card is read with its values away from their labels', () => {
  expect(readRegistrationCard(COMPANYS_CARD)).toEqual({
    plate: 'HJK21E',
    brand: 'AKT',
    model: 'AK125 NKD',
    year: 2019,
    color: 'Rojo',
    name: 'Domicilios Ya S.A.S.',
    nationalId: '900555012',
  });
});

test.each([
  ['person', PERSONS_CARD],
  ['company', COMPANYS_CARD],
])('a %s’s card reads the same in any order of its lines', (_, text) => {
  const lines = text.split('\n');
  const orders = fc.shuffledSubarray(lines, { minLength: lines.length });
  const inOrder = readRegistrationCard(text);

  fc.assert(
    fc.property(orders, shuffled => {
      expect(readRegistrationCard(shuffled.join('\n'))).toEqual(inOrder);
    }),
    { seed: 5, numRuns: 30 },
  );
});

test.each([
  'KDT4OF\nBAJAJ\nBOXER CT 100\n2021',
  '102\nNEGRO NEBULOSA\nPARTICULAR',
  'JOSE ANDRES\nC.C. 1020304050',
])('the cells %j read the same on one line', cells => {
  expect(readWith(cells, cells.replaceAll('\n', ' '))).toEqual(
    readRegistrationCard(PERSONS_CARD),
  );
});

test.each([
  ['a plate', 'KDT 40F\nMEDELLIN'],
  ['nothing', ''],
  [
    'a driving licence',
    'REPÚBLICA DE COLOMBIA\nMINISTERIO DE TRANSPORTE\nLICENCIA DE CONDUCCIÓN',
  ],
  ['the insurance', 'SOAT\nPLACA\nMARCA\nLÍNEA\nMODELO\nKDT40F'],
])('%s is no card', (_, text) => {
  expect(readRegistrationCard(text)).toBeNull();
});

test.each([
  ['KDT4OF', 'KDT 408', { plate: 'KDT40B' }],
  ['BAJAJ', 'BAJA)', { brand: 'Bajaj' }],
  ['BOXER CT 100', 'PULSAR NS 200 Fl', { model: 'Pulsar NS 200 FI' }],
  ['NEBULOSA', 'NEBUIOSA', { color: 'Negro nebulosa' }],
  ['C.C. 1020304050', '€.C, 1.020.304.050', { nationalId: '1020304050' }],
])('in place of %s, the slip %s is mended', (printed, slip, mended) => {
  expect(readWith(printed, slip)).toMatchObject(mended);
});

test.each([
  ['KDT4OF', 'K0T40F', 'plate'],
  ['KDT4OF', 'KDT40F\nKOT40F', 'plate'],
  ['BOXER CT 100', 'BOXER CT 1O0', 'model'],
  ['2021', '2091', 'year'],
  ['PEÑA', 'PE4A', 'name'],
  ['1020304050', '102030405', 'nationalId'],
])('%s read as %j leaves the %s empty', (printed, misread, field) => {
  expect(readWith(printed, misread)[field]).toBeNull();
});

test.each(['XTZ125', 'XR150L'])(
  'the line %s is not taken for the plate',
  line => {
    expect(readWith('KDT4OF', line).plate).toBeNull();
  },
);

test.each([
  ['BLANCO RUIZ MARIA', 'Blanco Ruiz Maria'],
  ['DE LA CRUZ PEÑA JUAN', 'De la Cruz Peña Juan'],
  ['GOMEZ RIOS LINA MARIA', 'Gomez Rios Lina Maria'],
])('the owner %s is neither a colour nor a label', (printed, name) => {
  expect(readWith('MUÑOZ PEÑA JOSE ANDRES', printed)).toMatchObject({
    name,
    color: 'Negro nebulosa',
  });
});

test('a blurred card gives no plate, name or document', () => {
  expect(readRegistrationCard(BLURRED_CARD)).toMatchObject({
    plate: null,
    name: null,
    nationalId: null,
  });
});

test.each([
  ['C.C. 1020304050', 'CC'],
  ['C.E. 456789', 'CE'],
  ['NIT 900555012-3', 'NIT'],
])('the document %s is a %s', (printed, type) => {
  expect(
    documentTypeOnCard(PERSONS_CARD.replace('C.C. 1020304050', printed)),
  ).toBe(type);
});
