import { utils, write } from '@e965/xlsx';
import {
  CUSTOMER_SHEET,
  guessLayout,
  likeliestSheet,
  readCustomerWorkbook,
} from '@guaya/domain';
import { dataFile } from '../../dev/standIns/files';

export function csvBytes(...lines) {
  return new Uint8Array(Buffer.from(lines.join('\n')));
}

/** A workbook with a sheet for each key, whose value is its rows. */
export function excelBytes(sheets, bookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return new Uint8Array(
    write(book, { type: 'buffer', bookType, bookSST: true, compression: true }),
  );
}

export function chosenFile(bytes, name = 'inventario.csv') {
  const base64 = Buffer.from(bytes).toString('base64');
  return { ...dataFile(name, '', base64), bytes: bytes.length };
}

/** A sheet whose lines part their cells with semicolons. */
export function sheetOf(...lines) {
  const rows = lines.map((line, index) => ({
    number: index + 1,
    cells: line.split(';'),
  }));
  return { name: 'CSV', rows, isCommaSeparated: false };
}

/** Reads a file's sheets as the wizard does when its first guess is accepted. */
export function readCustomersIn(sheets) {
  const sheet = likeliestSheet(sheets, CUSTOMER_SHEET);
  const layout = guessLayout(sheet, CUSTOMER_SHEET);
  const { accepted, skipped } = readCustomerWorkbook(
    sheets,
    { sheet, layout },
    '2099-01-01',
  );
  return {
    rows: accepted.map(({ item }) => item.row),
    warnings: accepted.flatMap(({ item }) => item.warnings),
    skipped,
  };
}
