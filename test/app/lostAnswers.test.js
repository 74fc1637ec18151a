import { screen } from '@testing-library/react-native';
import { fill, openApp, see, tap } from '../support/app';
import {
  bookAtCounter,
  inTwoDays,
  newAlwaysOpen,
} from '../support/appointments';
import { openAppointment, tapEach } from '../support/appointmentScreens';
import { newCustomer, newOwner, PASSWORD } from '../support/builders';
import { server } from '../support/runtime';

/** Presses the button, loses its answer along with the signal, and presses it again. */
async function pressTwice(phone, button) {
  phone.network.fault = request =>
    request.startsWith('GET') ? 'dropRequest' : 'loseReply';
  await tap(button);
  await see(/could not reach the server/);
  phone.network.fault = () => undefined;
  await tap(button);
}

test('a cancellation succeeds at the retry', async () => {
  const admin = await newAlwaysOpen(server);
  const appointment = await bookAtCounter(
    admin,
    await newCustomer(admin),
    inTwoDays('09:00'),
  );
  const phone = await openAppointment(admin, appointment);
  await tap('Cancel appointment');
  await screen.findByLabelText('Reason');

  await pressTwice(phone, 'Cancel appointment');

  expect(await see('Appointment cancelled')).toBeVisible();
});

test('a password change succeeds at the retry', async () => {
  const phone = await openApp({ as: await newOwner(server) });
  await tapEach(['Menu', 'Change password']);
  await fill('Current password', PASSWORD);
  await fill('New password', 'otra clave larga');

  await pressTwice(phone, 'Save');

  expect(await see('Password changed')).toBeVisible();
});

test('an account deletion succeeds at the retry', async () => {
  const phone = await openApp({ as: await newOwner(server) });
  await tapEach(['Menu', 'Delete account']);
  await fill('Password', PASSWORD);

  await pressTwice(phone, 'Delete my account');

  expect(await see('Your account has been deleted')).toBeVisible();
});
