import { screen } from '@testing-library/react-native';
import { see, tap } from '../support/app';
import { newRider, openGarage } from '../support/garage';

test("check 12: offline, the advisor's input is disabled under a banner", async () => {
  const phone = await openGarage(await newRider());
  await tap('Advisor');
  await see('30 messages left today');
  await phone.network.setOnline(false);
  expect(await see(/advisor does not work offline/)).toBeVisible();
  expect(screen.getByLabelText('Write your question')).toBeDisabled();
});
