import { fakePhone } from '../fakes/phone';
import { openApp, see, tap } from '../support/app';

const NO_COORDINATES =
  'I need help and cannot send my location. Please call me.';

function fixFrom(minutesAgo) {
  const at = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  return { lat: 4.6486, lon: -74.0628, at };
}

async function openEmergency(state) {
  const phone = fakePhone(state);
  await phone.network.setOnline(false);
  await openApp({ phone });
  await tap(/^Emergency/);
  return phone;
}

test('the large button dials 123', async () => {
  const phone = await openEmergency();
  await tap('Call 123');
  expect(phone.opened).toEqual(['tel:123']);
});

test('the last fix is sent, with a map link, while GPS is still searching', async () => {
  const phone = await openEmergency({
    lastFix: fixFrom(2),
    currentFix: new Promise(() => {}),
  });
  await see('From 2 minutes ago');
  await tap('Send location');
  expect(phone.shared[0]).toContain(
    'https://maps.google.com/?q=4.64860,-74.06280',
  );
});

test('an old fix shows its age, with a warning', async () => {
  await openEmergency({ lastFix: fixFrom(180), currentFix: null });
  expect(await see(/^From 3 hours ago\. If you have moved/)).toBeVisible();
});

test('a fresh fix replaces the old one', async () => {
  await openEmergency({ lastFix: fixFrom(180) });
  expect(await see('6.24420, -75.58120')).toBeVisible();
});

test('the text can be copied', async () => {
  const phone = await openEmergency();
  await see('6.24420, -75.58120');
  await tap('Copy the message');
  expect(phone.copied).toMatch(/^I need help.*6\.24420, -75\.58120/);
});

test.each([
  ['permission is denied', { locationPermission: 'denied' }],
  ['there has never been a fix', { lastFix: null, currentFix: null }],
])('the text has no coordinates when %s', async (_, state) => {
  const phone = await openEmergency(state);
  await see(/will have no coordinates/);
  await tap('Send location');
  expect(phone.shared).toEqual([NO_COORDINATES]);
});

test('a lasting refusal offers the settings', async () => {
  const phone = await openEmergency({ locationPermission: 'blocked' });
  await tap('Open settings');
  expect(phone.opened).toEqual(['app settings']);
});

test('the location is found once permission has been given after all', async () => {
  const phone = await openEmergency({ locationPermission: 'blocked' });
  await see(/Allow location/);
  phone.locationPermission = 'granted';
  await tap('Update location');
  expect(await see('6.24420, -75.58120')).toBeVisible();
});

test('it says that sharing does not alert 123', async () => {
  await openEmergency();
  expect(await see(/does not alert 123/)).toBeVisible();
});
