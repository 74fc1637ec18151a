import { screen, waitFor } from '@testing-library/react-native';
import { fill, reconnect, see, tap } from '../support/app';
import {
  newFindableWorkshop,
  openWorkshopPage,
  tapEach,
} from '../support/appointmentScreens';
import {
  daysAgo,
  enterMileage,
  newRider,
  openGarage,
  pickDay,
} from '../support/garage';
async function openOffline(rider) {
  const phone = await openGarage(rider);
  await waitFor(() => expect(phone.stored.has('user/careAlerts')).toBe(true));
  await phone.network.setOnline(false);
  return phone;
}

test('a motorcycle added offline is in the garage, with its state', async () => {
  await openOffline(await newRider());
  await tap('Add motorcycle');
  const typed = {
    Plate: 'MQR58F',
    Brand: 'Suzuki',
    Model: 'GN 125',
    Year: '2019',
    'Current mileage': '30000',
    'Mileage at the change': '26000',
  };
  for (const [label, text] of Object.entries(typed)) {
    await fill(label, text);
  }
  await pickDay('Date of the change', daysAgo(10));

  await tap('Save');

  expect(
    await screen.findByRole('button', { name: /Suzuki GN 125/ }),
  ).toHaveTextContent(/Overdue/);
});

describe('a mileage saved offline', () => {
  let phone;

  beforeEach(async () => {
    phone = await openOffline(await newRider());
    await enterMileage('12600');
  });

  test('changes the state at once', async () => {
    expect(await see('Due soon')).toBeVisible();
  });

  test('raises its notification', async () => {
    await waitFor(() =>
      expect(phone.notifier.shown).toMatchObject([
        { title: 'HJK21E: maintenance due soon' },
      ]),
    );
  });
});

describe('an oil change added offline', () => {
  beforeEach(async () => {
    await openOffline(await newRider({ currentKm: 13_000 }));
    await tap(/Yamaha FZ 150/);
    await tap('Add an oil change');
    await fill('Notes', 'Motul 5100');
    await tap('Save');
    await see('1 change to send');
  });

  test('is in the history', async () => {
    expect(await see('Motul 5100')).toBeVisible();
  });

  test('resets the reminder', async () => {
    expect(await see('OK')).toBeVisible();
  });
});

describe('an oil change deleted offline', () => {
  beforeEach(async () => {
    const rider = await newRider({ lastOilDate: daysAgo(100) });
    await rider.post(`${rider.motorcyclePath}/records`, {
      type: 'oil',
      date: daysAgo(1),
      km: 10_000,
      notes: 'Motul 5100',
    });
    const phone = await openGarage(rider);
    await tap(/Yamaha FZ 150/);
    await tap(/Motul 5100/);
    await phone.network.setOnline(false);
    await tap('Delete service');
    await tap('Delete');
    await see('Reminders');
  });

  test('leaves the history', async () => {
    expect(await see('No services yet')).toBeVisible();
  });

  test('no longer counts for the reminder', async () => {
    expect(await see('Overdue')).toBeVisible();
  });
});

test('two intervals set offline one after the other are both saved', async () => {
  const rider = await newRider();
  const phone = await openOffline(rider);
  await tap(/Yamaha FZ 150/);
  for (const [label, text] of [
    ['Kilometres between changes', '5000'],
    ['Days between changes', '120'],
  ]) {
    await tap(/^Intervals/);
    await fill(label, text);
    await tap('Save');
  }
  await see('2 changes to send');

  await reconnect(phone);

  expect(await rider.get(rider.motorcyclePath)).toMatchObject({
    oilIntervalKm: 5_000,
    oilIntervalDays: 120,
  });
});

test('an inquiry sent offline is listed', async () => {
  const phone = await openWorkshopPage(
    await newRider(),
    await newFindableWorkshop(),
  );
  await tap('Send inquiry');
  await fill('What would you like to ask?', '¿Abren el sábado?');
  await phone.network.setOnline(false);
  await tap('Send inquiry');
  await see('Waiting');

  await tapEach(['Back', 'Back', 'Appointments', /^Inquiries/]);

  expect(await see('You: ¿Abren el sábado?')).toBeVisible();
});
