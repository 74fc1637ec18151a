import type {
  Agenda,
  Appointment,
  AppointmentDetail,
  AppointmentQuery,
  AppointmentRequest,
  Area,
  Block,
  CounterBooking,
  CustomerChoice,
  Day,
  DayLoad,
  InquiryBooking,
  ItemsPage,
  NewBlock,
  Reschedule,
} from '@guaya/domain';
import { get, post, remove, type ReadCall, type WriteCall } from './calls';

type AppointmentCall = WriteCall<AppointmentDetail>;

/** A booking takes a free time, and may add its owner to the book. */
const STALE: Area[] = ['appointments', 'customers', 'dashboard', 'directory'];

function one(id: string): ReadCall<AppointmentDetail> {
  return get('appointments', `/appointments/${id}`);
}

function decide(id: string, decision: string, body?: object): AppointmentCall {
  return {
    ...post(STALE, `/appointments/${id}/${decision}`, body),
    whenRepeated: one(id),
  };
}

export const appointmentCalls = {
  list: (filter: Partial<AppointmentQuery>): ReadCall<ItemsPage<Appointment>> =>
    get('appointments', '/appointments', filter),
  one,
  day: (from: Day): ReadCall<Agenda> =>
    get('appointments', '/agenda', { from, days: 1 }),
  week: (from: Day): ReadCall<ItemsPage<DayLoad>> =>
    get('appointments', '/agenda/week', { from }),

  block: (block: NewBlock): WriteCall<Block> =>
    post(STALE, '/agenda/blocks', block),
  unblock: (id: string): WriteCall<void> =>
    remove(STALE, `/agenda/blocks/${id}`),

  request: (request: AppointmentRequest): AppointmentCall =>
    post(STALE, '/appointments', request),
  bookAtCounter: (booking: CounterBooking): AppointmentCall =>
    post(STALE, '/agenda', booking),
  bookFromInquiry: (id: string, booking: InquiryBooking): AppointmentCall =>
    post([...STALE, 'inquiries'], `/inquiries/${id}/appointments`, booking),

  confirm: (id: string, start: string): AppointmentCall =>
    decide(id, 'confirm', { start }),
  decline: (id: string, reason: string): AppointmentCall =>
    decide(id, 'decline', { reason }),
  reschedule: (id: string, reschedule: Reschedule): AppointmentCall =>
    decide(id, 'reschedule', reschedule),
  withdraw: (id: string, start: string): AppointmentCall =>
    decide(id, 'withdraw', { start }),
  accept: (id: string, start: string): AppointmentCall =>
    decide(id, 'accept', { start }),
  turnDown: (id: string, start: string): AppointmentCall =>
    decide(id, 'turn-down', { start }),
  cancel: (id: string, reason: string | null): AppointmentCall =>
    decide(id, 'cancel', { reason }),
  finish: (id: string): AppointmentCall => decide(id, 'done'),
  noShow: (id: string): AppointmentCall => decide(id, 'no-show'),
  reopen: (id: string): AppointmentCall => decide(id, 'reopen'),
  reminded: (id: string, start: string): AppointmentCall =>
    post(['appointments'], `/appointments/${id}/reminded`, { start }),
  file: (id: string, choice: CustomerChoice): AppointmentCall =>
    decide(id, 'file', choice),
};
