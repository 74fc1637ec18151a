import {
  cellNumber,
  cellText,
  columnCount,
  type ImportColumns,
  type SheetRow,
} from './sheets';

// Few shelves hold this many of a part, and few parts cost less.
const LOWEST_USUAL_PRICE = 500;

interface ColumnProfile {
  column: number;
  letters: number;
  /** Null unless most of its cells are numbers. */
  median: number | null;
  /** It only numbers the rows: 1, 2, 3. */
  isCounter: boolean;
}

function profileOf(rows: SheetRow[], column: number): ColumnProfile {
  const cells = rows.map(row => row.cells[column]).filter(cellText);
  const numbers = cells.map(cellNumber).filter(number => number !== null);
  const sorted = [...numbers].sort((a, b) => a - b);
  const middle = sorted[Math.floor((sorted.length - 1) / 2)] ?? null;
  const isNumeric = numbers.length > cells.length / 2;
  return {
    column,
    letters: cells.join('').replace(/[^a-z]/gi, '').length,
    median: isNumeric ? middle : null,
    isCounter: cells.every((cell, index) => cellText(cell) === `${index + 1}`),
  };
}

/** Without headings to go by, expects the usual order: SKU, name, figures. */
export function columnsByContent(rows: SheetRow[]): ImportColumns {
  const profiles = Array.from({ length: columnCount(rows) }, (_, column) =>
    profileOf(rows, column),
  );
  const [wordiest] = [...profiles].sort((a, b) => b.letters - a.letters);
  const name = wordiest?.column ?? 0;

  const counts: number[] = [];
  const amounts: number[] = [];
  for (const { column, median } of profiles.slice(name + 1)) {
    if (median !== null) {
      (median < LOWEST_USUAL_PRICE ? counts : amounts).push(column);
    }
  }
  const [qty, minQty] = counts;
  const [cost, price] = amounts.length > 1 ? amounts : [undefined, amounts[0]];
  const sku = profiles.slice(0, name).find(({ isCounter }) => !isCounter);
  return { sku: sku?.column, name, qty, minQty, cost, price };
}
