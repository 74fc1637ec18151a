import { screen } from '@testing-library/react-native';
import { fill, see, server, tap } from '../support/app';
import { newAdmin, newCustomer } from '../support/builders';
import { openCustomers, restartOffline, seeProfileOf } from '../support/search';

let admin, jose;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin);
});

async function openScanner(phoneState) {
  const phone = await openCustomers(admin, phoneState);
  await tap('Scan plate');
  return phone;
}

async function photograph(cameraText) {
  await openScanner({ cameraText });
  await tap('Take photo');
}

test('the plate that was read waits to be confirmed', async () => {
  await photograph('KDT 4OF\nMEDELLÍN');

  expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('KDT40F');
});

test('a confirmed plate opens its customer', async () => {
  await photograph('KDT 40F');
  await tap('Confirm plate');

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('a misread plate can be corrected', async () => {
  await photograph('KOT 40E');
  await fill('Plate', 'kdt 40f');
  await tap('Confirm plate');

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('a photo without a plate says what to try', async () => {
  await photograph('YAMAHA');

  expect(await see(/No plate can be seen/)).toBeVisible();
});

test('the torch can be turned on', async () => {
  await openScanner();
  await tap('Turn the torch on');

  expect(await screen.findByLabelText('Viewfinder with torch')).toBeVisible();
});

test('an unknown plate goes on to registration', async () => {
  await photograph('HJK 21E');
  await tap('Confirm plate');
  await tap('Register it with its owner');

  await see('New customer');
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('HJK21E');
});

test('with the camera denied, the plate is typed', async () => {
  await openScanner({ cameraPermission: 'denied' });
  await fill('Plate', 'KDT40F');
  await tap('Confirm plate');

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('a lasting refusal of the camera offers the settings', async () => {
  const phone = await openScanner({ cameraPermission: 'blocked' });
  await tap('Open settings');

  expect(phone.opened).toEqual(['app settings']);
});

test('a plate is found offline, after a restart', async () => {
  await restartOffline(await openCustomers(admin, { cameraText: 'KDT 40F' }));
  await tap('Scan plate');
  await tap('Take photo');
  await tap('Confirm plate');

  expect(await seeProfileOf(jose)).toBeVisible();
});
