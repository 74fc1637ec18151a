import * as the from '../records';
import { bike } from '../bodies';
import { OWNER, OWNERS, route } from '../route';

const ownBike = {
  ...bike,
  currentKm: 900,
  lastOilKm: 800,
  lastOilDate: '2027-01-04',
};
const service = { date: '2027-01-05', km: 9_900, type: 'oil', cost: 45_000 };

// prettier-ignore
export const motorcyclesRows = [
  route('GET /motorcycles', OWNERS),
  route('POST /motorcycles', OWNERS, () => ({ body: ownBike })),
  route('GET /motorcycles/:id', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('PUT /motorcycles/:id', OWNER, async id => ({ ids: [await id(the.motorcycle)], body: { ...ownBike, version: 1 } })),
  route('DELETE /motorcycles/:id', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('POST /motorcycles/:id/mileage', OWNER, async id => ({ ids: [await id(the.motorcycle)], body: { km: 12_000 } })),
  route('POST /motorcycles/:id/mileage/undo', OWNER, async id => ({ ids: [await id(the.riddenMotorcycle)], body: { km: 11_000 } })),
  route('POST /motorcycles/:id/mileage/correction', OWNER, async id => ({ ids: [await id(the.riddenMotorcycle)], body: { mistypedKm: 11_000, currentKm: 1_100, lastOilKm: 980 } })),
  route('PUT /motorcycles/:id/intervals', OWNER, async id => ({ ids: [await id(the.motorcycle)], body: { oilIntervalKm: 2_000, oilIntervalDays: 60, inspectionIntervalDays: 365 } })),
  route('GET /motorcycles/:id/records', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('POST /motorcycles/:id/records', OWNER, async id => ({ ids: [await id(the.motorcycle)], body: service })),
  route('GET /motorcycles/:id/records/:id', OWNER, async id => ({ ids: [await id(the.motorcycle), await id(the.record)] })),
  route('PUT /motorcycles/:id/records/:id', OWNER, async id => ({ ids: [await id(the.motorcycle), await id(the.record)], body: { ...service, version: 1 } })),
  route('DELETE /motorcycles/:id/records/:id', OWNER, async id => ({ ids: [await id(the.motorcycle), await id(the.record)] })),
];
