import { openApp, see, server, tap } from '../support/app';
import { newRider } from '../support/appointments';
import {
  newFindableWorkshop,
  openWorkshopPage,
  tapEach,
  THAT_DAY,
} from '../support/appointmentScreens';

test('check 6: an owner books a slot, the inbox shows it, and once confirmed the owner sees "confirmed"', async () => {
  const [admin, rider] = await Promise.all([
    newFindableWorkshop(),
    newRider(server),
  ]);

  const ridersPhone = await openWorkshopPage(rider, admin);
  await tapEach([
    'Book appointment',
    THAT_DAY,
    '9:00 a. m.',
    'Brakes',
    'Send request',
  ]);
  await see('Not confirmed');

  await openApp({ as: admin });
  await tap('1 request to confirm');
  await see('Camila Torres');
  await tap('Accept');
  await see('You are up to date');

  await openApp({ phone: ridersPhone });
  await tap('Appointments');
  expect(await see('Confirmed')).toBeVisible();
});
