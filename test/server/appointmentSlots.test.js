import { bogotaInstant } from '@guaya/domain';
import {
  bookAtCounter,
  closeOn,
  counterFields,
  decide,
  lastNoticeOf,
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  noticeKindsOf,
  reread,
  tryDeciding,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const NINE = wednesday('09:00');
const TAKEN = [409, 'slotTaken'];
let admin, camila, yeison;

beforeEach(async () => {
  [admin, camila, yeison] = await Promise.all([
    newAdmin(server),
    newRider(server),
    newOtherRider(server),
  ]);
});

describe('of two requests for 09:00', () => {
  let first, second;

  beforeEach(async () => {
    first = await newRequest(camila, admin, NINE);
    second = await newRequest(yeison, admin, NINE);
  });

  test('confirmed at once, one gets 409', async () => {
    const replies = await Promise.all(
      [first, second].map(request => tryDeciding(admin, request, 'confirm')),
    );
    expect(replies.sort()).toEqual([[200, undefined], TAKEN]);
  });

  test('confirmed one after the other, the second gets 409', async () => {
    await decide(admin, first, 'confirm');
    expect(await tryDeciding(admin, second, 'confirm')).toEqual(TAKEN);
  });

  test('the loser can be rescheduled', async () => {
    await decide(admin, first, 'confirm');
    const move = { start: wednesday('15:00'), agreed: true };
    expect((await decide(admin, second, 'reschedule', move)).status).toBe(
      'confirmed',
    );
  });

  test('the loser is offered the next free time, and is told', async () => {
    await decide(admin, first, 'confirm');
    expect(await reread(yeison, second)).toMatchObject({
      status: 'requested',
      proposedStart: wednesday('09:30'),
    });
    expect(await noticeKindsOf(yeison)).toEqual(['timeProposed']);
  });

  test('the loser is not offered a time that someone else has asked for', async () => {
    await newRequest(camila, admin, wednesday('09:30'));
    await decide(admin, first, 'confirm');
    expect((await reread(yeison, second)).proposedStart).toBe(
      wednesday('10:00'),
    );
  });

  test('the loser gets another offer when the first one is booked', async () => {
    await decide(admin, first, 'confirm');
    await bookAtCounter(admin, await newCustomer(admin), wednesday('09:30'));
    expect((await reread(yeison, second)).proposedStart).toBe(
      wednesday('10:00'),
    );
  });

  test('a loser who turns the offer down is back in the inbox, marked', async () => {
    await decide(admin, first, 'confirm');
    await decide(yeison, second, 'turn-down', { start: wednesday('09:30') });
    expect((await admin.get('/appointments?view=waiting')).items).toMatchObject(
      [{ id: second.id, isTimeTaken: true }],
    );
  });

  test('each is offered a time of its own when a caller takes the slot', async () => {
    await bookAtCounter(admin, await newCustomer(admin), NINE);
    expect((await reread(camila, first)).proposedStart).toBe(
      wednesday('09:30'),
    );
    expect((await reread(yeison, second)).proposedStart).toBe(
      wednesday('10:00'),
    );
  });
});

test('a loser with no later time to be offered stays in the inbox, marked', async () => {
  const lastBookable = '2027-04-03T22:30:00.000Z';
  await newRequest(yeison, admin, lastBookable);
  await newConfirmed(camila, admin, lastBookable);
  expect((await admin.get('/appointments?view=waiting')).items).toMatchObject([
    { isTimeTaken: true, proposedStart: null },
  ]);
});

test('a loser with no later time to be offered is told that theirs has gone', async () => {
  await newRequest(yeison, admin, wednesday('17:30'));
  await closeOn(admin, bogotaInstant('2027-02-04'), '2027-12-31');

  await newConfirmed(camila, admin, wednesday('17:30'));

  expect(await noticeKindsOf(yeison)).toEqual(['timeTaken']);
});

test('the loser of the last slot before a long closure is offered the first one after it', async () => {
  await newRequest(yeison, admin, wednesday('17:30'));
  await closeOn(admin, bogotaInstant('2027-02-04'), '2027-02-16');

  await newConfirmed(camila, admin, wednesday('17:30'));

  expect(await lastNoticeOf(yeison)).toMatchObject({
    kind: 'timeProposed',
    start: bogotaInstant('2027-02-17', '08:00'),
  });
});

describe('a confirmed slot', () => {
  let other;

  beforeEach(async () => {
    await newConfirmed(camila, admin, NINE);
    other = await newConfirmed(yeison, admin, wednesday('15:00'));
  });

  test('is not booked again at the counter', async () => {
    const booking = counterFields(await newCustomer(admin), NINE);
    expect(await admin.try('POST', '/agenda', booking)).toMatchObject({
      status: 409,
      body: { code: 'slotTaken' },
    });
  });

  test('is not taken by a move agreed by phone', async () => {
    expect(
      await tryDeciding(admin, other, 'reschedule', {
        start: NINE,
        agreed: true,
      }),
    ).toEqual(TAKEN);
  });

  test('is not proposed to anyone else', async () => {
    expect(
      await tryDeciding(admin, other, 'reschedule', { start: NINE }),
    ).toEqual(TAKEN);
  });

  test('is not taken by accepting, even if it were still on offer', async () => {
    await server.db.run(
      'UPDATE appointments SET proposed_start = $2 WHERE id = $1',
      [other.id, NINE],
    );
    expect(await tryDeciding(yeison, other, 'accept', { start: NINE })).toEqual(
      TAKEN,
    );
  });
});

test.each([1, 3])(
  '200 simultaneous confirmations of one slot, across two servers, fill a capacity of %i exactly',
  async capacity => {
    await admin.put('/workshop', { capacity });
    const requests = await server.db.all(
      `WITH owners AS (
       INSERT INTO users (name, email, phone, password_hash, role)
       SELECT 'Rider ' || n, gen_random_uuid() || '@example.com', '+573000000' || (100 + n), '', 'owner'
       FROM generate_series(1, 200) n RETURNING id
     ), garage AS (
       INSERT INTO motorcycles (owner_user_id, plate, brand, model, year, current_km, last_oil_km, last_oil_date)
       SELECT id, 'ABC12D', 'AKT', 'NKD 125', 2022, 0, 0, '2027-01-04' FROM owners
       RETURNING id, owner_user_id
     )
     INSERT INTO appointments (workshop_id, owner_user_id, motorcycle_id, start, reason, status)
     SELECT $1, owner_user_id, id, $2, 'Frenos', 'requested' FROM garage RETURNING id`,
      [admin.workshop.id, NINE],
    );
    const phones = [admin, admin.at((await server.another()).url)];

    const replies = await Promise.all(
      requests.map((request, index) =>
        tryDeciding(phones[index % 2], request, 'confirm'),
      ),
    );

    expect(replies.sort()).toEqual([
      ...Array(capacity).fill([200, undefined]),
      ...Array(200 - capacity).fill(TAKEN),
    ]);
  },
);
