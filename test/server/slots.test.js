import { plusDays } from '@guaya/domain';
import { holidayOn } from '../../server/src/workshops/holidays';
import {
  WORKSHOP,
  newAdmin,
  newMotorcycle,
  newOwner,
} from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const TODAY = '2027-02-02';
const WEDNESDAY = '2027-02-03';
const SAN_JOSE = '2027-03-22';

let admin;
let owner;
let motorcycle;

beforeAll(async () => {
  owner = await newOwner(server);
  motorcycle = await newMotorcycle(owner);
});

beforeEach(async () => {
  admin = await newAdmin(server);
});

const at = (day, time) => new Date(`${day}T${time}-05:00`).toISOString();

function slotsOn(day, asker = owner) {
  return asker.get(`/workshops/${admin.workshop.id}/slots?date=${day}`);
}

async function startsOn(day, asker) {
  return (await slotsOn(day, asker)).items.map(({ start }) => start);
}

function book(start) {
  return owner.try('POST', '/appointments', {
    workshopId: admin.workshop.id,
    motorcycleId: motorcycle.id,
    start,
    reason: 'Cambio de aceite',
  });
}

function setClosures(closures) {
  return admin.put('/workshop/closures', {
    opensOnHolidays: false,
    closedDates: [],
    ...closures,
  });
}

function setWednesday(from, to) {
  return admin.put('/workshop', {
    ...WORKSHOP,
    hours: { ...WORKSHOP.hours, wed: [{ from, to }] },
  });
}

describe('open 08:00–12:00 and 14:00–18:00', () => {
  test.each(['08:00', '11:30', '14:00', '17:30'])(
    '%s is offered',
    async time => {
      expect(await startsOn(WEDNESDAY)).toContain(at(WEDNESDAY, time));
    },
  );

  test.each(['07:30', '12:00', '13:30', '18:00'])(
    '%s is not offered',
    async time => {
      expect(await startsOn(WEDNESDAY)).not.toContain(at(WEDNESDAY, time));
    },
  );
});

test('slots stay on the half hour when the hours do not', async () => {
  await setWednesday('08:15', '09:45');

  expect(await startsOn(WEDNESDAY)).toEqual([
    at(WEDNESDAY, '08:30'),
    at(WEDNESDAY, '09:00'),
  ]);
});

test('a workshop open until midnight offers 23:30', async () => {
  await setWednesday('23:30', '24:00');

  expect(await startsOn(WEDNESDAY)).toEqual([at(WEDNESDAY, '23:30')]);
});

test("at 10:00 in Bogotá, today's slots start at 10:30", async () => {
  expect((await startsOn(TODAY))[0]).toBe(at(TODAY, '10:30'));
});

test('a day that has passed has no slots', async () => {
  expect(await startsOn('2027-02-01')).toEqual([]);
});

test('slots reach 60 days ahead and no further', async () => {
  server.now = new Date(at('2027-02-01', '10:00'));

  expect(await startsOn('2027-04-02')).toHaveLength(16);
  expect(await startsOn('2027-04-03')).toEqual([]);
});

test('a slot that is only requested is still offered', async () => {
  await book(at(WEDNESDAY, '09:00'));

  expect(await startsOn(WEDNESDAY)).toContain(at(WEDNESDAY, '09:00'));
});

test('a confirmed slot is no longer offered, even after midnight in UTC', async () => {
  await setWednesday('19:00', '20:00');
  const { body } = await book(at(WEDNESDAY, '19:30'));

  await admin.post(`/appointments/${body.id}/confirm`);

  expect(await startsOn(WEDNESDAY)).toEqual([at(WEDNESDAY, '19:00')]);
});

describe('closures', () => {
  test('a holiday has no slots, and gives its name', async () => {
    expect(await slotsOn(SAN_JOSE)).toMatchObject({
      items: [],
      closure: {
        kind: 'holiday',
        name: { es: 'San José', en: 'Saint Joseph' },
      },
    });
  });

  test('a workshop that opens on holidays keeps its usual slots', async () => {
    await setClosures({ opensOnHolidays: true });

    expect(await startsOn(SAN_JOSE)).toHaveLength(16);
  });

  test('a day off has no slots, and says so', async () => {
    expect(await slotsOn('2027-02-07')).toMatchObject({
      items: [],
      closure: { kind: 'dayOff' },
    });
  });

  describe('closed 24–31 December', () => {
    beforeEach(async () => {
      await setClosures({
        closedDates: [
          { from: '2026-12-24', to: '2026-12-31', note: 'Vacaciones' },
        ],
      });
      server.now = new Date('2026-12-01T15:00:00Z');
    });

    test.each(['2026-12-24', '2026-12-31'])(
      '%s has no slots, and gives the reason',
      async day => {
        expect(await slotsOn(day)).toMatchObject({
          items: [],
          closure: { kind: 'closedDates', note: 'Vacaciones' },
        });
      },
    );

    test.each(['2026-12-23', '2027-01-02'])('%s keeps its slots', async day => {
      expect(await startsOn(day)).toHaveLength(16);
    });
  });

  test('the holidays of 2027 are those of the law', () => {
    const year = Array.from({ length: 365 }, (_, index) =>
      plusDays('2027-01-01', index),
    );

    expect(
      year
        .filter(holidayOn)
        .map(day => day.slice(5))
        .join(' '),
    ).toBe(
      '01-01 01-11 03-22 03-25 03-26 05-01 05-10 05-31 06-07 07-05 07-12 07-20 08-07 08-16 10-18 11-01 11-15 12-08 12-25',
    );
  });
});

test("at 21:00 in Bogotá, the bookable days still start with Bogotá's today", async () => {
  server.now = new Date(at(TODAY, '21:00'));

  const { items } = await owner.get(`/workshops/${admin.workshop.id}/days`);

  expect(items[0]).toEqual({ day: TODAY, closure: null, freeTimes: [] });
  expect(items.at(-1).day).toBe('2027-04-03');
});

test.each([
  ['lunchtime', at(WEDNESDAY, '12:00'), 'slotOutsideHours'],
  ['a quarter past', at(WEDNESDAY, '09:15'), 'slotOutsideHours'],
  ['a second past a slot', at(WEDNESDAY, '09:00:01'), 'slotOutsideHours'],
  ['a holiday', at(SAN_JOSE, '09:00'), 'slotOutsideHours'],
  ['earlier today', at(TODAY, '09:30'), 'slotPassed'],
  ['62 days ahead', at('2027-04-05', '09:00'), 'slotTooFarAhead'],
])('a booking for %s is refused with 422', async (_, start, code) => {
  expect(await book(start)).toMatchObject({
    status: 422,
    body: { fields: { start: code } },
  });
});

test('an unlisted workshop still shows its slots to its own admin', async () => {
  await admin.put('/workshop', { ...WORKSHOP, listed: false });

  expect(await startsOn(WEDNESDAY, admin)).toHaveLength(16);
});
