import {
  decide,
  newConfirmed,
  newRequest,
  newRider,
  noticeKindsOf,
  reread,
  today,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer, PASSWORD } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
});

const leave = () => rider.delete('/me', { password: PASSWORD });

test('the workshop is told which customer cancelled by deleting their account', async () => {
  await newConfirmed(rider, admin, wednesday('09:00'));
  await leave();
  const { notices } = await admin.get('/activity?after=0');
  expect(notices.at(-1)).toMatchObject({
    kind: 'appointmentCancelled',
    from: 'Camila Torres',
  });
});

test('a request that was never confirmed keeps nothing of a deleted account', async () => {
  const request = await newRequest(rider, admin, wednesday('09:00'));
  await leave();
  expect(await reread(admin, request)).toMatchObject({
    person: null,
    motorcycle: null,
    reason: '',
  });
});

test("an erased customer's appointment does not fall back on their own garage", async () => {
  const { plate, brand, model } = rider.motorcycle;
  await newCustomer(admin, { motorcycles: [{ plate, brand, model }] });
  const appointment = await newConfirmed(rider, admin, wednesday('09:00'));
  const filedAlone = await decide(admin, appointment, 'file', {
    changedHands: false,
  });
  await admin.delete(`/customers/${filedAlone.customerId}`);
  expect((await reread(admin, appointment)).motorcycle).toBeNull();
});

describe('an expired request of a deleted account', () => {
  beforeEach(async () => {
    await newRequest(rider, admin, today('14:00'));
    server.now = new Date(today('14:10'));
    await leave();
  });

  test('leaves the inbox', async () => {
    expect((await admin.get('/appointments?view=expired')).items).toEqual([]);
  });

  test('raises no further notification', async () => {
    expect(await noticeKindsOf(admin)).toEqual(['appointmentRequested']);
  });
});
