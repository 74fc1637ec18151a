import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, see, server, tap, waitUntilGone } from '../support/app';
import {
  closeOn,
  inTwoDays,
  newAlwaysOpen,
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  reread,
} from '../support/appointments';
import { tapEach, THAT_DAY } from '../support/appointmentScreens';
import { newCustomer } from '../support/builders';

const NINE = inTwoDays('09:00');
let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAlwaysOpen(server), newRider(server)]);
});

function newInquiry() {
  return rider.post('/inquiries', {
    workshopId: admin.workshop.id,
    message: '¿Tienen llantas?',
  });
}

describe('a request', () => {
  let request, phone;

  beforeEach(async () => {
    request = await newRequest(rider, admin, NINE);
    phone = await openApp({ as: admin });
  });

  test('is accepted in two taps from home', async () => {
    await tapEach(['1 request to confirm', 'Accept']);
    await see('You are up to date');
    expect((await reread(rider, request)).status).toBe('confirmed');
  });

  test('is declined with a reason', async () => {
    await tapEach([
      '1 request to confirm',
      'Decline',
      'Fully booked',
      'Decline request',
    ]);
    await see('You are up to date');
    expect(await reread(rider, request)).toMatchObject({
      status: 'declined',
      closingReason: 'Fully booked',
    });
  });

  test('stays in sight offline, but cannot be accepted', async () => {
    await tap('1 request to confirm');
    await see('Camila Torres');
    await phone.network.setOnline(false);
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});

describe('two requests for one slot', () => {
  beforeEach(async () => {
    await newRequest(rider, admin, NINE);
    await newRequest(await newOtherRider(server), admin, NINE);
    await openApp({ as: admin });
    await tap('2 requests to confirm');
  });

  test('are both marked', async () => {
    expect(await screen.findAllByText(/asked for this same time/)).toHaveLength(
      2,
    );
  });

  test('leave one with a new time on offer once the other is accepted', async () => {
    await tap('Accept');
    await see('Proposed time');
    expect(await see(`${THAT_DAY}, 9:30 a. m.`)).toBeVisible();
  });
});

describe('accepting a rider whose plate is already in the book', () => {
  let customer, request;

  beforeEach(async () => {
    const motorcycles = [{ plate: 'HJK21E', brand: 'Yamaha', model: 'FZ' }];
    customer = await newCustomer(admin, { motorcycles });
    request = await newRequest(rider, admin, NINE);
    await openApp({ as: admin });
    await tapEach(['1 request to confirm', 'Accept']);
  });

  test('shows both people and asks', async () => {
    await see('Is this the same person?');
    expect(await see('311 555 0199')).toBeVisible();
    expect(await see('310 555 0142')).toBeVisible();
  });

  test('files them under that customer if they are the same person', async () => {
    await tap('Yes, the same person');
    await see('Saved among your customers');
    expect((await reread(admin, request)).customerId).toBe(customer.id);
  });

  test('takes the motorcycle from that customer if it has changed hands', async () => {
    await tapEach(['No, someone else', 'Yes, transfer it']);
    await see('Saved among your customers');
    expect((await admin.get(`/customers/${customer.id}`)).motorcycles).toEqual(
      [],
    );
  });
});

test('a second tap on Accept does not reach the card that slides under it', async () => {
  await newRequest(rider, admin, NINE);
  await newRequest(await newOtherRider(server), admin, inTwoDays('10:00'));
  await openApp({ as: admin });
  await tap('2 requests to confirm');
  const [first] = await screen.findAllByRole('button', { name: 'Accept' });

  fireEvent.press(first);
  await waitUntilGone('Camila Torres');

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('a request for a day that has been closed is offered another time, not Accept', async () => {
  await newRequest(rider, admin, NINE);
  await closeOn(admin, NINE);
  await openApp({ as: admin });

  await tap('An appointment has to move');

  await see('Another time');
  expect(screen.queryByText('Accept')).toBeNull();
});

test('an unanswered "same person" question is asked from home', async () => {
  await newCustomer(admin, { phone: rider.user.phone });
  await newConfirmed(rider, admin, NINE);
  await openApp({ as: admin });

  await tap('Camila: is it the same person?');

  expect(await see('Yes, the same person')).toBeVisible();
});

test('an open inquiry is in the inbox', async () => {
  await newInquiry();
  await openApp({ as: admin });
  await tap('1 inquiry to answer');
  expect(await see('¿Tienen llantas?')).toBeVisible();
});

test('an answered inquiry can still be found', async () => {
  const { id } = await newInquiry();
  await admin.post(`/inquiries/${id}/messages`, { text: 'Sí, con gusto.' });
  await openApp({ as: admin });
  await tapEach(['Agenda', 'Inquiries']);
  expect(await see('You: Sí, con gusto.')).toBeVisible();
});
