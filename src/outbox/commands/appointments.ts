import {
  appointmentActionError,
  bogotaDay,
  idSchema,
  instantSchema,
} from '@guaya/domain';
import { appointmentCalls } from '@services/appointments.service';
import { z } from 'zod';
import { defineCommand, type PendingContext } from '../defineCommand';
import { labelled } from '../details';
import { updating, type Effects, type Records } from '../records';

interface OpenedOrder {
  id: string;
  appointmentId: string | null;
  plate: string | undefined;
}

/** An order counts as the arrival for the appointment that it names, or else for its plate's of that day. */
export function arrivingFor(
  { id, appointmentId, plate }: OpenedOrder,
  { user, savedAt }: PendingContext,
): Effects['appointments'] {
  function isMeant(appointment: Records['appointments']): boolean {
    if (appointmentId || !plate) {
      return appointment.id === appointmentId;
    }
    return (
      appointment.status === 'confirmed' &&
      (appointment.plate ?? appointment.motorcycle?.plate) === plate &&
      bogotaDay(appointment.start) === bogotaDay(savedAt)
    );
  }

  return appointments =>
    appointments.map(appointment =>
      isMeant(appointment)
        ? {
            ...appointment,
            ...(!appointmentActionError(
              'finish',
              appointment,
              new Date(savedAt),
            ) && { status: 'done', cancellation: null, proposedStart: null }),
            orderId: id,
            orderMechanicId: user.id,
          }
        : appointment,
    );
}

export const appointmentCommands = {
  markReminded: defineCommand({
    schema: z.object({ id: idSchema, start: instantSchema }),
    request: ({ id, start }) => appointmentCalls.reminded(id, start),
    ids: ({ id }) => ({ changes: [id] }),
    pending: ({ id, start }) => ({
      appointments: updating(id, appointment =>
        appointment.start === start
          ? { ...appointment, isReminded: true }
          : appointment,
      ),
    }),
    details: ({ start }, { t, dates }) =>
      labelled(t('appointments.agenda.remind.sentFor'))(
        dates.dayAndTime(start),
      ),
  }),
};
