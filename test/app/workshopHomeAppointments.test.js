import { screen } from '@testing-library/react-native';
import { openApp, see, server } from '../support/app';
import {
  bookAtCounter,
  inTwoDays,
  newAlwaysOpen,
} from '../support/appointments';
import { newCustomer } from '../support/builders';
import { fakePhoneDate } from '../support/phoneDate';

fakePhoneDate();

test("the day's next three appointments come before the figures", async () => {
  const admin = await newAlwaysOpen(server);
  const customer = await newCustomer(admin, { name: 'Nubia Rojas' });
  for (const time of ['09:00', '10:00', '11:00', '14:00']) {
    await bookAtCounter(admin, customer, inTwoDays(time));
  }
  jest.setSystemTime(new Date(inTwoDays('08:00')));

  await openApp({ as: admin });
  await see('1 later');
  await see('Open orders');

  expect(
    screen
      .getAllByText(/^(Nubia Rojas|Open orders)$/)
      .map(text => text.props.children),
  ).toEqual(['Nubia Rojas', 'Nubia Rojas', 'Nubia Rojas', 'Open orders']);
});
