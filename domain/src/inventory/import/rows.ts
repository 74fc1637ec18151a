import type { z } from 'zod';
import {
  IMPORT_DECIMALS,
  readsTwoWays,
  readWithMark,
  type Notation,
} from './decimals';
import {
  IMPORT_FIELDS,
  importRowSchema,
  itemKeyOf,
  type ImportField,
  type ImportRow,
} from './schemas';
import {
  cellNumber,
  cellText,
  excerptOf,
  isScientific,
  rowsUnder,
  withoutCurrency,
  type ImportSheet,
  type SheetCell,
  type SheetLayout,
  type SheetRow,
} from './sheets';

type SkipCause =
  | 'missing'
  | 'notANumber'
  | 'readsTwoWays'
  | 'negative'
  | 'tooLarge'
  | 'tooLong'
  | 'unreadable'
  | 'shortenedByExcel'
  | 'extraCells'
  | 'total';

interface RowError {
  cause: SkipCause;
  /** Absent when the fault is the whole row's. */
  field?: ImportField;
  /** What the cell at fault holds. */
  text: string;
}

export interface SkippedRow extends RowError {
  number: number;
  excerpt: string;
}

export interface AcceptedRow {
  number: number;
  item: ImportRow;
}

export interface ReplacedRow extends AcceptedRow {
  /** The later row of the same item, which is imported instead. */
  by: number;
}

export interface SheetReading {
  accepted: AcceptedRow[];
  skipped: SkippedRow[];
  replaced: ReplacedRow[];
}

type CellReading = { value?: string | number; cause?: SkipCause };

const REQUIRED: ImportField[] = ['name', 'qty'];
const NOTHING = /^(|[-–—]+|n\/a|null)$/i;
const FORMULA_ERROR = /^#(N\/[AD]|\S+[!?])$/;
const TOTAL = /^(sub|gran |grand )?total(es|s)?( general)?:?$/i;

function readNumber(
  field: ImportField,
  cell: SheetCell,
  { fractional, decimalMark }: Notation,
): CellReading {
  const digits = typeof cell === 'string' ? withoutCurrency(cell) : '';
  let number = cellNumber(cell);
  if (fractional.includes(field) && readsTwoWays(digits)) {
    if (!decimalMark) {
      return { cause: 'readsTwoWays' };
    }
    number = readWithMark(digits, decimalMark);
  }
  return number === null
    ? { cause: 'notANumber' }
    : { value: Number(number.toFixed(IMPORT_DECIMALS[field])) };
}

function readCell(
  field: ImportField,
  cell: SheetCell,
  notation: Notation,
): CellReading {
  const text = cellText(cell);
  if (NOTHING.test(text)) {
    return REQUIRED.includes(field) ? { cause: 'missing' } : {};
  }
  if (field in IMPORT_DECIMALS) {
    return readNumber(field, cell, notation);
  }
  if (FORMULA_ERROR.test(text)) {
    return { cause: 'unreadable' };
  }
  // Excel saves a barcode to CSV as 7,70123E+12, which many items then share.
  return field === 'sku' && isScientific(text)
    ? { cause: 'shortenedByExcel' }
    : { value: text };
}

function causeOf(issue: z.core.$ZodIssue): SkipCause {
  if (issue.code === 'too_big') {
    return issue.origin === 'string' ? 'tooLong' : 'tooLarge';
  }
  return issue.code === 'too_small' ? 'negative' : 'unreadable';
}

function readItem(
  { cells }: SheetRow,
  { columns }: SheetLayout,
  notation: Notation,
): ImportRow | RowError {
  const cellOf = (field: ImportField): SheetCell => cells[columns[field] ?? -1];
  const errorIn = (field: ImportField, cause: SkipCause): RowError => ({
    field,
    cause,
    text: excerptOf(cellOf(field)),
  });

  const label = cellText(cellOf('sku')) || cellText(cellOf('name'));
  if (TOTAL.test(label)) {
    return { cause: 'total', text: label };
  }
  const values: Partial<Record<ImportField, SheetCell>> = {};
  const fields = IMPORT_FIELDS.filter(
    field => field === 'name' || columns[field] !== undefined,
  );
  for (const field of fields) {
    const { value, cause } = readCell(field, cellOf(field), notation);
    if (cause) {
      return errorIn(field, cause);
    }
    values[field] = value;
  }
  const { data, error } = importRowSchema.safeParse(values);
  const issue = error?.issues[0];
  return issue
    ? errorIn(issue.path[0] as ImportField, causeOf(issue))
    : (data as ImportRow);
}

/** Printed reports repeat their headings on every page. */
function repeatsHeader(row: SheetRow, header: SheetRow): boolean {
  return header.cells.every((cell, column) => cell === row.cells[column]);
}

function spillOf(row: SheetRow, header: SheetRow): RowError | undefined {
  const text = excerptOf(...row.cells.slice(header.cells.length));
  return text ? { cause: 'extraCells', text } : undefined;
}

/** Of several rows for one item, the last wins. */
function settleRepeats(
  rows: AcceptedRow[],
): Pick<SheetReading, 'accepted' | 'replaced'> {
  const lastOf = new Map<string, AcceptedRow>();
  const replaced: ReplacedRow[] = [];
  for (const row of [...rows].reverse()) {
    const key = itemKeyOf(row.item);
    const last = lastOf.get(key);
    if (last) {
      replaced.push({ ...row, by: last.number });
    } else {
      lastOf.set(key, row);
    }
  }
  return {
    accepted: [...lastOf.values()].reverse(),
    replaced: replaced.reverse(),
  };
}

export function readSheet(
  sheet: ImportSheet,
  layout: SheetLayout,
  notation: Notation,
): SheetReading {
  const { header } = layout;
  const valid: AcceptedRow[] = [];
  const skipped: SkippedRow[] = [];
  for (const row of rowsUnder(header, sheet)) {
    if (header && repeatsHeader(row, header)) {
      continue;
    }
    const spill = header && sheet.isCommaSeparated && spillOf(row, header);
    const outcome = spill || readItem(row, layout, notation);
    if ('cause' in outcome) {
      skipped.push({
        number: row.number,
        excerpt: excerptOf(...row.cells),
        ...outcome,
      });
    } else {
      valid.push({ number: row.number, item: outcome });
    }
  }
  return { ...settleRepeats(valid), skipped };
}
