import { bogotaDay, plusDays } from '@guaya/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { fill, openApp, see, server, tap } from '../support/app';
import {
  decide,
  inTwoDays,
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  reread,
} from '../support/appointments';
import {
  newFindableWorkshop,
  openAppointment,
  openWorkshopPage,
  tapEach,
  THAT_DAY,
} from '../support/appointmentScreens';
import { newOwner } from '../support/builders';

const NINE = inTwoDays('09:00');
const AT_THREE = { start: inTwoDays('15:00') };
const FILL_IN = ['Book appointment', THAT_DAY, '9:00 a. m.', 'Oil change'];
let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newFindableWorkshop(), newRider(server)]);
});

async function requestsReceived() {
  return (await admin.get('/appointments?view=waiting')).items;
}

describe('booking', () => {
  let phone;

  beforeEach(async () => {
    phone = await openWorkshopPage(rider, admin);
  });

  test("takes five taps from the workshop's page", async () => {
    await tapEach([
      'Book appointment',
      THAT_DAY,
      '9:00 a. m.',
      'Oil change',
      'Send request',
    ]);
    await see(/It is not confirmed yet/);
    expect(await requestsReceived()).toMatchObject([
      { start: NINE, reason: 'Oil change', motorcycleId: rider.motorcycle.id },
    ]);
  });

  test('tapped twice makes one request', async () => {
    await tapEach(FILL_IN);
    const button = screen.getByRole('button', { name: 'Send request' });
    fireEvent.press(button);
    fireEvent.press(button);
    await see('Not confirmed');
    expect(await requestsReceived()).toHaveLength(1);
  });

  test('again after the answer was lost makes one request', async () => {
    await tapEach(FILL_IN);
    phone.network.fault = request =>
      request === 'POST /appointments' && 'loseReply';
    await tap('Send request');
    await see(/could not reach the server/);
    phone.network.fault = () => undefined;
    await tap('Send request');
    await see('Not confirmed');
    expect(await requestsReceived()).toHaveLength(1);
  });

  test('another time after the answer was lost says that the first one stands', async () => {
    await tapEach(FILL_IN);
    phone.network.fault = request =>
      request === 'POST /appointments' && 'loseReply';
    await tap('Send request');
    await see(/could not reach the server/);
    phone.network.fault = () => undefined;
    await tapEach(['9:30 a. m.', 'Send request']);
    expect(await see(/earlier try did go through.*9:00/)).toBeVisible();
  });

  test('a slot that has just gone keeps the form and offers the nearest', async () => {
    await tapEach(FILL_IN);
    await newConfirmed(await newOtherRider(server), admin, NINE);
    await tapEach(['Send request', /, 9:30 a\. m\./, 'Send request']);
    await see('Not confirmed');
    expect(await requestsReceived()).toMatchObject([
      { start: inTwoDays('09:30'), reason: 'Oil change' },
    ]);
  });

  test('choosing one of the nearest times clears the error', async () => {
    await tapEach(FILL_IN);
    await newConfirmed(await newOtherRider(server), admin, NINE);
    await tap('Send request');
    await see(/has just taken that time/);

    await tap(/, 9:30 a\. m\./);

    expect(screen.queryByText(/has just taken that time/)).toBeNull();
  });

  test('a chip adds its words to what was typed', async () => {
    await tap('Book appointment');
    await fill('Reason', 'It stalls when cold');
    await tapEach(['Brakes', 'Tyres', 'Brakes']);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
      'It stalls when cold, Tyres',
    );
  });

  test('is disabled offline, and says why', async () => {
    await tapEach(FILL_IN);
    await phone.network.setOnline(false);
    await see('You need a connection to do this.');
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });
});

test('the next free slot opens the form with that time chosen', async () => {
  const eve = plusDays(bogotaDay(NINE), -1);
  await admin.put('/workshop/closures', {
    opensOnHolidays: true,
    closedDates: [{ from: plusDays(eve, -1), to: eve }],
  });
  await openWorkshopPage(rider, admin);
  await tapEach([/Next free time/, 'Oil change', 'Send request']);
  await see('Not confirmed');
  expect(await requestsReceived()).toMatchObject([
    { start: inTwoDays('00:00') },
  ]);
});

test('an owner without a motorcycle adds one on the spot, and keeps the chosen time', async () => {
  await openWorkshopPage(await newOwner(server), admin);
  await tapEach([...FILL_IN, 'Add motorcycle']);
  await fill('Plate', 'ABC12D');
  await tapEach(['AKT', 'NKD 125']);

  await tap('Save');
  await screen.findByRole('button', { name: /AKT NKD 125/, selected: true });
  await tap('Send request');
  await see('Not confirmed');
  expect(await requestsReceived()).toMatchObject([
    { start: NINE, motorcycle: { plate: 'ABC12D' } },
  ]);
});

describe('an owner', () => {
  test('accepts a proposed time from the list', async () => {
    const request = await newRequest(rider, admin, NINE);
    await decide(admin, request, 'reschedule', AT_THREE);
    await openApp({ as: rider });
    await tapEach([
      'Appointments, 1 waiting',
      /The workshop proposes/,
      'Accept this time',
    ]);
    await see('Confirmed');
    expect(await reread(admin, request)).toMatchObject(AT_THREE);
  });

  test('turns a proposed time down and keeps the confirmed one', async () => {
    const appointment = await newConfirmed(rider, admin, NINE);
    await decide(admin, appointment, 'reschedule', AT_THREE);
    await openAppointment(rider, appointment);
    await tap('It does not suit me');
    await see('We have told the workshop');
    expect(await reread(admin, appointment)).toMatchObject({
      start: NINE,
      proposedStart: null,
    });
  });

  test('cancels without having to give a reason', async () => {
    await openAppointment(rider, await newConfirmed(rider, admin, NINE));
    await tap('Cancel appointment');
    await see('Reason (optional)');
    await tap('Cancel appointment');
    expect(await see('You cancelled this appointment.')).toBeVisible();
  });

  test('reads why a request was declined', async () => {
    const request = await newRequest(rider, admin, NINE);
    await decide(admin, request, 'decline', { reason: 'Agenda llena' });
    await openAppointment(rider, request);
    expect(await see('Agenda llena')).toBeVisible();
  });

  test('chases a request with a prefilled WhatsApp message', async () => {
    const phone = await openAppointment(
      rider,
      await newRequest(rider, admin, NINE),
    );
    await tap('WhatsApp');
    expect(decodeURIComponent(phone.opened[0])).toMatch(
      /wa\.me\/576045550170.*Camila Torres.*9:00/,
    );
  });

  test('finds their inquiries on the same tab', async () => {
    await rider.post('/inquiries', {
      workshopId: admin.workshop.id,
      message: '¿Tienen llantas?',
    });
    await openApp({ as: rider });
    await tapEach(['Appointments', 'Inquiries']);
    expect(await see('You: ¿Tienen llantas?')).toBeVisible();
  });
});

test('18:30Z reads as 1:30 p. m. on both sides, whatever zone the phone is in', async () => {
  const start = `${NINE.slice(0, 10)}T18:30:00Z`;
  const appointment = await newConfirmed(rider, admin, start);
  for (const side of [rider, admin]) {
    await openAppointment(side, appointment);
    expect(await see('1:30 p. m.')).toBeVisible();
  }
});
