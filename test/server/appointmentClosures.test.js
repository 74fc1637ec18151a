import {
  closeOn,
  decide,
  lastNoticeOf,
  newAlwaysOpen,
  newConfirmed,
  newRequest,
  newRider,
  noticeKindsOf,
  reread,
  strandedOf,
  today,
  wednesday,
} from '../support/appointments';
import { newAdmin, WORKSHOP } from '../support/builders';
import { setUpServer } from '../support/testServer';
const server = setUpServer();

const NINE = wednesday('09:00');

let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
});

describe('closing the day of a confirmed appointment', () => {
  let appointment;

  beforeEach(async () => {
    appointment = await newConfirmed(rider, admin, NINE);
    await closeOn(admin, NINE);
  });

  test('shows on it for both sides', async () => {
    const closed = { status: 'confirmed', isClosedThen: true };

    expect(await reread(admin, appointment)).toMatchObject(closed);
    expect((await rider.get('/appointments')).items).toMatchObject([closed]);
  });

  test('tells its owner once, however often the workshop is edited', async () => {
    await admin.put('/workshop', { name: 'Motos La 80' });

    expect(await noticeKindsOf(rider)).toEqual([
      'appointmentConfirmed',
      'workshopClosed',
    ]);
  });

  test('and opening it again confirms it to its owner', async () => {
    await admin.put('/workshop/closures', { closedDates: [] });

    expect((await reread(rider, appointment)).isClosedThen).toBe(false);
    expect((await lastNoticeOf(rider)).kind).toBe('appointmentConfirmed');
  });

  test('no longer shows once it has moved', async () => {
    const move = { start: today('15:00'), agreed: true };

    expect(
      (await decide(admin, appointment, 'reschedule', move)).isClosedThen,
    ).toBe(false);
  });
});

test('shorter opening hours tell the owner whose time they drop', async () => {
  await newConfirmed(rider, admin, NINE);

  await admin.put('/workshop', {
    hours: { ...WORKSHOP.hours, wed: [{ from: '14:00', to: '18:00' }] },
  });

  expect(await lastNoticeOf(rider)).toMatchObject({
    kind: 'workshopClosed',
    start: NINE,
  });
});

test('closing a day lists its requests and proposals', async () => {
  const proposed = await newRequest(rider, admin, today('15:00'));
  await decide(admin, proposed, 'reschedule', { start: wednesday('15:00') });
  const requested = await newRequest(rider, admin, NINE);

  await closeOn(admin, NINE);

  expect(await strandedOf(admin)).toMatchObject([
    { id: proposed.id, isClosedThen: false, isProposalClosed: true },
    { id: requested.id, isClosedThen: true },
  ]);
});

test('a request for a closed day leaves the list once another time is on offer', async () => {
  const request = await newRequest(rider, admin, NINE);
  await closeOn(admin, NINE);

  await decide(admin, request, 'reschedule', { start: today('15:00') });

  expect(await strandedOf(admin)).toEqual([]);
});

test('a time that has passed is not listed while another is on offer', async () => {
  const appointment = await newConfirmed(rider, admin, today('15:00'));
  await decide(admin, appointment, 'reschedule', { start: wednesday('15:00') });

  server.now = new Date(NINE);

  expect(await strandedOf(admin)).toEqual([]);
});

test('the last slot before midnight is not listed', async () => {
  const allNight = await newAlwaysOpen(server);
  await newConfirmed(rider, allNight, wednesday('23:30'));

  expect(await strandedOf(allNight)).toEqual([]);
});

test('a time is listed once the workshop closes before its slot ends', async () => {
  const appointment = await newConfirmed(rider, admin, wednesday('15:00'));

  await admin.put('/workshop', {
    hours: { ...WORKSHOP.hours, wed: [{ from: '08:00', to: '15:15' }] },
  });

  expect(await strandedOf(admin)).toMatchObject([{ id: appointment.id }]);
});
