import {
  formatDistance,
  hoursRuns,
  hoursWhenOpen,
  nearestFreeSlots,
  openingAt,
  pinFitsCity,
  townNamed,
  townsLike,
  USUAL_HOURS,
  withLunchToggled,
  withTimeStepped,
} from '@guaya/domain';

const stretches = (...pairs) => pairs.map(([from, to]) => ({ from, to }));

const STRAIGHT = stretches(['08:00', '18:00']);
const WITH_LUNCH = stretches(['08:00', '12:00'], ['13:00', '18:00']);

test('days with the same hours run together', () => {
  expect(
    hoursRuns(USUAL_HOURS).map(({ first, last }) => `${first}-${last}`),
  ).toEqual(['mon-fri', 'sat-sat', 'sun-sun']);
});

describe('editing a day', () => {
  test('a step moves one time by half an hour', () => {
    expect(withTimeStepped(WITH_LUNCH, { index: 1, end: 'from' }, 1)).toEqual(
      stretches(['08:00', '12:00'], ['13:30', '18:00']),
    );
  });

  test.each([
    ['before midnight', stretches(['00:00', '08:00']), 'from', -1],
    ['past midnight', stretches(['08:00', '24:00']), 'to', 1],
    ['onto closing time', stretches(['08:00', '08:30']), 'from', 1],
    [
      'into the next stretch',
      stretches(['08:00', '12:00'], ['12:00', '18:00']),
      'to',
      1,
    ],
  ])('a time cannot step %s', (_, day, end, direction) => {
    expect(withTimeStepped(day, { index: 0, end }, direction)).toBeNull();
  });

  test('lunch is added at noon', () => {
    expect(withLunchToggled(STRAIGHT)).toEqual(WITH_LUNCH);
  });

  test('taking lunch away keeps the opening and closing times', () => {
    expect(withLunchToggled(WITH_LUNCH)).toEqual(STRAIGHT);
  });

  test('a morning has no room for lunch', () => {
    expect(withLunchToggled(stretches(['08:00', '12:00']))).toBeNull();
  });
});

describe('a listing read on a holiday and shown the day after', () => {
  const listing = {
    hours: USUAL_HOURS,
    opensOnHolidays: false,
    closedDates: [],
    today: { day: '2027-01-11', closure: { kind: 'holiday' } },
  };

  test.each([
    [
      '07:00',
      { state: 'closed', closure: null, opensAt: '2027-01-12T13:00:00.000Z' },
    ],
    ['10:00', { state: 'openUntilLunch', until: '12:00' }],
    ['12:00', { state: 'atLunch', until: '13:00' }],
    ['13:00', { state: 'open', until: '18:00' }],
    [
      '20:00',
      { state: 'closed', closure: null, opensAt: '2027-01-13T13:00:00.000Z' },
    ],
  ])('at %s reads %j', (time, opening) => {
    expect(openingAt(listing, new Date(`2027-01-12T${time}-05:00`))).toEqual(
      opening,
    );
  });
});

test('a workshop closed on Saturday night opens after the Monday holiday', () => {
  const listing = {
    hours: USUAL_HOURS,
    today: { day: '2027-01-09', closure: null, nextOpenDay: '2027-01-12' },
  };

  expect(openingAt(listing, new Date('2027-01-09T20:00-05:00')).opensAt).toBe(
    '2027-01-12T13:00:00.000Z',
  );
});

test('a break in the evening is not lunch', () => {
  const listing = {
    hours: { tue: stretches(['08:00', '17:00'], ['19:00', '22:00']) },
    today: { day: '2027-01-12', closure: null },
  };

  expect(openingAt(listing, new Date('2027-01-12T18:00-05:00')).state).toBe(
    'closed',
  );
});

test.each([
  ['wed', 'tue'],
  ['sun', 'sat'],
  ['mon', 'tue'],
])('a %s that is switched on takes the hours of %s', (dayOff, model) => {
  expect(hoursWhenOpen({ ...USUAL_HOURS, [dayOff]: [] }, dayOff)).toEqual(
    USUAL_HOURS[model],
  );
});

test.each([
  ['a saved', 'medellin, Antioquia', true],
  ['a saved', 'Envigado', false],
  ['a saved', 'Sonsón', false],
  ['a new', 'Envigado', true],
  ['a new', 'Bogotá', false],
])('whether %s pin in Medellín stands for "%s" is %s', (age, city, fits) => {
  const pin = {
    spot: { lat: 6.24, lon: -75.58 },
    city: 'Medellín',
    isJustMarked: age === 'a new',
  };

  expect(pinFitsCity(pin, city)).toBe(fits);
});

test('the free slots nearest a lost one come from both sides of it', () => {
  const days = [
    { day: '2027-02-03', freeTimes: ['08:00', '09:30', '10:30', '17:00'] },
    { day: '2027-02-04', freeTimes: ['10:00'] },
  ];

  expect(nearestFreeSlots(days, '2027-02-03T15:00:00.000Z', 2)).toEqual([
    '2027-02-03T14:30:00.000Z',
    '2027-02-03T15:30:00.000Z',
  ]);
});

test.each([
  [0, '50 m'],
  [0.86, '850 m'],
  [0.99, '1 km'],
  [2.44, '2,4 km'],
  [1240.6, '1.241 km'],
])('%d km reads as %s', (km, words) => {
  expect(formatDistance(km).replace('\u00a0', ' ')).toBe(words);
});

test.each([
  ['bogota', 'Bogotá'],
  ['Bogotá D.C.', 'Bogotá'],
  [' CALI, Valle', 'Cali'],
  ['Calima', undefined],
])('the town written "%s" is %s', (written, name) => {
  expect(townNamed(written)?.name).toBe(name);
});

test('towns are suggested from the start of any of their words', () => {
  expect(townsLike('mart').map(({ name }) => name)).toEqual(['Santa Marta']);
});
