import {
  bogotaDay,
  bogotaInstant,
  codeSchema,
  fieldCodesOf,
  formatNumber,
  formatPesos,
  kmSchema,
  parseNumber,
  personNameSchema,
  phoneSchema,
  plateSchema,
  quantitySchema,
  whatsAppLink,
} from '@guaya/domain';
import fc from 'fast-check';

const faultOf = (schema, value) =>
  fieldCodesOf(schema.safeParse(value).error)[''];

describe('plates', () => {
  test.each([
    ['kdt-40f', 'KDT40F'],
    [' KDT 40F ', 'KDT40F'],
    ['abc·123', 'ABC123'],
  ])('%s is stored as %s', (typed, stored) => {
    expect(plateSchema.parse(typed)).toBe(stored);
  });

  test.each(['ABC12', '123ABC', 'AB1234', 'ABC12DE'])(
    '%s is refused',
    typed => {
      expect(faultOf(plateSchema, typed)).toBe('plateInvalid');
    },
  );
});

describe('phones', () => {
  test.each([
    ['310 555 0142', '+573105550142'],
    ['+57 (310) 555-0142', '+573105550142'],
    ['573105550142', '+573105550142'],
    ['(604) 555 0170', '+576045550170'],
  ])('%s is stored as %s', (typed, stored) => {
    expect(phoneSchema.parse(typed)).toBe(stored);
  });

  test.each([
    ['03 310 555 0142', '+573105550142'],
    ['(4) 444 1234', '+576044441234'],
    ['+57 1 745 1234', '+576017451234'],
    ['034 444 1234', '+576044441234'],
    ['091 7451234', '+576017451234'],
  ])('%s, as written before 2021, is stored as %s', (typed, stored) => {
    expect(phoneSchema.parse(typed)).toBe(stored);
  });

  test.each(['43555111', '79.456.123', '79 456 123'])(
    'the cédula %s is no phone',
    typed => {
      expect(faultOf(phoneSchema, typed)).toBe('phoneInvalid');
    },
  );

  test('a seven-digit landline is asked for its area code', () => {
    expect(faultOf(phoneSchema, '555 0170')).toBe('phoneNeedsAreaCode');
  });

  test.each(['+34 612 345 678', '310 555 014', 'no tiene'])(
    '%s is refused',
    typed => {
      expect(faultOf(phoneSchema, typed)).toBe('phoneInvalid');
    },
  );

  test('a WhatsApp link keeps its message as text', () => {
    const link = new URL(whatsAppLink('+573105550142', 'Cra 5 # 10 & más?'));
    expect(link.searchParams.get('text')).toBe('Cra 5 # 10 & más?');
  });
});

describe('numbers', () => {
  test.each([
    ['12.600', 12_600],
    ['12,600', 12_600],
    ["$ 1'250.000", 1_250_000],
    ['1.234,5', 1234.5],
    ['35438.09', 35438.09],
    ['1.2.3', null],
    ['doce', null],
  ])('%s reads as %s', (typed, number) => {
    expect(parseNumber(typed)).toBe(number);
  });

  test('a mileage with decimals is refused', () => {
    expect(faultOf(kmSchema, '12,6')).toBe('notWhole');
  });

  test('pesos are written the Colombian way', () => {
    expect(formatPesos(1_250_000)).toBe('$\u00a01.250.000');
  });

  test('any quantity reads back as it was written', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000_000), thousandths => {
        const qty = thousandths / 1000;
        expect(quantitySchema.parse(formatNumber(qty))).toBe(qty);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('days', () => {
  test('21:00 in Bogotá is still that day', () => {
    expect(bogotaDay('2027-03-02T02:00:00Z')).toBe('2027-03-01');
  });

  test('13:30 in Bogotá is 18:30 in UTC', () => {
    expect(bogotaInstant('2027-03-01', '13:30')).toBe(
      '2027-03-01T18:30:00.000Z',
    );
  });
});

describe('text', () => {
  test('a name loses its stray spaces', () => {
    expect(personNameSchema.parse('  Luz   Peña ')).toBe('Luz Peña');
  });

  test.each(['Luz\u0000', 'Luz\ud83d'])('%j cannot be stored', name => {
    expect(faultOf(personNameSchema, name)).toBe('oddCharacters');
  });

  test('a code ignores case, spaces and dashes', () => {
    expect(codeSchema.parse(' ab3-k 9x')).toBe('AB3K9X');
  });
});
