import { idSchema, instantSchema } from '@guaya/domain';
import { appointmentCalls } from '@services/appointments.service';
import { z } from 'zod';
import { defineCommand } from '../defineCommand';
import { labelled } from '../details';
import { updating } from '../records';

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
