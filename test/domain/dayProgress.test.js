import { bogotaInstant, dayProgress } from '@guaya/domain';

const at = time => bogotaInstant('2027-02-02', time);
const entry = (time, status = 'confirmed') => ({ start: at(time), status });
const TEN_TEN = new Date(at('10:10'));

test('the slot under way is still ahead', () => {
  const booked = [entry('10:00'), entry('11:00')];
  expect(dayProgress(booked, TEN_TEN).ahead).toEqual(booked);
});

test('someone whose slot has passed is late', () => {
  expect(dayProgress([entry('09:30')], TEN_TEN)).toEqual({
    ahead: [],
    late: 1,
    attended: 0,
  });
});

test('someone who came early is no longer expected', () => {
  expect(dayProgress([entry('11:00', 'done')], TEN_TEN)).toEqual({
    ahead: [],
    late: 0,
    attended: 1,
  });
});
