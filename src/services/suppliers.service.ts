import type {
  ItemsPage,
  NewSupplier,
  Supplier,
  SupplierEdit,
} from '@guaya/domain';
import { get, post, put, remove, type Call } from './calls';

export const supplierCalls = {
  list: (q: string): Call<ItemsPage<Supplier>> => get('/suppliers', { q }),
  one: (id: string): Call<Supplier> => get(`/suppliers/${id}`),
  add: (supplier: NewSupplier): Call<Supplier> => post('/suppliers', supplier),
  edit: (id: string, edit: SupplierEdit): Call<Supplier> =>
    put(`/suppliers/${id}`, edit),
  remove: (id: string): Call<void> => remove(`/suppliers/${id}`),
};
