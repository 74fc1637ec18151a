import {
  formatNumber,
  formatPesos,
  guessLayout,
  importSchema,
  ITEM_SHEET,
  layoutError,
  notationOf,
  readSheet,
  withColumns,
} from '@guaya/domain';
import fc from 'fast-check';
import { sheetOf } from '../support/spreadsheets';

function read(...lines) {
  const sheet = sheetOf(...lines);
  const layout = guessLayout(sheet, ITEM_SHEET);
  return readSheet(sheet, layout, notationOf(sheet, layout));
}

const itemsOf = (...lines) => read(...lines).accepted.map(row => row.item);
const faultOf = sheet =>
  layoutError(sheet, guessLayout(sheet, ITEM_SHEET), ITEM_SHEET);

const columnsOf = (...lines) =>
  guessLayout(sheetOf(...lines), ITEM_SHEET).columns;

describe('headings', () => {
  test.each([
    [
      'sku;name;qty;minQty;cost;price',
      { sku: [0], name: [1], qty: [2], minQty: [3], cost: [4], price: [5] },
    ],
    [
      'Stock mínimo;Stock;Precio de compra;Precio de venta;Producto',
      { minQty: [0], qty: [1], cost: [2], price: [3], name: [4] },
    ],
    [
      'Ítem;Ref.;Descripción;Cant;Valor total;Valor unitario',
      { sku: [1], name: [2], qty: [3], price: [5] },
    ],
    [
      'Nombre del proveedor;Nombre del repuesto;Código de barras;Código',
      { supplier: [0], name: [1], sku: [3] },
    ],
    [
      'Artículo;Fecha de compra;Stock inicial;Stock actual;IVA;Precio con IVA',
      { name: [0], qty: [3], price: [5] },
    ],
    [
      'Part number;Description;On hand;Reorder level;Unit cost;Vendor',
      { sku: [0], name: [1], qty: [2], minQty: [3], cost: [4], supplier: [5] },
    ],
    [
      'Nombre;Unidad de venta;Cantidad mínima de compra;Precio',
      { name: [0], price: [3] },
    ],
  ])('%s', (header, columns) => {
    expect(columnsOf(header)).toEqual(columns);
  });

  test('unknown ones are not taken for an item', () => {
    expect(itemsOf('Cosa;Cuántos', 'Aceite;4')).toEqual([
      { sku: null, name: 'Aceite', qty: 4 },
    ]);
  });

  test('a blank one over the names still finds them', () => {
    expect(itemsOf('Código;;Cantidad', 'A;Aceite;4')).toEqual([
      { sku: 'A', name: 'Aceite', qty: 4 },
    ]);
  });

  test('without any, a column that numbers the rows is not the SKU', () => {
    expect(itemsOf('1;Aceite;4', '2;Bujía;9')).toMatchObject([
      { sku: null },
      { sku: null },
    ]);
  });

  test('giving a column to one field takes it from another', () => {
    const layout = guessLayout(sheetOf('Nombre;Precio'), ITEM_SHEET);
    expect(withColumns(layout, 'cost', [1]).columns).toEqual({
      name: [0],
      cost: [1],
    });
  });
});

describe('values settle what the headings leave open', () => {
  test('a column of units is not the price', () => {
    expect(
      columnsOf(
        'NOMBRE;UNIDAD - DETAL;PRECIO DETAL (O DEFECTO 0)',
        'Aceite;UND;32000',
      ).price,
    ).toEqual([2]);
  });

  test.each(['', '0'])('a column of “%s” is not the cost', unused => {
    expect(
      columnsOf(
        'NOMBRE;COSTO PRESUPUESTADO;PRECIO DE COSTO',
        `Aceite;${unused};24000`,
      ).cost,
    ).toEqual([2]);
  });

  test('a first column that is 5 on every row does not fold the items into one', () => {
    const lines = Array.from(
      { length: 3_000 },
      (_, n) => `5;Tuerca ${n};4;900`,
    );

    expect(itemsOf(...lines)).toHaveLength(3_000);
  });

  test('a blank heading over codes is the SKU, and $ is the price', () => {
    expect(itemsOf(';DESCRIPCION;$', 'A-17;Aceite;32.000')).toEqual([
      { sku: 'A-17', name: 'Aceite', price: 32_000 },
    ]);
  });

  test('numbers under an unknown heading do not replace the stock', () => {
    expect(columnsOf('Nombre;Peso', 'Aceite;2')).toEqual({ name: [0] });
  });
});

describe('numbers', () => {
  test('Aceite;1,5;32.000 is one and a half at 32000', () => {
    expect(itemsOf('Aceite;1,5;32.000')).toEqual([
      { sku: null, name: 'Aceite', qty: 1.5, price: 32_000 },
    ]);
  });

  test.each([
    ['$ 32.000', 32_000],
    ['32,000', 32_000],
    ['32.000=', 32_000],
    ['5199,34', 5_199],
    ['35438.09', 35_438],
    ['1e+05', 100_000],
    ['$ -', 0],
    ['', undefined],
  ])('the price “%s” is %s', (text, price) => {
    expect(itemsOf('Nombre;Precio', `Aceite;${text}`)[0].price).toBe(price);
  });

  test('1.500 units beside Colombian prices is fifteen hundred', () => {
    expect(itemsOf('Nombre;Cantidad;Precio', 'Tuerca;1.500;2.000')[0].qty).toBe(
      1_500,
    );
  });

  test('an export with three fixed decimals is not read as thousands', () => {
    const [nut] = itemsOf(
      'name;qty;price',
      'Tuerca;1.500;300.000',
      'Aceite;2.000;32000.000',
    );
    expect(nut).toMatchObject({ qty: 1.5, price: 300 });
  });

  test('1.500 units with nothing to go by is listed, not guessed', () => {
    expect(read('Nombre;Cantidad', 'Tuerca;1.500').skipped).toMatchObject([
      { number: 2, cause: 'readsTwoWays', text: '1.500' },
    ]);
  });

  test('whatever the app writes is read back exactly', () => {
    const row = fc.record({
      qty: fc.nat(1e9).map(thousandths => thousandths / 1000),
      price: fc.integer({ min: 1_000, max: 1e9 }),
    });
    fc.assert(
      fc.property(fc.array(row, { minLength: 1 }), rows => {
        const lines = rows.map(
          ({ qty, price }, n) =>
            `Tuerca ${n};${formatNumber(qty)};${formatPesos(price)}`,
        );
        expect(itemsOf('Nombre;Cantidad;Precio', ...lines)).toMatchObject(rows);
      }),
      { seed: 5 },
    );
  });
});

describe('a row is listed and skipped', () => {
  test.each([
    ['without a name', 'A; ;1;900', { field: 'name', cause: 'missing' }],
    ['without a quantity', 'A;Aceite;;900', { field: 'qty', cause: 'missing' }],
    [
      'with a quantity in words',
      'A;Aceite;dos;900',
      { field: 'qty', cause: 'notANumber', text: 'dos' },
    ],
    [
      'with stock below zero',
      'A;Aceite;-2;900',
      { field: 'qty', cause: 'negative' },
    ],
    [
      'with an endless price',
      `A;Aceite;1;${'9'.repeat(30)}`,
      { field: 'price', cause: 'tooLarge' },
    ],
    [
      'with an endless name',
      `A;${'a'.repeat(201)};1;900`,
      { field: 'name', cause: 'tooLong' },
    ],
    [
      'with a formula error for a name',
      'A;#¡REF!;1;900',
      { field: 'name', cause: 'unreadable' },
    ],
    [
      'with a barcode that Excel cut',
      '7,70123E+12;Aceite;1;900',
      { field: 'sku', cause: 'shortenedByExcel' },
    ],
    ['with the totals', ';TOTAL;45;900', { cause: 'total' }],
  ])('%s', (_, line, error) => {
    expect(
      read('Código;Nombre;Cantidad;Precio', line, 'B;Total Hi-Perf;1;900'),
    ).toMatchObject({
      skipped: [{ number: 2, ...error }],
      accepted: [{ number: 3 }],
    });
  });
});

describe('repeats', () => {
  test('000856 and 856 are two items', () => {
    expect(
      itemsOf('Código;Nombre', '000856;Aceite', '856;Aceite'),
    ).toHaveLength(2);
  });

  test('of one SKU twice, the later row wins', () => {
    expect(
      read('Código;Nombre;Cantidad', 'a-1;Aceite;1', 'A-1;Aceite;2'),
    ).toMatchObject({
      accepted: [{ item: { qty: 2 } }],
      replaced: [{ number: 2, by: 3 }],
    });
  });
});

describe('a sheet', () => {
  const withRows = count =>
    sheetOf('Nombre;Cantidad', ...Array(count).fill('Aceite;1'));

  test('may have 5,000 rows under its header', () => {
    expect(faultOf(withRows(5_000))).toBeNull();
  });

  test('may not have one more', () => {
    expect(faultOf(withRows(5_001)).code).toBe('importTooManyRows');
  });

  test('needs a row', () => {
    expect(faultOf(withRows(0)).code).toBe('importNoRows');
  });

  test('needs a column of names', () => {
    expect(faultOf(sheetOf('Código;Cantidad', 'A;1')).code).toBe(
      'importNeedsName',
    );
  });
});

describe('whatever the cells hold', () => {
  const cell = fc.oneof(
    fc.constantFrom('', '1', '1.500', '2,5', '-1', 'Ñ', 'ñ', 'total'),
    fc.string({ unit: 'binary' }),
  );
  const anyLines = fc.array(
    fc.array(cell, { maxLength: 5 }).map(cells => cells.join(';')),
  );
  const forAnyReading = check =>
    fc.assert(
      fc.property(anyLines, lines => {
        check(
          read('Código;Nombre;Cantidad;Precio', ...lines, 'Z;Aceite;1;900'),
          lines.length + 1,
        );
      }),
      { seed: 9, numRuns: 300 },
    );

  test('every row is accounted for', () => {
    forAnyReading(({ accepted, skipped, replaced }, count) =>
      expect([...accepted, ...skipped, ...replaced]).toHaveLength(count),
    );
  });

  test('the accepted rows pass the server’s rules', () => {
    forAnyReading(({ accepted }) =>
      expect(
        importSchema.safeParse({ rows: accepted.map(row => row.item) }).error,
      ).toBeUndefined(),
    );
  });
});
