/** Below this, a total in thousandths of a peso is still an exact number. */
export const MAX_ORDER_TOTAL = 1_000_000_000_000;

interface Priced {
  qty: number;
  unitPrice: number;
}

/** In whole pesos. Counting in thousandths keeps 1.005 × 100 from giving 100. */
export function lineAmount({ qty, unitPrice }: Priced): number {
  return Math.round((Math.round(qty * 1000) * unitPrice) / 1000);
}

/** Lines are rounded first, so that a receipt's column adds up to its total. */
export function orderTotal(lines: Priced[]): number {
  return lines.reduce((total, line) => total + lineAmount(line), 0);
}

export interface OrderSum {
  name: 'total' | 'deposit' | 'balance' | 'credit';
  pesos: number;
}

/** The total and, after a deposit, what the customer still owes or has in credit. */
export function orderSums({
  total,
  deposit,
}: {
  total: number;
  deposit: number;
}): OrderSum[] {
  if (deposit === 0) {
    return [{ name: 'total', pesos: total }];
  }
  return [
    { name: 'total', pesos: total },
    { name: 'deposit', pesos: deposit },
    deposit > total
      ? { name: 'credit', pesos: deposit - total }
      : { name: 'balance', pesos: total - deposit },
  ];
}
