import * as the from '../records';
import { bike, person } from '../bodies';
import { ADMIN, COUNTER, ofAnyWorkshop, OWNER, route } from '../route';

// prettier-ignore
export const customersRows = [
  route('POST /customers', ofAnyWorkshop(COUNTER), () => ({ body: { ...person, motorcycles: [bike] } })),
  route('POST /customers', COUNTER, async id => ({ body: { ...person, motorcycles: [{ ...bike, plate: 'KDT40F', claimId: await id(the.claim) }] } })),
  route('GET /customers/:id', COUNTER, async id => ({ ids: [await id(the.customer)] })),
  route('GET /customers/:id/consent', COUNTER, async id => ({ ids: [await id(the.customer)] })),
  route('PUT /customers/:id', COUNTER, async id => ({ ids: [await id(the.customer)], body: { ...person, version: 1 } })),
  route('POST /customers/:id/merge', ADMIN, async id => ({ ids: [await id(the.customer)], body: { duplicateId: await id(the.secondCustomer) } })),
  route('DELETE /customers/:id', ADMIN, async id => ({ ids: [await id(the.customer)] })),
  route('POST /customers/:id/motorcycles', COUNTER, async id => ({ ids: [await id(the.customer)], body: bike })),
  route('PUT /customers/:id/motorcycles/:id', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)], body: { ...bike, version: 1 } })),
  route('DELETE /customers/:id/motorcycles/:id', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)] })),
  route('POST /customers/:id/motorcycles/:id/transfer', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)], body: { toCustomerId: await id(the.secondCustomer) } })),
  route('POST /customers/:id/motorcycles/:id/link', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)], body: { claimId: await id(the.claim) } })),
  route('DELETE /customers/:id/motorcycles/:id/link', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.linkedFleetMotorcycle)] })),
  route('POST /link-codes/redeem', ofAnyWorkshop(COUNTER), async id => ({ body: { code: await id(the.linkCode) } })),
  route('POST /motorcycles/:id/link-code', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('GET /motorcycles/:id/workshops', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('DELETE /motorcycles/:id/workshops/:id', OWNER, async id => ({ ids: [await id(the.linkedMotorcycle), await id(the.workshop)] })),
];
