import { AppointmentScreen } from '@screens/appointments/AppointmentScreen';
import { BookAppointmentScreen } from '@screens/appointments/BookAppointmentScreen';
import { CounterBookingScreen } from '@screens/appointments/CounterBookingScreen';
import type { PickedCustomer } from '../picking';
import type { ScreenEntry } from '../types';

export type AgendaParams = { view: 'inbox' | 'day' | 'week' };

export type AppointmentsRoutes = {
  Appointment: { appointmentId: string };
  BookAppointment: { workshopId: string; motorcycleId?: string };
  CounterBooking: PickedCustomer & { start?: string };
};

export const appointmentsScreens: ScreenEntry[] = [
  {
    name: 'Appointment',
    component: AppointmentScreen,
    access: ['owner', 'admin'],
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
    access: 'admin',
    isForm: true,
  },
];
