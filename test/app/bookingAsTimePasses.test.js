import { screen } from '@testing-library/react-native';
import { see, tap } from '../support/app';
import { inTwoDays, newRider } from '../support/appointments';
import {
  newFindableWorkshop,
  openWorkshopPage,
  tapEach,
} from '../support/appointmentScreens';
import { fakePhoneDate } from '../support/phoneDate';
import { server } from '../support/runtime';

fakePhoneDate();

test('a form that is left open drops the times that pass, and offers the next', async () => {
  const [admin, rider] = await Promise.all([
    newFindableWorkshop(),
    newRider(server),
  ]);
  jest.setSystemTime(new Date(inTwoDays('08:50')));
  const phone = await openWorkshopPage(rider, admin);
  await tapEach(['Book appointment', '9:00 a. m.']);

  // Coming back to a screen reads the clock, as its half-minute tick does.
  jest.setSystemTime(new Date(inTwoDays('09:10')));
  await phone.notifier.tap(`motorcycle:${rider.motorcycle.id}`);
  await tap('Back');

  await see(/These are the nearest/);
  expect(screen.queryByRole('button', { name: '9:00 a. m.' })).toBeNull();
});
