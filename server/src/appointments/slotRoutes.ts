import {
  bogotaInstant,
  bookableDaysSchema,
  daySlotsSchema,
  idParamsSchema,
  slotsQuerySchema,
  type BookableDays,
  type User,
} from '@guaya/domain';
import { checkVisible } from '../directory/listings';
import { orNotFound } from '../http/HttpError';
import type { App } from '../http/types';
import { bookableDays, workshopDays } from '../workshops/calendar';
import { readCalendar, type RunOfDays } from '../workshops/calendarQueries';

export function slotRoutes(app: App): void {
  async function readDays(
    caller: User,
    workshopId: string,
    run: RunOfDays,
  ): Promise<BookableDays> {
    await checkVisible(app.db, caller, workshopId);
    const calendar = await readCalendar(app.db, workshopId, run);
    const side = caller.workshopId === workshopId ? 'workshop' : 'owner';
    return {
      items: workshopDays(calendar, run, side, app.clock()),
      nextCursor: null,
      minNoticeMinutes: calendar.minNoticeMinutes,
      autoConfirm: calendar.autoConfirm,
    };
  }

  app.get(
    '/workshops/:id/days',
    {
      schema: {
        summary: 'Every day that can be booked, with its free times or closure',
        params: idParamsSchema,
        response: { 200: bookableDaysSchema },
      },
    },
    ({ caller, params }) =>
      readDays(caller, params.id, bookableDays(app.clock())),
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
      const { items } = await readDays(caller, params.id, {
        from: query.date,
        count: 1,
      });
      const { day, closure, freeTimes } = orNotFound(items[0]);
      return {
        items: freeTimes.map(time => ({ start: bogotaInstant(day, time) })),
        nextCursor: null,
        closure,
      };
    },
  );
}
