import { bogotaInstant } from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import {
  decide,
  newConfirmed,
  newOtherRider,
  newRequest,
  newRider,
  noticeKindsOf,
  today,
  tryRequest,
  wednesday,
} from '../support/appointments';
import { newAdmin } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
});

const tryRequesting = (start, fields) =>
  tryRequest(rider, admin, start, fields);

async function startsIn(actor, view) {
  const { items } = await actor.get(`/appointments?view=${view}`);
  return items.map(({ start }) => start);
}

describe('a request', () => {
  test('reaches the inbox with who asked and for which motorcycle', async () => {
    await newRequest(rider, admin, wednesday('09:00'));
    expect((await admin.get('/appointments?view=waiting')).items).toMatchObject(
      [
        {
          status: 'requested',
          start: '2027-02-03T14:00:00.000Z',
          reason: 'Cambio de aceite',
          person: { name: 'Camila Torres', phone: '+573115550199' },
          motorcycle: { plate: 'HJK21E' },
        },
      ],
    );
  });

  test('is announced to the workshop once, however often it is sent', async () => {
    const id = randomUUID();
    await newRequest(rider, admin, wednesday('09:00'), { id });
    await newRequest(rider, admin, wednesday('09:00'), { id });
    expect(await noticeKindsOf(admin)).toEqual(['appointmentRequested']);
  });

  test.each([
    ['with an id', { id: randomUUID() }],
    ['without an id', {}],
  ])('sent twice at once %s is one request', async (_, fields) => {
    const send = () => newRequest(rider, admin, wednesday('09:00'), fields);
    await Promise.all([send(), send()]);
    expect(await startsIn(admin, 'waiting')).toHaveLength(1);
  });

  test('for the same time with a new reason updates the reason', async () => {
    const { id } = await newRequest(rider, admin, wednesday('09:00'));

    await newRequest(rider, admin, wednesday('09:00'), {
      id: randomUUID(),
      reason: 'Frenos',
    });

    expect((await admin.get('/appointments')).items).toMatchObject([
      { id, reason: 'Frenos' },
    ]);
  });

  test('sent again after its confirmation answers with the confirmed appointment', async () => {
    const { id } = await newConfirmed(rider, admin, wednesday('09:00'));
    expect(
      await newRequest(rider, admin, wednesday('09:00'), { id }),
    ).toMatchObject({ id, status: 'confirmed' });
  });

  test.each(['11:30', '17:30'])(
    'is taken for %s, the last slot before closing',
    async time => {
      expect((await newRequest(rider, admin, wednesday(time))).status).toBe(
        'requested',
      );
    },
  );

  test.each([
    ['at the start of the lunch break', wednesday('12:00'), 'slotOutsideHours'],
    ['at closing time', wednesday('18:00'), 'slotOutsideHours'],
    ['between two slots', wednesday('09:15'), 'slotOutsideHours'],
    ['on a day off', bogotaInstant('2027-02-07', '09:00'), 'slotOutsideHours'],
    ['on a holiday', bogotaInstant('2027-03-22', '09:00'), 'slotOutsideHours'],
    ['for a time that has passed', today('09:30'), 'slotPassed'],
    [
      'more than 60 days ahead',
      bogotaInstant('2027-04-05', '09:00'),
      'slotTooFarAhead',
    ],
  ])('is refused %s', async (_, start, code) => {
    expect(await tryRequesting(start)).toEqual([422, code]);
  });

  test('for a confirmed slot gets 409', async () => {
    await newConfirmed(await newOtherRider(server), admin, wednesday('09:00'));
    expect(await tryRequesting(wednesday('09:00'))).toEqual([409, 'slotTaken']);
  });

  test('does not reach an unlisted workshop', async () => {
    admin = await newAdmin(server, { listed: false });
    expect(await tryRequesting(wednesday('09:00'))).toEqual([404, 'notFound']);
  });

  test("cannot name someone else's inquiry", async () => {
    const { id } = await (
      await newOtherRider(server)
    ).post('/inquiries', { workshopId: admin.workshop.id, message: 'Hola' });

    expect(await tryRequesting(wednesday('09:00'), { inquiryId: id })).toEqual([
      404,
      'notFound',
    ]);
  });

  test("cannot name someone else's motorcycle", async () => {
    const { motorcycle } = await newOtherRider(server);
    expect(
      await tryRequesting(wednesday('09:00'), { motorcycleId: motorcycle.id }),
    ).toEqual([404, 'notFound']);
  });
});

describe('the limit of three pending requests', () => {
  const askForThree = () =>
    Promise.all(
      ['14:00', '14:30', '15:00'].map(time =>
        newRequest(rider, admin, today(time)),
      ),
    );

  test('refuses a fourth', async () => {
    await askForThree();
    expect(await tryRequesting(wednesday('09:00'))).toEqual([
      422,
      'tooManyPending',
    ]);
  });

  test('holds when five are sent at once', async () => {
    const times = ['08:00', '08:30', '09:00', '09:30', '10:00'];
    await Promise.all(times.map(time => tryRequesting(wednesday(time))));
    expect(await startsIn(admin, 'waiting')).toHaveLength(3);
  });

  test('is counted for each workshop apart', async () => {
    await askForThree();
    const request = await newRequest(
      rider,
      await newAdmin(server),
      wednesday('09:00'),
    );
    expect(request.status).toBe('requested');
  });

  test('leaves out those that have expired', async () => {
    await askForThree();
    server.now = new Date(today('14:10'));
    const request = await newRequest(rider, admin, wednesday('09:00'));
    expect(request.status).toBe('requested');
  });
});

describe('the inbox', () => {
  test('puts the soonest request first', async () => {
    await newRequest(rider, admin, wednesday('09:00'));
    await newRequest(rider, admin, today('14:00'));
    expect(await startsIn(admin, 'waiting')).toEqual([
      today('14:00'),
      wednesday('09:00'),
    ]);
  });

  test('marks the requests that share a slot', async () => {
    await newRequest(rider, admin, wednesday('09:00'));
    await newRequest(await newOtherRider(server), admin, wednesday('09:00'));
    await newRequest(rider, admin, wednesday('10:00'));
    const { items } = await admin.get('/appointments?view=waiting');
    expect(items.map(({ rivals }) => rivals)).toEqual([1, 1, 0]);
  });

  test('pages through requests for one slot without losing any', async () => {
    const requests = [
      await newRequest(rider, admin, wednesday('09:00')),
      await newRequest(await newOtherRider(server), admin, wednesday('09:00')),
    ];
    const path = '/appointments?view=waiting&limit=1';
    const first = await admin.get(path);
    const second = await admin.get(`${path}&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
      requests.map(({ id }) => id).sort(),
    );
  });

  test('moves a request to the expired ones when its time passes', async () => {
    await newRequest(rider, admin, today('14:00'));
    server.now = new Date(today('14:00'));
    expect(await startsIn(admin, 'waiting')).toEqual([]);
    expect(await startsIn(admin, 'expired')).toEqual([today('14:00')]);
  });

  test('sets a request apart while another time is on offer', async () => {
    const request = await newRequest(rider, admin, today('14:00'));
    await decide(admin, request, 'reschedule', { start: wednesday('09:00') });
    expect(await startsIn(admin, 'waiting')).toEqual([]);
    expect(await startsIn(admin, 'proposed')).toEqual([today('14:00')]);
  });
});

describe("an owner's appointments", () => {
  test('are past once their day is over', async () => {
    await newConfirmed(rider, admin, today('14:00'));
    await newConfirmed(rider, admin, wednesday('09:00'));
    server.now = new Date(wednesday('20:00'));
    expect(await startsIn(rider, 'past')).toEqual([today('14:00')]);
    expect(await startsIn(rider, 'upcoming')).toEqual([wednesday('09:00')]);
  });

  test('keep a declined request among the upcoming, where it will be seen', async () => {
    const request = await newRequest(rider, admin, wednesday('09:00'));
    await decide(admin, request, 'decline', { reason: 'Agenda llena' });
    expect(await startsIn(rider, 'upcoming')).toEqual([wednesday('09:00')]);
  });

  test('are past as soon as the owner cancels them', async () => {
    await decide(
      rider,
      await newRequest(rider, admin, wednesday('09:00')),
      'cancel',
    );
    expect(await startsIn(rider, 'past')).toEqual([wednesday('09:00')]);
  });

  test("leave out other owners'", async () => {
    await newRequest(await newOtherRider(server), admin, wednesday('09:00'));
    expect((await rider.get('/appointments')).items).toEqual([]);
  });
});
