import { Pool } from 'pg';
import { accountsRoutes } from './accounts/routes';
import type { AdvisorModel } from './advisor/model';
import { advisorRoutes } from './advisor/routes';
import { appointmentsRoutes } from './appointments/routes';
import { customerImportsRoutes } from './customerImports/routes';
import { customersRoutes } from './customers/routes';
import { dashboardRoutes } from './dashboard/routes';
import { directoryRoutes } from './directory/routes';
import { healthRoutes } from './health';
import type { App } from './http/types';
import { inquiriesRoutes } from './inquiries/routes';
import { inventoryRoutes } from './inventory/routes';
import { mediaRoutes } from './media/routes';
import { motorcyclesRoutes } from './motorcycles/routes';
import { noticesRoutes } from './notices/routes';
import { ordersRoutes } from './orders/routes';
import { profileRoutes } from './profile/routes';
import { searchRoutes } from './search/routes';
import { teamRoutes } from './team/routes';
import { workshopsRoutes } from './workshops/routes';

export function addRoutes(
  app: App,
  { advisorModel, pool }: { advisorModel: AdvisorModel | null; pool: Pool },
): void {
  healthRoutes(app);
  accountsRoutes(app);
  profileRoutes(app);
  workshopsRoutes(app);
  directoryRoutes(app);
  customersRoutes(app);
  customerImportsRoutes(app);
  searchRoutes(app);
  appointmentsRoutes(app);
  inquiriesRoutes(app);
  noticesRoutes(app, pool);
  ordersRoutes(app);
  mediaRoutes(app);
  inventoryRoutes(app);
  teamRoutes(app);
  dashboardRoutes(app);
  motorcyclesRoutes(app);
  advisorRoutes(app, advisorModel);
}
