import { appointmentStage } from '@guaya/domain';
import { today } from '../support/appointments';

const NOW = new Date(today('10:00'));
const EARLIER = today('09:00');
const LATER = today('11:00');

test.each([
  ['whose time is ahead', 'requested', LATER, null],
  ['whose time has passed', 'expired', EARLIER, null],
  ['that is late but has a time on offer', 'proposed', EARLIER, LATER],
  ['whose offer has lapsed before its own time', 'requested', LATER, EARLIER],
])('a request %s shows as %s', (_, stage, start, proposedStart) => {
  const request = { status: 'requested', start, proposedStart };
  expect(appointmentStage(request, NOW)).toBe(stage);
});

test('a confirmed appointment does not expire', () => {
  const appointment = { status: 'confirmed', start: EARLIER };
  expect(appointmentStage(appointment, NOW)).toBe('confirmed');
});
