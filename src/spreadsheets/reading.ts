import type { CellObject, WorkSheet } from '@e965/xlsx';
import { utf8toString } from '@exodus/bytes/utf8.js';
import {
  cellText,
  type ImportLimits,
  type ImportSheet,
  type SheetCell,
  type SheetRow,
} from '@guaya/domain';
import { ApiError } from '../services/ApiError';
import { readCsv, unguarded } from './csv';
import type { SpreadsheetLibrary } from './library';
import { checkWidth, orFail } from './limits';
import { checkXlsx } from './xlsxLimits';

const XLSX_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
// Well past every import's limit. In an .ods file a few bytes repeat a row a million times.
const LAST_ROW_READ = 65_536;

/** Errors and numbers formatted as codes (`000856`) read as they show. */
function valueOf({ t: type, v: value, w: shown }: CellObject): SheetCell {
  if (type === 's') {
    return unguarded(String(value ?? ''));
  }
  if (type === 'd') {
    // SheetJS gives the cell's own day and time as UTC. An invalid date has no JSON.
    const day = (value as Date).toJSON()?.slice(0, 10) ?? '';
    return { day, shown: shown ?? day };
  }
  const isNumber = type === 'n' && !/^0\d+$|^\d+-\d/.test(shown ?? '');
  return isNumber ? (value as number) : shown;
}

function rowsOf(sheet: WorkSheet | undefined): SheetRow[] {
  const grid: CellObject[][] = sheet?.['!data'] ?? [];
  grid.forEach(cells => checkWidth(cells.length));
  return grid
    .map((cells, index) => ({ number: index + 1, cells: cells.map(valueOf) }))
    .filter(row => row.cells.some(cellText));
}

function readWorkbook(
  library: SpreadsheetLibrary,
  content: Uint8Array | string,
): ImportSheet[] {
  const book = orFail('importUnreadable', () =>
    library.read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      raw: true,
      dense: true,
      sheetRows: LAST_ROW_READ,
      cellDates: true,
      cellFormula: false,
      cellHTML: false,
    }),
  );
  return book.SheetNames.filter(
    (_, index) => !book.Workbook?.Sheets?.[index]?.Hidden,
  ).map(name => ({
    name,
    rows: rowsOf(book.Sheets[name]),
    isCommaSeparated: false,
  }));
}

function readSheets(
  library: SpreadsheetLibrary,
  file: Uint8Array,
  limits: ImportLimits,
): ImportSheet[] {
  const startsWith = (signature: number[]): boolean =>
    signature.every((byte, index) => file[index] === byte);

  if (startsWith(XLSX_SIGNATURE)) {
    checkXlsx(library, file, limits);
    return readWorkbook(library, file);
  }
  if (startsWith(XLS_SIGNATURE)) {
    return readWorkbook(library, file);
  }
  const text = orFail('importNotText', () => utf8toString(file));
  // Accounting programs export a web page's table and name it .xls.
  return /^\s*</.test(text)
    ? readWorkbook(library, text.trim())
    : [readCsv(text, limits)];
}

/** The sheets of an Excel or CSV file that hold anything. Throws an `ApiError`. */
export function readSpreadsheet(
  library: SpreadsheetLibrary,
  file: Uint8Array,
  limits: ImportLimits,
): [ImportSheet, ...ImportSheet[]] {
  const [first, ...others] = readSheets(library, file, limits).filter(
    ({ rows }) => rows.length > 0,
  );
  if (!first) {
    throw new ApiError({ code: 'importEmpty' });
  }
  return [first, ...others];
}
