import { bogotaDay } from '../common';
import type { Customer } from '../customers';

/** One earlier today still counts, since people come late. */
export function nextAppointmentOf(
  { appointmentTimes }: Customer,
  now: Date,
): string | undefined {
  return appointmentTimes.find(start => bogotaDay(start) >= bogotaDay(now));
}
