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
    access: 'book',
  },
  { name: 'ScanPlate', component: ScanPlateScreen, access: 'book' },
  { name: 'ScanTag', component: ScanTagScreen, access: 'book' },
  { name: 'AssignTag', component: AssignTagScreen, access: 'book' },
  {
    name: 'MotorcycleTag',
    component: MotorcycleTagScreen,
    access: 'book',
  },
];
