import {
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  noticeKindsOf,
  tryDeciding,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer } from '../support/builders';
import { linkByCode } from '../support/customers';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const OF_CAMILA = /Camila|3115550199|HJK21E|Cambio de aceite|llantas/;
let admin, rider, request;

const inquire = (owner, { workshop }) =>
  owner.post('/inquiries', {
    workshopId: workshop.id,
    motorcycleId: owner.motorcycle.id,
    message: '¿Tienen llantas?',
  });

async function linkedByCode() {
  const { plate, brand, model } = rider.motorcycle;
  const customer = await newCustomer(admin, {
    motorcycles: [{ plate, brand, model }],
  });
  await linkByCode(admin, customer, rider, rider.motorcycle);
  return customer.id;
}

async function filedByBookingThenUnlinked() {
  const { customerId } = await newConfirmed(rider, admin, wednesday('11:00'));
  await rider.delete(
    `/motorcycles/${rider.motorcycle.id}/workshops/${admin.workshop.id}`,
  );
  return customerId;
}

describe.each([
  ['linked by a code', linkedByCode],
  ['filed by a booking and since unlinked', filedByBookingThenUnlinked],
])('once a rider %s is erased', (_, addToBook) => {
  let elsewhere;

  beforeAll(async () => {
    [admin, elsewhere, rider] = await Promise.all([
      newAdmin(server),
      newAdmin(server),
      newRider(server),
    ]);
    const customerId = await addToBook();
    request = await newRequest(rider, admin, wednesday('09:00'));
    await inquire(rider, admin);
    await inquire(rider, elsewhere);
    await (
      await newOtherRider(server)
    ).post('/inquiries', {
      workshopId: admin.workshop.id,
      message: '¿Abren hoy?',
    });
    await admin.delete(`/customers/${customerId}`);
  });

  test.each([
    '/appointments',
    '/agenda?from=2027-02-01',
    '/inquiries',
    '/activity?after=0',
    '/dashboard',
    '/customers/changes',
  ])('%s shows nothing of them', async path => {
    expect(JSON.stringify(await admin.get(path))).not.toMatch(OF_CAMILA);
  });

  test('their request can no longer be accepted', async () => {
    expect(await tryDeciding(admin, request, 'confirm')).toEqual([
      409,
      'appointmentChanged',
    ]);
  });

  test('they are told that it is cancelled', async () => {
    expect(await noticeKindsOf(rider)).toContain('appointmentCancelled');
  });

  test("another rider's inquiry stays", async () => {
    expect((await admin.get('/inquiries')).items).toMatchObject([
      { message: '¿Abren hoy?' },
    ]);
  });

  test('their inquiry to another workshop stays', async () => {
    expect((await elsewhere.get('/inquiries')).items).toHaveLength(1);
  });
});
