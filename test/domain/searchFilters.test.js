import { nextAppointmentOf, testOfFilter } from '@guaya/domain';
import { WILMER } from '../support/book';

const NOW = new Date('2027-01-08T15:00:00.000Z');
const inShop = [{ ...WILMER.motorcycles[0], orderStatus: 'ready' }];

test.each([
  ['inShop', 'a motorcycle with an open order', { motorcycles: inShop }, true],
  ['inShop', 'no open order', {}, false],
  [
    'lastMonth',
    'a visit a month ago',
    { lastVisitAt: '2026-12-08T05:00:00.000Z' },
    true,
  ],
  [
    'lastMonth',
    'a visit the evening before that',
    { lastVisitAt: '2026-12-08T04:59:00.000Z' },
    false,
  ],
  [
    'lastMonth',
    'a new record and no visit',
    { createdAt: NOW.toISOString() },
    false,
  ],
  [
    'lapsed',
    'a visit seven months ago',
    { lastVisitAt: '2026-06-08T15:00:00.000Z' },
    true,
  ],
  [
    'lapsed',
    'a visit five months ago',
    { lastVisitAt: '2026-08-08T15:00:00.000Z' },
    false,
  ],
  ['lapsed', 'a year-old record and no visit', {}, true],
  [
    'lapsed',
    'a new record and no visit',
    { createdAt: NOW.toISOString() },
    false,
  ],
  ['incomplete', 'no phone', { phone: null }, true],
  ['incomplete', 'all their details', {}, false],
])('the filter %s judges someone with %s', (filter, _, fields, passes) => {
  expect(testOfFilter(filter, NOW)({ ...WILMER, ...fields })).toBe(passes);
});

describe('the next appointment', () => {
  const YESTERDAY = '2027-01-07T15:00:00.000Z';
  const AN_HOUR_AGO = '2027-01-08T14:00:00.000Z';
  const TOMORROW = '2027-01-09T15:00:00.000Z';

  test('is not one of an earlier day that nobody closed', () => {
    expect(
      nextAppointmentOf({ appointmentTimes: [YESTERDAY, TOMORROW] }, NOW),
    ).toBe(TOMORROW);
  });

  test('is still today’s for someone who is late', () => {
    expect(
      nextAppointmentOf({ appointmentTimes: [AN_HOUR_AGO, TOMORROW] }, NOW),
    ).toBe(AN_HOUR_AGO);
  });
});
