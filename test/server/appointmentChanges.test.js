import {
  decide,
  freeTimesFor,
  lastNoticeOf,
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  reread,
  tryDeciding,
  wednesday,
} from '../support/appointments';
import { newAdmin } from '../support/builders';
import { setUpServer } from '../support/testServer';
const server = setUpServer();

const NINE = wednesday('09:00');
const THREE = wednesday('15:00');
const AT_THREE = { start: THREE };

let admin, rider, appointment;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
});

describe("an owner's pending request", () => {
  beforeEach(async () => {
    appointment = await newRequest(rider, admin, NINE);
  });

  test('simply moves', async () => {
    expect(
      await decide(rider, appointment, 'reschedule', AT_THREE),
    ).toMatchObject({ status: 'requested', start: THREE, proposedStart: null });
  });

  test('is announced at its new time', async () => {
    await decide(rider, appointment, 'reschedule', AT_THREE);

    expect(await lastNoticeOf(admin)).toMatchObject({
      kind: 'appointmentRequested',
      start: THREE,
    });
  });

  test('is not confirmed by someone who still sees its old time', async () => {
    await decide(rider, appointment, 'reschedule', AT_THREE);

    expect(
      await tryDeciding(admin, appointment, 'confirm', { start: NINE }),
    ).toEqual([409, 'appointmentChanged']);
  });

  test('is not confirmed by its owner calling the time agreed', async () => {
    expect(
      await tryDeciding(rider, appointment, 'reschedule', {
        ...AT_THREE,
        agreed: true,
      }),
    ).toEqual([403, 'notPermitted']);
  });

  test('does not move to a taken slot', async () => {
    await newConfirmed(await newOtherRider(server), admin, THREE);

    expect(
      await tryDeciding(rider, appointment, 'reschedule', AT_THREE),
    ).toEqual([409, 'slotTaken']);
  });

  test('does not move once it has expired', async () => {
    server.now = new Date(wednesday('10:00'));

    expect(
      await tryDeciding(rider, appointment, 'reschedule', AT_THREE),
    ).toEqual([409, 'appointmentChanged']);
  });
});

test('an owner edits the reason and keeps the confirmed time', async () => {
  appointment = await newConfirmed(rider, admin, NINE);

  await decide(rider, appointment, 'reschedule', { reason: 'Frenos' });

  expect(await reread(admin, appointment)).toMatchObject({
    status: 'confirmed',
    start: NINE,
    proposedStart: null,
    reason: 'Frenos',
  });
});

describe('when an owner asks to move a confirmed appointment', () => {
  beforeEach(async () => {
    appointment = await newConfirmed(rider, admin, NINE);
    await decide(rider, appointment, 'reschedule', AT_THREE);
  });

  test('it waits in the inbox, with the confirmed time standing', async () => {
    expect((await admin.get('/appointments?view=waiting')).items).toMatchObject(
      [
        {
          status: 'confirmed',
          start: NINE,
          proposedStart: THREE,
          proposedBy: 'owner',
        },
      ],
    );
  });

  test('it counts as waiting for the workshop only', async () => {
    expect((await admin.get('/activity')).waiting.appointments).toBe(1);
    expect((await rider.get('/activity')).waiting.appointments).toBe(0);
  });

  test('the workshop is told the new time', async () => {
    expect(await lastNoticeOf(admin)).toMatchObject({
      kind: 'appointmentChangeRequested',
      start: THREE,
    });
  });

  test('accepting moves it and frees the old time', async () => {
    await decide(admin, appointment, 'accept', AT_THREE);

    expect((await reread(rider, appointment)).start).toBe(THREE);
    expect(await freeTimesFor(rider, admin, NINE)).toContain('09:00');
  });

  test.each([
    ['accept', 'proposalAccepted'],
    ['turn-down', 'proposalRejected'],
  ])('%s tells the owner %s', async (answer, kind) => {
    await decide(admin, appointment, answer, AT_THREE);

    expect(await lastNoticeOf(rider)).toMatchObject({ kind, start: THREE });
  });

  test('the owner cannot accept it', async () => {
    expect(await tryDeciding(rider, appointment, 'accept', AT_THREE)).toEqual([
      403,
      'notPermitted',
    ]);
  });

  test('the owner can withdraw it', async () => {
    expect(
      await decide(rider, appointment, 'withdraw', AT_THREE),
    ).toMatchObject({ start: NINE, proposedStart: null });
  });

  test('and someone else gets that time, the owner is offered the next', async () => {
    await newConfirmed(await newOtherRider(server), admin, THREE);

    expect(await reread(rider, appointment)).toMatchObject({
      start: NINE,
      proposedStart: wednesday('15:30'),
      proposedBy: 'workshop',
    });
  });
});

describe("a workshop's proposal", () => {
  beforeEach(async () => {
    appointment = await newRequest(rider, admin, NINE);
    await decide(admin, appointment, 'reschedule', AT_THREE);
  });

  test('that is withdrawn tells the owner', async () => {
    await decide(admin, appointment, 'withdraw', AT_THREE);

    expect(await lastNoticeOf(rider)).toMatchObject({
      kind: 'proposalWithdrawn',
      start: THREE,
    });
  });

  test('that is turned down is named in the notice', async () => {
    await decide(rider, appointment, 'turn-down', AT_THREE);

    expect(await lastNoticeOf(admin)).toMatchObject({
      kind: 'proposalRejected',
      start: THREE,
    });
  });

  test('that is turned down is named on the request', async () => {
    await decide(rider, appointment, 'turn-down', AT_THREE);

    expect(await reread(admin, appointment)).toMatchObject({
      start: NINE,
      turnedDownStart: THREE,
    });
  });

  test('is accepted by the owner asking for that very time', async () => {
    expect(
      await decide(rider, appointment, 'reschedule', AT_THREE),
    ).toMatchObject({ status: 'confirmed', start: THREE });
  });
});
