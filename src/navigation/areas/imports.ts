import { ImportCustomersScreen } from '@screens/imports/customers/ImportCustomersScreen';
import { ImportItemsScreen } from '@screens/imports/items/ImportItemsScreen';
import type { ScreenEntry } from '../types';

export const importsScreens: ScreenEntry[] = [
  {
    name: 'Import',
    component: ImportItemsScreen,
    access: 'canEditInventory',
    isForm: true,
  },
  {
    name: 'ImportCustomers',
    component: ImportCustomersScreen,
    access: 'admin',
    isForm: true,
  },
];
