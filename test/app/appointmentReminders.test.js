import { waitFor } from '@testing-library/react-native';
import { refreshAppointmentReminders } from '../../src/runtime/appointmentReminders';
import { fakePhone } from '../fakes/phone';
import { openApp, returnToForeground, see, server } from '../support/app';
import {
  closeOn,
  decide,
  inTwoDays,
  newAlwaysOpen,
  newConfirmed,
  newRequest,
  newRider,
} from '../support/appointments';
import { tapEach } from '../support/appointmentScreens';
import { startRuntime } from '../support/runtime';

const HALF_HOUR_MS = 30 * 60_000;
const EIGHT = inTwoDays('08:00');
let admin, rider, phone, appointment;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAlwaysOpen(server), newRider(server)]);
  appointment = await newConfirmed(rider, admin, inTwoDays('09:00'));
  phone = fakePhone();
});

function reminders() {
  return [...phone.notifier.pending.values()].filter(({ id }) =>
    id.startsWith('appointment:'),
  );
}

function reminderTimes() {
  return reminders().map(({ at }) => at.toISOString());
}

function moveTo(start) {
  return decide(admin, appointment, 'reschedule', { start, agreed: true });
}

describe('with the app closed, the reminder', () => {
  const wake = async as =>
    refreshAppointmentReminders(await startRuntime(phone, as));

  beforeEach(() => wake(rider));

  test('is set an hour ahead, with the time and the place', () => {
    expect(reminders()).toMatchObject([
      {
        at: new Date(EIGHT),
        title: expect.stringContaining('9:00'),
        body: 'Motos La 70, Carrera 70 # 44-21',
      },
    ]);
  });

  test('is not set for a request that is not confirmed', async () => {
    await newRequest(rider, admin, inTwoDays('15:00'));
    await wake();
    expect(reminderTimes()).toEqual([EIGHT]);
  });

  test('follows a move', async () => {
    await moveTo(inTwoDays('15:00'));
    await wake();
    expect(reminderTimes()).toEqual([inTwoDays('14:00')]);
  });

  test('is withdrawn by a cancellation', async () => {
    await decide(admin, appointment, 'cancel');
    await wake();
    expect(reminderTimes()).toEqual([]);
  });

  test('is withdrawn when the workshop closes that day', async () => {
    await closeOn(admin, EIGHT);

    await wake();

    expect(reminderTimes()).toEqual([]);
  });

  test('is set again, even offline, after the system has dropped it', async () => {
    phone.notifier.pending.clear();
    await phone.network.setOnline(false);

    await wake();

    expect(reminderTimes()).toEqual([EIGHT]);
  });

  test('does not show again at each check within the last hour', async () => {
    const slotAfterNext =
      (Math.floor(Date.now() / HALF_HOUR_MS) + 2) * HALF_HOUR_MS;
    await moveTo(new Date(slotAfterNext).toISOString());
    await wake();
    expect(phone.notifier.shown).toEqual([]);
  });
});

describe('with the app open, the reminder', () => {
  beforeEach(async () => {
    await openApp({ as: rider, phone });
    await waitFor(() => expect(reminderTimes()).toEqual([EIGHT]));
  });

  test('opens its appointment when tapped', async () => {
    await phone.notifier.tap(reminders()[0].id);
    expect(await see('9:00 a. m.')).toBeVisible();
  });

  test('follows a move at the next check', async () => {
    await moveTo(inTwoDays('15:00'));
    await returnToForeground();
    await waitFor(() => expect(reminderTimes()).toEqual([inTwoDays('14:00')]));
  });

  test('is withdrawn when notifications are switched off, even offline', async () => {
    await phone.network.setOnline(false);
    await tapEach(['Menu', 'Notifications']);
    await waitFor(() => expect(reminderTimes()).toEqual([]));
  });
});
