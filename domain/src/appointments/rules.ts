import type { Appointment, AppointmentStatus } from './records';

export const MAX_PENDING_REQUESTS = 3;

/** Past this many at one workshop, an owner's requests wait, so that nobody fills an agenda unseen. */
export const MAX_AUTO_CONFIRMED = 3;

export type AppointmentState = Pick<
  Appointment,
  'status' | 'start' | 'proposedStart' | 'cancellation'
>;

/** The status as people read it: a request may be under offer, or too late. */
export type AppointmentStage =
  AppointmentStatus | 'proposed' | 'expired' | 'noShow';

export type AppointmentAction =
  | 'confirm'
  | 'decline'
  | 'reschedule'
  | 'cancel'
  | 'finish'
  | 'noShow'
  | 'reopen';

const ALLOWED_FROM: Record<
  AppointmentAction,
  (AppointmentStatus | 'noShow')[]
> = {
  confirm: ['requested'],
  decline: ['requested'],
  reschedule: ['requested', 'confirmed'],
  cancel: ['requested', 'confirmed'],
  // People turn up a day early, and after they were given up on.
  finish: ['confirmed', 'noShow'],
  noShow: ['confirmed'],
  reopen: ['done', 'noShow'],
};

function isAhead(instant: string, now: Date): boolean {
  return new Date(instant) > now;
}

export function holdsSlot({ status }: AppointmentState): boolean {
  return status === 'confirmed' || status === 'done';
}

/** The proposed time, for as long as it can be accepted. */
export function openProposal(
  { proposedStart }: AppointmentState,
  now: Date,
): string | null {
  return proposedStart && isAhead(proposedStart, now) ? proposedStart : null;
}

export function appointmentStage(
  appointment: AppointmentState,
  now: Date,
): AppointmentStage {
  if (appointment.cancellation === 'noShow') {
    return 'noShow';
  }
  if (appointment.status !== 'requested') {
    return appointment.status;
  }
  if (openProposal(appointment, now)) {
    return 'proposed';
  }
  return isAhead(appointment.start, now) ? 'requested' : 'expired';
}

/** Why an action cannot be taken now, or null when it can. */
export function appointmentActionError(
  action: AppointmentAction,
  { status, start, cancellation }: AppointmentState,
  now: Date,
): 'appointmentChanged' | 'requestExpired' | 'appointmentStillAhead' | null {
  const state = cancellation === 'noShow' ? cancellation : status;
  if (!ALLOWED_FROM[action].includes(state)) {
    return 'appointmentChanged';
  }
  switch (action) {
    case 'confirm':
      return isAhead(start, now) ? null : 'requestExpired';
    case 'noShow':
      return isAhead(start, now) ? 'appointmentStillAhead' : null;
    default:
      return null;
  }
}

/** Requested or confirmed, for a time that has not come or with one on offer. */
export function isStillToCome(
  appointment: AppointmentState,
  now: Date,
): boolean {
  return (
    ALLOWED_FROM.cancel.includes(appointment.status) &&
    isAhead(openProposal(appointment, now) ?? appointment.start, now)
  );
}

/** Why the time that was requested or proposed can no longer be accepted. */
export function obstacleOf(
  appointment: Appointment,
  now: Date,
): 'closed' | 'taken' | null {
  const { isProposalClosed, isClosedThen, isTimeTaken } = appointment;
  if (openProposal(appointment, now) ? isProposalClosed : isClosedThen) {
    return 'closed';
  }
  return isTimeTaken ? 'taken' : null;
}

/** Confirmed, but the workshop has yet to say who the owner is in the book. */
export function needsCustomerChoice(appointment: Appointment): boolean {
  const { person, customerId } = appointment;
  return holdsSlot(appointment) && person !== null && customerId === null;
}
