import {
  WEEK,
  bogotaDay,
  bogotaInstant,
  plusDays,
  weekdayOf,
} from '@guaya/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { openApp, see, server, tap } from '../support/app';
import { newAlwaysOpen } from '../support/appointments';
import { newOwner } from '../support/builders';
import { fakePhoneDate } from '../support/phoneDate';

// The server is shared, so this workshop is far from every other test's.
const IN_MITU = { lat: 1.26, lon: -70.23 };
const DAY_OFF = plusDays(bogotaDay(new Date()), 2);

fakePhoneDate();

beforeAll(() =>
  newAlwaysOpen(server, {
    name: 'Motos Vaupés',
    city: 'Mitú',
    ...IN_MITU,
    hours: Object.fromEntries(
      WEEK.map(day => [
        day,
        day === weekdayOf(DAY_OFF) ? [] : [{ from: '00:00', to: '24:00' }],
      ]),
    ),
  }),
);

test('a workshop leaves the "Open now" list when it closes, even without a signal', async () => {
  const fix = { ...IN_MITU, at: new Date().toISOString() };
  const phone = fakePhone({ lastFix: fix, currentFix: fix });
  await openApp({ as: await newOwner(server), phone, tab: 'Directory' });
  await tap(/^Open now$/);
  await see('Motos Vaupés');
  await phone.network.setOnline(false);

  jest.setSystemTime(new Date(bogotaInstant(DAY_OFF, '10:00')));
  // Coming back to the tab makes the clock tick without a wait.
  await tap('Menu');
  await tap('Workshops');

  await waitFor(() =>
    expect(screen.queryAllByText('Motos Vaupés')).toHaveLength(0),
  );
});
