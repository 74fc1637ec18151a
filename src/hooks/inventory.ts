import type { InventoryItem, ItemEdit, NewItem } from '@guaya/domain';
import { inventoryCalls } from '@services/inventory.service';
import { useUser } from './account';
import {
  usePages,
  useRead,
  useRemember,
  type PagedRead,
  type Read,
  type ReadOptions,
} from './reads';
import { useIsOnline } from './runtime';
import { useSave, type SaveForm } from './writes';

/** Offline, the lists are read-only for everyone. */
export function useMayEditInventory(): boolean {
  const { permissions } = useUser();
  return useIsOnline() && permissions.canEditInventory;
}

/** The whole list is kept on the phone. Offline, it must not pass for a search's answer. */
export function useSearchOptions(q: string): ReadOptions {
  return { transient: q !== '', keepPrevious: useIsOnline() };
}

export function useItems(q: string, low: boolean): PagedRead<InventoryItem> {
  return usePages(inventoryCalls.list({ q, low }), useSearchOptions(q));
}

/** Always read again, since deliveries change the stock. */
export function useItem(id: string): Read<InventoryItem> {
  return useRead(inventoryCalls.item(id), { staleTime: 0 });
}

/** Lets an item's form open at once on what its list showed. */
export function useRememberItem(): (item: InventoryItem) => void {
  const remember = useRemember();
  return item => {
    // A list read before the permission to edit was granted has no costs.
    if (item.cost !== undefined) {
      remember(inventoryCalls.item(item.id), item);
    }
  };
}

export function useAddItem(): SaveForm<NewItem, InventoryItem> {
  const save = useSave();
  return (item, draft) =>
    save({
      kind: 'item',
      title: item.name,
      call: inventoryCalls.add(item),
      draft,
    });
}

export function useEditItem(id: string): SaveForm<ItemEdit, InventoryItem> {
  const save = useSave();
  return (edit, draft) =>
    save({
      kind: 'item',
      title: edit.name,
      call: inventoryCalls.edit(id, edit),
      draft,
    });
}

export function useDeleteItem(id: string): SaveForm<string, void> {
  const save = useSave();
  return name =>
    save({ kind: 'deletion', title: name, call: inventoryCalls.remove(id) });
}
