import type { LineFields } from './inputs';
import type { OrderLine } from './records';

/** Counts every line that names the same item, as a delivery does. */
export function isShortOfStock(
  { itemId, inStock }: OrderLine,
  lines: OrderLine[],
): boolean {
  const needed = lines
    .filter(line => line.itemId === itemId)
    .reduce((sum, line) => sum + line.qty, 0);
  return inStock !== null && Number(needed.toFixed(3)) > inStock;
}

/** Typed lines as an order shows them. An item's stock is unknown unless a `known` line has it. */
export function withKnownStock(
  lines: LineFields[],
  known: OrderLine[],
): OrderLine[] {
  return lines.map(({ id = '', ...line }) => ({
    ...line,
    id,
    inStock:
      known.find(({ itemId }) => itemId === line.itemId)?.inStock ?? null,
  }));
}
