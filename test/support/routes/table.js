import { accountFields, PASSWORD, WORKSHOP } from '../builders';
import { EVERYONE } from './actors';
import { at } from './values';
import * as the from './records';

const OWNER = ['owner'];
const OWNERS = ['owner', 'otherOwner'];
const ADMIN = ['admin'];
const ADMINS = ['admin', 'otherAdmin'];
const BOTH_SIDES = ['owner', 'admin'];
const COUNTER = ['admin', 'receptionist'];
const STOREROOM = ['admin', 'stockKeeper'];
const ON_THE_ORDER = ['admin', 'mechanic'];
const STAFF = [
  'admin',
  'mechanic',
  'stockKeeper',
  'bookkeeper',
  'receptionist',
];
const SIGNED_IN = [...OWNERS, ...STAFF, 'otherAdmin'];
/** For routes that name no record, where another workshop gets its own. */
const ofAnyWorkshop = names => [...names, 'otherAdmin'];

const account = async id => accountFields({ email: await id(the.newEmail) });
const version = 1;
const bike = { plate: 'ABC12D', brand: 'AKT', model: 'NKD 125', year: 2020 };
const ownBike = {
  ...bike,
  currentKm: 900,
  lastOilKm: 800,
  lastOilDate: '2027-01-04',
};
const service = { date: '2027-01-05', km: 9_900, type: 'oil', cost: 45_000 };
const person = { name: 'Ana Gil', phone: '3205550101', consent: true };
const item = {
  sku: 'B-1',
  name: 'Bujía',
  qty: 4,
  minQty: 1,
  cost: 8_000,
  price: 12_000,
};
const work = async id => ({
  kmIn: 12_000,
  complaint: 'No prende',
  lines: [
    {
      kind: 'part',
      itemId: await id(the.item),
      description: 'Aceite',
      qty: 1,
      unitPrice: 32_000,
    },
  ],
});
const picked = async id => ({
  customerId: await id(the.customer),
  motorcycleId: await id(the.fleetMotorcycle),
});
const visit = { start: at('17:00'), reason: 'Frenos' };
const toWorkshop = async id => ({
  workshopId: await id(the.workshop),
  motorcycleId: await id(the.motorcycle),
});

/** `parts` is given a function that answers a record's id. Its `ids` fill the path's `:id`s in order. */
function route(name, admitted, parts = () => ({})) {
  const [method, path] = name.split(' ');
  async function request(id) {
    const { ids = [], body } = await parts(id);
    return {
      method,
      path: ids.reduce((filled, value) => filled.replace(':id', value), path),
      body,
    };
  }
  return { method, path, admitted, request };
}

/** A valid request to every route, and exactly who gets it through. */
// prettier-ignore
export const ROUTE_TABLE = [
  route('GET /health', EVERYONE),
  route('POST /auth/register', EVERYONE, async id => ({ body: { ...await account(id), role: 'owner' } })),
  route('POST /auth/invite/accept', EVERYONE, async id => ({ body: { ...await account(id), code: await id(the.invite) } })),
  route('POST /auth/login', EVERYONE, async id => ({ body: { email: await id(the.loginEmail), password: PASSWORD } })),
  route('POST /auth/refresh', EVERYONE, async id => ({ body: { refreshToken: await id(the.refreshToken) } })),
  route('POST /auth/logout', EVERYONE, async id => ({ body: { refreshToken: await id(the.refreshToken) } })),
  route('GET /me', SIGNED_IN),
  route('PUT /me', SIGNED_IN, async id => ({ body: { ...person, email: await id(the.newEmail) } })),
  route('POST /me/password', SIGNED_IN, () => ({ body: { password: PASSWORD, newPassword: PASSWORD } })),
  route('DELETE /me', SIGNED_IN, () => ({ body: { password: PASSWORD } })),

  route('GET /workshop', ofAnyWorkshop(STAFF)),
  route('PUT /workshop', ADMINS, () => ({ body: WORKSHOP })),
  route('PUT /workshop/closures', ADMINS, () => ({ body: { opensOnHolidays: true, closedDates: [{ from: '2027-12-24', to: '2027-12-31', note: 'Vacaciones' }] } })),
  route('GET /workshop/stranded', ADMINS),
  route('GET /workshops?lat=6.2&lon=-75.5', SIGNED_IN),
  route('GET /geocode?q=medellin', SIGNED_IN),
  route('GET /workshops/:id', SIGNED_IN, async id => ({ ids: [await id(the.workshop)] })),
  route('GET /workshops/:id/days', SIGNED_IN, async id => ({ ids: [await id(the.workshop)] })),
  route('GET /workshops/:id/slots?date=2027-02-03', SIGNED_IN, async id => ({ ids: [await id(the.workshop)] })),

  route('GET /customers', ofAnyWorkshop(COUNTER)),
  route('GET /customers?q=only', ofAnyWorkshop(COUNTER)),
  route('GET /customers/changes', ofAnyWorkshop(COUNTER)),
  route('POST /customers', ofAnyWorkshop(COUNTER), () => ({ body: { ...person, motorcycles: [bike] } })),
  route('POST /customers', COUNTER, async id => ({ body: { ...person, motorcycles: [{ ...bike, plate: 'KDT40F', claimId: await id(the.claim) }] } })),
  route('GET /customers/:id', COUNTER, async id => ({ ids: [await id(the.customer)] })),
  route('GET /customers/:id/consent', COUNTER, async id => ({ ids: [await id(the.customer)] })),
  route('PUT /customers/:id', COUNTER, async id => ({ ids: [await id(the.customer)], body: { ...person, version } })),
  route('POST /customers/:id/merge', ADMIN, async id => ({ ids: [await id(the.customer)], body: { duplicateId: await id(the.secondCustomer) } })),
  route('DELETE /customers/:id', ADMIN, async id => ({ ids: [await id(the.customer)] })),
  route('POST /customers/:id/motorcycles', COUNTER, async id => ({ ids: [await id(the.customer)], body: bike })),
  route('PUT /customers/:id/motorcycles/:id', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)], body: { ...bike, version } })),
  route('DELETE /customers/:id/motorcycles/:id', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)] })),
  route('POST /customers/:id/motorcycles/:id/transfer', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)], body: { toCustomerId: await id(the.secondCustomer) } })),
  route('PUT /customers/:id/motorcycles/:id/tag', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)], body: { nfcTagId: '04A2249B5C6180' } })),
  route('DELETE /customers/:id/motorcycles/:id/tag', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)] })),
  route('POST /customers/:id/motorcycles/:id/link', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.fleetMotorcycle)], body: { claimId: await id(the.claim) } })),
  route('DELETE /customers/:id/motorcycles/:id/link', COUNTER, async id => ({ ids: [await id(the.customer), await id(the.linkedFleetMotorcycle)] })),
  route('POST /link-codes/redeem', ofAnyWorkshop(COUNTER), async id => ({ body: { code: await id(the.linkCode) } })),

  route('GET /appointments', [...OWNERS, ...ADMINS]),
  route('GET /appointments?customerId=:id', ADMINS, async id => ({ ids: [await id(the.customer)] })),
  route('GET /appointments/:id', BOTH_SIDES, async id => ({ ids: [await id(the.request)] })),
  route('POST /appointments', OWNER, async id => ({ body: { ...await toWorkshop(id), ...visit } })),
  route('GET /agenda?from=2027-02-01', ADMINS),
  route('POST /agenda', ADMIN, async id => ({ body: { ...await picked(id), ...visit } })),
  route('POST /appointments/:id/confirm', ADMIN, async id => ({ ids: [await id(the.request)] })),
  route('POST /appointments/:id/decline', ADMIN, async id => ({ ids: [await id(the.request)], body: { reason: 'Sin cupo' } })),
  route('POST /appointments/:id/reschedule', ADMIN, async id => ({ ids: [await id(the.request)], body: { start: at('17:00') } })),
  route('POST /appointments/:id/cancel', BOTH_SIDES, async id => ({ ids: [await id(the.request)], body: { reason: 'No puedo' } })),
  route('POST /appointments/:id/withdraw', ADMIN, async id => ({ ids: [await id(the.proposal)], body: { start: at('16:00') } })),
  route('POST /appointments/:id/accept', OWNER, async id => ({ ids: [await id(the.proposal)], body: { start: at('16:00') } })),
  route('POST /appointments/:id/turn-down', OWNER, async id => ({ ids: [await id(the.proposal)], body: { start: at('16:00') } })),
  route('POST /appointments/:id/done', ADMIN, async id => ({ ids: [await id(the.pastAppointment)] })),
  route('POST /appointments/:id/no-show', ADMIN, async id => ({ ids: [await id(the.pastAppointment)] })),
  route('POST /appointments/:id/file', ADMIN, async id => ({ ids: [await id(the.unfiled)], body: { customerId: await id(the.secondCustomer) } })),

  route('GET /activity?after=0', [...OWNERS, ...ADMINS]),
  route('GET /inquiries', [...OWNERS, ...ADMINS]),
  route('POST /inquiries', OWNER, async id => ({ body: { ...await toWorkshop(id), message: 'Hola' } })),
  route('GET /inquiries/:id', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)] })),
  route('POST /inquiries/:id/messages', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)], body: { text: 'Hola' } })),
  route('POST /inquiries/:id/appointments', ADMIN, async id => ({ ids: [await id(the.inquiry)], body: visit })),
  route('POST /inquiries/:id/read', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)], body: { count: 1 } })),

  route('GET /dashboard', ofAnyWorkshop(STAFF)),
  route('GET /orders', ofAnyWorkshop(STAFF)),
  route('GET /orders?customerId=:id', ofAnyWorkshop(STAFF), async id => ({ ids: [await id(the.customer)] })),
  route('POST /orders', COUNTER, async id => ({ body: { ...await picked(id), ...await work(id), mechanicId: await id(the.member), appointmentId: await id(the.pastAppointment) } })),
  route('GET /orders/:id', ON_THE_ORDER, async id => ({ ids: [await id(the.order)] })),
  route('PUT /orders/:id', ON_THE_ORDER, async id => ({ ids: [await id(the.order)], body: { ...await work(id), version } })),
  route('POST /orders/:id/status', ON_THE_ORDER, async id => ({ ids: [await id(the.order)], body: { status: 'delivered' } })),
  route('PUT /orders/:id/mechanic', ADMIN, async id => ({ ids: [await id(the.order)], body: { mechanicId: await id(the.member) } })),
  route('POST /media', ON_THE_ORDER, async id => ({ body: { orderId: await id(the.order), file: 'pdf' } })),
  route('POST /media', ADMINS, () => ({ body: { kind: 'logo', file: 'png' } })),
  route('GET /media/:id', ON_THE_ORDER, async id => ({ ids: [await id(the.receipt)] })),
  route('GET /media/:id', STAFF, async id => ({ ids: [await id(the.signature)] })),
  route('DELETE /workshop/branding/logo', ADMINS),

  route('GET /inventory', ofAnyWorkshop(STAFF)),
  route('GET /inventory/:id', STAFF, async id => ({ ids: [await id(the.item)] })),
  route('POST /inventory', STOREROOM, async id => ({ body: { ...item, supplierId: await id(the.supplier) } })),
  route('PUT /inventory/:id', STOREROOM, async id => ({ ids: [await id(the.item)], body: { ...item, supplierId: await id(the.supplier), version } })),
  route('DELETE /inventory/:id', STOREROOM, async id => ({ ids: [await id(the.item)] })),
  route('POST /inventory/import/preview', ofAnyWorkshop(STOREROOM), () => ({ body: { rows: [item] } })),
  route('POST /inventory/import', ofAnyWorkshop(STOREROOM), () => ({ body: { rows: [{ ...item, supplier: 'La Corona' }] } })),
  route('GET /suppliers', ofAnyWorkshop(STAFF)),
  route('GET /suppliers/:id', STAFF, async id => ({ ids: [await id(the.supplier)] })),
  route('POST /suppliers', ofAnyWorkshop(STOREROOM), () => ({ body: { name: 'La Corona' } })),
  route('PUT /suppliers/:id', STOREROOM, async id => ({ ids: [await id(the.supplier)], body: { name: 'La Corona', version } })),
  route('DELETE /suppliers/:id', STOREROOM, async id => ({ ids: [await id(the.supplier)] })),

  route('GET /team', ADMINS),
  route('POST /team/invites', ADMINS),
  route('GET /team/:id', ADMIN, async id => ({ ids: [await id(the.member)] })),
  route('PUT /team/:id/permissions', ADMIN, async id => ({ ids: [await id(the.member)], body: { canEditInventory: true, canSeeIncome: true, canCreateOrders: true } })),
  route('PUT /team/:id/active', ADMIN, async id => ({ ids: [await id(the.member)], body: { active: false } })),

  route('GET /motorcycles', OWNERS),
  route('POST /motorcycles', OWNERS, () => ({ body: ownBike })),
  route('GET /motorcycles/:id', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('PUT /motorcycles/:id', OWNER, async id => ({ ids: [await id(the.motorcycle)], body: { ...ownBike, version } })),
  route('DELETE /motorcycles/:id', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('POST /motorcycles/:id/mileage', OWNER, async id => ({ ids: [await id(the.motorcycle)], body: { km: 12_000 } })),
  route('POST /motorcycles/:id/mileage/undo', OWNER, async id => ({ ids: [await id(the.riddenMotorcycle)], body: { km: 11_000 } })),
  route('POST /motorcycles/:id/mileage/correction', OWNER, async id => ({ ids: [await id(the.riddenMotorcycle)], body: { mistypedKm: 11_000, currentKm: 1_100, lastOilKm: 980 } })),
  route('PUT /motorcycles/:id/intervals', OWNER, async id => ({ ids: [await id(the.motorcycle)], body: { oilIntervalKm: 2_000, oilIntervalDays: 60, inspectionIntervalDays: 365 } })),
  route('GET /motorcycles/:id/records', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('POST /motorcycles/:id/records', OWNER, async id => ({ ids: [await id(the.motorcycle)], body: service })),
  route('GET /motorcycles/:id/records/:id', OWNER, async id => ({ ids: [await id(the.motorcycle), await id(the.record)] })),
  route('PUT /motorcycles/:id/records/:id', OWNER, async id => ({ ids: [await id(the.motorcycle), await id(the.record)], body: { ...service, version } })),
  route('DELETE /motorcycles/:id/records/:id', OWNER, async id => ({ ids: [await id(the.motorcycle), await id(the.record)] })),
  route('POST /motorcycles/:id/link-code', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('GET /motorcycles/:id/workshops', OWNER, async id => ({ ids: [await id(the.motorcycle)] })),
  route('DELETE /motorcycles/:id/workshops/:id', OWNER, async id => ({ ids: [await id(the.linkedMotorcycle), await id(the.workshop)] })),
  route('GET /advisor', OWNERS),
  route('POST /advisor', OWNER, async id => ({ body: { message: 'No prende', motorcycleId: await id(the.motorcycle) } })),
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
