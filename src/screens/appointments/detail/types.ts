import type { AppointmentDetail } from '@guaya/domain';

export interface PartProps {
  appointment: AppointmentDetail;
}

/** For the parts that change as the appointment's time comes and goes. */
export interface TimedPartProps extends PartProps {
  now: Date;
}
