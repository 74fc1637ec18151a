import type { Supplier } from '@guaya/domain';
import { useRead, type PagedRead, type Read } from '@hooks/data/useRead';
import { useSearchPages } from '@hooks/data/useSearchPages';
import { supplierCalls } from '@services/suppliers.service';

export function useSuppliers(q: string): PagedRead<Supplier> {
  return useSearchPages(supplierCalls.list(q), { kind: 'suppliers', q });
}

export function useSupplier(id: string): Read<Supplier> {
  return useRead(supplierCalls.one(id), { shows: { kind: 'suppliers', id } });
}
