import { bogotaInstant } from '@guaya/domain';
import {
  freeTimesFor,
  lastNoticeOf,
  newConfirmed,
  newRider,
  strandedOf,
  tryRequest,
  wednesday,
} from '../support/appointments';
import { newAdmin } from '../support/builders';
import { setUpServer } from '../support/testServer';
const server = setUpServer();

const NINE = wednesday('09:00');
const MEETING = {
  day: '2027-02-03',
  from: '09:00',
  to: '10:30',
  note: 'Cita médica',
};

let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
});

const block = fields => admin.post('/agenda/blocks', { ...MEETING, ...fields });

describe('hours blocked from 9:00 to 10:30', () => {
  let blocked;

  beforeEach(async () => {
    blocked = await block();
  });

  test('are not offered, and those around them are', async () => {
    const times = await freeTimesFor(rider, admin, NINE);

    expect(times.slice(0, 3)).toEqual(['08:00', '08:30', '10:30']);
  });

  test('leave the next day alone', async () => {
    expect(
      await freeTimesFor(rider, admin, bogotaInstant('2027-02-04')),
    ).toContain('09:00');
  });

  test('refuse a request', async () => {
    expect(await tryRequest(rider, admin, NINE)).toEqual([
      422,
      'slotOutsideHours',
    ]);
  });

  test('show in the agenda with their note', async () => {
    expect((await admin.get('/agenda?from=2027-02-01')).blocks).toEqual([
      { id: blocked.id, ...MEETING },
    ]);
  });

  test('keep their note from owners', async () => {
    const days = await rider.get(`/workshops/${admin.workshop.id}/days`);

    expect(JSON.stringify(days)).not.toContain(MEETING.note);
  });

  test('are offered again once unblocked', async () => {
    await admin.delete(`/agenda/blocks/${blocked.id}`);

    expect(await freeTimesFor(rider, admin, NINE)).toContain('09:00');
  });

  test('are one block when sent twice', async () => {
    expect(await block({ id: blocked.id })).toEqual(blocked);
  });

  test.each([
    ['overlaps them', { from: '10:00', to: '11:00' }, { to: 'alreadyBlocked' }],
    [
      'ends before it starts',
      { from: '15:00', to: '14:00' },
      { to: 'blockBackwards' },
    ],
    [
      'starts inside a slot',
      { from: '15:10', to: '16:00' },
      { from: 'blockNotOnSlots' },
    ],
    ['is over', { day: '2027-02-01' }, { to: 'slotPassed' }],
    ['is too far ahead', { day: '2027-06-01' }, { day: 'slotTooFarAhead' }],
  ])('are not joined by a block that %s', async (_, changes, fields) => {
    const reply = await admin.try('POST', '/agenda/blocks', {
      ...MEETING,
      ...changes,
    });

    expect(reply.body.fields).toEqual(fields);
  });
});

test('blocking a confirmed time lists the appointment and tells its owner', async () => {
  const { id } = await newConfirmed(rider, admin, NINE);

  await block();

  expect(await strandedOf(admin)).toMatchObject([{ id, status: 'confirmed' }]);
  expect((await lastNoticeOf(rider)).kind).toBe('workshopClosed');
});

test('a block can run to midnight', async () => {
  await block({ from: '14:00', to: '24:00' });

  expect((await freeTimesFor(rider, admin, NINE)).at(-1)).toBe('11:30');
});
