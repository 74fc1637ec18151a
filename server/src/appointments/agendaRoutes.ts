import {
  agendaQuerySchema,
  agendaSchema,
  appointmentDetailSchema,
  appointmentSchema,
  blockSchema,
  counterBookingSchema,
  dayLoadSchema,
  idParamsSchema,
  itemsPageOf,
  newBlockSchema,
  noContentSchema,
  pageQuerySchema,
  weekQuerySchema,
} from '@guaya/domain';
import { workshopContextOf, writeInWorkshop } from '../customers/context';
import type { App } from '../http/types';
import { viewerOf } from '../http/viewer';
import { readAgenda, readWeekLoad } from './agenda';
import { blockHours, unblockHours } from './blocks';
import { bookAtCounter } from './booking';
import { listStranded } from './stranded';

export function agendaRoutes(app: App): void {
  const config = { access: 'canManageAppointments' } as const;

  app.get(
    '/agenda',
    {
      config,
      schema: {
        summary:
          'Up to seven days of appointments, free slots and blocked hours',
        querystring: agendaQuerySchema,
        response: { 200: agendaSchema },
      },
    },
    request => {
      const { from, days } = request.query;
      return readAgenda(workshopContextOf(request), { from, count: days });
    },
  );

  app.get(
    '/agenda/week',
    {
      config,
      schema: {
        summary: 'How full each of seven days is',
        querystring: weekQuerySchema,
        response: { 200: itemsPageOf(dayLoadSchema) },
      },
    },
    async request => ({
      items: await readWeekLoad(workshopContextOf(request), request.query.from),
      nextCursor: null,
    }),
  );

  app.post(
    '/agenda',
    {
      config,
      schema: {
        summary: 'Book a caller or walk-in from the customer book',
        body: counterBookingSchema,
        response: { 201: appointmentDetailSchema },
      },
    },
    async (request, reply) => {
      const appointment = await writeInWorkshop(request, context =>
        bookAtCounter(context, request.body),
      );
      return reply.code(201).send(appointment);
    },
  );

  app.post(
    '/agenda/blocks',
    {
      config,
      schema: {
        summary: 'Block some hours of one day',
        body: newBlockSchema,
        response: { 201: blockSchema },
      },
    },
    async (request, reply) => {
      const block = await writeInWorkshop(request, context =>
        blockHours(context, request.body),
      );
      return reply.code(201).send(block);
    },
  );

  app.delete(
    '/agenda/blocks/:id',
    {
      config,
      schema: {
        summary: 'Free blocked hours again',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeInWorkshop(request, context =>
        unblockHours(context, request.params.id),
      );
      return reply.code(204).send();
    },
  );

  app.get(
    '/workshop/stranded',
    {
      config,
      schema: {
        summary:
          'Appointments, requests and proposals that the hours or the capacity no longer fit',
        querystring: pageQuerySchema,
        response: { 200: itemsPageOf(appointmentSchema) },
      },
    },
    request => listStranded(app.db, viewerOf(request), request.query),
  );
}
