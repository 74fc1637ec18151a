import type { Supplier } from '@guaya/domain';
import {
  usePages,
  useRead,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { supplierCalls } from '@services/suppliers.service';
import { useSearchOptions } from './useItems';

export function useSuppliers(q: string): PagedRead<Supplier> {
  return usePages(supplierCalls.list(q), {
    ...useSearchOptions(q),
    shows: { kind: 'suppliers', q },
  });
}

export function useSupplier(id: string): Read<Supplier> {
  return useRead(supplierCalls.one(id), { shows: { kind: 'suppliers', id } });
}
