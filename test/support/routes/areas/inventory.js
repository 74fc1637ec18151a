import * as the from '../records';
import { item } from '../bodies';
import { ofAnyWorkshop, route, STAFF, STOREROOM } from '../route';

// prettier-ignore
export const inventoryRows = [
  route('GET /inventory', ofAnyWorkshop(STAFF)),
  route('GET /inventory/:id', STAFF, async id => ({ ids: [await id(the.item)] })),
  route('GET /inventory/:id/use', STOREROOM, async id => ({ ids: [await id(the.item)] })),
  route('POST /inventory', STOREROOM, async id => ({ body: { ...item, supplierId: await id(the.supplier) } })),
  route('PUT /inventory/:id', STOREROOM, async id => ({ ids: [await id(the.item)], body: { ...item, supplierId: await id(the.supplier), version: 1 } })),
  route('DELETE /inventory/:id', STOREROOM, async id => ({ ids: [await id(the.item)] })),
  route('GET /suppliers', ofAnyWorkshop(STAFF)),
  route('GET /suppliers/:id', STAFF, async id => ({ ids: [await id(the.supplier)] })),
  route('POST /suppliers', ofAnyWorkshop(STOREROOM), () => ({ body: { name: 'La Corona' } })),
  route('PUT /suppliers/:id', STOREROOM, async id => ({ ids: [await id(the.supplier)], body: { name: 'La Corona', version: 1 } })),
  route('DELETE /suppliers/:id', STOREROOM, async id => ({ ids: [await id(the.supplier)] })),
];
