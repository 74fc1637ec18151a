import {
  customerRowSchema,
  MAX_CUSTOMER_NOTES,
  planCustomerImport,
  platesOf,
} from '@guaya/domain';
import fc from 'fast-check';

const LUZ = { name: 'Luz Peña', phone: '3005550111' };

function plan(rows, book = []) {
  return planCustomerImport(
    rows.map(row => customerRowSchema.parse(row)),
    book,
  );
}

function bookAfter(rows, book = []) {
  const planned = plan(rows, book).filter(
    ({ outcome }) => outcome !== 'skipped',
  );
  const untouched = book.filter(
    customer => !planned.some(({ before }) => before === customer),
  );
  return [...untouched, ...planned.map(({ after }) => after)];
}

describe('two rows are one person', () => {
  test.each([
    [
      'with one document',
      { ...LUZ, nationalId: '43.111.222' },
      { name: 'Lucha', plate: 'KDT40F', nationalId: '43111222' },
    ],
    [
      'with one name and phone, however the name is typed',
      LUZ,
      { ...LUZ, name: 'PENA, LUZ' },
    ],
    [
      'with one name and plate',
      { ...LUZ, plate: 'KDT40F' },
      { name: 'Luz Peña', plate: 'KDT40F' },
    ],
  ])('%s', (_, one, other) => {
    expect(plan([one, other])).toMatchObject([{ places: [0, 1] }]);
  });

  test('when a later row has the phone of one and the plate of the other', () => {
    expect(
      plan([
        LUZ,
        { name: LUZ.name, plate: 'KDT40F' },
        { ...LUZ, plate: 'KDT40F' },
      ]),
    ).toHaveLength(1);
  });
});

describe('two rows are two people', () => {
  test.each([
    ['with two names and one phone', LUZ, { ...LUZ, name: 'Ana Peña' }],
    ['with one name and nothing else', LUZ, { ...LUZ, phone: '3105550142' }],
    [
      'with one name and phone, but two documents',
      { ...LUZ, nationalId: '43111222' },
      { ...LUZ, nationalId: '1020304050' },
    ],
    [
      'when a CE has the number of a CC',
      { ...LUZ, nationalId: '554433' },
      { ...LUZ, nationalId: 'CE 554433' },
    ],
  ])('%s', (_, one, other) => {
    expect(plan([one, other])).toMatchObject([
      { outcome: 'created' },
      { outcome: 'created' },
    ]);
  });
});

describe('in a log of visits', () => {
  const visit = (lastVisit, fields) => ({
    ...LUZ,
    plate: 'KDT40F',
    lastVisit,
    ...fields,
  });

  test('a motorcycle keeps its highest mileage', () => {
    const [luz] = bookAfter([
      visit(null, { currentKm: 9_000 }),
      visit(null, { currentKm: 12_600 }),
    ]);

    expect(luz.motorcycles).toMatchObject([{ currentKm: 12_600 }]);
  });

  test('a motorcycle goes to whoever brought it last', () => {
    expect(
      bookAfter([
        visit('2025-05-01'),
        visit('2026-02-03', { name: 'Ana Gil' }),
      ]),
    ).toMatchObject([
      { name: 'Ana Gil', motorcycles: [{ plate: 'KDT40F' }] },
      { name: 'Luz Peña', motorcycles: [] },
    ]);
  });
});

describe('a plate that someone else has in the book', () => {
  const book = bookAfter([{ name: 'Ana Gil', plate: 'KDT40F' }]);

  test('is named in a warning', () => {
    expect(plan([{ ...LUZ, plate: 'KDT40F' }], book)[0].warnings).toEqual([
      { cause: 'plateTaken', text: 'KDT40F', holder: 'Ana Gil' },
    ]);
  });

  test('leaves nothing to save of someone without a phone', () => {
    expect(plan([{ name: 'Luz', plate: 'KDT40F' }], book)).toMatchObject([
      { outcome: 'skipped' },
    ]);
  });
});

test('another name under a known document is warned of', () => {
  const luz = { ...LUZ, nationalId: '43111222' };

  expect(
    plan([{ ...luz, name: 'Ana Gil' }], bookAfter([luz]))[0].warnings,
  ).toEqual([{ cause: 'otherName', text: 'Ana Gil' }]);
});

test('notes that do not fit in the record are warned of', () => {
  const book = bookAfter([{ ...LUZ, notes: 'a'.repeat(MAX_CUSTOMER_NOTES) }]);

  expect(plan([{ ...LUZ, notes: 'Fía' }], book)[0].warnings).toEqual([
    { cause: 'noRoom', text: 'Fía' },
  ]);
});

describe('however the rows overlap', () => {
  const maybe = (...values) => fc.constantFrom(null, ...values);
  const anyRows = fc.array(
    fc
      .record({
        name: fc.constantFrom('Luz', 'Ana'),
        phone: maybe('3005550111', '3105550142', '3115550143'),
        nationalId: maybe(null, '43111222', '1020304050'),
        plate: maybe('KDT40F', 'ABC12D'),
        notes: maybe('Fía', 'Paga tarde'),
        lastVisit: maybe('2025-05-01', '2026-02-03'),
      })
      .filter(row => row.phone || row.plate),
  );
  const forAnyImport = check =>
    fc.assert(
      fc.property(anyRows, anyRows, (earlier, rows) => {
        check(bookAfter(rows, bookAfter(earlier)), rows);
      }),
      { seed: 14, numRuns: 1_000 },
    );

  test('importing them again changes nothing', () => {
    forAnyImport((book, rows) => {
      const changes = plan(rows, book.reverse()).filter(({ outcome }) =>
        ['created', 'updated'].includes(outcome),
      );
      expect(changes).toEqual([]);
    });
  });

  test('no plate or document ends up with two customers', () => {
    forAnyImport(book => {
      const held = book
        .flatMap(customer => [customer.nationalId, ...platesOf(customer)])
        .filter(Boolean);
      expect([...new Set(held)]).toEqual(held);
    });
  });
});
