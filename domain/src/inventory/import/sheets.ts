import { parseNumber } from '../../common';
import type { ImportField } from './schemas';

/** Only Excel has numbers. Every cell of a CSV file is text. */
export type SheetCell = string | number | undefined;

export interface SheetRow {
  /** As the spreadsheet shows it, from 1. */
  number: number;
  cells: SheetCell[];
}

export interface ImportSheet {
  name: string;
  /** Without the empty ones. */
  rows: SheetRow[];
  /** In such a file an unquoted `1,5` spills into the next column. */
  isCommaSeparated: boolean;
}

/** The column, from 0, that each field is read from. */
export type ImportColumns = Partial<Record<ImportField, number>>;

export interface SheetLayout {
  /** The row of headings, or null when the items start at once. */
  header: SheetRow | null;
  columns: ImportColumns;
}

const LONGEST_EXCERPT = 60;
const ACCOUNTING_ZERO = /^\$ ?-$/;

/** On one line, without the spaces or NULs that exports pad it with. */
export function cellText(cell: SheetCell = ''): string {
  return String(cell)
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Enough of some cells for the user to recognise them. */
export function excerptOf(...cells: SheetCell[]): string {
  const text = cells.map(cellText).filter(Boolean).join(' · ');
  return text.length > LONGEST_EXCERPT
    ? `${text.slice(0, LONGEST_EXCERPT)}…`
    : text;
}

/** `$ 32.000`, `COP 32.000` and `32.000=` as `32.000`. */
export function withoutCurrency(text: string): string {
  return text.replace(/cop|pesos|[$\s]|=$/gi, '');
}

export function isScientific(text: string): boolean {
  return /^\d([.,]\d+E[+-]|E\+)\d\d?$/i.test(text);
}

export function cellNumber(cell: SheetCell): number | null {
  if (typeof cell === 'number') {
    return cell;
  }
  const text = cellText(cell);
  if (isScientific(text)) {
    return Number(text.replace(',', '.'));
  }
  return ACCOUNTING_ZERO.test(text) ? 0 : parseNumber(withoutCurrency(text));
}

export function columnCount(rows: SheetRow[]): number {
  return rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
}

/** The items' rows. Whatever stands above the header is a title. */
export function rowsUnder(
  header: SheetRow | null,
  { rows }: ImportSheet,
): SheetRow[] {
  return header ? rows.filter(row => row.number > header.number) : rows;
}
