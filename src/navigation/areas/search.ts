import { AssignTagScreen } from '@screens/search/AssignTagScreen';
import { FindCustomerScreen } from '@screens/search/FindCustomerScreen';
import { MotorcycleTagScreen } from '@screens/search/MotorcycleTagScreen';
import { ScanPlateScreen } from '@screens/search/ScanPlateScreen';
import { ScanTagScreen } from '@screens/search/ScanTagScreen';
import type { ScreenEntry } from '../types';

export const searchScreens: ScreenEntry[] = [
  {
    name: 'FindCustomer',
    component: FindCustomerScreen,
    access: 'canCreateOrders',
  },
  { name: 'ScanPlate', component: ScanPlateScreen, access: 'canCreateOrders' },
  { name: 'ScanTag', component: ScanTagScreen, access: 'canCreateOrders' },
  { name: 'AssignTag', component: AssignTagScreen, access: 'canCreateOrders' },
  {
    name: 'MotorcycleTag',
    component: MotorcycleTagScreen,
    access: 'canCreateOrders',
  },
];
