import { BookingRulesScreen } from '@screens/workshops/BookingRulesScreen';
import { ClosedDatesScreen } from '@screens/workshops/ClosedDatesScreen';
import { StrandedAppointmentsScreen } from '@screens/workshops/StrandedAppointmentsScreen';
import { WorkshopProfileScreen } from '@screens/workshops/WorkshopProfileScreen';
import type { ScreenEntry } from '../types';

export const workshopsScreens: ScreenEntry[] = [
  {
    name: 'WorkshopProfile',
    component: WorkshopProfileScreen,
    access: 'admin',
    isForm: true,
  },
  {
    name: 'BookingRules',
    component: BookingRulesScreen,
    access: 'admin',
    isForm: true,
  },
  {
    name: 'ClosedDates',
    component: ClosedDatesScreen,
    access: 'admin',
    isForm: true,
  },
  {
    name: 'StrandedAppointments',
    component: StrandedAppointmentsScreen,
    access: 'canManageAppointments',
  },
];
