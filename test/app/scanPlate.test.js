import { screen, waitFor } from '@testing-library/react-native';
import { fill, see, server, tap } from '../support/app';
import { newAdmin, newCustomer } from '../support/builders';
import { BLURRED_CARD, COMPANYS_CARD, PERSONS_CARD } from '../support/cards';
import { bestMatch, typeLuz } from '../support/counter';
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
  await tap('Register it with its owner');

  await see('New customer');
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('HJK21E');
});

test.each([
  ['plate', 'KOT 40F'],
  ['card', PERSONS_CARD.replace('KDT4OF', 'KOT40F')],
])(
  'a %s with one letter misread offers the customer that it may be',
  async (_, text) => {
    await photograph(text);

    await tap(/José Andrés/);

    expect(await seeProfileOf(jose)).toBeVisible();
  },
);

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

describe('a registration card', () => {
  test('with a known plate opens its customer once that is confirmed', async () => {
    await photograph(PERSONS_CARD);

    await tap('Confirm plate');

    expect(await seeProfileOf(jose)).toBeVisible();
  });

  test('with a new plate leaves only the phone and the consent to give', async () => {
    await photograph(COMPANYS_CARD);

    await fill('Phone', '311 555 0143');
    await tap(/The customer consents/);
    await tap('Register');
    await see('Customer since');

    expect(await bestMatch(admin, 'hjk21e')).toMatchObject({
      name: 'Domicilios Ya S.A.S.',
      documentType: 'NIT',
      nationalId: '900555012',
      motorcycles: [
        { brand: 'AKT', model: 'AK125 NKD', year: 2019, color: 'Rojo' },
      ],
    });
  });

  test('gives up its name and document in one tap, and keeps the motorcycle', async () => {
    await photograph(COMPANYS_CARD);

    await tap('Someone else brings it');

    await waitFor(() =>
      expect(screen.getByLabelText('Name')).toHaveDisplayValue(''),
    );
    expect(screen.getByLabelText('National ID')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('HJK21E');
  });

  test('that is blurred asks for another photo', async () => {
    await photograph(BLURRED_CARD);

    expect(await see(/The card came out blurred/)).toBeVisible();
  });

  test('read from the form fills in the motorcycle, and keeps the rider who was typed', async () => {
    await openCustomers(admin, { cameraText: COMPANYS_CARD });
    await typeLuz();

    await tap('Scan a plate or card');
    await tap('Take photo');
    await see(/Check what was read/);
    await tap('Register');
    await see('Customer since');

    expect(await bestMatch(admin, 'hjk21e')).toMatchObject({
      name: 'Luz Peña',
      nationalId: null,
      motorcycles: [{ year: 2019 }],
    });
  });
});
