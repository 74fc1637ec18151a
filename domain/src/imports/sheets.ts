import { excerptOf, type SheetCell } from './cells';

export const MAX_IMPORT_COLUMNS = 200;

/** The headings are looked for in this many rows, since titles may stand above them. */
export const TOP_ROWS = 30;

export interface ImportLimits {
  rows: number;
  megabytes: number;
  unpackedMegabytes: number;
}

export interface SheetRow {
  /** As the spreadsheet shows it, from 1. */
  number: number;
  cells: SheetCell[];
}

export interface ImportSheet {
  name: string;
  /** Without the empty ones. */
  rows: SheetRow[];
  /** How many more follow, which were too far past the limit to keep. */
  unreadRows?: number;
  /** In such a file an unquoted `1,5` spills into the next column. */
  isCommaSeparated: boolean;
}

/** The columns, from 0, that each field is read from. Most fields have one. */
export type ImportColumns<Field extends string> = Partial<
  Record<Field, number[]>
>;

export interface SheetLayout<Field extends string> {
  /** The row of headings, or null when the records start at once. */
  header: SheetRow | null;
  columns: ImportColumns<Field>;
}

export interface AcceptedRow<Item> {
  number: number;
  item: Item;
}

export interface RowProblem<Field extends string, Cause extends string> {
  cause: Cause | 'extraCells';
  /** Absent when the fault is the whole row's. */
  field?: Field;
  /** What the cell at fault holds. */
  text: string;
}

export function columnCount(rows: SheetRow[]): number {
  return rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
}

/** Whatever stands above the header is a title. */
export function rowsUnder(
  header: SheetRow | null,
  { rows }: ImportSheet,
): SheetRow[] {
  return header ? rows.filter(row => row.number > header.number) : rows;
}

export function rowCount(header: SheetRow | null, sheet: ImportSheet): number {
  return rowsUnder(header, sheet).length + (sheet.unreadRows ?? 0);
}

/** Printed reports repeat their headings on every page. */
function repeatsHeader(row: SheetRow, header: SheetRow): boolean {
  return header.cells.every((cell, column) => cell === row.cells[column]);
}

function spillOf(
  row: SheetRow,
  header: SheetRow,
): RowProblem<never, never> | undefined {
  const text = excerptOf(...row.cells.slice(header.cells.length));
  return text ? { cause: 'extraCells', text } : undefined;
}

/** Sorts the rows under the header into those that can be read and those that cannot. */
export function readRows<Item, Field extends string, Cause extends string>(
  sheet: ImportSheet,
  header: SheetRow | null,
  readRow: (row: SheetRow) => AcceptedRow<Item> | RowProblem<Field, Cause>,
): {
  accepted: AcceptedRow<Item>[];
  skipped: (RowProblem<Field, Cause> & { number: number })[];
} {
  const accepted = [];
  const skipped = [];
  for (const row of rowsUnder(header, sheet)) {
    if (header && repeatsHeader(row, header)) {
      continue;
    }
    const spill = header && sheet.isCommaSeparated && spillOf(row, header);
    const outcome = spill || readRow(row);
    if ('cause' in outcome) {
      skipped.push({ number: row.number, ...outcome });
    } else {
      accepted.push(outcome);
    }
  }
  return { accepted, skipped };
}
