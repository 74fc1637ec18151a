import type { NewSupplier, Supplier, SupplierEdit } from '@guaya/domain';
import { supplierCalls } from '@services/suppliers.service';
import { useSearchOptions } from './inventory';
import { usePages, useRead, type PagedRead, type Read } from './reads';
import { useSave, type SaveForm } from './writes';

export function useSuppliers(q: string): PagedRead<Supplier> {
  return usePages(supplierCalls.list(q), useSearchOptions(q));
}

export function useSupplier(id: string): Read<Supplier> {
  return useRead(supplierCalls.one(id));
}

export function useAddSupplier(): SaveForm<NewSupplier, Supplier> {
  const save = useSave();
  return (supplier, draft) =>
    save({
      kind: 'supplier',
      title: supplier.name,
      call: supplierCalls.add(supplier),
      draft,
    });
}

export function useEditSupplier(id: string): SaveForm<SupplierEdit, Supplier> {
  const save = useSave();
  return (edit, draft) =>
    save({
      kind: 'supplier',
      title: edit.name,
      call: supplierCalls.edit(id, edit),
      draft,
    });
}

export function useDeleteSupplier(id: string): SaveForm<string, void> {
  const save = useSave();
  return name =>
    save({ kind: 'deletion', title: name, call: supplierCalls.remove(id) });
}
