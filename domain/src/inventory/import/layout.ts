import { formatNumber } from '../../common';
import type { ErrorCode, ErrorDetails } from '../../errors';
import { columnsByContent } from './contents';
import { columnsByHeading } from './headings';
import { IMPORT_LIMITS, type ImportField } from './schemas';
import {
  cellNumber,
  cellText,
  rowsUnder,
  type ImportSheet,
  type SheetLayout,
  type SheetRow,
} from './sheets';

const ROWS_LOOKED_AT = 30;

function headingCount({ cells }: SheetRow): number {
  return Object.keys(columnsByHeading(cells)).length;
}

function numberCount({ cells }: SheetRow): number {
  return cells.filter(cell => cellNumber(cell) !== null).length;
}

function filledCount({ cells }: SheetRow): number {
  return cells.filter(cellText).length;
}

/** The first rows, less those too narrow to be anything but titles. */
function tableTop(rows: SheetRow[]): SheetRow[] {
  const top = rows.slice(0, ROWS_LOOKED_AT);
  const widest = Math.max(...top.map(filledCount));
  return top.filter(row => filledCount(row) > widest / 2);
}

/** The row that holds the headings, if any does. */
export function likeliestHeader({ rows }: ImportSheet): SheetRow | null {
  const [best] = rows
    .slice(0, ROWS_LOOKED_AT)
    .filter(row => headingCount(row) > Math.max(1, numberCount(row)))
    .sort((a, b) => headingCount(b) - headingCount(a) || a.number - b.number);
  return best ?? tableTop(rows)[0] ?? null;
}

function isHeader(row: SheetRow, sheet: ImportSheet): boolean {
  const isWordsAboveNumbers =
    numberCount(row) === 0 && tableTop(rowsUnder(row, sheet)).some(numberCount);
  return headingCount(row) > numberCount(row) || isWordsAboveNumbers;
}

/** The sheet that looks most like an inventory, and not like instructions. */
export function likeliestSheet(sheets: ImportSheet[]): ImportSheet {
  const score = (sheet: ImportSheet): number => {
    const header = likeliestHeader(sheet);
    return header ? headingCount(header) + numberCount(header) : 0;
  };
  return sheets.reduce((best, sheet) =>
    score(sheet) > score(best) ? sheet : best,
  );
}

/** A column feeds one field, so the field that had it lets go. */
export function withColumn(
  { header, columns }: SheetLayout,
  field: ImportField,
  column: number | undefined,
): SheetLayout {
  const others = Object.entries(columns).filter(
    ([, taken]) => taken !== column,
  );
  return {
    header,
    columns: { ...Object.fromEntries(others), [field]: column },
  };
}

/** A first guess, which the user checks and can change. */
export function guessLayout(sheet: ImportSheet): SheetLayout {
  const candidate = likeliestHeader(sheet);
  const header = candidate && isHeader(candidate, sheet) ? candidate : null;
  const byContent = columnsByContent(tableTop(rowsUnder(header, sheet)));
  if (!header || headingCount(header) === 0) {
    return { header, columns: byContent };
  }
  // Of the columns without a heading, only the names are plain to see.
  const { name = 0 } = byContent;
  const unheaded = cellText(header.cells[name]) ? {} : { name };
  return {
    header,
    columns: { ...unheaded, ...columnsByHeading(header.cells) },
  };
}

/** Why the sheet cannot be imported with this layout, if it cannot. */
export function layoutError(
  sheet: ImportSheet,
  { header, columns }: SheetLayout,
): { code: ErrorCode; details?: ErrorDetails } | null {
  const count = rowsUnder(header, sheet).length;
  if (count === 0) {
    return { code: 'importNoRows' };
  }
  if (count > IMPORT_LIMITS.rows) {
    return {
      code: 'importTooManyRows',
      details: {
        rows: formatNumber(count),
        limit: formatNumber(IMPORT_LIMITS.rows),
      },
    };
  }
  return columns.name === undefined ? { code: 'importNeedsName' } : null;
}
