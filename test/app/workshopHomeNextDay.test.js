import { waitFor } from '@testing-library/react-native';
import { openApp, see, server } from '../support/app';
import { newAdmin } from '../support/builders';
import { fakePhoneDate } from '../support/phoneDate';

const DAY_MS = 24 * 60 * 60_000;

fakePhoneDate();

test("opened offline the next day, the home says that its figures are not today's", async () => {
  const phone = await openApp({ as: await newAdmin(server) });
  await waitFor(() =>
    expect(phone.stored.get('user/queries')).toContain('incomeToday'),
  );
  await phone.network.setOnline(false);
  jest.setSystemTime(Date.now() + DAY_MS);
  await openApp({ phone });
  expect(await see(/^These figures are from/)).toBeVisible();
});
