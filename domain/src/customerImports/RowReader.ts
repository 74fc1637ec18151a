import { MAX_CUSTOMER_NOTES } from '../customers/schemas';
import {
  cellText,
  excerptOf,
  isScientific,
  type SheetCell,
} from '../imports/cells';
import type { RowProblem, SheetLayout, SheetRow } from '../imports/sheets';
import type { CustomerColumn } from './format';
import { meansNothing, type Found } from './values';

export type CellProblem = RowProblem<
  CustomerColumn,
  'unreadable' | 'shortenedByExcel'
>;

interface FilledCell {
  column: number;
  cell: SheetCell;
  text: string;
}

// Control characters and halves of a surrogate pair, which cannot be saved.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** Programs write `1020304051.0` and `1.020304051E+09`, and neither has lost a digit. */
function withPlainDigits(text: string): string {
  const [, first, decimals, exponent] =
    /^(\d)[.,](\d+)E\+?(\d+)$/i.exec(text) ?? [];
  return decimals?.length === Number(exponent)
    ? `${first}${decimals}`
    : text.replace(/^(\d{4,})[.,]00?$/, '$1');
}

/** As much of a text as the notes can hold. */
export function storable(text: string): string {
  return text.slice(0, MAX_CUSTOMER_NOTES).replace(UNSTORABLE, '').trim();
}

/** Reads one row's fields, and keeps for the notes whatever cannot be read. */
export class RowReader {
  readonly problems: CellProblem[] = [];
  /** Each under its heading: `Placa: ABC12`. */
  readonly unread: string[] = [];

  constructor(
    private readonly row: SheetRow,
    private readonly layout: SheetLayout<CustomerColumn>,
  ) {}

  hasColumn(field: CustomerColumn): boolean {
    return field in this.layout.columns;
  }

  /** The field's cells on one line. */
  text(field: CustomerColumn): string {
    return storable(
      this.filled(field)
        .map(({ text }) => text)
        .join(' '),
    );
  }

  /** The field's cells with their own line breaks. */
  paragraphs(field: CustomerColumn): string[] {
    return this.filled(field).map(({ cell, text }) =>
      typeof cell === 'string' ? cell.trim() : text,
    );
  }

  one<Value>(
    field: CustomerColumn,
    read: (text: string, cell: SheetCell) => Value | null | undefined,
  ): Value | null {
    const [filled] = this.filled(field);
    const value = filled ? (read(filled.text, filled.cell) ?? null) : null;
    if (filled && value === null) {
      this.note(field, filled);
    }
    return value;
  }

  /** Up to `limit` different values, from all of the field's columns. */
  several(
    field: CustomerColumn,
    find: (text: string) => Found,
    limit: number,
  ): string[] {
    const found = new Set<string>();
    for (const filled of this.filled(field)) {
      const { values, isWhole } = find(
        isScientific(filled.text) ? '' : filled.text,
      );
      values.forEach(value => found.add(value));
      if (values.length === 0 || !isWhole || found.size > limit) {
        this.note(field, filled);
      }
    }
    return [...found].slice(0, limit);
  }

  /** For a field that has nowhere else to go. */
  keepAsNote(field: CustomerColumn): void {
    this.filled(field).forEach(filled =>
      this.unread.push(this.underHeading(filled)),
    );
  }

  private filled(field: CustomerColumn): FilledCell[] {
    return (this.layout.columns[field] ?? []).flatMap(column => {
      const cell = this.row.cells[column];
      const text = withPlainDigits(cellText(cell).slice(0, MAX_CUSTOMER_NOTES));
      const isNewMotorcycle = field === 'currentKm' && cell === 0;
      return meansNothing(text) && !isNewMotorcycle
        ? []
        : { column, cell, text };
    });
  }

  private underHeading({ column, text }: FilledCell): string {
    const heading = excerptOf(this.layout.header?.cells[column]);
    return heading ? `${heading}: ${text}` : text;
  }

  private note(field: CustomerColumn, filled: FilledCell): void {
    const cause = isScientific(filled.text) ? 'shortenedByExcel' : 'unreadable';
    this.problems.push({ cause, field, text: excerptOf(filled.text) });
    this.unread.push(this.underHeading(filled));
  }
}
