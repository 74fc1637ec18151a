import { withoutCurrency } from '../../imports/cells';
import {
  rowsUnder,
  type ImportSheet,
  type SheetLayout,
  type SheetRow,
} from '../../imports/sheets';
import { IMPORT_LIMITS, type ImportField } from './schemas';

export type DecimalMark = ',' | '.';

/** How many decimals each numeric field keeps. */
export const IMPORT_DECIMALS: Partial<Record<ImportField, number>> = {
  qty: 3,
  minQty: 3,
  cost: 0,
  price: 0,
};

/** How a sheet writes the numbers that it holds as text. */
export interface Notation {
  /** The fields in which `1.500` may be fifteen hundred or one and a half. */
  fractional: ImportField[];
  /** The first such number in them. */
  doubtful: string | undefined;
  /** Null when the other numbers do not tell, or disagree. */
  decimalMark: DecimalMark | null;
}

const MARKED_NUMBER = /^\d[\d.,]*[.,]\d+$/;
const THREE_DECIMALS_OR_MORE = /\d{4}[.,]\d{3}$|[.,]\d{4,}$/;

export function readsTwoWays(digits: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
}

/** Settles a number that reads two ways. */
export function readWithMark(digits: string, decimalMark: DecimalMark): number {
  return Number(
    digits.replace(/[.,]/, mark => (mark === decimalMark ? '.' : '')),
  );
}

function markedNumbersIn(rows: SheetRow[], column: number): string[] {
  return rows
    .map(row => row.cells[column])
    .filter(cell => typeof cell === 'string')
    .map(withoutCurrency)
    .filter(digits => MARKED_NUMBER.test(digits));
}

function decimalMarkOf(digits: string): DecimalMark {
  const endsInComma = /,\d+$/.test(digits);
  const onlyGroups = /^[1-9]\d{0,2}((\.\d{3})+|(,\d{3})+)$/.test(digits);
  if (onlyGroups) {
    return endsInComma ? '.' : ',';
  }
  return endsInComma ? ',' : '.';
}

export function notationOf(
  sheet: ImportSheet,
  { header, columns }: SheetLayout<ImportField>,
): Notation {
  const rows = rowsUnder(header, sheet).slice(0, IMPORT_LIMITS.rows);
  const fractional: ImportField[] = [];
  const marks = new Set<DecimalMark>();
  let doubtful: string | undefined;

  for (const field of Object.keys(IMPORT_DECIMALS) as ImportField[]) {
    const column = columns[field]?.[0];
    const numbers = column === undefined ? [] : markedNumbersIn(rows, column);
    // `32.000` pesos is thousands, unless its column also holds `32000.000`.
    const isFractional =
      IMPORT_DECIMALS[field] !== 0 ||
      numbers.some(digits => THREE_DECIMALS_OR_MORE.test(digits));
    if (isFractional) {
      fractional.push(field);
    }
    for (const digits of numbers) {
      if (isFractional && readsTwoWays(digits)) {
        doubtful ??= digits;
      } else {
        marks.add(decimalMarkOf(digits));
      }
    }
  }
  const [mark = null] = marks;
  return { fractional, doubtful, decimalMark: marks.size > 1 ? null : mark };
}
