import { accountsRows } from './areas/accounts';
import { activityRows } from './areas/activity';
import { advisorRows } from './areas/advisor';
import { appointmentsRows } from './areas/appointments';
import { customersRows } from './areas/customers';
import { directoryRows } from './areas/directory';
import { importsRows } from './areas/imports';
import { inquiriesRows } from './areas/inquiries';
import { inventoryRows } from './areas/inventory';
import { mediaRows } from './areas/media';
import { motorcyclesRows } from './areas/motorcycles';
import { ordersRows } from './areas/orders';
import { searchRows } from './areas/search';
import { workshopRows } from './areas/workshop';

/** A valid request to every route, and exactly who gets it through. */
export const ROUTE_TABLE = [
  ...accountsRows,
  ...activityRows,
  ...advisorRows,
  ...appointmentsRows,
  ...customersRows,
  ...directoryRows,
  ...importsRows,
  ...inquiriesRows,
  ...inventoryRows,
  ...mediaRows,
  ...motorcyclesRows,
  ...ordersRows,
  ...searchRows,
  ...workshopRows,
];

/** The server's OpenAPI operations, each with the rows of the table that call it. */
export function operationsOf(app) {
  return Object.entries(app.swagger().paths).flatMap(([pattern, byMethod]) => {
    const shape = new RegExp(
      `^${pattern.replace(/{\w+}/g, '(:id|logo)')}(\\?|$)`,
    );
    return Object.entries(byMethod).map(([method, operation]) => ({
      ...operation,
      name: `${method} ${pattern}`,
      rows: ROUTE_TABLE.filter(
        row => row.method === method.toUpperCase() && shape.test(row.path),
      ),
    }));
  });
}
