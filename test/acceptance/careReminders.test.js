import { waitFor } from '@testing-library/react-native';
import { fill, openApp, see, tap } from '../support/app';
import { accountFields } from '../support/builders';
import {
  daysAgo,
  enterMileage,
  newRider,
  openGarage,
  pickDay,
} from '../support/garage';

async function createOwnerAccount() {
  const { name, email, phone, password } = accountFields();
  await tap('Create account');
  await tap('I own a motorcycle');
  await fill('Full name', name);
  await fill('E-mail', email);
  await fill('Mobile', phone);
  await fill('Password', password);
  await tap(/I consent/);
  await tap('Create account');
}

test('check 1: a first motorcycle at 10,000 km, its oil changed today at 9,800, is ok', async () => {
  await openApp();
  await createOwnerAccount();
  await see('Add your first motorcycle');
  await tap('Add motorcycle');
  await fill('Plate', 'hjk 21e');
  await fill('Brand', 'Yamaha');
  await fill('Model', 'FZ 150');
  await fill('Year', '2022');
  await fill('Current mileage', '10000');
  await fill('Mileage at the change', '9800');
  await pickDay('Date of the change', daysAgo(0));
  await tap('Save');
  expect(await see('OK')).toBeVisible();
});

test('check 2: at 12,600 km it is due soon, and a notification arrives', async () => {
  const phone = await openGarage(await newRider());
  await enterMileage('12600');
  expect(await see('Due soon')).toBeVisible();
  await waitFor(() =>
    expect(phone.notifier.shown).toMatchObject([
      { title: 'HJK21E: maintenance due soon' },
    ]),
  );
});

test('check 3: 11,000 km after 12,600 shows an error and saves nothing', async () => {
  const rider = await newRider({ currentKm: 12_600 });
  await openGarage(rider);
  await enterMileage('11000');
  expect(await see(/mileage cannot be lower/)).toBeVisible();
  expect((await rider.get(rider.motorcyclePath)).currentKm).toBe(12_600);
});
