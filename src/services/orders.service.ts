import type {
  Area,
  ItemsPage,
  NewOrder,
  Order,
  OrderEdit,
  OrderQuery,
  StatusChange,
} from '@guaya/domain';
import { get, post, put, type ReadCall, type WriteCall } from './calls';

/** An order sets its customer's last visit and mileage. */
const STALE: Area[] = ['orders', 'customers', 'dashboard'];

export const orderCalls = {
  list: (query: Partial<OrderQuery>): ReadCall<ItemsPage<Order>> =>
    get('orders', '/orders', query),
  one: (id: string): ReadCall<Order> => get('orders', `/orders/${id}`),
  open: (order: NewOrder): WriteCall<Order> =>
    post([...STALE, 'appointments'], '/orders', order),
  edit: (id: string, edit: OrderEdit): WriteCall<Order> =>
    put(STALE, `/orders/${id}`, edit),
  move: (id: string, change: StatusChange): WriteCall<Order> =>
    post(
      [...STALE, 'appointments', 'inventory'],
      `/orders/${id}/status`,
      change,
    ),
  assign: (id: string, mechanicId: string | null): WriteCall<Order> =>
    put(['orders'], `/orders/${id}/mechanic`, { mechanicId }),
};
