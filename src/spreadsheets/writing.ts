import { fromByteArray } from 'base64-js';
import { loadSpreadsheetLibrary } from './library';

export const WORKBOOK_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// Compressing nearly doubles the wait, so it is kept for files that would
// otherwise be too large to import again.
const MOST_ROWS_UNCOMPRESSED = 15_000;

export type WrittenCell = string | number | null | undefined;

export interface WrittenSheet {
  title: string;
  rows: WrittenCell[][];
  /** Of each column, in characters. */
  widths: number[];
}

/** In the Text format, `=1+1` never becomes a formula and `0045` keeps its zeros. */
function cellOf(value: WrittenCell): unknown {
  return typeof value === 'string' ? { t: 's', v: value, z: '@' } : value;
}

/** An .xlsx file, in base64. */
export async function writeWorkbook(sheets: WrittenSheet[]): Promise<string> {
  const { utils, write } = await loadSpreadsheetLibrary();
  const workbook = utils.book_new();
  for (const { title, rows, widths } of sheets) {
    const sheet = utils.aoa_to_sheet(
      rows.map(row => row.map(cellOf)),
      { dense: true },
    );
    sheet['!cols'] = widths.map(width => ({ wch: width }));
    utils.book_append_sheet(workbook, sheet, title);
  }
  const rowCount = sheets.reduce((sum, { rows }) => sum + rows.length, 0);
  const bytes: Uint8Array = write(workbook, {
    type: 'buffer',
    bookSST: true,
    compression: rowCount > MOST_ROWS_UNCOMPRESSED,
  });
  // SheetJS's own base64 is much slower.
  return fromByteArray(bytes);
}
