import { cellText, cellWords, type SheetCell } from './cells';
import {
  columnCount,
  type ImportColumns,
  type ImportLimits,
  type SheetRow,
} from './sheets';

const LONGEST_HEADING = 60;

/** What the top of a sheet shows of one column. */
export interface ColumnSample {
  index: number;
  /** As plain words. Empty when it has none. */
  heading: string;
  /** Without the empty ones. */
  cells: SheetCell[];
}

export type ColumnTest = (cells: SheetCell[]) => boolean;

type HeadingRule<Field> = [Field, RegExp];

export type ColumnGuess<Field> = [Field, ColumnSample | undefined];

/** What one kind of import reads, and how to tell its columns. */
export interface SheetFormat<Field extends string> {
  limits: ImportLimits;
  /** In the order in which the user checks them. */
  fields: Field[];
  /** One of these must have a column. */
  nameFields: Field[];
  /** Surest first: a field takes the first free column that one of its rules fits. */
  headings: HeadingRule<Field>[];
  /** For a field that may span columns, such as a name: it adds all that fit. */
  furtherHeadings: HeadingRule<Field>[];
  /** Headings that only share a word with a field: "Valor total". */
  otherHeadings: RegExp[];
  /** Whether a column's values suit the field. Without a test, any do. */
  holds: Partial<Record<Field, ColumnTest>>;
  /** Tells a record's cell from a heading. */
  isValue(cell: SheetCell): boolean;
  /** What the columns that no heading explains seem to be, beside those found. */
  byValues(
    unexplained: ColumnSample[],
    found: ImportColumns<Field>,
  ): ColumnGuess<Field>[];
}

export function mostly(
  test: (cell: SheetCell, place: number) => boolean,
): ColumnTest {
  return cells => cells.filter(test).length > cells.length / 2;
}

export function spansColumns<Field extends string>(
  format: SheetFormat<Field>,
  field: Field,
): boolean {
  return format.furtherHeadings.some(([spanning]) => spanning === field);
}

function samplesOf<Field extends string>(
  format: SheetFormat<Field>,
  headings: SheetCell[],
  rows: SheetRow[],
): ColumnSample[] {
  const length = Math.max(headings.length, columnCount(rows));
  return Array.from({ length }, (_, index) => ({
    index,
    heading: cellWords(headings[index]) || cellText(headings[index]),
    cells: rows.map(row => row.cells[index]).filter(cellText),
  })).filter(
    ({ heading }) =>
      heading.length <= LONGEST_HEADING &&
      !format.otherHeadings.some(other => other.test(heading)),
  );
}

/**
 * A column is surest where its heading and its values agree. Next comes a heading
 * over a column that is empty or holds something else, and last values alone.
 */
export function guessColumns<Field extends string>(
  format: SheetFormat<Field>,
  headings: SheetCell[],
  rows: SheetRow[],
): ImportColumns<Field> {
  const columns: ImportColumns<Field> = {};
  const free = new Set(samplesOf(format, headings, rows));

  const headed = (pattern: RegExp): ColumnSample[] =>
    [...free].filter(({ heading }) => pattern.test(heading));
  const suits = (field: Field, { cells }: ColumnSample): boolean =>
    cells.length > 0 && (format.holds[field]?.(cells) ?? true);

  function add(field: Field, sample: ColumnSample | undefined): void {
    if (sample && free.delete(sample)) {
      columns[field] = [...(columns[field] ?? []), sample.index];
    }
  }

  function offer(field: Field, sample: ColumnSample | undefined): void {
    if (!columns[field]) {
      add(field, sample);
    }
  }

  for (const [field, pattern] of format.headings) {
    offer(
      field,
      headed(pattern).find(sample => suits(field, sample)),
    );
  }
  for (const [field, pattern] of format.furtherHeadings) {
    headed(pattern)
      .filter(sample => sample.cells.length === 0 || suits(field, sample))
      .forEach(sample => add(field, sample));
  }
  for (const [field, pattern] of format.headings) {
    offer(field, headed(pattern)[0]);
  }
  const unexplained = [...free].filter(
    ({ heading, cells }) =>
      cells.length > 0 &&
      !format.headings.some(([, pattern]) => pattern.test(heading)),
  );
  for (const [field, sample] of format.byValues(unexplained, columns)) {
    (spansColumns(format, field) ? add : offer)(field, sample);
  }
  return columns;
}
