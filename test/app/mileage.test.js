import { screen } from '@testing-library/react-native';
import { fill, openApp, see, tap } from '../support/app';
import { enterMileage, newRider, openGarage } from '../support/garage';

let rider;

async function savedKm() {
  return (await rider.get(rider.motorcyclePath)).currentKm;
}

test('12.600 typed as mileage is 12600', async () => {
  rider = await newRider();
  await openGarage(rider);
  await enterMileage('12.600');
  await see('2022 · 12.600 km');
  expect(await savedKm()).toBe(12_600);
});

describe('126,500 typed after 12,600', () => {
  beforeEach(async () => {
    rider = await newRider({ currentKm: 12_600 });
    await openGarage(rider);
    await enterMileage('126500');
  });

  test('is not saved until it is confirmed', async () => {
    await see('Does the odometer read 126.500 km?');
    expect(await savedKm()).toBe(12_600);
  });

  test('can be corrected instead', async () => {
    await tap('Correct it');
    await fill('Current mileage', '12650');
    await tap('Save');
    expect(await see('2022 · 12.650 km')).toBeVisible();
  });

  test('can be undone once saved', async () => {
    await tap('Yes, save');
    await see('2022 · 126.500 km');
    await tap('Update mileage');
    await tap('Undo');
    await see('Last: 12.600 km');
    expect(await savedKm()).toBe(12_600);
  });
});

describe('a mileage saved offline', () => {
  let phone;

  beforeEach(async () => {
    rider = await newRider();
    phone = await openGarage(rider);
    await phone.network.setOnline(false);
    await enterMileage('12600');
    await screen.findByRole('tab', { name: 'My motorcycles' });
  });

  test('survives a restart, and is sent when the signal returns', async () => {
    await openApp({ phone });
    await phone.network.setOnline(true);
    expect(await see('2022 · 12.600 km')).toBeVisible();
  });

  test('already bars a lower one', async () => {
    await enterMileage('11000');
    expect(await see(/mileage cannot be lower/)).toBeVisible();
  });

  test('can be undone and replaced before it is sent', async () => {
    await tap('Update mileage');
    await tap('Undo');
    await see('Last: 10.000 km');
    await fill('Current mileage', '10260');
    await tap('Save');
    await screen.findByRole('tab', { name: 'My motorcycles' });
    await phone.network.setOnline(true);
    expect(await see('2022 · 10.260 km')).toBeVisible();
  });
});
