import {
  bogotaDay,
  firstOfMonth,
  OPEN_STATUSES,
  type OrderFilter,
} from '@guaya/domain';

/** The lists that the Orders tab offers. The first of a group holds all of it. */
export const VIEW_GROUPS = {
  open: ['open', ...OPEN_STATUSES],
  delivered: ['delivered', 'today', 'thisMonth'],
  cancelled: ['cancelled'],
} as const;

export type ViewGroup = keyof typeof VIEW_GROUPS;
export type OrderView = (typeof VIEW_GROUPS)[ViewGroup][number];

export function groupOf(view: OrderView): ViewGroup {
  const { status } = filterOf(view);
  return status === 'delivered' || status === 'cancelled' ? status : 'open';
}

export function filterOf(view: OrderView): OrderFilter {
  const today = bogotaDay(new Date());
  switch (view) {
    case 'today':
      return { status: 'delivered', deliveredSince: today };
    case 'thisMonth':
      return { status: 'delivered', deliveredSince: firstOfMonth(today) };
    default:
      return { status: view };
  }
}
