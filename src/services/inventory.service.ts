import type {
  Area,
  InventoryItem,
  InventoryQuery,
  ItemEdit,
  ItemsPage,
  ItemUse,
  NewItem,
} from '@guaya/domain';
import { get, post, put, remove, type ReadCall, type WriteCall } from './calls';

/** An order's lines show their stock. */
const STALE: Area[] = ['inventory', 'orders', 'dashboard'];

export const inventoryCalls = {
  list: (query: Partial<InventoryQuery>): ReadCall<ItemsPage<InventoryItem>> =>
    get('inventory', '/inventory', query),
  item: (id: string): ReadCall<InventoryItem> =>
    get('inventory', `/inventory/${id}`),
  use: (id: string): ReadCall<ItemUse> => get('orders', `/inventory/${id}/use`),
  add: (item: NewItem): WriteCall<InventoryItem> =>
    post(STALE, '/inventory', item),
  edit: (id: string, edit: ItemEdit): WriteCall<InventoryItem> =>
    put(STALE, `/inventory/${id}`, edit),
  remove: (id: string): WriteCall<void> => remove(STALE, `/inventory/${id}`),
};
