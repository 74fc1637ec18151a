import { screen } from '@testing-library/react-native';
import { fill, openApp, see, tap } from '../support/app';
import {
  closeOn,
  decide,
  inTwoDays,
  newAlwaysOpen,
  newConfirmed,
  newRequest,
  newRider,
  reread,
} from '../support/appointments';
import { openAppointment, tapEach } from '../support/appointmentScreens';
import { server } from '../support/runtime';

const NINE = inTwoDays('09:00');
const THREE = inTwoDays('15:00');

let admin, rider, appointment;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAlwaysOpen(server), newRider(server)]);
  appointment = await newConfirmed(rider, admin, NINE);
});

describe('an owner', () => {
  test('asks for another time in three taps', async () => {
    await openAppointment(rider, appointment);

    await tapEach(['Change the time', '3:00 p. m.', 'Ask for this time']);

    await see(/The confirmed time stands/);
    expect(await reread(admin, appointment)).toMatchObject({
      start: NINE,
      proposedStart: THREE,
    });
  });

  test('edits the reason alone', async () => {
    await openAppointment(rider, appointment);
    await tap('Change the time');

    await fill('Reason', 'No prende');
    await tap('Save');

    await see('Change saved');
    expect(await reread(admin, appointment)).toMatchObject({
      reason: 'No prende',
      proposedStart: null,
    });
  });

  test('is warned of a time that they asked another workshop for', async () => {
    await newRequest(
      rider,
      await newAlwaysOpen(server, { name: 'La Biela' }),
      THREE,
    );
    await openAppointment(rider, appointment);

    await tapEach(['Change the time', '3:00 p. m.']);

    expect(await see(/already asked La Biela/)).toBeVisible();
  });

  test('reads that the workshop is now closed, in place of "Confirmed"', async () => {
    await closeOn(admin, NINE);

    await openAppointment(rider, appointment);

    await see(/is now closed at that time/);
    expect(screen.queryByText('Confirmed')).toBeNull();
  });

  test('cannot accept a proposal for a day that has been closed', async () => {
    await decide(admin, appointment, 'reschedule', { start: THREE });
    await closeOn(admin, THREE);

    await openAppointment(rider, appointment);

    await see(/is now closed at the proposed time/);
    expect(screen.queryByText('Accept this time')).toBeNull();
  });
});

test("the workshop accepts an owner's new time from its inbox", async () => {
  await decide(rider, appointment, 'reschedule', { start: THREE });
  await openApp({ as: admin });

  await tapEach(['1 request to confirm', 'Accept']);

  await see('You are up to date');
  expect((await reread(rider, appointment)).start).toBe(THREE);
});
