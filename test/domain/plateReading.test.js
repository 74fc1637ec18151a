import { plateInText } from '@guaya/domain';

test.each([
  ['with the country under it', 'KDT 40F\nCOLOMBIA'],
  ['with a six-letter city', 'BOGOTÁ D.C.\nKDT·40F'],
  ['on two lines', 'KDT\n40F\nMEDELLÍN'],
  ['in three pieces', 'kdt 40 f'],
  ['with O for 0', 'KDT 4OF'],
  ['with 7 for T', 'KD7 40F'],
  ['beside the model’s badge', 'AKT NKD 125\nKDT 4OF'],
  ['beside a badge that could be mended into a plate', 'XR 150L\nKDT 40F'],
  ['with a dealer’s phone on its frame', 'MOTOS LA 70 604 555 0170\nKDT-40F'],
])('a plate is read %s', (_, text) => {
  expect(plateInText(text)).toBe('KDT40F');
});

test('a plate of three digits is read', () => {
  expect(plateInText('ABC 123\nCALI')).toBe('ABC123');
});

test('a 0 among the letters is read as O', () => {
  expect(plateInText('K0T 40F')).toBe('KOT40F');
});

test.each(['', 'BOGOTA', 'YAMAHA COLOMBIA', '310 555 0142', 'KDT 4'])(
  '“%s” holds no plate',
  text => {
    expect(plateInText(text)).toBeNull();
  },
);
