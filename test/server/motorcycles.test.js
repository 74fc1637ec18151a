import { randomUUID } from 'node:crypto';
import { newMotorcycle, newOwner } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let motorcycle;
let path;

beforeEach(async () => {
  owner = await newOwner(server);
  motorcycle = await newMotorcycle(owner);
  path = `/motorcycles/${motorcycle.id}`;
});

const tryAdding = fields =>
  owner.try('POST', '/motorcycles', {
    ...motorcycle,
    id: randomUUID(),
    plate: 'ABC12D',
    ...fields,
  });
const setMileage = km => owner.try('POST', `${path}/mileage`, { km });
const undoMileage = km => owner.try('POST', `${path}/mileage/undo`, { km });
const refusal = (status, body) => ({ status, body });

describe('adding a motorcycle', () => {
  test('answers with its health', () => {
    expect(motorcycle).toMatchObject({ plate: 'HJK21E', health: 'ok' });
  });

  test('twice with one id makes one', async () => {
    await newMotorcycle(owner, { id: motorcycle.id });
    expect((await owner.get('/motorcycles')).items).toHaveLength(1);
  });

  test('is refused for a plate that the owner already has', async () => {
    expect(await tryAdding({ plate: 'hjk 21e' })).toMatchObject(
      refusal(409, { fields: { plate: 'plateInGarage' } }),
    );
  });

  test('is allowed for a plate that another owner has', async () => {
    const theirs = await newMotorcycle(await newOwner(server));
    expect(theirs.plate).toBe(motorcycle.plate);
  });

  test('is refused with an oil change beyond its mileage', async () => {
    const { body } = await tryAdding({ lastOilKm: 10_001 });
    expect(body.fields).toEqual({ lastOilKm: 'oilKmAhead' });
  });

  test('is refused with an oil change in the future', async () => {
    expect(await tryAdding({ lastOilDate: '2027-02-04' })).toMatchObject(
      refusal(422, { fields: { lastOilDate: 'serviceDayAhead' } }),
    );
  });

  test('stops at 100, even when several are sent at once', async () => {
    const plates = Array.from({ length: 102 }, (_, n) => `AAA${100 + n}`);
    const replies = await Promise.all(
      plates.map(plate => tryAdding({ plate })),
    );
    const refused = replies.filter(({ body }) => body.code === 'garageFull');
    expect(refused).toHaveLength(3);
  });
});

test('the list comes a page at a time, by plate', async () => {
  await newMotorcycle(owner, { plate: 'ABC12D' });
  const first = await owner.get('/motorcycles?limit=1');
  const second = await owner.get(`/motorcycles?cursor=${first.nextCursor}`);
  const plates = [...first.items, ...second.items].map(({ plate }) => plate);
  expect(plates).toEqual(['ABC12D', 'HJK21E']);
});

test("another owner's motorcycle is not found", async () => {
  const other = await newOwner(server);
  expect((await other.try('GET', path)).status).toBe(404);
});

describe('health', () => {
  test.each([
    ['2027-03-27T23:59:00-05:00', 'ok'],
    ['2027-03-28T00:00:00-05:00', 'dueSoon'],
  ])("follows Bogotá's day: at %s it is %s", async (instant, health) => {
    server.now = new Date(instant);
    const rider = await newOwner(server);
    expect((await newMotorcycle(rider)).health).toBe(health);
  });

  test('follows a change of intervals', async () => {
    const { health } = await owner.put(`${path}/intervals`, {
      oilIntervalKm: 3_000,
      oilIntervalDays: 20,
      inspectionIntervalDays: 365,
    });
    expect(health).toBe('overdue');
  });
});

describe('the mileage', () => {
  test('brings the oil change closer', async () => {
    expect((await setMileage(12_600)).body).toMatchObject({
      health: 'dueSoon',
      reminders: [{ type: 'oil', kmToGo: 200 }],
    });
  });

  test('is refused when it is lower', async () => {
    expect(await setMileage(9_999)).toMatchObject(
      refusal(422, { fields: { km: 'mileageLower' } }),
    );
  });

  test('ends at the highest of several sent at once', async () => {
    await Promise.all([10_300, 10_900, 10_100, 10_500].map(setMileage));
    expect((await owner.get(path)).currentKm).toBe(10_900);
  });

  test('goes back to the reading before when it is undone', async () => {
    await setMileage(12_600);
    await setMileage(126_500);
    expect((await undoMileage(126_500)).body.currentKm).toBe(12_600);
  });

  test('can still be undone after the same reading is sent again', async () => {
    await setMileage(126_500);
    await setMileage(126_500);
    expect((await undoMileage(126_500)).body.currentKm).toBe(10_000);
  });

  test('is undone one step only', async () => {
    await setMileage(11_000);
    await setMileage(12_000);
    await undoMileage(12_000);
    expect((await undoMileage(11_000)).body.code).toBe('mileageChangedSince');
  });

  test('keeps a newer reading when an undo arrives late', async () => {
    await setMileage(11_000);
    await setMileage(12_000);
    await undoMileage(11_000);
    expect((await owner.get(path)).currentKm).toBe(12_000);
  });
});

describe('a correction of the mileage', () => {
  const correct = fields =>
    owner.try('POST', `${path}/mileage/correction`, {
      mistypedKm: 10_000,
      currentKm: 1_000,
      lastOilKm: 980,
      ...fields,
    });

  test('replaces the readings that the motorcycle was added with', async () => {
    expect((await correct()).body).toMatchObject({
      currentKm: 1_000,
      lastOilKm: 980,
    });
  });

  test('is refused when a newer reading has been saved meanwhile', async () => {
    await setMileage(11_000);
    expect(await correct()).toMatchObject(
      refusal(409, { code: 'mileageChangedSince' }),
    );
  });

  test('is refused with the oil change left beyond it', async () => {
    const { body } = await correct({ lastOilKm: 9_800 });
    expect(body.fields).toEqual({ lastOilKm: 'oilKmAhead' });
  });
});

describe('an edit', () => {
  const edit = fields => owner.try('PUT', path, { ...motorcycle, ...fields });

  test('is saved', async () => {
    expect((await edit({ model: 'FZ 250' })).body.model).toBe('FZ 250');
  });

  test('from an older version is refused', async () => {
    await edit({ model: 'FZ 250' });
    expect((await edit({ year: 2021 })).body.code).toBe('staleVersion');
  });

  test('keeps a mileage that was saved meanwhile', async () => {
    await setMileage(11_000);
    expect((await edit({ year: 2021 })).body.currentKm).toBe(11_000);
  });

  test('is refused with an oil change beyond the mileage', async () => {
    expect((await edit({ lastOilKm: 10_001 })).body.code).toBe('oilKmAhead');
  });
});

test('a deleted motorcycle leaves the list', async () => {
  await owner.delete(path);
  expect((await owner.get('/motorcycles')).items).toEqual([]);
});
