import axios from 'axios';
import { errorAnswer, fakeNetwork } from '../fakes/network';
import { fakePhone } from '../fakes/phone';
import { openApp, see, waitUntilGone } from '../support/app';
import { enterMileage, newRider, openGarage } from '../support/garage';

let phone;

beforeEach(async () => {
  const deliver = jest.fn(axios.getAdapter('fetch'));
  phone = await openGarage(
    await newRider(),
    fakePhone({ network: fakeNetwork(deliver) }),
  );
  deliver.mockRejectedValue(errorAnswer(426, 'updateRequired'));
  await enterMileage('10500');
  await waitUntilGone('Save');
});

test('an app under the server’s minimum says to update', async () => {
  expect(await see(/^Update Guaya/)).toBeVisible();
});

test('it keeps its outbox', async () => {
  await see(/^Update Guaya/);

  await openApp({ phone });

  expect(await see('1 change to send')).toBeVisible();
});
