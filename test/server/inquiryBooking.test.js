import { randomUUID } from 'node:crypto';
import {
  decide,
  newConfirmed,
  newOtherRider,
  newRider,
  noticeKindsOf,
  reread,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const VISIT = { start: wednesday('09:00'), reason: 'Kit de arrastre' };
let admin, rider, path;

async function ask(fields) {
  const { id } = await rider.post('/inquiries', {
    workshopId: admin.workshop.id,
    message: '¿Tienen kit de arrastre?',
    ...fields,
  });
  return `/inquiries/${id}/appointments`;
}

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
  path = await ask({ motorcycleId: rider.motorcycle.id });
});

describe('an appointment booked from an inquiry', () => {
  test("is confirmed in the owner's app", async () => {
    expect(await reread(rider, await admin.post(path, VISIT))).toMatchObject({
      ...VISIT,
      status: 'confirmed',
      motorcycleId: rider.motorcycle.id,
    });
  });

  test('is announced once, however often it is sent', async () => {
    const booking = { ...VISIT, id: randomUUID() };
    await Promise.all([admin.post(path, booking), admin.post(path, booking)]);
    expect(await noticeKindsOf(rider)).toEqual(['appointmentConfirmed']);
  });

  test('files the owner and their motorcycle', async () => {
    const { customerId } = await admin.post(path, VISIT);
    expect(await admin.get(`/customers/${customerId}`)).toMatchObject({
      name: 'Camila Torres',
      motorcycles: [{ plate: 'HJK21E' }],
    });
  });

  test('files no motorcycle that the inquiry did not name', async () => {
    const { customerId } = await admin.post(await ask(), VISIT);
    const customer = await admin.get(`/customers/${customerId}`);
    expect(customer.motorcycles).toEqual([]);
  });

  test('does not file a returning owner twice', async () => {
    const { customerId } = await newConfirmed(rider, admin, wednesday('15:00'));
    expect(await admin.post(path, VISIT)).toMatchObject({ customerId });
  });

  test('only asks about a customer with the same phone', async () => {
    const { id } = await newCustomer(admin, { phone: rider.user.phone });
    expect(await admin.post(path, VISIT)).toMatchObject({
      customerId: null,
      lookalikes: [{ id }],
    });
  });

  test('does not link a motorcycle that its owner has since unlinked', async () => {
    const links = `/motorcycles/${rider.motorcycle.id}/workshops`;
    const { customerId } = await admin.post(path, VISIT);
    await rider.delete(`${links}/${admin.workshop.id}`);
    const again = await admin.post(path, {
      ...VISIT,
      start: wednesday('15:00'),
    });
    await decide(admin, again, 'file', { customerId });
    expect((await rider.get(links)).items).toEqual([]);
  });

  test('cannot take a confirmed slot', async () => {
    await newConfirmed(await newOtherRider(server), admin, VISIT.start);
    expect(await admin.try('POST', path, VISIT)).toMatchObject({
      status: 409,
      body: { code: 'slotTaken' },
    });
  });
});
