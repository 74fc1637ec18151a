import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { fill, openApp, reconnect, see, server, tap } from '../support/app';
import { inTwoDays, newAlwaysOpen, newRider } from '../support/appointments';
import { openInquiry, tapEach } from '../support/appointmentScreens';

let admin, rider, inquiry;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAlwaysOpen(server), newRider(server)]);
  inquiry = await rider.post('/inquiries', {
    workshopId: admin.workshop.id,
    message: '¡Gracias!',
  });
});

const saved = () => admin.get(`/inquiries/${inquiry.id}`);
const block = () =>
  admin.put(`/owners/${rider.user.id}/block`, { blocked: true });

test('an inquiry settled offline is settled once the signal returns', async () => {
  const phone = await openInquiry(admin, inquiry);
  await see('Mark as settled');
  await phone.network.setOnline(false);
  await tap('Mark as settled');
  await see('Settled');
  await reconnect(phone);
  expect((await saved()).settled).toBe(true);
});

test('a reply saved from a conversation is sent in two taps', async () => {
  await openInquiry(admin, inquiry);
  await tapEach(['Saved replies', 'Add a reply']);
  await fill('Reply', 'Abrimos a las 8');
  await tap('Save');
  await see('Saved');
  await tap('Back');
  await see('Mark as settled');

  await tapEach(['Abrimos a las 8', 'Send']);

  await see('Answered');
  expect((await saved()).reply).toBe('Abrimos a las 8');
});

test("the workshop's booking appears in the rider's open conversation, and opens", async () => {
  await openInquiry(rider, inquiry);
  await screen.findByLabelText('Write a message');
  await admin.post(`/inquiries/${inquiry.id}/appointments`, {
    start: inTwoDays('09:00'),
    reason: 'Frenos',
  });
  await tap('Confirmed');
  expect(await see('Frenos')).toBeVisible();
});

test('a rider is blocked from their conversation', async () => {
  await openInquiry(admin, inquiry);
  await tapEach(['Block this rider', 'Block']);
  await see('Unblock');
  expect((await saved()).blocked).toBe(true);
});

test('a blocked rider is told to call, in place of the message box', async () => {
  await block();
  await openInquiry(rider, inquiry);
  await see(/You can call it/);
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('a rider is unblocked from the menu', async () => {
  await block();
  await openApp({ as: admin, tab: 'More' });
  await tapEach([/^Blocked riders/, 'Unblock', 'Yes, unblock']);
  await see('Nobody is blocked');
  expect((await saved()).blocked).toBe(false);
});

test("the workshop's WhatsApp message greets by first name", async () => {
  const phone = await openInquiry(admin, inquiry);
  await tap(/WhatsApp/);
  expect(decodeURIComponent(phone.opened[0])).toContain('Hello, Camila.');
});

test('with the keyboard open, the buttons make room for the last message', async () => {
  await openInquiry(admin, inquiry);
  await see('Mark as settled');
  const keyboard = event =>
    act(async () =>
      DeviceEventEmitter.emit(event, {
        endCoordinates: { screenY: 340, height: 300 },
      }),
    );

  await keyboard('keyboardDidShow');
  const button = screen.queryByText('Mark as settled');
  await keyboard('keyboardDidHide');

  expect(button).toBeNull();
});
