import {
  agendaDays,
  mondayOf,
  type AgendaDay,
  type Appointment,
  type AppointmentDetail,
  type AppointmentQuery,
  type AppointmentRequest,
  type CounterBooking,
  type Day,
  type InquiryBooking,
  type OwnerFiling,
  type Reschedule,
} from '@guaya/domain';
import { appointmentCalls } from '@services/appointments.service';
import type { WriteCall } from '@services/calls';
import { useMemo } from 'react';
import { useCurrentTime } from './currentTime';
import { useWithPending } from './pending';
import {
  POLL_MS,
  usePages,
  useRead,
  useRemember,
  type PagedRead,
  type Read,
} from './reads';
import { useSend } from './writes';

type Outcome = Promise<AppointmentDetail>;

interface Decisions {
  confirm(): Outcome;
  decline(reason: string): Outcome;
  reschedule(reschedule: Reschedule): Outcome;
  withdraw(start: string): Outcome;
  accept(start: string): Outcome;
  turnDown(start: string): Outcome;
  cancel(reason: string | null): Outcome;
  finish(): Outcome;
  noShow(): Outcome;
  file(filing: OwnerFiling): Outcome;
}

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

/** Monday to Sunday around `day`. */
export function useAgendaWeek(day: Day): Read<AgendaDay[]> {
  const now = useCurrentTime();
  const read = useRead(appointmentCalls.week(mondayOf(day)), {
    // A booking made on the admin's other phone raises no notice.
    refetchInterval: POLL_MS,
  });
  const week = read.data;
  const entries = useWithPending({ kind: 'appointments' }, week?.entries);
  const data = useMemo(
    () => week && entries && agendaDays({ ...week, entries }, now),
    [week, entries, now],
  );
  return { ...read, data };
}

/** Reads the whole week, so that its other days open at once, offline too. */
export function useAgendaDay(day: Day): Read<AgendaDay> {
  const read = useAgendaWeek(day);
  return { ...read, data: read.data?.find(other => other.day === day) };
}

function useSendForAppointment(): (
  call: WriteCall<AppointmentDetail>,
) => Outcome {
  const send = useSend();
  const remember = useRemember();
  return async call => {
    const appointment = await send(call);
    remember(appointmentCalls.one(appointment.id), appointment);
    return appointment;
  };
}

export function useRequestAppointment(): (
  request: AppointmentRequest,
) => Outcome {
  const send = useSendForAppointment();
  return request => send(appointmentCalls.request(request));
}

export function useBookAtCounter(): (booking: CounterBooking) => Outcome {
  const send = useSendForAppointment();
  return booking => send(appointmentCalls.bookAtCounter(booking));
}

export function useBookFromInquiry(
  inquiryId: string,
): (booking: InquiryBooking) => Outcome {
  const send = useSendForAppointment();
  return booking => send(appointmentCalls.bookFromInquiry(inquiryId, booking));
}

export function useDecisions(id: string): Decisions {
  const send = useSendForAppointment();
  return {
    confirm: () => send(appointmentCalls.confirm(id)),
    decline: reason => send(appointmentCalls.decline(id, reason)),
    reschedule: reschedule => send(appointmentCalls.reschedule(id, reschedule)),
    withdraw: start => send(appointmentCalls.withdraw(id, start)),
    accept: start => send(appointmentCalls.accept(id, start)),
    turnDown: start => send(appointmentCalls.turnDown(id, start)),
    cancel: reason => send(appointmentCalls.cancel(id, reason)),
    finish: () => send(appointmentCalls.finish(id)),
    noShow: () => send(appointmentCalls.noShow(id)),
    file: filing => send(appointmentCalls.file(id, filing)),
  };
}
