import type { InventoryItem } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useListedRecord } from '@hooks/data/useListedRecord';
import { useRead, type PagedRead, type Read } from '@hooks/data/useRead';
import { useSearchPages } from '@hooks/data/useSearchPages';
import { useIsOnlyOnPhone } from '@hooks/outbox/usePending';
import { inventoryCalls } from '@services/inventory.service';

/** Offline, the lists are read-only for everyone. */
export function useMayEditInventory(): boolean {
  const { permissions } = useUser();
  return useIsOnline() && permissions.canEditInventory;
}

export function useItems(q: string, low: boolean): PagedRead<InventoryItem> {
  return useSearchPages(inventoryCalls.list({ q, low }), {
    kind: 'items',
    q,
    low,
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

/** The numbers of the open orders that use an item, whoever they are assigned to. */
export function useOrdersUsing(id: string): number[] {
  const read = useRead(inventoryCalls.use(id), {
    enabled: !useIsOnlyOnPhone(id),
    transient: true,
    staleTime: 0,
  });
  return read.data?.orderNumbers ?? [];
}
