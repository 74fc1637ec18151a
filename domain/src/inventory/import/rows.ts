import type { z } from 'zod';
import {
  cellNumber,
  cellText,
  excerptOf,
  isFormulaError,
  isScientific,
  withoutCurrency,
  type SheetCell,
} from '../../imports/cells';
import {
  readRows,
  type AcceptedRow,
  type ImportSheet,
  type RowProblem,
  type SheetLayout,
  type SheetRow,
} from '../../imports/sheets';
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

type SkipCause =
  | 'missing'
  | 'notANumber'
  | 'readsTwoWays'
  | 'negative'
  | 'tooLarge'
  | 'tooLong'
  | 'unreadable'
  | 'shortenedByExcel'
  | 'total'
  | 'needsSku';

export type ItemProblem = RowProblem<ImportField, SkipCause>;

type ItemRow = AcceptedRow<ImportRow>;

interface ReplacedRow extends ItemRow {
  /** The later row of the same item, which is imported instead. */
  by: number;
}

export interface SheetReading {
  accepted: ItemRow[];
  skipped: (ItemProblem & { number: number })[];
  replaced: ReplacedRow[];
}

type CellReading = { value?: string | number; cause?: SkipCause };

const REQUIRED: ImportField[] = ['name', 'qty'];
const NOTHING = /^(|[-–—]+|n\/a|null)$/i;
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
  if (isFormulaError(text)) {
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
  { number, cells }: SheetRow,
  { columns }: SheetLayout<ImportField>,
  notation: Notation,
): ItemRow | ItemProblem {
  const cellOf = (field: ImportField): SheetCell =>
    cells[columns[field]?.[0] ?? -1];
  const errorIn = (field: ImportField, cause: SkipCause): ItemProblem => ({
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
    : { number, item: data as ImportRow };
}

/** Of several rows for one item, the last wins. */
function settleRepeats(
  rows: ItemRow[],
): Pick<SheetReading, 'accepted' | 'replaced'> {
  const lastOf = new Map<string, ItemRow>();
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
  layout: SheetLayout<ImportField>,
  notation: Notation,
): SheetReading {
  const { accepted, skipped } = readRows(sheet, layout.header, row =>
    readItem(row, layout, notation),
  );
  return { ...settleRepeats(accepted), skipped };
}
