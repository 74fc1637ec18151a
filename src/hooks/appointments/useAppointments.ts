import type {
  Appointment,
  AppointmentDetail,
  AppointmentQuery,
} from '@guaya/domain';
import {
  usePages,
  useRead,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { appointmentCalls } from '@services/appointments.service';

export function useAppointments(
  filter: Partial<AppointmentQuery>,
): PagedRead<Appointment> {
  return usePages(appointmentCalls.list(filter), {
    shows: { kind: 'appointments', parentId: filter.customerId },
  });
}

/** Always read anew: it is often opened because a notification says that it changed. */
export function useAppointment(id: string): Read<AppointmentDetail> {
  return useRead(appointmentCalls.one(id), {
    staleTime: 0,
    shows: { kind: 'appointments', id },
  });
}
