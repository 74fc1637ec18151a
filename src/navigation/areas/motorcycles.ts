import { MotorcycleScreen } from '@screens/motorcycles/MotorcycleScreen';
import { MotorcycleFormScreen } from '@screens/motorcycles/MotorcycleFormScreen';
import type { ScreenEntry } from '../types';

export type MotorcyclesRoutes = {
  Motorcycle: { motorcycleId: string };
  MotorcycleForm: { motorcycleId?: string };
};

export const motorcyclesScreens: ScreenEntry[] = [
  { name: 'Motorcycle', component: MotorcycleScreen, access: 'owner' },
  {
    name: 'MotorcycleForm',
    component: MotorcycleFormScreen,
    access: 'owner',
    isForm: true,
  },
];
