import { screen } from '@testing-library/react-native';
import { fill, openApp, see, tap } from '../support/app';
import {
  newFindableWorkshop,
  openWorkshopPage,
  tapEach,
} from '../support/appointmentScreens';
import { newAdmin, newCustomer, newOrder, newOwner } from '../support/builders';
import { linkByCode } from '../support/customers';
import { daysAgo, pickDay } from '../support/garage';
import { moveTo } from '../support/orders';
import { server } from '../support/runtime';

const NKD = { Plate: 'KDT40F', Brand: 'AKT', Model: 'NKD 125' };

async function fillEach(fields) {
  for (const [label, text] of Object.entries(fields)) {
    await fill(label, text);
  }
}

async function newLightRider() {
  const owner = await newOwner(server);
  const motorcycle = await owner.post('/motorcycles', {
    plate: 'KDT40F',
    brand: 'AKT',
    model: 'NKD 125',
  });
  return Object.assign(owner, { motorcycle });
}

test('a first booking asks only for the plate, the brand and the line', async () => {
  await openWorkshopPage(await newOwner(server), await newFindableWorkshop());
  await tapEach(['Book appointment', 'Add motorcycle']);
  await fillEach(NKD);

  await tap('Save');

  expect(
    await screen.findByRole('button', { name: /AKT NKD 125/, selected: true }),
  ).toBeVisible();
});

test('Home shows no state until it has the mileage and the oil change', async () => {
  await openApp({ as: await newLightRider() });

  await see(/^Give its mileage and last oil change/);

  expect(screen.queryByText(/^(OK|Due soon|Overdue)$/)).toBeNull();
});

test('giving them on Home brings the state', async () => {
  await openApp({ as: await newLightRider() });
  await tap('Set up reminders');
  await fillEach({
    'Current mileage': '12600',
    'Mileage at the change': '9800',
  });
  await pickDay('Date of the change', daysAgo(5));

  await tap('Save');

  expect(await see('Due soon')).toBeVisible();
});

test('the full form takes "I don\'t know" for the oil change', async () => {
  await openApp({ as: await newOwner(server) });
  await tap('Add motorcycle');
  await fillEach({ ...NKD, Year: '2020', 'Current mileage': '12600' });

  await tapEach(["I don't know", 'Save']);

  expect(await see(/^Without its last oil change/)).toBeVisible();
});

test('a linked motorcycle’s card says that it is ready', async () => {
  const [rider, admin] = [await newLightRider(), await newAdmin(server)];
  const customer = await newCustomer(admin);
  await linkByCode(admin, customer, rider, rider.motorcycle);
  await moveTo(admin, await newOrder(admin, customer), 'ready');

  await openApp({ as: rider });

  expect(await see('Ready to pick up')).toBeVisible();
});
