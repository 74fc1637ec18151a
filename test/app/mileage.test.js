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

test('a first mileage with a digit too many is corrected without typing it twice', async () => {
  await openGarage(await newRider({ currentKm: 100_000 }));
  await enterMileage('10000');
  await see(/mileage cannot be lower/);
  await tap('Correct mileage');
  await see('What you save here replaces 100.000 km.');
  await tap('Save');
  expect(await see('2022 · 10.000 km')).toBeVisible();
});

test('a correction saved offline already admits the next update', async () => {
  const phone = await openGarage(await newRider({ currentKm: 100_000 }));
  await phone.network.setOnline(false);
  await tap('Update mileage');
  await tap('Correct mileage');
  await fill('True mileage', '10000');
  await tap('Save');
  await enterMileage('10200');
  await see('2 changes to send');
  await phone.network.setOnline(true);
  expect(await see('2022 · 10.200 km')).toBeVisible();
});

test('a service saved offline already bars a mileage below its own', async () => {
  const phone = await openGarage(await newRider());
  await phone.network.setOnline(false);
  await tap(/Yamaha FZ 150/);
  await tap('Add an oil change');
  await fill('Mileage that day', '12000');
  await tap('Save');
  await enterMileage('11000');
  expect(await see(/mileage cannot be lower/)).toBeVisible();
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
