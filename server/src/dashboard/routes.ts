import { bogotaDay, dashboardSchema } from '@guaya/domain';
import { countAppointmentsOn } from '../appointments/lookups';
import type { App } from '../http/types';
import { orderScopeOf } from '../orders/scope';
import { getFigures } from './queries';

export function dashboardRoutes(app: App): void {
  app.get(
    '/dashboard',
    {
      config: { access: 'staff' },
      schema: {
        summary: "The workshop's figures that the caller may see",
        response: { 200: dashboardSchema },
      },
    },
    async request => {
      const { permissions } = request.caller;
      const scope = orderScopeOf(request);
      const today = bogotaDay(app.clock());
      const [{ incomeToday, incomeThisMonth, ...counts }, appointmentsToday] =
        await Promise.all([
          getFigures(app.db, scope, today),
          permissions.canManageAppointments
            ? countAppointmentsOn(app.db, scope.workshopId, today)
            : undefined,
        ]);
      return {
        ...counts,
        ...(permissions.canSeeIncome && { incomeToday, incomeThisMonth }),
        appointmentsToday,
      };
    },
  );
}
