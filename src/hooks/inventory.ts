import type { InventoryItem, ListPage } from '@guaya/domain';
import { inventoryCalls } from '@services/inventory.service';
import { useRead, type Read } from './reads';

const BEST_FEW = 6;

export function useItemMatches(text: string): Read<ListPage<InventoryItem>> {
  return useRead(inventoryCalls.list({ q: text.trim(), limit: BEST_FEW }), {
    transient: true,
    keepPrevious: true,
  });
}
