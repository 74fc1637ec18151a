import {
  calendarDates,
  dayOnCalendar,
  dayWithin,
} from '../../src/device/native/calendarDates';

test("the calendar opens on the day given, by the phone's own clock", () => {
  expect(calendarDates('2027-03-01').value.toDateString()).toBe(
    'Mon Mar 01 2027',
  );
});

test('a day picked late in the evening is still that day', () => {
  expect(dayOnCalendar(new Date(2027, 2, 1, 23, 30))).toBe('2027-03-01');
});

test('the one day between equal limits can be picked', () => {
  const day = '2027-03-01';
  const { value, minimumDate, maximumDate } = calendarDates(day, day, day);
  expect(value.getTime()).toBeGreaterThan(minimumDate.getTime());
  expect(value.getTime()).toBeLessThan(maximumDate.getTime());
});

test.each([
  ['2026-12-31', '2027-01-10'],
  ['2027-01-15', '2027-01-15'],
  ['2027-02-01', '2027-01-20'],
])('limited to 10–20 January, %s opens on %s', (day, opensOn) => {
  expect(dayWithin(day, '2027-01-10', '2027-01-20')).toBe(opensOn);
});
