import {
  agendaDays,
  bogotaInstant,
  bogotaTime,
  mondayOf,
  withSlotTapped,
} from '@guaya/domain';

const DAY = '2027-02-02';
const at = time => bogotaInstant(DAY, time);

function entry(time, status, fields) {
  return {
    start: at(time),
    status,
    proposedStart: null,
    cancellation: null,
    ...fields,
  };
}

function layOut({ freeTimes = [], entries = [], blocks = [], time = '07:00' }) {
  const placesLeft = Object.fromEntries(freeTimes.map(free => [free, 1]));
  const week = {
    capacity: 1,
    days: [{ day: DAY, closure: null, freeTimes, placesLeft }],
    entries,
    blocks,
  };
  return agendaDays(week, new Date(at(time)))[0];
}

function linesOf({ slots }) {
  return slots.map(({ start, entries }) =>
    [bogotaTime(start), ...entries.map(({ status }) => status)].join(' '),
  );
}

test('a week runs from Monday to Sunday', () => {
  expect(['2027-02-01', '2027-02-07'].map(mondayOf)).toEqual([
    '2027-02-01',
    '2027-02-01',
  ]);
});

test('appointments and free slots come in order of time', () => {
  const day = layOut({
    freeTimes: ['08:00', '09:00'],
    entries: [entry('08:30', 'confirmed')],
  });
  expect(linesOf(day)).toEqual(['08:00', '08:30 confirmed', '09:00']);
});

test("a slot's holder comes before a request that still wants it", () => {
  const entries = [entry('08:00', 'requested'), entry('08:00', 'confirmed')];
  expect(linesOf(layOut({ entries }))).toEqual(['08:00 confirmed requested']);
});

test('an evening appointment stays on its day, although in UTC it is the next', () => {
  expect(linesOf(layOut({ entries: [entry('20:00', 'confirmed')] }))).toEqual([
    '20:00 confirmed',
  ]);
});

test('a slot stays free while it is under way, and no longer', () => {
  expect(
    linesOf(layOut({ freeTimes: ['08:00', '08:30'], time: '08:45' })),
  ).toEqual(['08:30']);
});

test('a request with another time on offer leaves its slot free', () => {
  const entries = [entry('08:00', 'requested', { proposedStart: at('15:00') })];
  expect(linesOf(layOut({ freeTimes: ['08:00'], entries }))).toEqual(['08:00']);
});

test('a cancelled appointment is listed apart from the slots', () => {
  const entries = [entry('08:00', 'cancelled')];
  expect(layOut({ entries })).toMatchObject({ slots: [], cancelled: entries });
});

test('a slot that is on offer says to whom', () => {
  const entries = [entry('08:00', 'requested', { proposedStart: at('15:00') })];

  expect(layOut({ freeTimes: ['15:00'], entries }).slots).toMatchObject([
    { freePlaces: 1, offers: entries },
  ]);
});

test('blocked hours show once, where they begin', () => {
  const block = { day: DAY, from: '08:30', to: '10:00' };

  const { slots } = layOut({ freeTimes: ['08:00', '10:00'], blocks: [block] });

  expect(slots.map(slot => slot.block)).toEqual([undefined, block, undefined]);
});

test.each([
  [['09:00'], '09:00', '09:30'],
  [['09:00', '11:30'], '09:00', '12:00'],
  [['09:00', '08:00'], '08:00', '08:30'],
  [['09:00', '10:00', '23:30'], '23:30', '24:00'],
])('tapping %j chooses the hours from %s to %s', (taps, from, to) => {
  expect(taps.reduce(withSlotTapped, { from: '', to: '' })).toEqual({
    from,
    to,
  });
});
