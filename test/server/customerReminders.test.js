import {
  bookAtCounter,
  decide,
  newRequest,
  newRider,
  today,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer, newMechanic } from '../support/builders';
import { setUpServer } from '../support/testServer';
const server = setUpServer();

const NINE = wednesday('09:00');

let admin, customer, appointment;

beforeEach(async () => {
  admin = await newAdmin(server);
  customer = await newCustomer(admin);
  appointment = await bookAtCounter(admin, customer, NINE);
});

const expectedBy = async actor =>
  (await actor.get('/appointments?confirmedOn=2027-02-03')).items;

const moveToTen = () =>
  decide(admin, appointment, 'reschedule', {
    start: wednesday('10:00'),
    agreed: true,
  });

test("a day's list holds its confirmed appointments only, soonest first", async () => {
  await bookAtCounter(admin, customer, wednesday('08:00'));
  await bookAtCounter(admin, customer, today('17:00'));
  await newRequest(await newRider(server), admin, wednesday('11:00'));

  expect(await expectedBy(admin)).toMatchObject([
    { start: wednesday('08:00') },
    { start: NINE },
  ]);
});

test('a colleague sees who was written to', async () => {
  const colleague = await newMechanic(admin, { canManageAppointments: true });

  await decide(admin, appointment, 'reminded', { start: NINE });

  expect(await expectedBy(colleague)).toMatchObject([{ isReminded: true }]);
});

test('an appointment that moves needs a new reminder', async () => {
  await decide(admin, appointment, 'reminded', { start: NINE });

  expect((await moveToTen()).isReminded).toBe(false);
});

test('a reminder of a time that has since changed does not count', async () => {
  await moveToTen();

  expect(
    (await decide(admin, appointment, 'reminded', { start: NINE })).isReminded,
  ).toBe(false);
});
