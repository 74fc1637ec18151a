import {
  bogotaDay,
  careRemindersOn,
  isMileageJump,
  mostPressingCare,
  planCareAlerts,
  plusDays,
} from '@guaya/domain';
import fc from 'fast-check';

const OIL_DAY = '2027-01-01';
const JUST_SERVICED = {
  currentKm: 10_000,
  lastOilKm: 10_000,
  lastOilDate: OIL_DAY,
  lastInspectionDate: null,
  oilIntervalKm: 3_000,
  oilIntervalDays: 90,
  inspectionIntervalDays: 365,
};

function remindersAfter({ km = 0, days = 0, ...facts }) {
  return careRemindersOn(
    { ...JUST_SERVICED, currentKm: 10_000 + km, ...facts },
    plusDays(OIL_DAY, days),
  );
}

describe('the oil change', () => {
  test.each([
    [2_699, 'ok'],
    [2_700, 'dueSoon'],
    [2_999, 'dueSoon'],
    [3_000, 'overdue'],
  ])('after %i km is %s', (km, state) => {
    expect(remindersAfter({ km })[0].state).toBe(state);
  });

  test.each([
    [82, 'ok'],
    [83, 'dueSoon'],
    [89, 'dueSoon'],
    [90, 'overdue'],
  ])('after %i days is %s', (days, state) => {
    expect(remindersAfter({ days })[0].state).toBe(state);
  });

  test('follows whichever of distance and time runs out first', () => {
    expect(remindersAfter({ km: 2_700, days: 90 })[0].state).toBe('overdue');
  });

  test("follows the owner's own intervals", () => {
    const [oil] = remindersAfter({ oilIntervalKm: 2_000, oilIntervalDays: 31 });
    expect(oil).toMatchObject({ dueKm: 12_000, dueDate: '2027-02-01' });
  });
});

describe('the inspection', () => {
  test.each([
    [357, 'ok'],
    [358, 'dueSoon'],
    [365, 'overdue'],
  ])('after %i days is %s', (days, state) => {
    const [, inspection] = remindersAfter({
      days,
      lastInspectionDate: OIL_DAY,
    });
    expect(inspection.state).toBe(state);
  });

  test('has no reminder when its date was never given', () => {
    const types = remindersAfter({ days: 900 }).map(({ type }) => type);
    expect(types).toEqual(['oil']);
  });
});

describe('the next due item', () => {
  const lastInspectionDate = '2026-02-01';

  test('is the one in the worse state', () => {
    const reminders = remindersAfter({ km: 2_800, lastInspectionDate });
    expect(mostPressingCare(reminders).type).toBe('oil');
  });

  test('is the earlier of two in the same state', () => {
    const reminders = remindersAfter({ lastInspectionDate });
    expect(mostPressingCare(reminders).type).toBe('inspection');
  });
});

test.each([
  [3_000, false],
  [3_001, true],
])('a rise of %i km needs confirming: %s', (rise, isJump) => {
  expect(isMileageJump(10_000, 10_000 + rise)).toBe(isJump);
});

describe('alerts', () => {
  const EVENING = new Date('2027-01-10T21:00:00-05:00');
  const at = currentKm => ({ ...JUST_SERVICED, currentKm });
  const outline = alerts =>
    alerts.map(alert => [
      bogotaDay(alert.at),
      ...alert.due.map(({ type, state }) => `${type} ${state}`),
    ]);

  test('are planned ahead for the changes that come with time', () => {
    expect(outline(planCareAlerts(at(10_000), undefined, EVENING))).toEqual([
      ['2027-03-25', 'oil dueSoon'],
      ['2027-04-01', 'oil overdue'],
    ]);
  });

  test('that are planned ahead come at 09:00 in Bogotá', () => {
    const [first] = planCareAlerts(at(10_000), undefined, EVENING);
    expect(first.at).toBe('2027-03-25T14:00:00.000Z');
  });

  test('come at once for a change that has just happened', () => {
    const [first] = planCareAlerts(at(12_800), undefined, EVENING);
    expect(first.at).toBe(EVENING.toISOString());
  });

  test('do not repeat a state that was told', () => {
    const [shown] = planCareAlerts(at(13_000), undefined, EVENING);
    const nextMonth = new Date('2027-02-10T15:00:00Z');
    expect(planCareAlerts(at(13_500), shown, nextMonth)).toEqual([]);
  });

  test('hold a second change in a day until the next morning', () => {
    const [shown] = planCareAlerts(at(12_800), undefined, EVENING);
    expect(outline(planCareAlerts(at(13_000), shown, EVENING))).toEqual([
      ['2027-01-11', 'oil overdue'],
    ]);
  });

  test('tell of a return to ok', () => {
    const [shown] = planCareAlerts(at(13_000), undefined, EVENING);
    const serviced = { ...at(13_000), lastOilKm: 13_000 };
    expect(planCareAlerts(serviced, shown, EVENING)[0].due).toEqual([]);
  });

  test('tell of the inspection even while the oil stays overdue', () => {
    const facts = { ...at(13_000), lastInspectionDate: '2026-02-01' };
    expect(outline(planCareAlerts(facts, undefined, EVENING))).toEqual([
      ['2027-01-10', 'oil overdue'],
      ['2027-01-25', 'oil overdue', 'inspection dueSoon'],
      ['2027-02-01', 'oil overdue', 'inspection overdue'],
    ]);
  });

  test('never fall twice on one day, whatever the dates', () => {
    const daysAgo = (min, max) =>
      fc.integer({ min, max }).map(days => plusDays('2027-01-10', -days));
    const anyDates = fc.record({
      lastOilDate: daysAgo(75, 95),
      lastInspectionDate: daysAgo(350, 370),
    });
    fc.assert(
      fc.property(anyDates, dates => {
        const facts = { ...JUST_SERVICED, ...dates };
        const days = planCareAlerts(facts, undefined, EVENING).map(alert =>
          bogotaDay(alert.at),
        );
        expect(new Set(days).size).toBe(days.length);
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});
