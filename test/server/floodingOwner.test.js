import { MAX_CONTACTS_AN_HOUR } from '@guaya/domain';
import { later, MINUTE } from '../../server/src/clock';
import {
  decide,
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  wednesday,
} from '../support/appointments';
import { newAdmin } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin, rider, inquiry;

const ask = (owner, { workshop } = admin) =>
  owner.post('/inquiries', { workshopId: workshop.id, message: 'Hola' });
const say = (author, text = 'Hola') =>
  author.post(`/inquiries/${inquiry.id}/messages`, { text });

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
  inquiry = await ask(rider);
});

describe('an owner who has sent thirty messages in an hour', () => {
  beforeEach(async () => {
    await ask(await newOtherRider(server));
    for (let count = 2; count <= MAX_CONTACTS_AN_HOUR; count++) {
      await say(rider, `${count}`);
    }
  });

  test("raises only the latest five notices, which bury nobody else's", async () => {
    const { notices } = await admin.get('/activity?after=0');
    expect(notices.map(({ text }) => text)).toEqual([
      'Hola',
      '26',
      '27',
      '28',
      '29',
      '30',
    ]);
  });

  test('is refused another', async () => {
    await expect(say(rider)).rejects.toThrow(/429.*tooManyContacts/);
  });

  test('may write again once the workshop replies', async () => {
    await say(admin);
    expect((await say(rider, 'Gracias')).message).toBe('Gracias');
  });

  test('may write again an hour later', async () => {
    server.now = later(server.now, 60 * MINUTE);
    expect((await say(rider, 'Buenas')).message).toBe('Buenas');
  });

  test('may still write to another workshop', async () => {
    expect((await ask(rider, await newAdmin(server))).status).toBe('open');
  });
});

test('an owner who requests and cancels in a loop is stopped', async () => {
  async function loop() {
    for (let count = 0; count < MAX_CONTACTS_AN_HOUR; count++) {
      await decide(
        rider,
        await newRequest(rider, admin, wednesday('09:00')),
        'cancel',
      );
    }
  }
  await expect(loop()).rejects.toThrow('tooManyContacts');
});

describe('a blocked owner', () => {
  let appointment;
  const setBlocked = (blocked, { user } = rider) =>
    admin.put(`/owners/${user.id}/block`, { blocked });
  const listed = async () => (await admin.get('/blocked-owners')).items;

  beforeEach(async () => {
    appointment = await newConfirmed(rider, admin, wednesday('09:00'));
    await setBlocked(true);
  });

  test('cannot write in a conversation', async () => {
    await expect(say(rider)).rejects.toThrow('blockedByWorkshop');
  });

  test('cannot start another', async () => {
    await expect(ask(rider)).rejects.toThrow('blockedByWorkshop');
  });

  test('cannot ask for an appointment', async () => {
    await expect(newRequest(rider, admin, wednesday('10:00'))).rejects.toThrow(
      'blockedByWorkshop',
    );
  });

  test('cannot ask for another time', async () => {
    await expect(
      decide(rider, appointment, 'reschedule', { start: wednesday('10:00') }),
    ).rejects.toThrow('blockedByWorkshop');
  });

  test('can still cancel an appointment', async () => {
    expect((await decide(rider, appointment, 'cancel')).status).toBe(
      'cancelled',
    );
  });

  test('can still write to another workshop', async () => {
    expect((await ask(rider, await newAdmin(server))).blocked).toBe(false);
  });

  test('leaves the inbox', async () => {
    expect((await admin.get('/inquiries?status=open')).items).toEqual([]);
  });

  test('is listed with the others, a page at a time', async () => {
    const other = await newOtherRider(server);
    await ask(other);
    server.now = later(server.now, MINUTE);
    await setBlocked(true, other);
    const page = await admin.get('/blocked-owners?limit=1');
    const next = await admin.get(`/blocked-owners?cursor=${page.nextCursor}`);
    expect([...page.items, ...next.items]).toMatchObject([
      { name: 'Yeison Rodríguez' },
      { name: 'Camila Torres' },
    ]);
  });

  test('writes again once unblocked', async () => {
    await setBlocked(false);
    expect((await say(rider)).status).toBe('open');
  });

  test('leaves the list when erased from the book', async () => {
    await admin.delete(`/customers/${appointment.customerId}`);
    expect(await listed()).toEqual([]);
  });
});
