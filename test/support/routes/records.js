import { randomUUID } from 'node:crypto';
import {
  accountFields,
  newCustomer,
  newItem,
  newMotorcycle,
  newOrder,
  newOwner,
} from '../builders';
import { linkByCode, newLinkCode, newLuz } from '../customers';
import { at, formOf, SECRETS } from './values';

// Everything that a route can be tried on. A `World` calls each at most once.

export const newEmail = () => accountFields().email;

export const loginEmail = async world =>
  (await world.actor('otherOwner')).user.email;

export const refreshToken = async world =>
  (await newOwner(world.server)).signedIn.refreshToken;

export const formerEmail = async world =>
  (await world.actor('deactivated')).user.email;

export const openInvite = world => world.post('admin', '/team/invites');

export const invite = async world => (await world.get(openInvite)).code;

export const member = async world => (await world.actor('mechanic')).user;

export const workshop = async world => (await world.actor('admin')).workshop;

export const motorcycle = async world =>
  newMotorcycle(await world.actor('owner'), { plate: 'KDT40F' });

export const riddenMotorcycle = async world =>
  world.post('owner', `/motorcycles/${await world.id(motorcycle)}/mileage`, {
    km: 11_000,
  });

export const record = async world =>
  world.post('owner', `/motorcycles/${await world.id(motorcycle)}/records`, {
    date: '2027-01-04',
    km: 9_800,
    type: 'oil',
    notes: SECRETS.owner,
  });

export const chat = world =>
  world.post('owner', '/advisor', { message: SECRETS.owner });

export const linkCode = async world =>
  newLinkCode(await world.actor('owner'), await world.get(motorcycle));

export async function claim(world) {
  const code = await world.get(linkCode);
  return (await world.post('admin', '/link-codes/redeem', { code })).claim;
}

export const customer = async world =>
  newCustomer(await world.actor('admin'), { name: SECRETS.workshop });

export const secondCustomer = async world =>
  newLuz(await world.actor('admin'), { phone: accountFields().phone });

export const fleetMotorcycle = async world =>
  (await world.get(customer)).motorcycles[0];

export const linkedFleetMotorcycle = async world =>
  linkByCode(
    await world.actor('admin'),
    await world.get(customer),
    await world.actor('owner'),
    await world.get(motorcycle),
  );

export async function linkedMotorcycle(world) {
  await world.get(linkedFleetMotorcycle);
  return world.get(motorcycle);
}

async function requestAt(world, time) {
  return world.post('owner', '/appointments', {
    workshopId: await world.id(workshop),
    motorcycleId: await world.id(motorcycle),
    start: at(time),
    reason: SECRETS.both,
  });
}

export const request = world => requestAt(world, '14:00');

export async function proposal(world) {
  const { id } = await requestAt(world, '14:30');
  return world.post('admin', `/appointments/${id}/reschedule`, {
    start: at('16:00'),
  });
}

/** Confirmed for an owner who shares the second customer's phone. */
export async function unfiled(world) {
  await world.get(secondCustomer);
  const { id } = await requestAt(world, '15:00');
  return world.post('admin', `/appointments/${id}/confirm`);
}

export async function pastAppointment(world) {
  const customerId = await world.id(customer);
  const present = world.server.now;
  world.server.now = new Date(at('07:00'));
  const booked = await world.post('admin', '/agenda', {
    customerId,
    start: at('09:00'),
    reason: 'Frenos',
  });
  world.server.now = present;
  return booked;
}

export const doneAppointment = async world =>
  world.post('admin', `/appointments/${await world.id(pastAppointment)}/done`);

export const blockedHours = world =>
  world.post('admin', '/agenda/blocks', {
    day: '2027-02-05',
    from: '09:00',
    to: '10:00',
    note: SECRETS.workshop,
  });

export const inquiry = async world =>
  world.post('owner', '/inquiries', {
    workshopId: await world.id(workshop),
    message: SECRETS.both,
  });

export const inquirer = async world => (await world.get(inquiry)).ownerUserId;

export const savedReply = async world =>
  (await world.actor('admin')).put(`/saved-replies/${randomUUID()}`, {
    text: SECRETS.workshop,
  });

export const supplier = world =>
  world.post('admin', '/suppliers', { name: SECRETS.workshop });

export const item = async world =>
  newItem(await world.actor('admin'), { name: SECRETS.workshop });

export const order = async world =>
  newOrder(await world.actor('admin'), await world.get(customer), {
    mechanicId: await world.id(member),
  });

export async function receipt(world) {
  const form = formOf({ orderId: await world.id(order), file: 'pdf' });
  return (await world.post('admin', '/media', form)).key;
}

export async function signature(world) {
  const form = formOf({ kind: 'signature', file: 'png' });
  return (await world.post('admin', '/media', form)).key;
}
