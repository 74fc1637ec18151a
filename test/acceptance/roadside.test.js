import { fakePhone } from '../fakes/phone';
import { openApp, see, tap } from '../support/app';

describe('check 4: in airplane mode', () => {
  beforeEach(async () => {
    const phone = fakePhone();
    await phone.network.setOnline(false);
    await openApp({ phone });
    await tap(/^Rules and accident guide/);
  });

  test.each([
    ['Documents and gear', 'A current SOAT'],
    ['Traffic tickets', 'If you accept it, there is a discount'],
    ['Your rights', 'No towing if you are there'],
  ])('the section %s loads', async (section, point) => {
    await tap(new RegExp(`^${section}`));
    expect(await see(point)).toBeVisible();
  });

  test("the accident guide's injured branch shows its steps", async () => {
    await tap(/^Accident guide/);
    await see('Anyone injured?');
    await tap('Yes, or unsure');
    expect(await see('3. Do not move the injured')).toBeVisible();
  });
});

test('check 5: Send location opens the share sheet with coordinates', async () => {
  const phone = await openApp();
  await tap(/^Emergency/);
  await see('6.24420, -75.58120');
  await tap('Send location');
  expect(phone.shared).toEqual([expect.stringContaining('6.24420, -75.58120')]);
});
