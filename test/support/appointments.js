import { WEEK, bogotaDay, bogotaInstant, plusDays } from '@guaya/domain';
import { newAdmin, newMotorcycle, newOwner } from './builders';

const DAY_AFTER_TOMORROW = plusDays(bogotaDay(new Date()), 2);

/** An owner with one motorcycle: Camila Torres and HJK21E. */
export async function newRider(server, fields, motorcycleFields) {
  const owner = await newOwner(server, fields);
  // Fresh oil, so that no care reminder joins the notifications under test.
  const lastOilDate = bogotaDay(server.now ?? new Date());
  return Object.assign(owner, {
    motorcycle: await newMotorcycle(owner, {
      lastOilDate,
      ...motorcycleFields,
    }),
  });
}

/** A second one, who shares neither phone nor plate with the first. */
export function newOtherRider(server) {
  return newRider(
    server,
    { name: 'Yeison Rodríguez', phone: '312 555 0177' },
    { plate: 'WQP77G' },
  );
}

export function requestFields(rider, admin, start, fields) {
  return {
    workshopId: admin.workshop.id,
    motorcycleId: rider.motorcycle.id,
    start,
    reason: 'Cambio de aceite',
    ...fields,
  };
}

export function newRequest(rider, admin, start, fields) {
  return rider.post(
    '/appointments',
    requestFields(rider, admin, start, fields),
  );
}

export function decide(actor, appointment, decision, body) {
  return actor.post(`/appointments/${appointment.id}/${decision}`, body);
}

/** The status and error code that a decision is answered with. */
export async function tryDeciding(actor, appointment, decision, body) {
  const path = `/appointments/${appointment.id}/${decision}`;
  const reply = await actor.try('POST', path, body);
  return [reply.status, reply.body.code];
}

export function reread(actor, appointment) {
  return actor.get(`/appointments/${appointment.id}`);
}

export async function newConfirmed(rider, admin, start, fields) {
  const request = await newRequest(rider, admin, start, fields);
  return decide(admin, request, 'confirm');
}

export function counterFields(customer, start) {
  return {
    customerId: customer.id,
    motorcycleId: customer.motorcycles[0]?.id,
    start,
    reason: 'Le suena la cadena',
  };
}

export function bookAtCounter(admin, customer, start) {
  return admin.post('/agenda', counterFields(customer, start));
}

export async function noticeKindsOf(actor) {
  const { notices } = await actor.get('/activity?after=0');
  return notices.map(({ kind }) => kind);
}

/** On the test server's clock, today is Tuesday 2 February 2027. */
export function today(time) {
  return bogotaInstant('2027-02-02', time);
}

export function wednesday(time) {
  return bogotaInstant('2027-02-03', time);
}

/** For tests on the real clock: no day or hour finds this workshop shut. */
export async function newAlwaysOpen(server, fields) {
  const allDay = [{ from: '00:00', to: '24:00' }];
  const admin = await newAdmin(server, {
    hours: Object.fromEntries(WEEK.map(day => [day, allDay])),
    ...fields,
  });
  await admin.put('/workshop/closures', {
    opensOnHolidays: true,
    closedDates: [],
  });
  return admin;
}

/** On the real clock. Two days leave room for a test that runs across midnight. */
export function inTwoDays(time) {
  return bogotaInstant(DAY_AFTER_TOMORROW, time);
}

export async function lastNoticeOf(actor) {
  return (await actor.get('/activity?after=0')).notices.at(-1);
}

/** Closes the workshop on the day of an instant, or from that day to another. */
export function closeOn(admin, instant, to = bogotaDay(instant)) {
  return admin.put('/workshop/closures', {
    closedDates: [{ from: bogotaDay(instant), to }],
  });
}

/** What `actor` is offered on the day of an instant, as `HH:mm`. */
export async function freeTimesFor(actor, admin, instant) {
  const { items } = await actor.get(`/workshops/${admin.workshop.id}/days`);
  return items.find(({ day }) => day === bogotaDay(instant)).freeTimes;
}

/** The status and error code that a request is answered with. */
export async function tryRequest(rider, admin, start, fields) {
  const reply = await rider.try(
    'POST',
    '/appointments',
    requestFields(rider, admin, start, fields),
  );
  return [reply.status, reply.body.code];
}

export async function strandedOf(admin) {
  return (await admin.get('/workshop/stranded')).items;
}
