import {
  bogotaInstant,
  daySlotsSchema,
  directoryQuerySchema,
  geocodeQuerySchema,
  idParamsSchema,
  itemsPageOf,
  listingSchema,
  placeSchema,
  slotsQuerySchema,
  workshopDaySchema,
} from '@guaya/domain';
import { orNotFound } from '../http/HttpError';
import type { App } from '../http/types';
import { bookableDays, workshopDays } from '../workshops/calendar';
import { findPlaces } from './geocode';
import { checkVisible, getListing } from './listings';
import { searchDirectory } from './search';

export function directoryRoutes(app: App): void {
  app.get(
    '/workshops',
    {
      schema: {
        summary:
          'Listed workshops, nearest first to a position or else to Bogotá',
        querystring: directoryQuerySchema,
        response: { 200: itemsPageOf(listingSchema) },
      },
    },
    request => searchDirectory(app.db, request.query, app.clock()),
  );

  app.get(
    '/geocode',
    {
      schema: {
        summary: "Places among the listed workshops' cities and addresses",
        querystring: geocodeQuerySchema,
        response: { 200: itemsPageOf(placeSchema) },
      },
    },
    async request => ({
      items: await findPlaces(app.db, request.query.q),
      nextCursor: null,
    }),
  );

  app.get(
    '/workshops/:id',
    {
      schema: {
        summary: "A listed workshop, or the caller's own",
        params: idParamsSchema,
        response: { 200: listingSchema },
      },
    },
    ({ caller, params }) => getListing(app.db, caller, params.id, app.clock()),
  );

  app.get(
    '/workshops/:id/days',
    {
      schema: {
        summary: 'Every day that can be booked, with its free times or closure',
        params: idParamsSchema,
        response: { 200: itemsPageOf(workshopDaySchema) },
      },
    },
    async ({ caller, params }) => {
      await checkVisible(app.db, caller, params.id);
      const now = app.clock();
      const run = bookableDays(now);
      const items = await workshopDays(app.db, params.id, run, now);
      return { items, nextCursor: null };
    },
  );

  app.get(
    '/workshops/:id/slots',
    {
      schema: {
        summary: "One day's free slots, or why the workshop is shut",
        params: idParamsSchema,
        querystring: slotsQuerySchema,
        response: { 200: daySlotsSchema },
      },
    },
    async ({ caller, params, query }) => {
      await checkVisible(app.db, caller, params.id);
      const run = { from: query.date, count: 1 };
      const days = await workshopDays(app.db, params.id, run, app.clock());
      const { day, closure, freeTimes } = orNotFound(days[0]);
      return {
        items: freeTimes.map(time => ({ start: bogotaInstant(day, time) })),
        nextCursor: null,
        closure,
      };
    },
  );
}
