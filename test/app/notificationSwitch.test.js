import { screen, waitFor } from '@testing-library/react-native';
import { openApp, returnToForeground, tap } from '../support/app';
import { newOwner } from '../support/builders';
import { server } from '../support/runtime';

let phone;

beforeEach(async () => {
  phone = await openApp({ as: await newOwner(server), tab: 'More' });
  phone.notifier.permission = 'blocked';
  await returnToForeground();
});

test('the switch reads off once the system blocks notifications', async () => {
  expect(await screen.findByRole('switch', { checked: false })).toBeVisible();
});

test("notifications that the phone blocks lead to the phone's settings", async () => {
  await tap('Allow notifications');

  await waitFor(() => expect(phone.opened).toEqual(['app settings']));
});
