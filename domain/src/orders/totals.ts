import type { OrderStatus } from './status';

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
  name: 'total' | 'deposit' | 'balance' | 'paid' | 'credit';
  pesos: number;
}

export interface OrderAmounts {
  total: number;
  deposit: number;
  /** Left out for an order that is being typed. */
  status?: OrderStatus;
}

function remainder({ total, deposit, status }: OrderAmounts): OrderSum {
  return deposit > total
    ? { name: 'credit', pesos: deposit - total }
    : {
        name: status === 'delivered' ? 'paid' : 'balance',
        pesos: total - deposit,
      };
}

/** The total and, after a deposit, what is left of it. Nothing is due on a cancelled order. */
export function orderSums(order: OrderAmounts): OrderSum[] {
  const total: OrderSum = { name: 'total', pesos: order.total };
  const deposit: OrderSum = { name: 'deposit', pesos: order.deposit };
  if (order.deposit === 0) {
    return [total];
  }
  return order.status === 'cancelled'
    ? [total, deposit]
    : [total, deposit, remainder(order)];
}
