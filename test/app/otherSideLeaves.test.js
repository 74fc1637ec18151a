import { screen, waitFor } from '@testing-library/react-native';
import { returnToForeground, see, server, tap } from '../support/app';
import {
  decide,
  inTwoDays,
  newConfirmed,
  newRequest,
  newRider,
} from '../support/appointments';
import {
  newFindableWorkshop,
  openAppointment,
  openInquiry,
  openWorkshopPage,
  tapEach,
  THAT_DAY,
} from '../support/appointmentScreens';
import { PASSWORD } from '../support/builders';

const NINE = inTwoDays('09:00');
let admin, rider;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newFindableWorkshop(), newRider(server)]);
});

const ask = () =>
  rider.post('/inquiries', { workshopId: admin.workshop.id, message: 'Hola' });
const unlist = () =>
  admin.put('/workshop', { ...admin.workshop, listed: false });
const deleteAccountOf = user => user.delete('/me', { password: PASSWORD });

describe('a workshop that leaves the directory', () => {
  test('turns a booking under way towards another workshop', async () => {
    await openWorkshopPage(rider, admin);
    await tapEach(['Book appointment', THAT_DAY, '9:00 a. m.', 'Oil change']);
    await unlist();
    await tap('Send request');
    expect(await see('This workshop has left the directory')).toBeVisible();
  });

  test('is not offered for booking again', async () => {
    const appointment = await newRequest(rider, admin, NINE);
    await decide(rider, appointment, 'cancel');
    await unlist();
    await openAppointment(rider, appointment);
    await tap('Find another workshop');
    expect(
      await screen.findByRole('tab', { name: 'Workshops', selected: true }),
    ).toBeVisible();
  });

  test('is booked by phone from its conversations', async () => {
    const inquiry = await ask();
    await unlist();
    await openInquiry(rider, inquiry);
    await see(/To book, call or write to it/);
    expect(screen.queryByText('Book appointment')).toBeNull();
  });
});

describe('once the admin has deleted their account', () => {
  test('an appointment says so, in place of their phone', async () => {
    const appointment = await newConfirmed(rider, admin, NINE);
    await deleteAccountOf(admin);
    await openAppointment(rider, appointment);
    await see(`${admin.workshop.name} no longer uses Guaya.`);
    expect(screen.queryByText('Call')).toBeNull();
  });

  test("an inquiry's notification says why it is gone", async () => {
    const inquiry = await ask();
    await deleteAccountOf(admin);
    await openInquiry(rider, inquiry);
    expect(await see(/^The workshop no longer uses Guaya/)).toBeVisible();
  });
});

test('an open conversation says when its owner has deleted their account', async () => {
  await openInquiry(admin, await ask());
  await tap('Yes, gladly.');
  await deleteAccountOf(rider);
  await returnToForeground();
  // An erasure empties the phone's cache, so the page is drawn twice.
  await waitFor(() =>
    expect(screen.getByText(/deleted their account/)).toBeVisible(),
  );
});
