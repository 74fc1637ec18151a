import type {
  AppointmentDetail,
  AppointmentRequest,
  CounterBooking,
  CustomerChoice,
  InquiryBooking,
  Reschedule,
} from '@guaya/domain';
import { useSetQueryData } from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import { appointmentCalls } from '@services/appointments.service';
import type { WriteCall } from '@services/calls';

type Outcome = Promise<AppointmentDetail>;

interface Decisions {
  confirm(start: string): Outcome;
  decline(reason: string): Outcome;
  reschedule(reschedule: Reschedule): Outcome;
  withdraw(start: string): Outcome;
  accept(start: string): Outcome;
  turnDown(start: string): Outcome;
  cancel(reason: string | null): Outcome;
  finish(): Outcome;
  noShow(): Outcome;
  reopen(): Outcome;
  file(choice: CustomerChoice): Outcome;
}

function useSendForAppointment(): (
  call: WriteCall<AppointmentDetail>,
) => Outcome {
  const send = useSend();
  const setQueryData = useSetQueryData();
  return async call => {
    const appointment = await send(call);
    setQueryData(appointmentCalls.one(appointment.id), appointment);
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
    confirm: start => send(appointmentCalls.confirm(id, start)),
    decline: reason => send(appointmentCalls.decline(id, reason)),
    reschedule: reschedule => send(appointmentCalls.reschedule(id, reschedule)),
    withdraw: start => send(appointmentCalls.withdraw(id, start)),
    accept: start => send(appointmentCalls.accept(id, start)),
    turnDown: start => send(appointmentCalls.turnDown(id, start)),
    cancel: reason => send(appointmentCalls.cancel(id, reason)),
    finish: () => send(appointmentCalls.finish(id)),
    noShow: () => send(appointmentCalls.noShow(id)),
    reopen: () => send(appointmentCalls.reopen(id)),
    file: choice => send(appointmentCalls.file(id, choice)),
  };
}
