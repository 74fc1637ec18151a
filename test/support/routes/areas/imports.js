import { bike, item, person } from '../bodies';
import { ADMIN, ADMINS, ofAnyWorkshop, route, STOREROOM } from '../route';

const customerImport = world =>
  world.post('admin', '/customers/import', { consent: true, rows: [person] });

// prettier-ignore
export const importsRows = [
  route('POST /customers/import', ADMINS, () => ({ body: { consent: true, rows: [{ ...person, ...bike, nationalId: '43111222', lastVisit: '2026-02-03' }] } })),
  route('GET /customers/import', ADMINS),
  route('POST /customers/import/:id/undo', ADMIN, async id => ({ ids: [await id(customerImport)] })),
  route('POST /inventory/import/preview', ofAnyWorkshop(STOREROOM), () => ({ body: { rows: [item] } })),
  route('POST /inventory/import', ofAnyWorkshop(STOREROOM), () => ({ body: { rows: [{ ...item, supplier: 'La Corona' }] } })),
];
