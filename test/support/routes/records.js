import { toByteArray } from 'base64-js';
import { ONE_PIXEL_PNG } from '../../fakes/pictures';
import {
  accountFields,
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newMotorcycle,
  newOrder,
  newOwner,
  stranger,
} from '../builders';
import { linkByCode, newLinkCode, newLuz } from '../customers';

/** Words put into records, which only those named may ever read. */
export const SECRETS = {
  workshop: 'OnlyTheWorkshop',
  owner: 'OnlyTheOwner',
  both: 'OnlyTheTwoSides',
};

/** A time on the test clock's day. */
export const at = time => `2027-02-02T${time}:00-05:00`;

export function formOf({ file, ...fields }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  const bytes = file === 'png' ? toByteArray(ONE_PIXEL_PNG) : '%PDF-1.4\n%%EOF';
  form.append('file', new Blob([bytes]), 'file');
  return form;
}

const EVERY_PERMISSION = {
  canEditInventory: true,
  canSeeIncome: true,
  canCreateOrders: true,
};

const actors = {
  stranger: [['server'], stranger],
  owner: [['server'], newOwner],
  otherOwner: [['server'], newOwner],
  admin: [['server'], newAdmin],
  otherAdmin: [['server'], newAdmin],
  /** Has no permission, and is assigned the order. */
  mechanic: [['admin'], newMechanic],
  stockKeeper: [
    ['admin'],
    admin => newMechanic(admin, { canEditInventory: true }),
  ],
  bookkeeper: [['admin'], admin => newMechanic(admin, { canSeeIncome: true })],
  receptionist: [
    ['admin'],
    admin => newMechanic(admin, { canCreateOrders: true }),
  ],
  deactivated: [
    ['admin'],
    async admin => {
      const mechanic = await newMechanic(admin, EVERY_PERMISSION);
      await admin.put(`/team/${mechanic.user.id}/active`, { active: false });
      return mechanic;
    },
  ],
};

export const EVERYONE = Object.keys(actors);

function request(time) {
  return [
    ['owner', 'workshop', 'motorcycle'],
    (owner, workshop, motorcycle) =>
      owner.post('/appointments', {
        workshopId: workshop.id,
        motorcycleId: motorcycle.id,
        start: at(time),
        reason: SECRETS.both,
      }),
  ];
}

/** Everything a route can be tried on: what it needs first, and how to make it. */
export const RECIPES = {
  ...actors,
  newEmail: [[], () => accountFields().email],
  loginEmail: [['otherOwner'], ({ user }) => user.email],
  refreshToken: [
    ['server'],
    async server => (await newOwner(server)).signedIn.refreshToken,
  ],
  invite: [['admin'], async admin => (await admin.post('/team/invites')).code],
  member: [['mechanic'], ({ user }) => user],
  workshop: [['admin'], admin => admin.workshop],

  motorcycle: [['owner'], owner => newMotorcycle(owner, { plate: 'KDT40F' })],
  riddenMotorcycle: [
    ['owner', 'motorcycle'],
    (owner, { id }) => owner.post(`/motorcycles/${id}/mileage`, { km: 11_000 }),
  ],
  record: [
    ['owner', 'motorcycle'],
    (owner, { id }) =>
      owner.post(`/motorcycles/${id}/records`, {
        date: '2027-01-04',
        km: 9_800,
        type: 'oil',
        notes: SECRETS.owner,
      }),
  ],
  chat: [
    ['owner'],
    owner => owner.post('/advisor', { message: SECRETS.owner }),
  ],
  linkCode: [['owner', 'motorcycle'], newLinkCode],
  claim: [
    ['admin', 'linkCode'],
    async (admin, code) =>
      (await admin.post('/link-codes/redeem', { code })).claim,
  ],

  customer: [
    ['admin'],
    admin => newCustomer(admin, { name: SECRETS.workshop }),
  ],
  secondCustomer: [
    ['admin'],
    admin => newLuz(admin, { phone: accountFields().phone }),
  ],
  fleetMotorcycle: [['customer'], customer => customer.motorcycles[0]],
  linkedFleetMotorcycle: [
    ['admin', 'customer', 'owner', 'motorcycle'],
    linkByCode,
  ],
  linkedMotorcycle: [
    ['motorcycle', 'linkedFleetMotorcycle'],
    motorcycle => motorcycle,
  ],

  request: request('14:00'),
  secondRequest: request('14:30'),
  thirdRequest: request('15:00'),
  proposal: [
    ['admin', 'secondRequest'],
    (admin, { id }) =>
      admin.post(`/appointments/${id}/reschedule`, { start: at('16:00') }),
  ],
  /** Confirmed for an owner who shares the second customer's phone. */
  unfiled: [
    ['admin', 'thirdRequest', 'secondCustomer'],
    (admin, { id }) => admin.post(`/appointments/${id}/confirm`),
  ],
  pastAppointment: [
    ['server', 'admin', 'customer'],
    async (server, admin, customer) => {
      const present = server.now;
      server.now = new Date(at('07:00'));
      const booked = await admin.post('/agenda', {
        customerId: customer.id,
        start: at('09:00'),
        reason: 'Frenos',
      });
      server.now = present;
      return booked;
    },
  ],
  inquiry: [
    ['owner', 'workshop'],
    (owner, { id }) =>
      owner.post('/inquiries', { workshopId: id, message: SECRETS.both }),
  ],

  supplier: [
    ['admin'],
    admin => admin.post('/suppliers', { name: SECRETS.workshop }),
  ],
  item: [['admin'], admin => newItem(admin, { name: SECRETS.workshop })],
  order: [
    ['admin', 'customer', 'member'],
    (admin, customer, { id }) => newOrder(admin, customer, { mechanicId: id }),
  ],
  receipt: [
    ['admin', 'order'],
    async (admin, { id }) =>
      (await admin.post('/media', formOf({ orderId: id, file: 'pdf' }))).key,
  ],
  signature: [
    ['admin'],
    async admin =>
      (await admin.post('/media', formOf({ kind: 'signature', file: 'png' })))
        .key,
  ],
};
