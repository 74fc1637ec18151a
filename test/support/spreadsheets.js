import { utils, write } from '@e965/xlsx';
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
