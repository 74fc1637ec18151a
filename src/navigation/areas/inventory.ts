import { InventoryScreen } from '@screens/inventory/InventoryScreen';
import type { ScreenEntry } from '../types';

export type InventoryRoutes = {
  Inventory: { onlyLow?: boolean } | undefined;
};

export const inventoryScreens: ScreenEntry[] = [
  { name: 'Inventory', component: InventoryScreen, access: 'admin' },
];
