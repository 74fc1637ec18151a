import { WORKSHOP } from '../../builders';
import { ADMINS, ofAnyWorkshop, route, STAFF } from '../route';

// prettier-ignore
export const workshopRows = [
  route('GET /workshop', ofAnyWorkshop(STAFF)),
  route('PUT /workshop', ADMINS, () => ({ body: WORKSHOP })),
  route('PUT /workshop/closures', ADMINS, () => ({ body: { opensOnHolidays: true, closedDates: [{ from: '2027-12-24', to: '2027-12-31', note: 'Vacaciones' }] } })),
  route('GET /dashboard', ofAnyWorkshop(STAFF)),
];
