import { AppointmentScreen } from '@screens/appointments/AppointmentScreen';
import { BlockHoursScreen } from '@screens/appointments/BlockHoursScreen';
import { BookAppointmentScreen } from '@screens/appointments/BookAppointmentScreen';
import { CancelAppointmentScreen } from '@screens/appointments/CancelAppointmentScreen';
import { CounterBookingScreen } from '@screens/appointments/CounterBookingScreen';
import { DeclineRequestScreen } from '@screens/appointments/DeclineRequestScreen';
import { InquiryBookingScreen } from '@screens/appointments/InquiryBookingScreen';
import { RemindCustomersScreen } from '@screens/appointments/RemindCustomersScreen';
import { RescheduleScreen } from '@screens/appointments/RescheduleScreen';
import type { ScreenEntry } from '../types';

export const appointmentsScreens: ScreenEntry[] = [
  {
    name: 'Appointment',
    component: AppointmentScreen,
    access: ['owner', 'canManageAppointments'],
  },
  {
    name: 'BookAppointment',
    component: BookAppointmentScreen,
    access: 'owner',
    isForm: true,
  },
  {
    name: 'CounterBooking',
    component: CounterBookingScreen,
    access: 'canManageAppointments',
    isForm: true,
  },
  {
    name: 'InquiryBooking',
    component: InquiryBookingScreen,
    access: 'canManageAppointments',
    isForm: true,
  },
  {
    name: 'Reschedule',
    component: RescheduleScreen,
    access: ['owner', 'canManageAppointments'],
    isForm: true,
  },
  {
    name: 'BlockHours',
    component: BlockHoursScreen,
    access: 'canManageAppointments',
    isForm: true,
  },
  {
    name: 'RemindCustomers',
    component: RemindCustomersScreen,
    access: 'canManageAppointments',
  },
  {
    name: 'DeclineRequest',
    component: DeclineRequestScreen,
    access: 'canManageAppointments',
    isForm: true,
  },
  {
    name: 'CancelAppointment',
    component: CancelAppointmentScreen,
    access: ['owner', 'canManageAppointments'],
    isForm: true,
  },
];
