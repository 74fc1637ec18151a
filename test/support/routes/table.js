import { accountFields, PASSWORD, WORKSHOP } from '../builders';
import { at, EVERYONE } from './records';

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

const account = accountFields({ email: '<newEmail>' });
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
const work = {
  kmIn: 12_000,
  complaint: 'No prende',
  lines: [
    {
      kind: 'part',
      itemId: '<item>',
      description: 'Aceite',
      qty: 1,
      unitPrice: 32_000,
    },
  ],
};
const picked = { customerId: '<customer>', motorcycleId: '<fleetMotorcycle>' };
const visit = { start: at('17:00'), reason: 'Frenos' };
const toWorkshop = { workshopId: '<workshop>', motorcycleId: '<motorcycle>' };
const FLEET = '/customers/<customer>/motorcycles';

// prettier-ignore
const ROWS = [
  ['GET /health', EVERYONE],
  ['POST /auth/register', EVERYONE, { ...account, role: 'owner' }],
  ['POST /auth/invite/accept', EVERYONE, { ...account, code: '<invite>' }],
  ['POST /auth/login', EVERYONE, { email: '<loginEmail>', password: PASSWORD }],
  ['POST /auth/refresh', EVERYONE, { refreshToken: '<refreshToken>' }],
  ['POST /auth/logout', EVERYONE, { refreshToken: '<refreshToken>' }],
  ['GET /me', SIGNED_IN],
  ['PUT /me', SIGNED_IN, { ...person, email: '<newEmail>' }],
  ['POST /me/password', SIGNED_IN, { password: PASSWORD, newPassword: PASSWORD }],
  ['DELETE /me', SIGNED_IN, { password: PASSWORD }],

  ['GET /workshop', ofAnyWorkshop(STAFF)],
  ['PUT /workshop', ADMINS, WORKSHOP],
  ['PUT /workshop/closures', ADMINS, { opensOnHolidays: true, closedDates: [{ from: '2027-12-24', to: '2027-12-31', note: 'Vacaciones' }] }],
  ['GET /workshop/stranded', ADMINS],
  ['GET /workshops?lat=6.2&lon=-75.5', SIGNED_IN],
  ['GET /geocode?q=medellin', SIGNED_IN],
  ['GET /workshops/<workshop>', SIGNED_IN],
  ['GET /workshops/<workshop>/days', SIGNED_IN],
  ['GET /workshops/<workshop>/slots?date=2027-02-03', SIGNED_IN],

  ['GET /customers', ofAnyWorkshop(COUNTER)],
  ['GET /customers?q=only', ofAnyWorkshop(COUNTER)],
  ['GET /customers/changes', ofAnyWorkshop(COUNTER)],
  ['POST /customers', ofAnyWorkshop(COUNTER), { ...person, motorcycles: [bike] }],
  ['POST /customers', COUNTER, { ...person, motorcycles: [{ ...bike, plate: 'KDT40F', claimId: '<claim>' }] }],
  ['GET /customers/<customer>', COUNTER],
  ['GET /customers/<customer>/consent', COUNTER],
  ['PUT /customers/<customer>', COUNTER, { ...person, version }],
  ['POST /customers/<customer>/merge', ADMIN, { duplicateId: '<secondCustomer>' }],
  ['DELETE /customers/<customer>', ADMIN],
  [`POST ${FLEET}`, COUNTER, bike],
  [`PUT ${FLEET}/<fleetMotorcycle>`, COUNTER, { ...bike, version }],
  [`DELETE ${FLEET}/<fleetMotorcycle>`, COUNTER],
  [`POST ${FLEET}/<fleetMotorcycle>/transfer`, COUNTER, { toCustomerId: '<secondCustomer>' }],
  [`PUT ${FLEET}/<fleetMotorcycle>/tag`, COUNTER, { nfcTagId: '04A2249B5C6180' }],
  [`DELETE ${FLEET}/<fleetMotorcycle>/tag`, COUNTER],
  [`POST ${FLEET}/<fleetMotorcycle>/link`, COUNTER, { claimId: '<claim>' }],
  [`DELETE ${FLEET}/<linkedFleetMotorcycle>/link`, COUNTER],
  ['POST /link-codes/redeem', ofAnyWorkshop(COUNTER), { code: '<linkCode>' }],

  ['GET /appointments', [...OWNERS, ...ADMINS]],
  ['GET /appointments?customerId=<customer>', ADMINS],
  ['GET /appointments/<request>', BOTH_SIDES],
  ['POST /appointments', OWNER, { ...toWorkshop, ...visit }],
  ['GET /agenda?from=2027-02-01', ADMINS],
  ['POST /agenda', ADMIN, { ...picked, ...visit }],
  ['POST /appointments/<request>/confirm', ADMIN],
  ['POST /appointments/<request>/decline', ADMIN, { reason: 'Sin cupo' }],
  ['POST /appointments/<request>/reschedule', ADMIN, { start: at('17:00') }],
  ['POST /appointments/<request>/cancel', BOTH_SIDES, { reason: 'No puedo' }],
  ['POST /appointments/<proposal>/withdraw', ADMIN, { start: at('16:00') }],
  ['POST /appointments/<proposal>/accept', OWNER, { start: at('16:00') }],
  ['POST /appointments/<proposal>/turn-down', OWNER, { start: at('16:00') }],
  ['POST /appointments/<pastAppointment>/done', ADMIN],
  ['POST /appointments/<pastAppointment>/no-show', ADMIN],
  ['POST /appointments/<unfiled>/file', ADMIN, { customerId: '<secondCustomer>' }],

  ['GET /activity?after=0', [...OWNERS, ...ADMINS]],
  ['GET /inquiries', [...OWNERS, ...ADMINS]],
  ['POST /inquiries', OWNER, { ...toWorkshop, message: 'Hola' }],
  ['GET /inquiries/<inquiry>', BOTH_SIDES],
  ['POST /inquiries/<inquiry>/messages', BOTH_SIDES, { text: 'Hola' }],
  ['POST /inquiries/<inquiry>/appointments', ADMIN, visit],
  ['POST /inquiries/<inquiry>/read', BOTH_SIDES, { count: 1 }],

  ['GET /dashboard', ofAnyWorkshop(STAFF)],
  ['GET /orders', ofAnyWorkshop(STAFF)],
  ['GET /orders?customerId=<customer>', ofAnyWorkshop(STAFF)],
  ['POST /orders', COUNTER, { ...picked, ...work, mechanicId: '<member>', appointmentId: '<pastAppointment>' }],
  ['GET /orders/<order>', ON_THE_ORDER],
  ['PUT /orders/<order>', ON_THE_ORDER, { ...work, version }],
  ['POST /orders/<order>/status', ON_THE_ORDER, { status: 'delivered' }],
  ['PUT /orders/<order>/mechanic', ADMIN, { mechanicId: '<member>' }],
  ['POST /media', ON_THE_ORDER, { orderId: '<order>', file: 'pdf' }],
  ['POST /media', ADMINS, { kind: 'logo', file: 'png' }],
  ['GET /media/<receipt>', ON_THE_ORDER],
  ['GET /media/<signature>', STAFF],
  ['DELETE /workshop/branding/logo', ADMINS],

  ['GET /inventory', ofAnyWorkshop(STAFF)],
  ['GET /inventory/<item>', STAFF],
  ['POST /inventory', STOREROOM, { ...item, supplierId: '<supplier>' }],
  ['PUT /inventory/<item>', STOREROOM, { ...item, supplierId: '<supplier>', version }],
  ['DELETE /inventory/<item>', STOREROOM],
  ['POST /inventory/import/preview', ofAnyWorkshop(STOREROOM), { rows: [item] }],
  ['POST /inventory/import', ofAnyWorkshop(STOREROOM), { rows: [{ ...item, supplier: 'La Corona' }] }],
  ['GET /suppliers', ofAnyWorkshop(STAFF)],
  ['GET /suppliers/<supplier>', STAFF],
  ['POST /suppliers', ofAnyWorkshop(STOREROOM), { name: 'La Corona' }],
  ['PUT /suppliers/<supplier>', STOREROOM, { name: 'La Corona', version }],
  ['DELETE /suppliers/<supplier>', STOREROOM],

  ['GET /team', ADMINS],
  ['POST /team/invites', ADMINS],
  ['GET /team/<member>', ADMIN],
  ['PUT /team/<member>/permissions', ADMIN, { canEditInventory: true, canSeeIncome: true, canCreateOrders: true }],
  ['PUT /team/<member>/active', ADMIN, { active: false }],

  ['GET /motorcycles', OWNERS],
  ['POST /motorcycles', OWNERS, ownBike],
  ['GET /motorcycles/<motorcycle>', OWNER],
  ['PUT /motorcycles/<motorcycle>', OWNER, { ...ownBike, version }],
  ['DELETE /motorcycles/<motorcycle>', OWNER],
  ['POST /motorcycles/<motorcycle>/mileage', OWNER, { km: 12_000 }],
  ['POST /motorcycles/<riddenMotorcycle>/mileage/undo', OWNER, { km: 11_000 }],
  ['POST /motorcycles/<riddenMotorcycle>/mileage/correction', OWNER, { mistypedKm: 11_000, currentKm: 1_100, lastOilKm: 980 }],
  ['PUT /motorcycles/<motorcycle>/intervals', OWNER, { oilIntervalKm: 2_000, oilIntervalDays: 60, inspectionIntervalDays: 365 }],
  ['GET /motorcycles/<motorcycle>/records', OWNER],
  ['POST /motorcycles/<motorcycle>/records', OWNER, service],
  ['GET /motorcycles/<motorcycle>/records/<record>', OWNER],
  ['PUT /motorcycles/<motorcycle>/records/<record>', OWNER, { ...service, version }],
  ['DELETE /motorcycles/<motorcycle>/records/<record>', OWNER],
  ['POST /motorcycles/<motorcycle>/link-code', OWNER],
  ['GET /motorcycles/<motorcycle>/workshops', OWNER],
  ['DELETE /motorcycles/<linkedMotorcycle>/workshops/<workshop>', OWNER],
  ['GET /advisor', OWNERS],
  ['POST /advisor', OWNER, { message: 'No prende', motorcycleId: '<motorcycle>' }],
];

/**
 * A valid request to every route, and exactly who gets it through. `<name>`
 * stands for one of the records in `RECIPES`.
 */
export const ROUTE_TABLE = ROWS.map(([request, admitted, body]) => {
  const [method, path] = request.split(' ');
  return { method, path, admitted, body };
});

/** The server's OpenAPI operations, each with the rows of the table that call it. */
export function operationsOf(app) {
  return Object.entries(app.swagger().paths).flatMap(([pattern, byMethod]) => {
    const shape = new RegExp(
      `^${pattern.replace(/{\w+}/g, '(<\\w+>|logo)')}(\\?|$)`,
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
