import {
  decide,
  freeTimesFor,
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  noticeKindsOf,
  reread,
  today,
  tryDeciding,
  wednesday,
} from '../support/appointments';
import { newAdmin, WORKSHOP } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const NINE = wednesday('09:00');
const AT_THREE = { start: wednesday('15:00') };
let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
});

function closeOnWednesdays() {
  return admin.put('/workshop', {
    ...WORKSHOP,
    hours: { ...WORKSHOP.hours, wed: [] },
  });
}

describe('a request', () => {
  let request;

  beforeEach(async () => {
    request = await newRequest(rider, admin, NINE);
  });

  test.each([
    ['confirm', undefined, 'appointmentConfirmed'],
    ['decline', { reason: 'Agenda llena' }, 'appointmentDeclined'],
    ['reschedule', AT_THREE, 'timeProposed'],
    ['reschedule', { ...AT_THREE, agreed: true }, 'appointmentConfirmed'],
  ])('answered with %s %j tells its owner %s', async (decision, body, kind) => {
    await decide(admin, request, decision, body);
    expect(await noticeKindsOf(rider)).toEqual([kind]);
  });

  test('is declined with a reason that its owner reads', async () => {
    await decide(admin, request, 'decline', { reason: 'Agenda llena' });
    expect(await reread(rider, request)).toMatchObject({
      status: 'declined',
      closingReason: 'Agenda llena',
    });
  });

  test('is not declined without a reason', async () => {
    expect(
      await tryDeciding(admin, request, 'decline', { reason: ' ' }),
    ).toEqual([400, 'malformed']);
  });

  test('cannot be confirmed once its time has passed', async () => {
    server.now = new Date(NINE);
    expect(await tryDeciding(admin, request, 'confirm')).toEqual([
      422,
      'requestExpired',
    ]);
  });

  test('whose owner comes five minutes into its slot is confirmed by agreeing on that time', async () => {
    server.now = new Date(wednesday('09:05'));

    const agreed = await decide(admin, request, 'reschedule', {
      start: NINE,
      agreed: true,
    });

    expect(agreed.status).toBe('confirmed');
  });

  test('that has expired can still be given another time', async () => {
    server.now = new Date(wednesday('10:00'));
    await decide(admin, request, 'reschedule', AT_THREE);
    expect((await decide(rider, request, 'accept', AT_THREE)).status).toBe(
      'confirmed',
    );
  });

  test('cannot be confirmed after its owner has cancelled it', async () => {
    await decide(rider, request, 'cancel');
    expect(await tryDeciding(admin, request, 'confirm')).toEqual([
      409,
      'appointmentChanged',
    ]);
  });

  test('cannot be confirmed for a day that has since been closed', async () => {
    await closeOnWednesdays();
    expect(await tryDeciding(admin, request, 'confirm')).toEqual([
      422,
      'slotOutsideHours',
    ]);
  });

  test('can be confirmed after the workshop has left the directory', async () => {
    await admin.put('/workshop', { ...WORKSHOP, listed: false });
    expect((await decide(admin, request, 'confirm')).status).toBe('confirmed');
  });

  test('cannot be confirmed by another workshop', async () => {
    expect(
      await tryDeciding(await newAdmin(server), request, 'confirm'),
    ).toEqual([404, 'notFound']);
  });

  test('cannot be cancelled by another owner', async () => {
    expect(
      await tryDeciding(await newOtherRider(server), request, 'cancel'),
    ).toEqual([404, 'notFound']);
  });

  test('returns to the inbox when its owner turns a proposal down', async () => {
    await decide(admin, request, 'reschedule', AT_THREE);
    await decide(rider, request, 'turn-down', AT_THREE);
    expect((await admin.get('/appointments?view=waiting')).items).toMatchObject(
      [{ id: request.id }],
    );
  });
});

describe('a confirmed appointment', () => {
  let appointment;

  beforeEach(async () => {
    appointment = await newConfirmed(rider, admin, today('14:00'));
  });

  test('for 14:00 today can be moved at 10:00 in Bogotá', async () => {
    const move = { start: today('14:30'), agreed: true };
    expect(await decide(admin, appointment, 'reschedule', move)).toMatchObject({
      status: 'confirmed',
      start: today('14:30'),
    });
  });

  test('that is moved by phone tells its owner so', async () => {
    await decide(admin, appointment, 'reschedule', {
      ...AT_THREE,
      agreed: true,
    });
    expect((await noticeKindsOf(rider)).at(-1)).toBe('appointmentMoved');
  });

  test('is not moved to the time that it has', async () => {
    const { start } = appointment;
    expect(
      await tryDeciding(admin, appointment, 'reschedule', { start }),
    ).toEqual([422, 'sameTime']);
  });

  test('frees its slot when it is cancelled', async () => {
    await decide(rider, appointment, 'cancel');
    const next = await newConfirmed(
      await newOtherRider(server),
      admin,
      today('14:00'),
    );
    expect(next.status).toBe('confirmed');
  });

  test('that its owner cancels tells the workshop', async () => {
    await decide(rider, appointment, 'cancel');
    expect((await noticeKindsOf(admin)).at(-1)).toBe('appointmentCancelled');
  });

  test('that the workshop cancels says who did and why', async () => {
    await decide(admin, appointment, 'cancel', { reason: 'Imprevisto' });
    expect(await reread(rider, appointment)).toMatchObject({
      status: 'cancelled',
      cancellation: 'byWorkshop',
      closingReason: 'Imprevisto',
    });
  });

  test('is done at any hour of its day', async () => {
    expect((await decide(admin, appointment, 'done')).status).toBe('done');
  });

  test('that is done the evening before frees its slot, although in UTC it is already that day', async () => {
    const tomorrows = await newConfirmed(rider, admin, NINE);
    server.now = new Date(today('21:00'));

    await decide(admin, tomorrows, 'done');

    expect(await freeTimesFor(rider, admin, NINE)).toContain('09:00');
  });

  test('is no no-show before its time', async () => {
    expect(await tryDeciding(admin, appointment, 'no-show')).toEqual([
      422,
      'appointmentStillAhead',
    ]);
  });

  test('is cancelled as a no-show after its time', async () => {
    server.now = new Date(today('14:20'));
    expect(await decide(admin, appointment, 'no-show')).toMatchObject({
      status: 'cancelled',
      cancellation: 'noShow',
    });
  });

  test('cannot be cancelled once it is done', async () => {
    await decide(admin, appointment, 'done');
    expect(await tryDeciding(rider, appointment, 'cancel')).toEqual([
      409,
      'appointmentChanged',
    ]);
  });
});

describe('a time proposed for a confirmed appointment', () => {
  let appointment;

  beforeEach(async () => {
    appointment = await newConfirmed(rider, admin, NINE);
    await decide(admin, appointment, 'reschedule', AT_THREE);
  });

  test('leaves the confirmed time standing', async () => {
    expect(await reread(rider, appointment)).toMatchObject({
      status: 'confirmed',
      start: NINE,
      proposedStart: AT_THREE.start,
    });
  });

  test('replaces the confirmed time when it is accepted', async () => {
    expect(await decide(rider, appointment, 'accept', AT_THREE)).toMatchObject({
      status: 'confirmed',
      start: AT_THREE.start,
      proposedStart: null,
    });
  });

  test('changes nothing when it is turned down', async () => {
    expect(
      await decide(rider, appointment, 'turn-down', AT_THREE),
    ).toMatchObject({
      status: 'confirmed',
      start: NINE,
      proposedStart: null,
    });
  });

  test.each([
    ['accept', 'proposalAccepted'],
    ['turn-down', 'proposalRejected'],
  ])('answered with %s tells the workshop %s', async (answer, kind) => {
    await decide(rider, appointment, answer, AT_THREE);
    expect((await noticeKindsOf(admin)).at(-1)).toBe(kind);
  });

  test.each([
    ['it is withdrawn', () => decide(admin, appointment, 'withdraw', AT_THREE)],
    [
      'another replaces it',
      () =>
        decide(admin, appointment, 'reschedule', { start: wednesday('16:00') }),
    ],
    [
      'the appointment is cancelled',
      () => decide(admin, appointment, 'cancel'),
    ],
    ['it has passed', () => (server.now = new Date(AT_THREE.start))],
  ])('cannot be accepted once %s', async (_, happen) => {
    await happen();
    expect(await tryDeciding(rider, appointment, 'accept', AT_THREE)).toEqual([
      409,
      'proposalGone',
    ]);
  });

  test('cannot be accepted for a day that has since been closed', async () => {
    await closeOnWednesdays();
    expect(await tryDeciding(rider, appointment, 'accept', AT_THREE)).toEqual([
      422,
      'slotOutsideHours',
    ]);
  });
});
