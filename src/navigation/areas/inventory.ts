import { EditItemScreen } from '@screens/inventory/EditItemScreen';
import { EditSupplierScreen } from '@screens/inventory/EditSupplierScreen';
import { InventoryScreen } from '@screens/inventory/InventoryScreen';
import { NewItemScreen } from '@screens/inventory/NewItemScreen';
import { NewSupplierScreen } from '@screens/inventory/NewSupplierScreen';
import { SuppliersScreen } from '@screens/inventory/SuppliersScreen';
import type { ScreenEntry } from '../types';

const editorsForm = { access: 'canEditInventory', isForm: true } as const;

export const inventoryScreens: ScreenEntry[] = [
  // Everyone without the agenda has it as a tab.
  {
    name: 'Inventory',
    component: InventoryScreen,
    access: 'canManageAppointments',
  },
  { name: 'NewItem', component: NewItemScreen, ...editorsForm },
  { name: 'EditItem', component: EditItemScreen, ...editorsForm },
  { name: 'Suppliers', component: SuppliersScreen, access: 'staff' },
  { name: 'NewSupplier', component: NewSupplierScreen, ...editorsForm },
  { name: 'EditSupplier', component: EditSupplierScreen, ...editorsForm },
];
