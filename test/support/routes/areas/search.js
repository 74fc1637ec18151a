import { COUNTER, ofAnyWorkshop, route } from '../route';

import * as the from '../records';

// prettier-ignore
export const searchRows = [
  route('GET /customers', ofAnyWorkshop(COUNTER)),
  route('GET /customers?q=only', ofAnyWorkshop(COUNTER)),
  route('GET /customers/changes', ofAnyWorkshop(COUNTER)),
  route('PUT /customers/:id/motorcycles/:id/tag', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)], body: { nfcTagId: '04A2249B5C6180' } })),
  route('DELETE /customers/:id/motorcycles/:id/tag', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)] })),
];
