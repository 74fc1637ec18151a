import type {
  ItemsPage,
  NewOrder,
  Order,
  OrderEdit,
  OrderQuery,
  StatusChange,
} from '@guaya/domain';
import { get, post, put, type Call } from './calls';

export const orderCalls = {
  list: (query: Partial<OrderQuery>): Call<ItemsPage<Order>> =>
    get('/orders', query),
  one: (id: string): Call<Order> => get(`/orders/${id}`),
  open: (order: NewOrder): Call<Order> => post('/orders', order),
  edit: (id: string, edit: OrderEdit): Call<Order> =>
    put(`/orders/${id}`, edit),
  move: (id: string, change: StatusChange): Call<Order> =>
    post(`/orders/${id}/status`, change),
  assign: (id: string, mechanicId: string | null): Call<Order> =>
    put(`/orders/${id}/mechanic`, { mechanicId }),
};
