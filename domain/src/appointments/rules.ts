import { bogotaDay } from '../common';
import type { Appointment, AppointmentStatus } from './records';

export const MAX_PENDING_REQUESTS = 3;

type Timing = Pick<Appointment, 'status' | 'start' | 'proposedStart'>;

/** The status as people read it: a request may be under offer, or too late. */
export type AppointmentStage = AppointmentStatus | 'proposed' | 'expired';

export type AppointmentAction =
  'confirm' | 'decline' | 'reschedule' | 'cancel' | 'finish' | 'noShow';

const ALLOWED_FROM: Record<AppointmentAction, AppointmentStatus[]> = {
  confirm: ['requested'],
  decline: ['requested'],
  reschedule: ['requested', 'confirmed'],
  cancel: ['requested', 'confirmed'],
  finish: ['confirmed'],
  noShow: ['confirmed'],
};

function isAhead(instant: string, now: Date): boolean {
  return new Date(instant) > now;
}

/** The proposed time, for as long as it can be accepted. */
export function openProposal(
  { proposedStart }: Timing,
  now: Date,
): string | null {
  return proposedStart && isAhead(proposedStart, now) ? proposedStart : null;
}

export function appointmentStage(
  appointment: Timing,
  now: Date,
): AppointmentStage {
  if (appointment.status !== 'requested') {
    return appointment.status;
  }
  if (openProposal(appointment, now)) {
    return 'proposed';
  }
  return isAhead(appointment.start, now) ? 'requested' : 'expired';
}

/** Why an action cannot be taken now, or null when it can. */
export function appointmentObstacle(
  action: AppointmentAction,
  { status, start }: Timing,
  now: Date,
): 'appointmentChanged' | 'requestExpired' | 'appointmentStillAhead' | null {
  if (!ALLOWED_FROM[action].includes(status)) {
    return 'appointmentChanged';
  }
  switch (action) {
    case 'confirm':
      return isAhead(start, now) ? null : 'requestExpired';
    case 'noShow':
      return isAhead(start, now) ? 'appointmentStillAhead' : null;
    // People turn up early, so any hour of the day will do.
    case 'finish':
      return bogotaDay(start) > bogotaDay(now) ? 'appointmentStillAhead' : null;
    default:
      return null;
  }
}
