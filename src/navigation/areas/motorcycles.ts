import { CareIntervalsScreen } from '@screens/motorcycles/CareIntervalsScreen';
import { CareSetUpScreen } from '@screens/motorcycles/CareSetUpScreen';
import { MileageCorrectionScreen } from '@screens/motorcycles/MileageCorrectionScreen';
import { MileageScreen } from '@screens/motorcycles/MileageScreen';
import { MotorcycleFormScreen } from '@screens/motorcycles/MotorcycleFormScreen';
import { MotorcycleScreen } from '@screens/motorcycles/MotorcycleScreen';
import { QuickMotorcycleScreen } from '@screens/motorcycles/QuickMotorcycleScreen';
import { ServiceRecordFormScreen } from '@screens/motorcycles/ServiceRecordFormScreen';
import type { ScreenEntry } from '../types';

export const motorcyclesScreens: ScreenEntry[] = [
  { name: 'Motorcycle', component: MotorcycleScreen, access: 'owner' },
  {
    name: 'MotorcycleForm',
    component: MotorcycleFormScreen,
    access: 'owner',
    isForm: true,
  },
  {
    name: 'QuickMotorcycle',
    component: QuickMotorcycleScreen,
    access: 'owner',
    isForm: true,
  },
  {
    name: 'CareSetUp',
    component: CareSetUpScreen,
    access: 'owner',
    isForm: true,
  },
  { name: 'Mileage', component: MileageScreen, access: 'owner', isForm: true },
  {
    name: 'MileageCorrection',
    component: MileageCorrectionScreen,
    access: 'owner',
    isForm: true,
  },
  {
    name: 'CareIntervals',
    component: CareIntervalsScreen,
    access: 'owner',
    isForm: true,
  },
  {
    name: 'ServiceRecordForm',
    component: ServiceRecordFormScreen,
    access: 'owner',
    isForm: true,
  },
];
