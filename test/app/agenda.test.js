import { bogotaDay, bogotaInstant } from '@guaya/domain';
import { fill, openApp, see, server, tap } from '../support/app';
import {
  bookAtCounter,
  inTwoDays,
  newAlwaysOpen,
  newConfirmed,
  newRider,
  reread,
} from '../support/appointments';
import {
  openAppointment,
  tapEach,
  THAT_DAY,
} from '../support/appointmentScreens';
import { newCustomer } from '../support/builders';
import { pickDay } from '../support/garage';

const NINE = inTwoDays('09:00');
const FREE_AT_NINE = `Free: ${THAT_DAY}, 9:00 a. m.`;
let admin, customer;

beforeEach(async () => {
  admin = await newAlwaysOpen(server);
  customer = await newCustomer(admin);
});

async function openAgendaOnThatDay() {
  const phone = await openApp({ as: admin, tab: 'Agenda' });
  await pickDay('Choose a date', bogotaDay(NINE));
  return phone;
}

describe('the agenda', () => {
  test('books a caller into a free slot', async () => {
    await openAgendaOnThatDay();
    await tapEach([FREE_AT_NINE, /José Andrés/, 'Brakes', 'Book appointment']);
    await see('Confirmed');
    expect((await admin.get('/appointments')).items).toMatchObject([
      { start: NINE, customerId: customer.id, motorcycle: { plate: 'KDT40F' } },
    ]);
  });

  test('offers the nearest slots when the tapped one has gone meanwhile', async () => {
    await openAgendaOnThatDay();
    await tapEach([FREE_AT_NINE, /José Andrés/, 'Brakes']);
    await bookAtCounter(admin, customer, NINE);
    await tap('Book appointment');
    expect(await see(/These are the nearest/)).toBeVisible();
  });

  test('leads from a day of the week to its appointments', async () => {
    await bookAtCounter(admin, customer, NINE);
    await openAgendaOnThatDay();
    await tapEach(['Week', /1 of 48 places/]);
    expect(await see('Le suena la cadena')).toBeVisible();
  });

  test('offers the confirmation on WhatsApp straight after booking', async () => {
    const phone = await openAgendaOnThatDay();

    await tapEach([
      FREE_AT_NINE,
      /José Andrés/,
      'Brakes',
      'Book appointment',
      'Confirm it on WhatsApp',
    ]);

    expect(decodeURIComponent(phone.opened[0])).toMatch(
      /Hello, José\. .*confirmed.*9:00/,
    );
  });

  test('blocks the hours between two taps', async () => {
    await openAgendaOnThatDay();

    await tapEach([
      'Block hours',
      '9:00 a. m.',
      '10:30 a. m.',
      'Block these hours',
    ]);

    await see('Blocked');
    expect(
      (await admin.get(`/agenda?from=${bogotaDay(NINE)}`)).blocks,
    ).toMatchObject([{ from: '09:00', to: '11:00' }]);
  });

  test('says why a day is closed', async () => {
    const day = bogotaDay(NINE);
    const closedDates = [{ from: day, to: day, note: 'Inventario' }];
    await admin.put('/workshop/closures', {
      opensOnHolidays: true,
      closedDates,
    });
    await openAgendaOnThatDay();
    expect(await see('Closed: Inventario')).toBeVisible();
  });
});

describe("a rider's confirmed appointment", () => {
  const THREE = inTwoDays('15:00');
  const CHOOSE_THREE = ['Reschedule', THAT_DAY, '3:00 p. m.'];
  let appointment, phone;

  beforeEach(async () => {
    appointment = await newConfirmed(await newRider(server), admin, NINE);
    phone = await openAppointment(admin, appointment);
  });

  test('is proposed another time', async () => {
    await tapEach([...CHOOSE_THREE, 'Propose this time']);
    await see(/The confirmed time stands/);
    expect(await reread(admin, appointment)).toMatchObject({
      start: NINE,
      proposedStart: THREE,
    });
  });

  test('is moved at once when that was agreed by phone', async () => {
    await tapEach([
      ...CHOOSE_THREE,
      'Already agreed by phone',
      'Confirm this time',
    ]);
    await see('New time confirmed');
    expect((await reread(admin, appointment)).start).toBe(THREE);
  });

  test('has a WhatsApp message with its time and address', async () => {
    await tap('WhatsApp');
    expect(decodeURIComponent(phone.opened[0])).toMatch(
      /wa\.me\/573115550199.*confirmed.*9:00.*Carrera 70/,
    );
  });
});

describe('an appointment whose time has come', () => {
  let appointment;

  beforeEach(async () => {
    const { days } = await admin.get(`/agenda?from=${bogotaDay(new Date())}`);
    const underWay = bogotaInstant(days[0].day, days[0].freeTimes[0]);
    appointment = await bookAtCounter(admin, customer, underWay);
  });

  test('is on the home screen', async () => {
    await openApp({ as: admin });
    expect(await see('Le suena la cadena')).toBeVisible();
  });

  test('"Arrived" opens an order that only lacks the mileage', async () => {
    await openAppointment(admin, appointment);
    await tap('Arrived');
    await fill('Km in', '12.000');
    await tap('Create order');
    await see('Received');
    const { orderId } = await reread(admin, appointment);
    expect(await admin.get(`/orders/${orderId}`)).toMatchObject({
      motorcycleId: customer.motorcycles[0].id,
      complaint: 'Le suena la cadena',
    });
  });

  test('is marked done', async () => {
    await openAppointment(admin, appointment);
    await tap('Mark done');
    expect(await see('Done')).toBeVisible();
  });

  test('is cancelled as a no-show', async () => {
    await openAppointment(admin, appointment);
    await tapEach(['No-show', 'Cancel as a no-show']);
    expect(await see('The customer did not come.')).toBeVisible();
  });
});
