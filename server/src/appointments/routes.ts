import {
  appointmentDetailSchema,
  appointmentQuerySchema,
  appointmentRequestSchema,
  appointmentSchema,
  idParamsSchema,
  inquiryBookingSchema,
  itemsPageOf,
} from '@guaya/domain';
import { writeInWorkshop } from '../customers/context';
import { orNotFound } from '../http/HttpError';
import type { App } from '../http/types';
import { viewerOf } from '../http/viewer';
import { write } from '../http/writes';
import { agendaRoutes } from './agendaRoutes';
import { bookFromInquiry } from './booking';
import { decisionRoutes } from './decisionRoutes';
import { findAppointment, listAppointments } from './reading';
import { requestAppointment } from './requests';
import { slotRoutes } from './slotRoutes';

export function appointmentsRoutes(app: App): void {
  app.get(
    '/appointments',
    {
      config: { access: ['owner', 'canManageAppointments'] },
      schema: {
        summary: "The caller's appointments",
        querystring: appointmentQuerySchema,
        response: { 200: itemsPageOf(appointmentSchema) },
      },
    },
    request => listAppointments(app.db, viewerOf(request), request.query),
  );

  app.get(
    '/appointments/:id',
    {
      config: { access: ['owner', 'canManageAppointments'] },
      schema: {
        summary: 'One appointment',
        params: idParamsSchema,
        response: { 200: appointmentDetailSchema },
      },
    },
    async request =>
      orNotFound(
        await findAppointment(app.db, viewerOf(request), request.params.id),
      ),
  );

  app.post(
    '/appointments',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Ask a listed workshop for an appointment',
        body: appointmentRequestSchema,
        response: { 201: appointmentDetailSchema },
      },
    },
    async (request, reply) => {
      const appointment = await write(request, db =>
        requestAppointment(db, viewerOf(request), request.body),
      );
      return reply.code(201).send(appointment);
    },
  );

  app.post(
    '/inquiries/:id/appointments',
    {
      config: { access: 'canManageAppointments' },
      schema: {
        summary: 'Book whoever sent an inquiry, and file them in the book',
        params: idParamsSchema,
        body: inquiryBookingSchema,
        response: { 201: appointmentDetailSchema },
      },
    },
    async (request, reply) => {
      const appointment = await writeInWorkshop(request, context =>
        bookFromInquiry(context, request.params.id, request.body),
      );
      return reply.code(201).send(appointment);
    },
  );

  agendaRoutes(app);
  decisionRoutes(app);
  slotRoutes(app);
}
