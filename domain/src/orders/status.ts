/** While an order has one of these, its motorcycle is in the workshop. */
export const OPEN_STATUSES = [
  'received',
  'diagnosing',
  'inProgress',
  'waitingParts',
  'ready',
] as const;
export type OpenStatus = (typeof OPEN_STATUSES)[number];

/** In the order in which they can follow one another. */
export const ORDER_STATUSES = [
  ...OPEN_STATUSES,
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export function isOpenStatus(status: OrderStatus): status is OpenStatus {
  return status !== 'delivered' && status !== 'cancelled';
}

/** An open order moves forward only, and may skip steps. */
export function statusesAfter(status: OrderStatus): OrderStatus[] {
  return isOpenStatus(status)
    ? ORDER_STATUSES.slice(ORDER_STATUSES.indexOf(status) + 1)
    : [];
}
