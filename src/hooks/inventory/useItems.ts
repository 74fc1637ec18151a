import type { InventoryItem } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useListedRecord } from '@hooks/data/useListedRecord';
import {
  usePages,
  type PagedRead,
  type Read,
  type ReadOptions,
} from '@hooks/data/useRead';
import { inventoryCalls } from '@services/inventory.service';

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
  return usePages(inventoryCalls.list({ q, low }), {
    ...useSearchOptions(q),
    shows: { kind: 'items', q, low },
  });
}

export function useItem(id: string): Read<InventoryItem> {
  const read = useListedRecord(id, {
    kind: 'items',
    one: inventoryCalls.item(id),
    list: inventoryCalls.list({}),
  });
  // A list read before the permission to edit was granted has no costs.
  return read.data?.cost === undefined ? { ...read, data: undefined } : read;
}
