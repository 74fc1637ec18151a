import { addWorkshopRecord } from '../../server/src/motorcycles/workshopRecords';
import { newAdmin, newMotorcycle, newOwner } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const OIL_CHANGE = { date: '2027-02-01', km: 10_000, type: 'oil' };
let owner;
let motorcycleId;
let path;

beforeEach(async () => {
  owner = await newOwner(server);
  motorcycleId = (await newMotorcycle(owner)).id;
  path = `/motorcycles/${motorcycleId}/records`;
});

const addRecord = fields => owner.post(path, { ...OIL_CHANGE, ...fields });
const tryEditing = (record, fields) =>
  owner.try('PUT', `${path}/${record.id}`, { ...record, ...fields });
const history = async () => (await owner.get(path)).items;
const motorcycle = () => owner.get(`/motorcycles/${motorcycleId}`);

describe('the history', () => {
  test('is newest first, whatever order it was entered in', async () => {
    for (const date of ['2026-06-01', '2027-01-15', '2025-03-01']) {
      await addRecord({ date });
    }
    expect((await history()).map(({ date }) => date)).toEqual([
      '2027-01-15',
      '2026-06-01',
      '2025-03-01',
    ]);
  });

  test('pages through records of one day without losing any', async () => {
    await Promise.all([addRecord(), addRecord(), addRecord()]);
    const first = await owner.get(`${path}?limit=2`);
    const second = await owner.get(`${path}?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items]).toEqual(await history());
  });

  test('is hidden from another owner', async () => {
    const other = await newOwner(server);
    expect((await other.try('GET', path)).status).toBe(404);
  });

  test('goes with its motorcycle', async () => {
    const { id } = await addRecord();
    await owner.delete(`/motorcycles/${motorcycleId}`);
    expect(
      await server.db.all('SELECT FROM service_records WHERE id = $1', [id]),
    ).toEqual([]);
  });
});

describe('a record', () => {
  test('sent twice with one id is saved once', async () => {
    const { id } = await addRecord();
    await addRecord({ id });
    expect(await history()).toHaveLength(1);
  });

  test('dated 1 March and saved at 21:00 keeps its date', async () => {
    server.now = new Date('2027-03-01T21:00:00-05:00');
    await addRecord({ date: '2027-03-01' });
    expect(await history()).toMatchObject([{ date: '2027-03-01' }]);
  });

  test('from last year leaves the mileage and the reminder alone', async () => {
    await addRecord({ date: '2026-03-01', km: 8_000 });
    expect(await motorcycle()).toMatchObject({
      currentKm: 10_000,
      lastOilKm: 9_800,
    });
  });

  test('at a higher km raises the mileage', async () => {
    await addRecord({ km: 11_500, type: 'brakes' });
    expect((await motorcycle()).currentKm).toBe(11_500);
  });

  test('dated in the future is refused', async () => {
    const reply = await owner.try('POST', path, {
      ...OIL_CHANGE,
      date: '2027-03-01',
    });
    expect(reply.body.fields).toEqual({ date: 'serviceDayAhead' });
  });

  test('edited from an older version is refused', async () => {
    const record = await addRecord();
    await tryEditing(record, { cost: 45_000 });
    expect((await tryEditing(record, { cost: 1 })).body.code).toBe(
      'staleVersion',
    );
  });

  test("cannot be reached through another owner's motorcycle", async () => {
    const { id } = await addRecord();
    const other = await newOwner(server);
    const theirs = await newMotorcycle(other);
    const reply = await other.try(
      'DELETE',
      `/motorcycles/${theirs.id}/records/${id}`,
    );
    expect(reply.status).toBe(404);
  });
});

describe('an oil change typed at 127,000 km by mistake', () => {
  let record;

  beforeEach(async () => {
    record = await addRecord({ km: 127_000 });
  });

  test('takes the mileage with it when corrected', async () => {
    await tryEditing(record, { km: 12_700 });

    expect(await motorcycle()).toMatchObject({
      currentKm: 12_700,
      lastOilKm: 12_700,
    });
  });

  test('takes the mileage with it when deleted', async () => {
    await owner.delete(`${path}/${record.id}`);

    expect((await motorcycle()).currentKm).toBe(10_000);
  });

  test('leaves no undo that would hide it from the reminder', async () => {
    await tryEditing(record, { km: 12_700 });

    expect((await motorcycle()).previousKm).toBeNull();
  });

  test('is named as the cause when the mileage is corrected instead', async () => {
    const correction = {
      mistypedKm: 127_000,
      currentKm: 12_700,
      lastOilKm: 9_800,
    };

    const reply = await owner.try(
      'POST',
      `/motorcycles/${motorcycleId}/mileage/correction`,
      correction,
    );

    expect(reply.body.code).toBe('mileageInHistory');
  });
});

describe('a reminder', () => {
  test('is reset by a higher mileage, even one dated before the form’s estimate', async () => {
    await addRecord({ date: '2027-01-02', km: 12_500 });

    expect(await motorcycle()).toMatchObject({
      health: 'ok',
      lastOilKm: 12_500,
    });
  });
  test('is reset by the newest oil change', async () => {
    await addRecord({ km: 13_000 });
    expect(await motorcycle()).toMatchObject({
      health: 'ok',
      reminders: [{ dueKm: 16_000, dueDate: '2027-05-02' }],
    });
  });

  test('is started by the first inspection', async () => {
    await addRecord({ type: 'inspection' });
    expect((await motorcycle()).reminders[1].dueDate).toBe('2028-02-01');
  });

  test('goes back when its record is deleted', async () => {
    const { id } = await addRecord();
    await owner.delete(`${path}/${id}`);
    expect((await motorcycle()).lastOilDate).toBe('2027-01-04');
  });

  test('goes back when its record becomes another type', async () => {
    await tryEditing(await addRecord(), { type: 'brakes' });
    expect((await motorcycle()).lastOilDate).toBe('2027-01-04');
  });
});

describe("a workshop's record", () => {
  let record;

  beforeEach(async () => {
    const { workshop } = await newAdmin(server);
    await addWorkshopRecord(server.db, {
      motorcycleId,
      workshopId: workshop.id,
      orderId: null,
      date: '2027-02-02',
      km: 12_900,
      notes: 'Aceite 20W50',
      cost: 72_000,
      isOilChange: true,
    });
    [record] = await history();
  });

  test('names the workshop', () => {
    expect(record.workshopName).toBe('Motos La 70');
  });

  test('of an oil change resets the reminder', async () => {
    expect((await motorcycle()).lastOilKm).toBe(12_900);
  });

  test('at a km that the owner has undone leaves the reminder as it was', async () => {
    await owner.post(`/motorcycles/${motorcycleId}/mileage/undo`, {
      km: 12_900,
    });
    expect((await motorcycle()).lastOilKm).toBe(9_800);
  });

  test('cannot be edited', async () => {
    expect((await tryEditing(record, { cost: 0 })).status).toBe(403);
  });

  test('cannot be deleted', async () => {
    const reply = await owner.try('DELETE', `${path}/${record.id}`);
    expect(reply.status).toBe(403);
  });
});
