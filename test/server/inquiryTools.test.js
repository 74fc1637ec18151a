import { MAX_SAVED_REPLIES } from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import {
  decide,
  newRequest,
  newRider,
  wednesday,
} from '../support/appointments';
import { newAdmin, newMechanic } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin, rider, path;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
  const { id } = await rider.post('/inquiries', {
    workshopId: admin.workshop.id,
    message: '¡Gracias!',
  });
  path = `/inquiries/${id}`;
});

const say = (author, text) => author.post(`${path}/messages`, { text });

describe('an inquiry marked as settled', () => {
  const settle = fields =>
    admin.put(`${path}/settled`, { settled: true, ...fields });

  test('no longer waits for an answer', async () => {
    await settle();
    expect((await admin.get('/activity')).waiting.inquiries).toBe(0);
  });

  test('notifies nobody', async () => {
    await settle();
    expect((await rider.get('/activity?after=0')).notices).toEqual([]);
  });

  test('opens again when the owner writes', async () => {
    await settle();
    expect(await say(rider, 'Otra cosa')).toMatchObject({
      status: 'open',
      settled: false,
    });
  });

  test('can be put back in the inbox', async () => {
    await settle();
    expect((await settle({ settled: false })).status).toBe('open');
  });

  test('stays open if a message arrived that the workshop has not seen', async () => {
    await say(rider, 'Otra cosa');
    expect(await settle({ count: 1 })).toMatchObject({
      status: 'open',
      unread: true,
    });
  });

  test('stays answered if a colleague replied first', async () => {
    await say(admin, 'Con gusto');
    expect(await settle()).toMatchObject({
      status: 'answered',
      settled: false,
    });
  });
});

describe('a booking made from a conversation', () => {
  let appointment;
  const shownTo = async reader => (await reader.get(path)).appointments;

  beforeEach(async () => {
    appointment = await admin.post(`${path}/appointments`, {
      start: wednesday('09:00'),
      reason: 'Frenos',
    });
  });

  test('shows in it on both sides', async () => {
    const booked = [{ start: wednesday('09:00'), status: 'confirmed' }];
    expect([await shownTo(admin), await shownTo(rider)]).toMatchObject([
      booked,
      booked,
    ]);
  });

  test('shows there that it was cancelled', async () => {
    await decide(rider, appointment, 'cancel');
    expect(await shownTo(admin)).toMatchObject([{ status: 'cancelled' }]);
  });
});

test("an owner's own request from a conversation shows in it", async () => {
  const { id: inquiryId } = await rider.get(path);
  await newRequest(rider, admin, wednesday('09:00'), { inquiryId });
  expect((await admin.get(path)).appointments).toMatchObject([
    { status: 'requested' },
  ]);
});

describe('a saved reply', () => {
  const save = (text, id = randomUUID()) =>
    admin.put(`/saved-replies/${id}`, { text });
  const textsFor = async staff =>
    (await staff.get('/saved-replies')).items.map(({ text }) => text);

  test('is there for a colleague at the counter', async () => {
    await save('Abrimos a las 8');
    const colleague = await newMechanic(admin, { canManageAppointments: true });
    expect(await textsFor(colleague)).toEqual(['Abrimos a las 8']);
  });

  test('is reworded under its id', async () => {
    const { id } = await save('Abrimos a las 8');
    await save('Abrimos a las 7', id);
    expect(await textsFor(admin)).toEqual(['Abrimos a las 7']);
  });

  test('can be deleted', async () => {
    const { id } = await save('Abrimos a las 8');
    await admin.delete(`/saved-replies/${id}`);
    expect(await textsFor(admin)).toEqual([]);
  });

  describe('at the limit', () => {
    let replies;

    beforeEach(async () => {
      replies = await Promise.all(
        Array.from({ length: MAX_SAVED_REPLIES }, () => save('Sí')),
      );
    });

    test('cannot be added', async () => {
      await expect(save('No')).rejects.toThrow('tooManySavedReplies');
    });

    test('can still be reworded', async () => {
      expect((await save('No', replies[0].id)).text).toBe('No');
    });
  });
});
