import { formatNumber } from '../common/numbers';
import type { ErrorCode, ErrorDetails } from '../errors';
import { cellText } from './cells';
import { guessColumns, type SheetFormat } from './columns';
import {
  rowCount,
  rowsUnder,
  TOP_ROWS,
  type ImportColumns,
  type ImportSheet,
  type SheetLayout,
  type SheetRow,
} from './sheets';

const ROWS_SAMPLED = 200;

type AnyFormat = SheetFormat<string>;

function headingCount({ cells }: SheetRow, format: AnyFormat): number {
  return Object.keys(guessColumns(format, cells, [])).length;
}

function valueCount({ cells }: SheetRow, format: AnyFormat): number {
  return cells.filter(format.isValue).length;
}

function filledCount({ cells }: SheetRow): number {
  return cells.filter(cellText).length;
}

/** Leaves out the rows that are too narrow to be anything but titles. */
function withoutTitles(rows: SheetRow[]): SheetRow[] {
  const widest = Math.max(...rows.map(filledCount));
  return rows.filter(row => filledCount(row) > widest / 2);
}

/** The row that holds the headings, if any does. */
export function likeliestHeader(
  { rows }: ImportSheet,
  format: AnyFormat,
): SheetRow | null {
  const top = rows.slice(0, TOP_ROWS);
  const [best] = top
    .map(row => ({ row, headings: headingCount(row, format) }))
    .filter(
      ({ row, headings }) => headings > Math.max(1, valueCount(row, format)),
    )
    .sort((a, b) => b.headings - a.headings || a.row.number - b.row.number);
  return best?.row ?? withoutTitles(top)[0] ?? null;
}

function isHeader(
  row: SheetRow,
  sheet: ImportSheet,
  format: AnyFormat,
): boolean {
  const values = valueCount(row, format);
  const isWordsAboveValues =
    values === 0 &&
    withoutTitles(rowsUnder(row, sheet).slice(0, TOP_ROWS)).some(
      below => valueCount(below, format) > 0,
    );
  return headingCount(row, format) > values || isWordsAboveValues;
}

/** The sheet that looks most like the list, and not like instructions. */
export function likeliestSheet(
  sheets: ImportSheet[],
  format: AnyFormat,
): ImportSheet {
  const score = (sheet: ImportSheet): number => {
    const header = likeliestHeader(sheet, format);
    return header
      ? headingCount(header, format) + valueCount(header, format)
      : 0;
  };
  return sheets.reduce((best, sheet) =>
    score(sheet) > score(best) ? sheet : best,
  );
}

/** A column feeds one field, so the field that had it lets go. */
export function withColumns<Field extends string>(
  layout: SheetLayout<Field>,
  field: Field,
  chosen: number[],
): SheetLayout<Field> {
  const columns: ImportColumns<Field> = {};
  for (const name of [...Object.keys(layout.columns), field] as Field[]) {
    const kept =
      name === field
        ? chosen
        : layout.columns[name]?.filter(column => !chosen.includes(column));
    if (kept?.length) {
      columns[name] = kept;
    }
  }
  return { ...layout, columns };
}

/** A first guess, which the user checks and can change. */
export function guessLayout<Field extends string>(
  sheet: ImportSheet,
  format: SheetFormat<Field>,
): SheetLayout<Field> {
  const candidate = likeliestHeader(sheet, format);
  const header =
    candidate && isHeader(candidate, sheet, format) ? candidate : null;
  const sample = rowsUnder(header, sheet).slice(0, ROWS_SAMPLED);
  return {
    header,
    columns: header
      ? guessColumns(format, header.cells, sample)
      : guessColumns(format, [], withoutTitles(sample)),
  };
}

/** Why the sheet cannot be imported with this layout, if it cannot. */
export function layoutError<Field extends string>(
  sheet: ImportSheet,
  { header, columns }: SheetLayout<Field>,
  { limits, nameFields }: SheetFormat<Field>,
): { code: ErrorCode; details?: ErrorDetails } | null {
  const count = rowCount(header, sheet);
  if (count === 0) {
    return { code: 'importNoRows' };
  }
  if (count > limits.rows) {
    return {
      code: 'importTooManyRows',
      details: { rows: formatNumber(count), limit: formatNumber(limits.rows) },
    };
  }
  return nameFields.some(field => columns[field])
    ? null
    : { code: 'importNeedsName' };
}
