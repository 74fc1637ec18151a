import type {
  ItemsPage,
  NewSupplier,
  Supplier,
  SupplierEdit,
} from '@guaya/domain';
import { get, post, put, remove, type ReadCall, type WriteCall } from './calls';

export const supplierCalls = {
  list: (q: string): ReadCall<ItemsPage<Supplier>> =>
    get('inventory', '/suppliers', { q }),
  one: (id: string): ReadCall<Supplier> => get('inventory', `/suppliers/${id}`),
  add: (supplier: NewSupplier): WriteCall<Supplier> =>
    post(['inventory'], '/suppliers', supplier),
  edit: (id: string, edit: SupplierEdit): WriteCall<Supplier> =>
    put(['inventory'], `/suppliers/${id}`, edit),
  remove: (id: string): WriteCall<void> =>
    remove(['inventory'], `/suppliers/${id}`),
};
