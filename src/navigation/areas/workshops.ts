import { ClosedDatesScreen } from '@screens/workshops/ClosedDatesScreen';
import { WorkshopProfileScreen } from '@screens/workshops/WorkshopProfileScreen';
import type { ScreenEntry } from '../types';

export type WorkshopsRoutes = {
  WorkshopProfile: undefined;
  ClosedDates: undefined;
};

export const workshopsScreens: ScreenEntry[] = [
  {
    name: 'WorkshopProfile',
    component: WorkshopProfileScreen,
    access: 'admin',
    isForm: true,
  },
  {
    name: 'ClosedDates',
    component: ClosedDatesScreen,
    access: 'admin',
    isForm: true,
  },
];
