import type { CellObject, WorkSheet } from '@e965/xlsx';
import { utf8toString } from '@exodus/bytes/utf8.js';
import {
  cellText,
  columnCount,
  IMPORT_LIMITS,
  type ErrorCode,
  type ImportSheet,
  type SheetCell,
  type SheetRow,
} from '@guaya/domain';
import { ApiError } from '../services/ApiError';
import { unzipSync } from 'fflate';
import type { SpreadsheetLibrary } from './library';

const MEGABYTE = 1024 * 1024;
const XLSX_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const SAMPLED_CHARACTERS = 20_000;

function orFail<Result>(code: ErrorCode, work: () => Result): Result {
  try {
    return work();
  } catch {
    throw new ApiError({ code });
  }
}

function checkLimit(code: ErrorCode, amount: number, limit: number): void {
  if (amount > limit) {
    throw new ApiError({ code, details: { limit } });
  }
}

export function checkFileSize(bytes: number): void {
  checkLimit('importTooLarge', bytes / MEGABYTE, IMPORT_LIMITS.megabytes);
}

/** An .xlsx file is a zip, so a small one can hold more than a phone can open. */
function checkUnpackedSize(zip: Uint8Array): void {
  let bytes = 0;
  orFail('importUnreadable', () =>
    unzipSync(zip, {
      filter(entry) {
        bytes += entry.originalSize;
        return false;
      },
    }),
  );
  checkLimit(
    'importUnpacksTooLarge',
    bytes / MEGABYTE,
    IMPORT_LIMITS.unpackedMegabytes,
  );
}

/** Dates, errors and numbers formatted as codes (`000856`) read as they show. */
function valueOf({ t: type, v: value, w: shown }: CellObject): SheetCell {
  if (type === 's') {
    // Exports write ="000856" to keep Excel from dropping the zeros.
    return String(value ?? '').replace(/^="(.*)"$/, '$1');
  }
  const isNumber = type === 'n' && !/^0\d+$|^\d+-\d/.test(shown ?? '');
  return isNumber ? (value as number) : shown;
}

function rowsOf(sheet: WorkSheet | undefined): SheetRow[] {
  const grid: CellObject[][] = sheet?.['!data'] ?? [];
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

/**
 * SheetJS takes the commonest mark, which decimal commas can win. A comma is
 * therefore the separator only when no other mark is on most lines.
 */
function separatorOf(csv: string): string {
  const lines = csv
    .slice(0, SAMPLED_CHARACTERS)
    .replace(/(^|[\t;|,])("[^"]*")+/gm, '$1')
    .split('\n')
    .filter(line => /[\t;|,]/.test(line));
  const isOnMostLines = (mark: string): boolean =>
    lines.filter(line => line.includes(mark)).length > lines.length / 2;
  return ['\t', ';', '|'].find(isOnMostLines) ?? ',';
}

/** An unclosed quote swallows the rows after it, which must not go unnoticed. */
function checkQuotes(rows: SheetRow[]): void {
  const broken = rows.find(({ cells }) =>
    cells.some(cell => /^"[^"]*\n/.test(String(cell))),
  );
  if (broken) {
    throw new ApiError({
      code: 'importOpenQuote',
      details: { row: broken.number },
    });
  }
}

function readCsv(library: SpreadsheetLibrary, text: string): ImportSheet {
  const csv = text.replace(/\r\n?/g, '\n').replace(/^\ufeff?(sep=.\n)?/, '');
  const separator = separatorOf(csv);
  // A space keeps a row's empty last cell, so a blank last heading counts.
  const padded = csv.split(`${separator}\n`).join(`${separator} \n`);
  // The `sep=` line also stops SheetJS taking a title for another format's mark.
  const book = library.read(`sep=${separator}\n${padded}`, {
    type: 'string',
    raw: true,
    dense: true,
  });
  const rows = rowsOf(Object.values(book.Sheets)[0]);
  checkQuotes(rows);
  return { name: 'CSV', rows, isCommaSeparated: separator === ',' };
}

function readSheets(
  library: SpreadsheetLibrary,
  file: Uint8Array,
): ImportSheet[] {
  const startsWith = (signature: number[]): boolean =>
    signature.every((byte, index) => file[index] === byte);

  if (startsWith(XLSX_SIGNATURE)) {
    checkUnpackedSize(file);
    return readWorkbook(library, file);
  }
  if (startsWith(XLS_SIGNATURE)) {
    return readWorkbook(library, file);
  }
  const text = orFail('importNotText', () => utf8toString(file));
  // Accounting programs export a web page's table and name it .xls.
  return /^\s*</.test(text)
    ? readWorkbook(library, text.trim())
    : [readCsv(library, text)];
}

/** The sheets of an Excel or CSV file that hold anything. Throws a `ApiError`. */
export function readSpreadsheet(
  library: SpreadsheetLibrary,
  file: Uint8Array,
): [ImportSheet, ...ImportSheet[]] {
  const sheets = readSheets(library, file).filter(
    ({ rows }) => rows.length > 0,
  );
  for (const { rows } of sheets) {
    checkLimit('importTooWide', columnCount(rows), IMPORT_LIMITS.columns);
  }
  const [first, ...others] = sheets;
  if (!first) {
    throw new ApiError({ code: 'importEmpty' });
  }
  return [first, ...others];
}
