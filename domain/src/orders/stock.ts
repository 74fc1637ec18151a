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
