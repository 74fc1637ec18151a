import type {
  AgendaWeek,
  Appointment,
  AppointmentDetail,
  AppointmentQuery,
  AppointmentRequest,
  CounterBooking,
  Day,
  InquiryBooking,
  ItemsPage,
  OwnerFiling,
  Reschedule,
} from '@guaya/domain';
import { get, post, type Call } from './calls';

type AppointmentCall = Call<AppointmentDetail>;

export const appointmentCalls = {
  list: (filter: Partial<AppointmentQuery>): Call<ItemsPage<Appointment>> =>
    get('/appointments', filter),
  one: (id: string): AppointmentCall => get(`/appointments/${id}`),
  week: (from: Day): Call<AgendaWeek> => get('/agenda', { from }),

  request: (request: AppointmentRequest): AppointmentCall =>
    post('/appointments', request),
  bookAtCounter: (booking: CounterBooking): AppointmentCall =>
    post('/agenda', booking),
  bookFromInquiry: (id: string, booking: InquiryBooking): AppointmentCall =>
    post(`/inquiries/${id}/appointments`, booking),

  confirm: (id: string): AppointmentCall => post(`/appointments/${id}/confirm`),
  decline: (id: string, reason: string): AppointmentCall =>
    post(`/appointments/${id}/decline`, { reason }),
  reschedule: (id: string, reschedule: Reschedule): AppointmentCall =>
    post(`/appointments/${id}/reschedule`, reschedule),
  withdraw: (id: string, start: string): AppointmentCall =>
    post(`/appointments/${id}/withdraw`, { start }),
  accept: (id: string, start: string): AppointmentCall =>
    post(`/appointments/${id}/accept`, { start }),
  turnDown: (id: string, start: string): AppointmentCall =>
    post(`/appointments/${id}/turn-down`, { start }),
  cancel: (id: string, reason: string | null): AppointmentCall =>
    post(`/appointments/${id}/cancel`, { reason }),
  finish: (id: string): AppointmentCall => post(`/appointments/${id}/done`),
  noShow: (id: string): AppointmentCall => post(`/appointments/${id}/no-show`),
  file: (id: string, filing: OwnerFiling): AppointmentCall =>
    post(`/appointments/${id}/file`, filing),
};
