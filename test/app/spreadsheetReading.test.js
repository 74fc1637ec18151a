import * as library from '@e965/xlsx';
import {
  CUSTOMER_IMPORT_LIMITS,
  guessLayout,
  IMPORT_LIMITS,
  ITEM_SHEET,
  likeliestSheet,
  notationOf,
  readSheet,
} from '@guaya/domain';
import { readSpreadsheet } from '@spreadsheets/reading';
import { zipSync } from 'fflate';
import { csvBytes, excelBytes, readCustomersIn } from '../support/spreadsheets';

function read(bytes) {
  const sheet = likeliestSheet(
    readSpreadsheet(library, bytes, IMPORT_LIMITS),
    ITEM_SHEET,
  );
  const layout = guessLayout(sheet, ITEM_SHEET);
  const { accepted, skipped } = readSheet(
    sheet,
    layout,
    notationOf(sheet, layout),
  );
  return { items: accepted.map(row => row.item), skipped };
}

const ITEMS = [
  { sku: '000856', name: 'Aceite 20W50, 1 L', qty: 1.5, price: 32_000 },
  { sku: '856', name: 'Piñón 14"', qty: 1_200, price: 1_135_000 },
];
const HEADER = 'Código;Nombre;Cantidad;Precio';
const OIL = '000856;Aceite 20W50, 1 L;1,5;32.000';
const SPROCKET = '856;"Piñón 14""";1.200;1.135.000';
const LINES = [HEADER, OIL, SPROCKET];
const CELLS = [HEADER.split(';'), ...ITEMS.map(Object.values)];

const eachLine = change => csvBytes(...LINES.map(change));

describe('gives the clean file’s items', () => {
  test.each(
    Object.entries({
      'with semicolons': csvBytes(...LINES),
      'with tabs': eachLine(line => line.replaceAll(';', '\t')),
      'with bars': eachLine(line => line.replaceAll(';', '|')),
      'with commas and English numbers': csvBytes(
        'SKU,Name,Quantity,Price',
        '000856,"Aceite 20W50, 1 L",1.5,"32,000.00"',
        '856,"Piñón 14""","1,200","1,135,000.00"',
      ),
      'with more decimal commas than semicolons': csvBytes(
        'Motos La 70, Medellín, enero, 2027',
        HEADER,
        '000856;Aceite 20W50, 1 L;1,50;32.000,00',
        '856;Piñón 14";1.200,00;1.135.000,00',
      ),
      'as Windows saves “CSV UTF-8”': csvBytes(
        `\ufeff${LINES.join('\r\n')}\r\n`,
      ),
      'with an old Mac’s line ends': csvBytes(LINES.join('\r')),
      'with a line that names the separator': csvBytes('sep=;', ...LINES),
      'with a title above the header': csvBytes(
        'TABLA DE PRECIOS;;;',
        'Fecha;07/01/2027;;',
        ...LINES,
      ),
      'with empty rows': csvBytes(
        '',
        HEADER,
        ';;;',
        OIL,
        '',
        SPROCKET,
        ' ; ;;',
        '',
      ),
      'with 4 MB of blank rows at its end': csvBytes(
        ...LINES,
        ';;;\n'.repeat(1_000_000),
      ),
      'with thousands of blank columns': eachLine(
        line => line + ';'.repeat(16_000),
      ),
      'beside a sheet that is too long': excelBytes({
        Repuestos: CELLS,
        Ventas: Array(5_100).fill([1]),
      }),
      'with a line break inside a heading': csvBytes(
        'Código;Nombre;Cantidad;"Precio\nde venta"',
        OIL,
        SPROCKET,
      ),
      'with a blank first heading': eachLine(
        (line, index) => `${index || ''};${line}`,
      ),
      'with a blank last heading': csvBytes(
        'sku,name,qty,price,',
        '000856,"Aceite 20W50, 1 L",1.5,32000,pedir',
        '856,Piñón 14",1200,1135000,',
      ),
      'with no header row': csvBytes(OIL, SPROCKET),
      'with the header on every page': csvBytes(HEADER, OIL, HEADER, SPROCKET),
      'with headings in capitals': csvBytes(
        ' CODIGO ;DESCRIPCIÓN;CANT.;VR. UNITARIO',
        OIL,
        SPROCKET,
      ),
      'with currency signs': csvBytes(
        HEADER,
        '000856;Aceite 20W50, 1 L;1,5; $\u00a032.000 ',
        '856;Piñón 14";1200;COP 1\'135.000',
      ),
      'with a SKU guarded as a formula': eachLine(line =>
        line.replace('000856', '="000856"'),
      ),
      'as .xlsx': excelBytes({ Hoja1: CELLS }),
      'as .xls': excelBytes({ Hoja1: CELLS }, 'xls'),
      'as .ods': excelBytes({ Hoja1: CELLS }, 'ods'),
      'as a web page named .xls': csvBytes(
        '<table>',
        ...CELLS.map(cells => `<tr><td>${cells.join('</td><td>')}</td></tr>`),
        '</table>',
      ),
      'as a table that starts at C4': excelBytes({
        Hoja1: [
          ['Inventario'],
          [],
          [],
          ...CELLS.map(cells => [null, null, ...cells]),
        ],
      }),
      'after a sheet of instructions': excelBytes({
        Instrucciones: [['Escriba el nombre y la cantidad de cada repuesto']],
        Repuestos: CELLS,
      }),
    }),
  )('%s', (_, bytes) => {
    expect(read(bytes)).toEqual({ items: ITEMS, skipped: [] });
  });
});

describe('an Excel cell', () => {
  const readRow = (...cells) => read(excelBytes({ Hoja1: [CELLS[0], cells] }));

  test('formatted with leading zeros keeps them', () => {
    const { items } = readRow({ t: 'n', v: 856, z: '000000' }, 'Aceite', 1);
    expect(items[0].sku).toBe('000856');
  });

  test('with a barcode keeps every digit', () => {
    expect(readRow(7701234567890, 'Aceite', 1).items[0].sku).toBe(
      '7701234567890',
    );
  });

  test('with three decimals is not taken for thousands', () => {
    expect(readRow('A-1', 'Aceite', 1.125).items[0].qty).toBe(1.125);
  });

  test('that became a date is not a quantity', () => {
    const { skipped } = readRow('A-1', 'Aceite', {
      t: 'n',
      v: 46_143,
      z: 'd-mmm',
    });
    expect(skipped).toMatchObject([{ field: 'qty', cause: 'notANumber' }]);
  });
});

test('an error’s row number counts titles and empty rows, as Excel does', () => {
  const { skipped } = read(
    csvBytes('Inventario', '', HEADER, OIL, '', 'B-2;;3;900'),
  );
  expect(skipped).toMatchObject([{ number: 6, cause: 'missing' }]);
});

test('an unquoted decimal comma between commas is listed, and shifts no price', () => {
  expect(read(csvBytes('name,qty,price', 'Aceite,1,5,32000'))).toMatchObject({
    items: [],
    skipped: [{ number: 2, cause: 'extraCells' }],
  });
});

describe('in a workbook of customers', () => {
  const rowWith = (heading, cell) => {
    const bytes = excelBytes({
      Hoja1: [
        ['Nombre', 'Placa', heading],
        ['Luz', 'KDT40F', cell],
      ],
    });
    return readCustomersIn(
      readSpreadsheet(library, bytes, CUSTOMER_IMPORT_LIMITS),
    ).rows[0];
  };

  test('a phone held as a number keeps every digit', () => {
    expect(rowWith('Celular', 573105550142).phone).toBe('+573105550142');
  });

  test('an ID held as a number keeps every digit', () => {
    expect(
      rowWith('Cédula', { t: 'n', v: 1020304051, z: '0.00E+00' }).nationalId,
    ).toBe('1020304051');
  });

  test('a date cell is its own day, though it shows the month first', () => {
    expect(
      rowWith('Última visita', { t: 'n', v: 46_056, z: 'm/d/yy' }).lastVisit,
    ).toBe('2026-02-03');
  });
});

describe('refuses', () => {
  const encoded = (text, encoding) =>
    new Uint8Array(Buffer.from(text, encoding));

  test.each([
    [
      'Windows’ older encoding',
      'importNotText',
      () => encoded(LINES.join('\n'), 'latin1'),
    ],
    ['UTF-16', 'importNotText', () => encoded(`\ufeff${HEADER}`, 'utf16le')],
    ['an empty file', 'importEmpty', () => csvBytes()],
    [
      'a workbook cut short',
      'importUnreadable',
      () => excelBytes({ Hoja1: CELLS }).slice(0, 900),
    ],
    [
      'a zip that is no workbook',
      'importUnreadable',
      () => zipSync({ 'a.txt': csvBytes('a') }),
    ],
    [
      'a quote that never closes',
      'importOpenQuote',
      () => csvBytes(HEADER, 'B;"Bujía;1;900', OIL),
    ],
    [
      'a quote that a later row closes',
      'importOpenQuote',
      () => csvBytes(HEADER, 'B;"Bujía;1;900', SPROCKET),
    ],
    [
      '201 columns',
      'importTooWide',
      () => csvBytes(Array(201).fill('a').join(';')),
    ],
    [
      'a workbook with a cell in column XFD',
      'importTooWide',
      () => excelBytes({ Hoja1: [Object.assign(['Aceite'], { 16_383: 1 })] }),
    ],
    [
      'a workbook far past the row limit, unread',
      'importTooLong',
      () => excelBytes({ Hoja1: Array(5_100).fill([1]), Hoja2: [] }),
    ],
    [
      'a small workbook that unpacks to 11 MB',
      'importUnpacksTooLarge',
      () =>
        zipSync(
          { 'xl/worksheets/sheet1.xml': new Uint8Array(11 * 1024 * 1024) },
          { level: 1 },
        ),
    ],
  ])('%s', (_, code, bytes) => {
    expect(() => read(bytes())).toThrow(code);
  });
});
