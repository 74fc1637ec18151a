import {
  bookAtCounter,
  decide,
  freeTimesFor,
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  reread,
  strandedOf,
  tryRequest,
  wednesday,
} from '../support/appointments';
import { newAdmin, newCustomer } from '../support/builders';
import { setUpServer } from '../support/testServer';
const server = setUpServer();

const NINE = wednesday('09:00');

let admin, customer, camila, yeison;

beforeEach(async () => {
  [admin, camila, yeison] = await Promise.all([
    newAdmin(server, { capacity: 3 }),
    newRider(server),
    newOtherRider(server),
  ]);
  customer = await newCustomer(admin);
});

async function bookNine(count) {
  const booked = [];
  while (booked.length < count) {
    booked.push(await bookAtCounter(admin, customer, NINE));
  }
  return booked;
}

describe('a slot with three places', () => {
  test('is still offered with two taken', async () => {
    await bookNine(2);

    expect(await freeTimesFor(camila, admin, NINE)).toContain('09:00');
  });

  test('is no longer offered with three taken', async () => {
    await bookNine(3);

    expect(await freeTimesFor(camila, admin, NINE)).not.toContain('09:00');
  });

  test('refuses a fourth', async () => {
    await bookNine(3);

    expect(await tryRequest(camila, admin, NINE)).toEqual([409, 'slotTaken']);
  });

  test('sells a cancelled place again', async () => {
    const [, second] = await bookNine(3);
    await decide(admin, second, 'cancel');

    expect((await newConfirmed(camila, admin, NINE)).status).toBe('confirmed');
  });

  test('does not take one motorcycle twice from its owner', async () => {
    await newConfirmed(camila, admin, NINE);

    expect(await tryRequest(camila, admin, NINE)).toEqual([
      409,
      'alreadyBooked',
    ]);
  });

  test('cannot have one place sold twice, even in SQL', async () => {
    const [, second] = await bookNine(2);

    await expect(
      server.db.run('UPDATE appointments SET place = 1 WHERE id = $1', [
        second.id,
      ]),
    ).rejects.toMatchObject({ constraint: 'one_appointment_a_place' });
  });

  test('tells the agenda how many are left', async () => {
    await bookNine(2);

    const { days } = await admin.get('/agenda?from=2027-02-03&days=1');

    expect(days).toMatchObject([{ placesLeft: { '09:00': 1, '09:30': 3 } }]);
  });
});

describe('two requests for a slot with three places', () => {
  let first, second;

  beforeEach(async () => {
    first = await newRequest(camila, admin, NINE);
    second = await newRequest(yeison, admin, NINE);
  });

  test('are no rivals while both fit', async () => {
    expect((await reread(admin, first)).rivals).toBe(0);
  });

  test('are rivals for the last place', async () => {
    await bookNine(2);

    expect((await reread(admin, first)).rivals).toBe(1);
  });

  test('leave the second waiting when the first is confirmed', async () => {
    await decide(admin, first, 'confirm');

    expect(await reread(yeison, second)).toMatchObject({
      proposedStart: null,
      isTimeTaken: false,
    });
  });

  test('are both offered the next slot once theirs is full', async () => {
    await bookNine(3);

    expect(
      (await admin.get('/appointments?view=proposed')).items,
    ).toMatchObject([
      { proposedStart: wednesday('09:30') },
      { proposedStart: wednesday('09:30') },
    ]);
  });
});

describe('lowering the capacity of a full slot from three to two', () => {
  let booked;

  beforeEach(async () => {
    booked = await bookNine(3);
    await admin.put('/workshop', { capacity: 2 });
  });

  test('lists the last one booked, still confirmed', async () => {
    expect(await strandedOf(admin)).toMatchObject([
      { id: booked[2].id, status: 'confirmed', isOverCapacity: true },
    ]);
  });

  test('lists nothing once any of the three has gone', async () => {
    await decide(admin, booked[0], 'cancel');

    expect(await strandedOf(admin)).toEqual([]);
  });

  test('does not sell the place that this frees', async () => {
    await decide(admin, booked[0], 'cancel');

    expect(await tryRequest(camila, admin, NINE)).toEqual([409, 'slotTaken']);
  });
});

test('the week says how full each of its days is', async () => {
  await bookNine(2);
  await newRequest(camila, admin, wednesday('17:30'));

  const { items } = await admin.get('/agenda/week?from=2027-02-01');

  expect(items).toHaveLength(7);
  expect(items[2]).toEqual({
    day: '2027-02-03',
    closure: null,
    places: 48,
    booked: 2,
    requested: 1,
  });
});
