import {
  decide,
  freeTimesFor,
  newOtherRider,
  newRequest,
  newRider,
  noticeKindsOf,
  reread,
  today,
  tryDeciding,
  tryRequest,
  wednesday,
} from '../support/appointments';
import { newAdmin } from '../support/builders';
import { setUpServer } from '../support/testServer';
const server = setUpServer();

const NINE = wednesday('09:00');
const AT_THREE = { start: wednesday('15:00') };

let admin, rider;

beforeEach(async () => {
  rider = await newRider(server);
});

describe('at 10:00, with a minimum notice of five hours', () => {
  const TOO_SOON = today('14:00');

  beforeEach(async () => {
    admin = await newAdmin(server, { minNoticeMinutes: 300 });
  });

  test('owners are offered times after 15:00', async () => {
    expect((await freeTimesFor(rider, admin, TOO_SOON))[0]).toBe('15:30');
  });

  test('an earlier request is refused', async () => {
    expect(await tryRequest(rider, admin, TOO_SOON)).toEqual([
      422,
      'slotTooSoon',
    ]);
  });

  test('an owner cannot move to an earlier time either', async () => {
    const request = await newRequest(rider, admin, NINE);

    expect(
      await tryDeciding(rider, request, 'reschedule', { start: TOO_SOON }),
    ).toEqual([422, 'slotTooSoon']);
  });

  test('an owner can accept an earlier time that the workshop proposes', async () => {
    const request = await newRequest(rider, admin, NINE);
    await decide(admin, request, 'reschedule', { start: TOO_SOON });

    expect(
      (await decide(rider, request, 'accept', { start: TOO_SOON })).status,
    ).toBe('confirmed');
  });

  test('the workshop itself is offered the slot under way', async () => {
    server.now = new Date(today('10:05'));

    expect((await freeTimesFor(admin, admin, TOO_SOON))[0]).toBe('10:00');
  });
});

describe('with automatic confirmation', () => {
  beforeEach(async () => {
    admin = await newAdmin(server, { autoConfirm: true });
  });

  test('a request for a free time is confirmed, and its owner filed', async () => {
    expect(
      await reread(admin, await newRequest(rider, admin, NINE)),
    ).toMatchObject({
      status: 'confirmed',
      customerId: expect.any(String),
    });
  });

  test('the workshop is told once, however often it is sent', async () => {
    const { id } = await newRequest(rider, admin, NINE);
    await newRequest(rider, admin, NINE, { id });

    expect(await noticeKindsOf(admin)).toEqual(['appointmentBooked']);
  });

  test('of two who ask at once for the last place, one gets it', async () => {
    const riders = [rider, await newOtherRider(server)];

    const replies = await Promise.all(
      riders.map(one => tryRequest(one, admin, NINE)),
    );

    expect(replies.sort()).toEqual([
      [201, undefined],
      [409, 'slotTaken'],
    ]);
  });

  test("an owner's change of time stands at once", async () => {
    const appointment = await newRequest(rider, admin, NINE);

    expect(
      await decide(rider, appointment, 'reschedule', AT_THREE),
    ).toMatchObject({ status: 'confirmed', ...AT_THREE });
  });

  test("one owner's fourth appointment waits for the workshop", async () => {
    for (const time of ['08:00', '08:30', '09:30']) {
      await newRequest(rider, admin, wednesday(time));
    }

    expect((await newRequest(rider, admin, NINE)).status).toBe('requested');
  });
});
