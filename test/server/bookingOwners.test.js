import {
  bookAtCounter,
  newConfirmed,
  newRequest,
  newRider,
  noticeKindsOf,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer } from '../support/builders';
import { linkByCode } from '../support/customers';
import { setUpServer } from '../support/testServer';
const server = setUpServer();

const FOUR = wednesday('16:00');
const VISIT = { start: FOUR, reason: 'Frenos' };

let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([
    newAdmin(server),
    newRider(server, {}, { plate: 'KDT40F' }),
  ]);
});

const appointmentsOf = async actor => (await actor.get('/appointments')).items;

async function bookFromNewInquiry(visit) {
  const { id } = await rider.post('/inquiries', {
    workshopId: admin.workshop.id,
    message: '¿Me atienden?',
  });
  return admin.post(`/inquiries/${id}/appointments`, visit);
}

async function newLinkedCustomer() {
  const customer = await newCustomer(admin);
  await linkByCode(admin, customer, rider, rider.motorcycle);
  return customer;
}

describe('booking an owner at the time that they asked for', () => {
  let request;

  beforeEach(async () => {
    request = await newRequest(rider, admin, FOUR);
  });

  test.each([
    ['from their inquiry', () => bookFromNewInquiry(VISIT)],
    [
      'from the agenda',
      async () => bookAtCounter(admin, await newLinkedCustomer(), FOUR),
    ],
    [
      'from the agenda, known only by their plate',
      async () => bookAtCounter(admin, await newCustomer(admin), FOUR),
    ],
    [
      'from the agenda, known only by their phone',
      async () =>
        bookAtCounter(
          admin,
          await newCustomer(admin, {
            phone: rider.user.phone,
            motorcycles: [],
          }),
          FOUR,
        ),
    ],
  ])('%s confirms that request', async (_, book) => {
    await book();

    expect(await appointmentsOf(admin)).toMatchObject([
      { id: request.id, status: 'confirmed', proposedStart: null },
    ]);
  });

  test('keeps the words of both', async () => {
    expect((await bookFromNewInquiry(VISIT)).reason).toBe(
      'Cambio de aceite, Frenos',
    );
  });

  test('tells them once, however often it is sent', async () => {
    const customer = await newLinkedCustomer();

    await bookAtCounter(admin, customer, FOUR);
    await bookAtCounter(admin, customer, FOUR);

    expect(await noticeKindsOf(rider)).toEqual(['appointmentConfirmed']);
  });
});

describe('a booking that names no motorcycle', () => {
  test('reaches a linked owner', async () => {
    const { id } = await newLinkedCustomer();

    await admin.post('/agenda', { ...VISIT, customerId: id });

    expect(await appointmentsOf(rider)).toMatchObject([VISIT]);
  });

  test('does not reach an owner who has unlinked', async () => {
    const { id } = await newLinkedCustomer();
    await rider.delete(
      `/motorcycles/${rider.motorcycle.id}/workshops/${admin.workshop.id}`,
    );

    await admin.post('/agenda', { ...VISIT, customerId: id });

    expect(await appointmentsOf(rider)).toEqual([]);
  });
});

describe('an owner who was filed from an inquiry with no motorcycle', () => {
  let customerId;

  beforeEach(async () => {
    ({ customerId } = await bookFromNewInquiry({
      ...VISIT,
      start: wednesday('09:00'),
    }));
  });

  test('is the same customer when they book with a new phone', async () => {
    await rider.put('/me', { phone: '300 555 0111' });

    expect((await newConfirmed(rider, admin, FOUR)).customerId).toBe(
      customerId,
    );
  });

  test('sees what the counter books for them', async () => {
    await admin.post('/agenda', { ...VISIT, customerId });

    expect(await appointmentsOf(rider)).toHaveLength(2);
  });
});
