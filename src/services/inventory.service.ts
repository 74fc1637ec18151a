import type {
  ImportPreview,
  ImportResult,
  ImportRow,
  InventoryItem,
  InventoryQuery,
  ItemEdit,
  ItemsPage,
  NewItem,
} from '@guaya/domain';
import { get, post, put, remove, type Call } from './calls';

export const inventoryCalls = {
  list: (query: Partial<InventoryQuery>): Call<ItemsPage<InventoryItem>> =>
    get('/inventory', query),
  item: (id: string): Call<InventoryItem> => get(`/inventory/${id}`),
  add: (item: NewItem): Call<InventoryItem> => post('/inventory', item),
  edit: (id: string, edit: ItemEdit): Call<InventoryItem> =>
    put(`/inventory/${id}`, edit),
  remove: (id: string): Call<void> => remove(`/inventory/${id}`),
  previewImport: (rows: ImportRow[]): Call<ImportPreview> =>
    post('/inventory/import/preview', { rows }),
  saveImport: (rows: ImportRow[]): Call<ImportResult> =>
    post('/inventory/import', { rows }),
};
